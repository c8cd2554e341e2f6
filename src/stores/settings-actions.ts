import { deleteAllRecords, eraseDeletedContent } from '@/database/repositories/backup-repository';
import { selectNotebookIndex } from '@/database/repositories/notebook-repository';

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
     * rejects only when nothing was deleted. Settings are kept.
     */
    clearAllData: () =>
      runExclusive(async () => {
        const emptyIndex = await database.runTransaction(async (client) => {
          await deleteAllRecords(client);
          return selectNotebookIndex(client);
        });
        store.setState(emptyIndex);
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
