import { Mutex } from 'async-mutex';
import { createStore } from 'zustand';

import { openDatabase } from '@/database/database';
import { MIGRATIONS } from '@/database/migrations';
import { selectNotebookIndex } from '@/database/repositories/notebook-repository';
import { SCHEMA_VERSION } from '@/database/schema-version';
import { ignoreFailure } from '@/lib/ignore-failure';
import type { AppServices } from '@/services/app-services';

import { createBackupActions } from './backup-actions';
import { createCategoryActions } from './category-actions';
import { createDialogueActions } from './dialogue-actions';
import { createFileActions } from './file-actions';
import { createFilmActions } from './film-actions';
import { reconcileImageFiles } from './image-files';
import { createMaterialActions } from './material-actions';
import type { ActionContext, NotebookState } from './notebook-state';
import { createProjectActions } from './project-actions';
import { createReviewActions } from './review-actions';
import { readSettings, SETTINGS_KEYS } from './settings';
import { createSettingsActions } from './settings-actions';
import { createTaskActions } from './task-actions';

function createActions(context: ActionContext) {
  let hasDeletedLeftoverFiles = false;
  return {
    ...createBackupActions(context),
    ...createCategoryActions(context),
    ...createDialogueActions(context),
    ...createFileActions(context),
    ...createFilmActions(context),
    ...createMaterialActions(context),
    ...createProjectActions(context),
    ...createReviewActions(context),
    ...createSettingsActions(context),
    ...createTaskActions(context),

    /**
     * Deletes the files that an earlier process left, except the one at `keepUri`. Later calls do
     * nothing, because the temporary files are then this process's and may be in use.
     */
    deleteLeftoverFiles: (keepUri?: string) =>
      context.runExclusive(async () => {
        if (hasDeletedLeftoverFiles) return;
        hasDeletedLeftoverFiles = true;
        await ignoreFailure(context.services.fileStorage.clearTemporaryFiles(keepUri));
        await ignoreFailure(reconcileImageFiles(context));
      }),
  };
}

export type NotebookActions = ReturnType<typeof createActions>;

export interface Notebook extends Pick<ActionContext, 'services' | 'store'> {
  actions: NotebookActions;
  /** Closes the database once pending actions have settled. */
  close: () => Promise<void>;
}

/** Opens and migrates the database, and loads the notebook index and settings into a store. */
export async function openNotebook(services: AppServices): Promise<Notebook> {
  const settings = await readSettings(services.keyValueStorage);
  const database = await openDatabase(await services.openSqlConnection(), MIGRATIONS);
  const index = await database.run(selectNotebookIndex).catch(async (error: unknown) => {
    await database.close();
    throw error;
  });
  // `PRAGMA user_version` is authoritative; this copy is informational.
  await ignoreFailure(
    services.keyValueStorage.setItem(SETTINGS_KEYS.schemaVersion, String(SCHEMA_VERSION)),
  );

  const store = createStore<NotebookState>(() => ({ ...index, settings, missingImageNames: [] }));
  const mutex = new Mutex();
  const runExclusive: ActionContext['runExclusive'] = (action) =>
    mutex.runExclusive(() => action(store.getState()));
  return {
    services,
    store,
    actions: createActions({ database, services, store, runExclusive }),
    close: () => runExclusive(() => database.close()),
  };
}

const notebooksByServices = new WeakMap<AppServices, Promise<Notebook>>();

/**
 * Returns the one notebook of `services`; a failed open is retried by the next call. Android
 * remounts the app in the same runtime when it recreates the activity. A second notebook would
 * share the native SQLite connection, and read the first one's uncommitted transaction.
 */
export function openNotebookOnce(services: AppServices): Promise<Notebook> {
  const notebook =
    notebooksByServices.get(services) ??
    openNotebook(services).catch((error: unknown) => {
      notebooksByServices.delete(services);
      throw error;
    });
  notebooksByServices.set(services, notebook);
  return notebook;
}
