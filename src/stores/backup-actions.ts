import { type OperationOptions, toBackupResult } from '@/backup/backup-operation';
import { type BackupSummary, readBackup } from '@/backup/read-backup';
import { restoreBackup } from '@/backup/restore-backup';
import { type BackupFile, writeBackup } from '@/backup/write-backup';
import { getTimestamp } from '@/domain/dates';
import { ignoreFailure } from '@/lib/ignore-failure';

import { reconcileImageFiles } from './image-files';
import type { ActionContext } from './notebook-state';
import { clearLastExportTime, saveSetting } from './settings-actions';

const IMPORT_CONSEQUENCE = 'Nothing was imported.';
const EXPORT_CONSEQUENCE = 'Nothing was exported.';

export function createBackupActions(context: ActionContext) {
  const { database, services, store, runExclusive } = context;
  const { fileStorage, fileTransfer, createId } = services;
  // The receiving app can read a shared file long after the share sheet closes.
  const sharedFileNames = new Set<string>();

  async function replaceNotebook(uri: string, options: OperationOptions): Promise<BackupSummary> {
    try {
      const { summary, index } = await restoreBackup(
        { database, fileStorage, createId },
        uri,
        options,
      );
      // The import has committed, so no later failure may report that nothing was imported.
      store.setState(index);
      await clearLastExportTime(context);
      await ignoreFailure(saveSetting(context, 'lookupEnabled', summary.lookupEnabled));
      await ignoreFailure(fileStorage.clearImageCaches());
      return summary;
    } finally {
      // The old images after a commit, and the staged ones after a rollback.
      await ignoreFailure(reconcileImageFiles(context));
    }
  }

  function recordExportTime(): Promise<void> {
    return ignoreFailure(saveSetting(context, 'lastExportAt', getTimestamp()));
  }

  return {
    /** Writes the notebook to a temporary file, for `shareBackup` or `saveBackupToDirectory`. */
    exportBackup: (options: OperationOptions = {}) =>
      runExclusive(async (state) => {
        const { lookupEnabled } = state.settings;
        const source = { database, fileStorage, index: state, lookupEnabled };
        const result = await toBackupResult(
          writeBackup(source, { ...options, reservedFileNames: sharedFileNames }),
          EXPORT_CONSEQUENCE,
        );
        if (result.status === 'success') {
          store.setState({ missingImageNames: result.value.missingImageNames });
        }
        return result;
      }),

    shareBackup: async ({ uri, fileName, mimeType }: BackupFile): Promise<void> => {
      sharedFileNames.add(fileName);
      await fileTransfer.shareFile({ uri, fileName, mimeType });
      await recordExportTime();
    },

    /** Returns whether a backup has gone to the share sheet since launch. */
    hasSharedBackup: (): boolean => sharedFileNames.size > 0,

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
