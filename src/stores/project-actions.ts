import {
  deleteRecord,
  selectRecords,
  upsertRecord,
} from '@/database/repositories/record-repository';
import { dialogueLines, projects, tasks } from '@/database/tables';
import { removeById, replaceById, upsertById } from '@/domain/collections';
import { type ProjectFields, projectSchema } from '@/domain/project';
import { type CollaboratorRenames, reassignTasks } from '@/domain/task-assignment';

import type { ActionContext } from './notebook-state';
import { createRecordMetadata, listLinkedIds } from './record-metadata';

export function createProjectActions({ database, services, store, runExclusive }: ActionContext) {
  return {
    /** Updates `projectId`, or creates a project when it is null, and reassigns its tasks. */
    saveProject: (
      projectId: string | null,
      fields: ProjectFields,
      renames: CollaboratorRenames = new Map(),
    ) =>
      runExclusive(async (state) => {
        const metadata = createRecordMetadata(state.projects, projectId, services.createId);
        const project = projectSchema.parse({ ...fields, ...metadata });
        const reassignedTasks = reassignTasks(state.tasks, project, renames, metadata.updatedAt);
        await database.runTransaction(async (client) => {
          await upsertRecord(client, projects, project);
          for (const task of reassignedTasks) await upsertRecord(client, tasks, task);
        });
        store.setState({
          projects: upsertById(state.projects, project),
          tasks: replaceById(state.tasks, reassignedTasks),
        });
        return project;
      }),

    /** Deletes the project and its tasks. Its dialogue lines are kept, unlinked. */
    deleteProject: (projectId: string) =>
      runExclusive(async (state) => {
        const lineIds = listLinkedIds(state.dialogueLines, 'projectId', projectId);
        const unlinkedLines = await database.runTransaction(async (client) => {
          await deleteRecord(client, projects, projectId);
          return selectRecords(client, dialogueLines, lineIds);
        });
        store.setState({
          projects: removeById(state.projects, projectId),
          tasks: state.tasks.filter((task) => task.projectId !== projectId),
          dialogueLines: replaceById(state.dialogueLines, unlinkedLines),
        });
      }),
  };
}
