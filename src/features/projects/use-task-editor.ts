import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { useEditor } from '@/components/form/use-editor';
import { useOverlay } from '@/components/overlay/use-overlay';
import { findById } from '@/domain/collections';
import {
  applyTaskEdit,
  type Task,
  TASK_STATUS_LABELS,
  type TaskFields,
  taskFieldsSchema,
  type TaskStatus,
} from '@/domain/task';
import type { StackParams } from '@/navigation/routes';
import { useActions, useNotebookReader } from '@/stores/notebook-context';

import { useDeleteTask } from './use-delete-task';

type TaskFormValues = z.input<typeof taskFieldsSchema>;
export type TaskForm = UseFormReturn<TaskFormValues, unknown, TaskFields>;

function createFormValues(status: TaskStatus = 'todo'): TaskFormValues {
  const state = applyTaskEdit({ status: 'todo', progress: 0 }, { status });
  return { title: '', type: 'other', assignee: null, dueDate: null, notes: '', ...state };
}

function toFormValues(task: Task): TaskFormValues {
  return { ...taskFieldsSchema.parse(task), notes: task.notes ?? '' };
}

export function useTaskEditor({ projectId, taskId, status }: StackParams['TaskEditor']) {
  const readNotebook = useNotebookReader();
  const { saveTask } = useActions();
  const { showToast } = useOverlay();
  const confirmAndDeleteTask = useDeleteTask();
  const [task] = useState(() => findById(readNotebook().tasks, taskId));
  const form: TaskForm = useForm({
    resolver: zodResolver(taskFieldsSchema),
    defaultValues: task ? toFormValues(task) : createFormValues(status),
  });

  const { save, leave } = useEditor({
    form,
    onSave: async (fields) => {
      await saveTask(task?.id ?? null, projectId, fields);
      if (task && task.status !== fields.status) {
        showToast({ message: `Moved to ${TASK_STATUS_LABELS[fields.status]}` });
      }
    },
  });

  async function confirmAndDelete(storedTask: Task) {
    if (await confirmAndDeleteTask(storedTask)) leave();
  }

  return { task, form, save, confirmAndDelete };
}
