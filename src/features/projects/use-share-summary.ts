import { useDebouncedCallback } from 'use-debounce';

import { useOverlay } from '@/components/overlay/use-overlay';
import { getToday } from '@/domain/dates';
import type { Project } from '@/domain/project';
import { formatProjectSummary } from '@/domain/project-summary';
import type { Task } from '@/domain/task';
import { useActions } from '@/stores/notebook-context';

/** Calls within this interval count as one, because the system rejects a second share sheet. */
const DOUBLE_TAP_INTERVAL_MS = 600;

/** Returns a function that opens the share sheet with the summary of `project` and its `tasks`. */
export function useShareSummary(project: Project, tasks: readonly Task[]): () => void {
  const { shareText } = useActions();
  const { reportFailure } = useOverlay();

  function shareSummary() {
    const summary = formatProjectSummary(project, tasks, getToday());
    void reportFailure(shareText(project.name, summary), 'Couldn’t share the summary. Try again.');
  }

  return useDebouncedCallback(shareSummary, DOUBLE_TAP_INTERVAL_MS, {
    leading: true,
    trailing: false,
  });
}
