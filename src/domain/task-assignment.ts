import { type Project, projectSchema } from './project';
import type { Task } from './task';
import { toNameKey } from './text';

/** Maps a stored collaborator name to its new name, or to null when it was removed. */
export type CollaboratorRenames = ReadonlyMap<string, string | null>;

/** Returns the collaborator of `project` that `name` denotes, as the project spells it. */
export function findCollaborator(project: Project, name: string | null): string | null {
  if (name === null) return null;
  const nameKey = toNameKey(name);
  return project.collaborators.find((candidate) => toNameKey(candidate) === nameKey) ?? null;
}

/** Returns a copy of `project` with `name` added, or `project` itself if `name` is null or listed. */
export function ensureCollaborator(project: Project, name: string | null): Project {
  if (name === null || findCollaborator(project, name) !== null) return project;
  return projectSchema.parse({ ...project, collaborators: [...project.collaborators, name] });
}

/**
 * Returns the tasks of `project` whose assignee changes: a renamed collaborator keeps their tasks,
 * and an assignee who is no longer a collaborator is cleared.
 */
export function reassignTasks(
  tasks: readonly Task[],
  project: Project,
  renames: CollaboratorRenames,
  updatedAt: string,
): Task[] {
  return tasks.flatMap((task) => {
    if (task.projectId !== project.id || task.assignee === null) return [];
    const renamedAssignee = renames.get(task.assignee);
    const assignee = findCollaborator(
      project,
      renamedAssignee === undefined ? task.assignee : renamedAssignee,
    );
    return assignee === task.assignee ? [] : { ...task, assignee, updatedAt };
  });
}
