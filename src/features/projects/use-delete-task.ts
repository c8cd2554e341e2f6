import { useCallback } from 'react';

import { useOverlay } from '@/components/overlay/use-overlay';
import type { Task } from '@/domain/task';
import { useActions } from '@/stores/notebook-context';

/** Returns a function that confirms, deletes `task`, and resolves to whether it was deleted. */
export function useDeleteTask() {
  const { deleteTask } = useActions();
  const { confirmDelete } = useOverlay();
  return useCallback(
    (task: Task) =>
      confirmDelete({
        noun: 'task',
        title: `Delete “${task.title}”?`,
        message: 'The task and its notes will be deleted. This can’t be undone.',
        onDelete: () => deleteTask(task.id),
      }),
    [confirmDelete, deleteTask],
  );
}
