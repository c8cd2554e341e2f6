import { deleteAllRecords, eraseDeletedContent } from '@/database/repositories/backup-repository';
import { selectNotebookIndex } from '@/database/repositories/notebook-repository';
import { ignoreFailure } from '@/lib/ignore-failure';

import type { ActionContext } from './notebook-state';
import { type Settings, SETTINGS_KEYS } from './settings';

/** Persists one setting, then updates the store. */
export async function saveSetting<Key extends keyof Settings>(
  { services, store }: ActionContext,
  key: Key,
  value: NonNullable<Settings[Key]>,
): Promise<void> {
  await services.keyValueStorage.setItem(SETTINGS_KEYS[key], String(value));
  store.setState(({ settings }) => ({ settings: { ...settings, [key]: value } }));
}

/** Call it after replacing the records, which no earlier export holds. It never rejects. */
export async function clearLastExportTime({ services, store }: ActionContext): Promise<void> {
  store.setState(({ settings }) => ({ settings: { ...settings, lastExportAt: null } }));
  await ignoreFailure(services.keyValueStorage.removeItem(SETTINGS_KEYS.lastExportAt));
}

export function createSettingsActions(context: ActionContext) {
  const { database, services, store, runExclusive } = context;
  const { fileStorage } = services;

  async function deleteAllImageFiles(): Promise<void> {
    for (const fileName of await fileStorage.listFileNames('images')) {
      await fileStorage.deleteFile(fileStorage.getUri('images', fileName));
    }
  }

  return {
    setLookupEnabled: (isEnabled: boolean) =>
      runExclusive(() => saveSetting(context, 'lookupEnabled', isEnabled)),

    /**
     * Deletes every record, then every image, cached copy and trace in the database file. It
     * rejects only when nothing was deleted. The lookup setting is kept.
     */
    clearAllData: () =>
      runExclusive(async () => {
        const emptyIndex = await database.runTransaction(async (client) => {
          await deleteAllRecords(client);
          return selectNotebookIndex(client);
        });
        store.setState(emptyIndex);
        await clearLastExportTime(context);
        const erasures = await Promise.allSettled([
          deleteAllImageFiles(),
          fileStorage.clearTemporaryFiles(),
          fileStorage.clearImageCaches(),
          database.run(eraseDeletedContent),
        ]);
        return { isFullyErased: erasures.every(({ status }) => status === 'fulfilled') };
      }),
  };
}
