import { deleteRecord, upsertRecord } from '@/database/repositories/record-repository';
import { projects, tasks } from '@/database/tables';
import { getById, removeById, upsertById } from '@/domain/collections';
import { getTimestamp } from '@/domain/dates';
import {
  applyTaskEdit,
  type Task,
  type TaskFields,
  taskSchema,
  type TaskState,
  type TaskStatus,
} from '@/domain/task';
import { ensureCollaborator, findCollaborator } from '@/domain/task-assignment';

import type { ActionContext } from './notebook-state';
import { createRecordMetadata } from './record-metadata';

export function createTaskActions({ database, services, store, runExclusive }: ActionContext) {
  async function commitTask(candidate: Task): Promise<Task> {
    const task = taskSchema.parse(candidate);
    await database.run((client) => upsertRecord(client, tasks, task));
    store.setState((state) => ({ tasks: upsertById(state.tasks, task) }));
    return task;
  }

  return {
    /**
     * Updates `taskId`, or creates a task in `projectId` when it is null. An assignee who is not a
     * collaborator becomes one in the same transaction.
     */
    saveTask: (taskId: string | null, projectId: string, fields: TaskFields) =>
      runExclusive(async (state) => {
        const storedProject = getById(state.projects, projectId);
        const project = ensureCollaborator(storedProject, fields.assignee);
        const task = taskSchema.parse({
          ...fields,
          ...createRecordMetadata(state.tasks, taskId, services.createId),
          projectId,
          assignee: findCollaborator(project, fields.assignee),
        });
        if (project === storedProject) return commitTask(task);
        await database.runTransaction(async (client) => {
          await upsertRecord(client, projects, project);
          await upsertRecord(client, tasks, task);
        });
        store.setState({
          projects: upsertById(state.projects, project),
          tasks: upsertById(state.tasks, task),
        });
        return task;
      }),

    moveTask: (taskId: string, status: TaskStatus) =>
      runExclusive((state) => {
        const task = getById(state.tasks, taskId);
        return commitTask({
          ...task,
          ...applyTaskEdit(task, { status }),
          updatedAt: getTimestamp(),
        });
      }),

    /** Undoes a move, which can have replaced `progress` as well as `status`. */
    restoreTaskState: (taskId: string, { status, progress }: TaskState) =>
      runExclusive((state) =>
        commitTask({
          ...getById(state.tasks, taskId),
          status,
          progress,
          updatedAt: getTimestamp(),
        }),
      ),

    deleteTask: (taskId: string) =>
      runExclusive(async (state) => {
        await database.run((client) => deleteRecord(client, tasks, taskId));
        store.setState({ tasks: removeById(state.tasks, taskId) });
      }),
  };
}
