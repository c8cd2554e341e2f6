import dayjs from 'dayjs';

import { formatShortDate, type LocalDate } from './dates';
import { matchesTaskFilter, type Task, type TaskFilter, type TaskStatus } from './task';
import { compareStrings, formatCount } from './text';

/** Orders open tasks by due date, with undated tasks last, and then by creation time. */
function compareOpenTasks(left: Task, right: Task): number {
  return (
    Number(left.dueDate === null) - Number(right.dueDate === null) ||
    compareStrings(left.dueDate ?? '', right.dueDate ?? '') ||
    compareStrings(left.createdAt, right.createdAt)
  );
}

/** A due date no longer ranks a task that is done, so the latest change comes first. */
function compareDoneTasks(left: Task, right: Task): number {
  return compareStrings(right.updatedAt, left.updatedAt);
}

export function listFilteredTasks(
  tasks: readonly Task[],
  filter: TaskFilter,
  today: LocalDate,
): Task[] {
  return tasks
    .filter((task) => matchesTaskFilter(task, filter, today))
    .sort(filter === 'done' ? compareDoneTasks : compareOpenTasks);
}

export function listProjectTasks(tasks: readonly Task[], projectId: string): Task[] {
  return tasks.filter((task) => task.projectId === projectId);
}

export type TaskColumns = Record<TaskStatus, readonly Task[]>;

export function groupTasksByStatus(tasks: readonly Task[]): TaskColumns {
  const listTasks = (status: TaskStatus) => tasks.filter((task) => task.status === status);
  return {
    todo: listTasks('todo').sort(compareOpenTasks),
    inProgress: listTasks('inProgress').sort(compareOpenTasks),
    done: listTasks('done').sort(compareDoneTasks),
  };
}

const INITIAL_STATUS_PRIORITY = ['inProgress', 'todo', 'done'] as const;

/** Returns the column that a board opens on: current work, or else the first with any tasks. */
export function findInitialStatus(tasks: readonly Task[]): TaskStatus {
  const hasTasks = (status: TaskStatus) => tasks.some((task) => task.status === status);
  return INITIAL_STATUS_PRIORITY.find(hasTasks) ?? 'todo';
}

/** Returns the one of `tasks` that is new since `previousTasks`, or whose position can differ. */
export function findMovedTask(previousTasks: readonly Task[], tasks: readonly Task[]): Task | null {
  const previousTasksById = new Map(previousTasks.map((task) => [task.id, task]));
  const hasMoved = (task: Task) => {
    const previousTask = previousTasksById.get(task.id);
    return previousTask?.status !== task.status || previousTask.dueDate !== task.dueDate;
  };
  return tasks.find(hasMoved) ?? null;
}

/** "2 days overdue", "Today", "Tomorrow" or "15 Jan". A task that is done shows the plain date. */
export function formatDueDate({ dueDate, status }: Task, today: LocalDate): string | null {
  if (dueDate === null) return null;
  if (status === 'done') return formatShortDate(dueDate, today);
  const remainingDayCount = dayjs(dueDate).diff(today, 'day');
  if (remainingDayCount < 0) return `${formatCount(-remainingDayCount, 'day')} overdue`;
  if (remainingDayCount === 0) return 'Today';
  if (remainingDayCount === 1) return 'Tomorrow';
  return formatShortDate(dueDate, today);
}
