import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import type { MenuOptions } from '@/components/overlay/menu-sheet';
import { useOverlay } from '@/components/overlay/use-overlay';
import type { IconName } from '@/components/ui/icon-names';
import type { OptionRowProps } from '@/components/ui/option-row';
import { type Task, TASK_STATUS_LABELS, TASK_STATUSES, type TaskStatus } from '@/domain/task';
import { joinDetails } from '@/domain/text';
import { useActions } from '@/stores/notebook-context';

import { useDeleteTask } from './use-delete-task';

export const TASK_STATUS_ICONS: Record<TaskStatus, IconName> = {
  todo: 'todo',
  inProgress: 'inProgress',
  done: 'done',
};

export interface TaskCardHandlers {
  openEditor: (task: Task) => void;
  createMenu: (task: Task) => MenuOptions;
}

/** Returns one stable object for all the cards of a screen. */
export function useTaskCardHandlers(): TaskCardHandlers {
  const navigation = useNavigation();
  const { moveTask, restoreTaskState } = useActions();
  const { showToast, reportFailure } = useOverlay();
  const confirmAndDeleteTask = useDeleteTask();

  return useMemo(() => {
    async function moveTaskWithUndo(task: Task, status: TaskStatus) {
      const failureMessage = 'Couldn’t move the task. Try again.';
      if (!(await reportFailure(moveTask(task.id, status), failureMessage))) return;
      showToast({
        message: `Moved to ${TASK_STATUS_LABELS[status]}`,
        action: {
          label: 'Undo',
          onPress: () => void reportFailure(restoreTaskState(task.id, task), failureMessage),
        },
      });
    }

    function listMenuItems(task: Task): OptionRowProps[] {
      return [
        ...TASK_STATUSES.filter((status) => status !== task.status).map((status) => ({
          label: `Move to ${TASK_STATUS_LABELS[status]}`,
          icon: TASK_STATUS_ICONS[status],
          onPress: () => void moveTaskWithUndo(task, status),
        })),
        {
          label: 'Delete',
          icon: 'delete',
          isDestructive: true,
          onPress: () => void confirmAndDeleteTask(task),
        },
      ];
    }

    return {
      openEditor: ({ id, projectId }) =>
        navigation.navigate('TaskEditor', { projectId, taskId: id }),
      createMenu: (task) => ({
        title: task.title,
        message: joinDetails([TASK_STATUS_LABELS[task.status], `${task.progress}%`]),
        items: listMenuItems(task),
      }),
    };
  }, [navigation, moveTask, restoreTaskState, confirmAndDeleteTask, showToast, reportFailure]);
}
