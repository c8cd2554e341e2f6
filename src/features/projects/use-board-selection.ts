import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import type { Task, TaskStatus } from '@/domain/task';
import { findInitialStatus, findMovedTask, listProjectTasks } from '@/domain/task-list';
import { useNotebookReader } from '@/stores/notebook-context';

interface Highlight {
  taskId: string;
  /** The notebook's tasks when the highlight was set. It ends with their next change. */
  allTasks: readonly Task[];
}

/**
 * Holds the selected column of `projectId`. It follows a task that was added or moved while the
 * board was out of focus, as the editor does. A move from a card's menu leaves it unchanged.
 */
export function useBoardSelection(projectId: string, allTasks: readonly Task[]) {
  const readNotebook = useNotebookReader();
  const [selectedStatus, setSelectedStatus] = useState(() =>
    findInitialStatus(listProjectTasks(allTasks, projectId)),
  );
  const [highlight, setHighlight] = useState<Highlight | null>(null);
  const tasksAtBlurRef = useRef(allTasks);

  useFocusEffect(
    useCallback(() => {
      const { tasks } = readNotebook();
      const movedTask = findMovedTask(
        listProjectTasks(tasksAtBlurRef.current, projectId),
        listProjectTasks(tasks, projectId),
      );
      if (movedTask) {
        setSelectedStatus(movedTask.status);
        setHighlight({ taskId: movedTask.id, allTasks: tasks });
      }
      return () => {
        tasksAtBlurRef.current = readNotebook().tasks;
      };
    }, [projectId, readNotebook]),
  );

  function selectStatus(status: TaskStatus) {
    setSelectedStatus(status);
    setHighlight(null);
  }

  const movedTaskId = highlight?.allTasks === allTasks ? highlight.taskId : null;
  return { selectedStatus, movedTaskId, selectStatus };
}
