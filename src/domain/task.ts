import { z } from 'zod';

import type { LocalDate } from './dates';
import {
  createEnumSchema,
  createOptionalDateSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  LONG_TEXT_MAX_LENGTH,
  updatedRecordShape,
} from './field-schemas';

export const TASK_TYPES = ['script', 'shootPrep', 'other'] as const;
export type TaskType = (typeof TASK_TYPES)[number];

export const TASK_TYPE_LABELS: Record<TaskType, string> = {
  script: 'Script discussion',
  shootPrep: 'Shoot prep',
  other: 'Other',
};

export const TASK_STATUSES = ['todo', 'inProgress', 'done'] as const;
export type TaskStatus = (typeof TASK_STATUSES)[number];

export const TASK_STATUS_LABELS: Record<TaskStatus, string> = {
  todo: 'To do',
  inProgress: 'In progress',
  done: 'Done',
};

export const MAX_PROGRESS = 100;
const REOPENED_PROGRESS = 90;
const PROGRESS_MESSAGE = `The progress must be a whole number from 0 to ${MAX_PROGRESS}.`;

export const taskFieldsSchema = z.object({
  title: createRequiredTextSchema('title'),
  type: createEnumSchema('type', TASK_TYPES),
  assignee: createOptionalTextSchema('assignee'),
  dueDate: createOptionalDateSchema('due date'),
  progress: z.int(PROGRESS_MESSAGE).min(0, PROGRESS_MESSAGE).max(MAX_PROGRESS, PROGRESS_MESSAGE),
  status: createEnumSchema('status', TASK_STATUSES),
  notes: createOptionalTextSchema('notes', LONG_TEXT_MAX_LENGTH),
});

export const taskSchema = taskFieldsSchema
  .extend({ ...updatedRecordShape, projectId: createRequiredTextSchema('project') })
  .refine((task) => (task.status === 'done') === (task.progress === MAX_PROGRESS), {
    error: `The progress must be ${MAX_PROGRESS} when a task is done, and only then.`,
    path: ['progress'],
  });

export type TaskFields = z.output<typeof taskFieldsSchema>;
export type Task = z.output<typeof taskSchema>;

export type TaskState = Pick<Task, 'status' | 'progress'>;
export type TaskEdit = Pick<Task, 'status'> | Pick<Task, 'progress'>;

/** Applies an edit of either `status` or `progress` and derives the other field. */
export function applyTaskEdit(current: TaskState, edit: TaskEdit): TaskState {
  if ('status' in edit) {
    const { status } = edit;
    if (status === 'done') return { status, progress: MAX_PROGRESS };
    return { status, progress: current.status === 'done' ? REOPENED_PROGRESS : current.progress };
  }
  const { progress } = edit;
  if (progress === MAX_PROGRESS) return { status: 'done', progress };
  if (progress > 0) return { status: 'inProgress', progress };
  return { status: current.status === 'done' ? 'todo' : current.status, progress };
}

export const TASK_FILTERS = ['open', 'overdue', 'done'] as const;
export type TaskFilter = (typeof TASK_FILTERS)[number];

export function matchesTaskFilter(task: Task, filter: TaskFilter, today: LocalDate): boolean {
  switch (filter) {
    case 'open':
      return task.status !== 'done';
    case 'overdue':
      return task.status !== 'done' && task.dueDate !== null && task.dueDate < today;
    case 'done':
      return task.status === 'done';
  }
}
