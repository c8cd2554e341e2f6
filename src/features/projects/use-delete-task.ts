import { useCallback } from 'react';

import { useOverlay } from '@/components/overlay/use-overlay';
import type { Task } from '@/domain/task';
import { useActions } from '@/stores/notebook-context';

/** Returns a function that confirms, deletes `task`, and resolves to whether it was deleted. */
export function useDeleteTask() {
  const { deleteTask } = useActions();
  const { confirm, reportFailure } = useOverlay();
  return useCallback(
    async (task: Task): Promise<boolean> => {
      const isConfirmed = await confirm({
        icon: 'delete',
        title: `Delete “${task.title}”?`,
        message: 'The task and its notes will be deleted. This can’t be undone.',
        confirmLabel: 'Delete task',
        isDestructive: true,
      });
      if (!isConfirmed) return false;
      return reportFailure(deleteTask(task.id), 'Couldn’t delete the task. Try again.');
    },
    [confirm, reportFailure, deleteTask],
  );
}
