import { useState } from 'react';

import type { Task, TaskStatus } from '@/domain/task';
import { findInitialStatus, findMovedTask } from '@/domain/task-list';

interface BoardSelection {
  /** The tasks that the selection was last compared with. */
  tasks: readonly Task[];
  status: TaskStatus;
  movedTaskId: string | null;
}

/** Holds the selected column. It follows a task that is added or moved, from any screen. */
export function useBoardSelection(tasks: readonly Task[]) {
  const [selection, setSelection] = useState<BoardSelection>(() => ({
    tasks,
    status: findInitialStatus(tasks),
    movedTaskId: null,
  }));

  if (selection.tasks !== tasks) {
    const movedTask = findMovedTask(selection.tasks, tasks);
    setSelection({
      tasks,
      status: movedTask?.status ?? selection.status,
      movedTaskId: movedTask?.id ?? null,
    });
  }

  return {
    selectedStatus: selection.status,
    movedTaskId: selection.movedTaskId,
    selectStatus: (status: TaskStatus) => setSelection({ tasks, status, movedTaskId: null }),
  };
}
