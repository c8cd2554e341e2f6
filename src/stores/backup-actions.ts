import { type OperationOptions, toBackupResult } from '@/backup/backup-operation';
import { type BackupSummary, readBackup } from '@/backup/read-backup';
import { restoreBackup } from '@/backup/restore-backup';
import { type BackupFile, writeBackup } from '@/backup/write-backup';
import { getTimestamp } from '@/domain/dates';
import { ignoreFailure } from '@/lib/ignore-failure';

import { deleteOrphanedImages } from './image-files';
import type { ActionContext } from './notebook-state';
import { saveSetting } from './settings-actions';

const IMPORT_CONSEQUENCE = 'Nothing was imported.';
const EXPORT_CONSEQUENCE = 'Nothing was exported.';

export function createBackupActions(context: ActionContext) {
  const { database, services, store, runExclusive } = context;
  const { fileStorage, fileTransfer, createId } = services;

  async function replaceNotebook(uri: string, options: OperationOptions): Promise<BackupSummary> {
    try {
      const { summary, index } = await restoreBackup(
        { database, fileStorage, createId },
        uri,
        options,
      );
      // The import has committed, so no later failure may report that nothing was imported.
      store.setState(index);
      await ignoreFailure(saveSetting(context, 'lookupEnabled', summary.lookupEnabled));
      await ignoreFailure(fileStorage.clearImageCaches());
      return summary;
    } finally {
      // The old images after a commit, and the staged ones after a rollback.
      await ignoreFailure(deleteOrphanedImages(context));
    }
  }

  function recordExportTime(): Promise<void> {
    return ignoreFailure(saveSetting(context, 'lastExportAt', getTimestamp()));
  }

  return {
    /** Writes the notebook to a temporary file, for `shareBackup` or `saveBackupToDirectory`. */
    exportBackup: (options: OperationOptions = {}) =>
      runExclusive((state) => {
        const { lookupEnabled } = state.settings;
        const source = { database, fileStorage, index: state, lookupEnabled };
        return toBackupResult(writeBackup(source, options), EXPORT_CONSEQUENCE);
      }),

    shareBackup: async ({ uri, fileName, mimeType }: BackupFile): Promise<void> => {
      await fileTransfer.shareFile({ uri, fileName, mimeType });
      await recordExportTime();
    },

    /** Returns false when the user cancels or the platform has no directory picker. */
    saveBackupToDirectory: async ({ uri, fileName, mimeType }: BackupFile): Promise<boolean> => {
      const isSaved = (await fileTransfer.saveToDirectory?.({ uri, fileName, mimeType })) ?? false;
      if (isSaved) await recordExportTime();
      return isSaved;
    },

    /** Validates the whole file at `uri` and returns what it holds. It changes nothing. */
    validateBackup: (uri: string, options: OperationOptions = {}) =>
      runExclusive(() => toBackupResult(readBackup(fileStorage, uri, options), IMPORT_CONSEQUENCE)),

    /** Replaces the notebook with the backup at `uri`, or leaves it unchanged. */
    importBackup: (uri: string, options: OperationOptions = {}) =>
      runExclusive(() => toBackupResult(replaceNotebook(uri, options), IMPORT_CONSEQUENCE)),
  };
}
