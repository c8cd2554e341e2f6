import { countWhere, groupBy } from '../collections';
import { calculateCompletion } from '../completion';
import type { LocalDate } from '../dates';
import type { Project } from '../project';
import { matchesTaskFilter, type Task } from '../task';

export interface ProjectProgress {
  project: Project;
  /** A whole percentage, or null when the project has no tasks. */
  completion: number | null;
  taskCount: number;
  doneCount: number;
  overdueCount: number;
  /** The earliest due date of an open task that is not overdue. */
  nextDueDate: LocalDate | null;
  /** True only when every task is Done; `completion` can round to 100 before that. */
  isFinished: boolean;
}

function findNextDueDate(tasks: readonly Task[], today: LocalDate): LocalDate | null {
  const upcomingDates = tasks
    .filter((task) => matchesTaskFilter(task, 'open', today))
    .flatMap(({ dueDate }) => (dueDate !== null && dueDate >= today ? dueDate : []));
  return upcomingDates.sort()[0] ?? null;
}

/** Summarizes `tasks`, which must all belong to `project`. */
export function calculateProjectProgress(
  project: Project,
  tasks: readonly Task[],
  today: LocalDate,
): ProjectProgress {
  const doneCount = countWhere(tasks, (task) => matchesTaskFilter(task, 'done', today));
  return {
    project,
    completion: calculateCompletion(tasks.map((task) => task.progress)),
    taskCount: tasks.length,
    doneCount,
    overdueCount: countWhere(tasks, (task) => matchesTaskFilter(task, 'overdue', today)),
    nextDueDate: findNextDueDate(tasks, today),
    isFinished: tasks.length > 0 && doneCount === tasks.length,
  };
}

/** Returns the progress of every project, unfinished projects first. */
export function listProjectProgress(
  projects: readonly Project[],
  tasks: readonly Task[],
  today: LocalDate,
): ProjectProgress[] {
  const tasksByProjectId = groupBy(tasks, (task) => task.projectId);
  return projects
    .map((project) =>
      calculateProjectProgress(project, tasksByProjectId.get(project.id) ?? [], today),
    )
    .sort((left, right) => Number(left.isFinished) - Number(right.isFinished));
}
