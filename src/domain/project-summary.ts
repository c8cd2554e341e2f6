import { calculateCompletion } from './completion';
import { formatDate, formatShortDate, type LocalDate } from './dates';
import type { Project } from './project';
import { matchesTaskFilter, type Task, TASK_STATUS_LABELS, TASK_STATUSES } from './task';
import { groupTasksByStatus } from './task-list';
import { formatNumber, joinDetails } from './text';

function formatTaskEntry(task: Task, today: LocalDate): string {
  const overdueSuffix = matchesTaskFilter(task, 'overdue', today) ? ' (overdue)' : '';
  const details = joinDetails([
    task.assignee ?? 'Unassigned',
    task.dueDate && `due ${formatShortDate(task.dueDate, today)}${overdueSuffix}`,
    `${task.progress}%`,
  ]);
  return `• ${task.title}\n  ${details}`;
}

/**
 * Formats `project` and its `tasks` as plain text for a chat message. Empty columns are omitted,
 * and so are task notes, which are private.
 */
export function formatProjectSummary(
  project: Project,
  tasks: readonly Task[],
  today: LocalDate,
): string {
  const completion = calculateCompletion(tasks.map((task) => task.progress));
  const completionLabel = completion === null ? 'No tasks' : `${completion}% complete`;
  const heading = `${project.name}\n${joinDetails([formatDate(today), completionLabel])}`;
  const columns = groupTasksByStatus(tasks);
  const sections = TASK_STATUSES.filter((status) => columns[status].length > 0).map((status) =>
    [
      `${TASK_STATUS_LABELS[status].toUpperCase()} (${formatNumber(columns[status].length)})`,
      ...columns[status].map((task) => formatTaskEntry(task, today)),
    ].join('\n'),
  );
  return `${[heading, ...sections].join('\n\n')}\n`;
}
