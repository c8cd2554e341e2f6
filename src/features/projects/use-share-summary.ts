import { useOverlay } from '@/components/overlay/use-overlay';
import { getToday } from '@/domain/dates';
import type { Project } from '@/domain/project';
import { formatProjectSummary } from '@/domain/project-summary';
import type { Task } from '@/domain/task';
import { useSingleFlight } from '@/hooks/use-single-flight';
import { useActions } from '@/stores/notebook-context';

/** Returns a function that opens the share sheet with the summary of `project` and its `tasks`. */
export function useShareSummary(project: Project, tasks: readonly Task[]): () => void {
  const { shareText } = useActions();
  const { reportFailure } = useOverlay();
  const runSingleFlight = useSingleFlight();

  function shareSummary() {
    const summary = formatProjectSummary(project, tasks, getToday());
    const sharing = shareText(project.name, summary);
    return reportFailure(sharing, 'Couldn’t share the summary. Try again.');
  }

  // The system rejects a second share sheet while the first is open.
  return () => void runSingleFlight(shareSummary);
}
