import { formatShortDate, type LocalDate } from '@/domain/dates';
import type { ProjectProgress } from '@/domain/statistics/project-progress';
import { formatCount, formatNumber, joinDetails } from '@/domain/text';

import { Text } from './ui/text';

/** "6 of 12 tasks done", "All 4 tasks done" or "No tasks". */
export function formatTaskTally({ taskCount, doneCount, isFinished }: ProjectProgress): string {
  if (taskCount === 0) return 'No tasks';
  if (isFinished && taskCount > 1) return `All ${formatCount(taskCount, 'task')} done`;
  return `${formatNumber(doneCount)} of ${formatCount(taskCount, 'task')} done`;
}

/** "2 overdue", or else "next due 14 Jan", or null. */
function formatDeadline({ overdueCount, nextDueDate }: ProjectProgress, today: LocalDate) {
  if (overdueCount > 0) return `${formatNumber(overdueCount)} overdue`;
  if (nextDueDate === null) return null;
  return `next due ${nextDueDate === today ? 'today' : formatShortDate(nextDueDate, today)}`;
}

/** The accessibility label of a project's row or card. */
export function describeProjectProgress(progress: ProjectProgress, today: LocalDate): string {
  return joinDetails([
    progress.project.name,
    progress.completion !== null && `${progress.completion}% complete`,
    formatTaskTally(progress),
    formatDeadline(progress, today),
  ]);
}

interface ProjectProgressSummaryProps {
  progress: ProjectProgress;
  today: LocalDate;
  className?: string;
}

export function ProjectProgressSummary({
  progress,
  today,
  className,
}: ProjectProgressSummaryProps) {
  const tally = formatTaskTally(progress);
  const deadline = formatDeadline(progress, today);
  return (
    <Text variant="caption" color="textMuted" className={className}>
      {progress.overdueCount > 0 ? (
        <>
          {tally} ·{' '}
          <Text variant="label" color="danger">
            {deadline}
          </Text>
        </>
      ) : (
        joinDetails([tally, deadline])
      )}
    </Text>
  );
}
