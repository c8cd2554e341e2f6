import { sumRecordCounts } from '@/backup/backup-format';
import type { BackupResult } from '@/backup/backup-operation';
import type { BackupSummary } from '@/backup/read-backup';
import { useOverlay } from '@/components/overlay/use-overlay';
import { ignoreFailure } from '@/lib/ignore-failure';
import { useActions, useServices } from '@/stores/notebook-context';

import { formatEntryCount } from './backup-text';
import { FailureSheet } from './failure-sheet';
import { ImportConfirmSheet } from './import-confirm-sheet';
import { useProgressSheet } from './use-progress-sheet';
import { useTabReset } from './use-tab-reset';

const VALIDATION_TEXT = {
  icon: 'import',
  title: 'Checking the backup',
  message: 'Nothing changes until you confirm.',
} as const;

const IMPORT_TEXT = {
  icon: 'import',
  title: 'Importing the backup',
  message: 'Keep Movie Notes open. If you cancel, your notebook stays as it was.',
} as const;

export function useImportFlow() {
  const { fileStorage, fileTransfer } = useServices();
  const { validateBackup, importBackup } = useActions();
  const { openSheet, showToast } = useOverlay();
  const runWithProgress = useProgressSheet();
  const resetTabs = useTabReset();

  async function pickFile(): Promise<string | null> {
    try {
      return await fileTransfer.pickFile();
    } catch {
      showToast({ message: 'Couldn’t open that file. Try again.', isError: true });
      return null;
    }
  }

  async function importFile(uri: string): Promise<BackupResult<BackupSummary>> {
    const validation = await runWithProgress(VALIDATION_TEXT, (options) =>
      validateBackup(uri, options),
    );
    if (validation.status !== 'success') return validation;
    const isConfirmed = await openSheet<boolean>((close) => (
      <ImportConfirmSheet summary={validation.value} close={close} />
    ));
    if (!isConfirmed) return { status: 'cancelled' };
    return runWithProgress(IMPORT_TEXT, (options) => importBackup(uri, options));
  }

  return async function runImportFlow(): Promise<void> {
    const uri = await pickFile();
    if (uri === null) return;
    const result = await importFile(uri);
    await ignoreFailure(fileStorage.deleteTemporaryFile(uri));

    if (result.status === 'cancelled') return showToast({ message: 'Nothing was imported.' });
    if (result.status === 'success') {
      resetTabs();
      const recordCount = sumRecordCounts(result.value.recordCounts);
      return showToast({ message: `Imported ${formatEntryCount(recordCount)}.` });
    }
    const shouldRetry = await openSheet<boolean>((close) => (
      <FailureSheet
        title="Couldn’t import this file"
        message={result.message}
        retryLabel="Choose a file"
        close={close}
      />
    ));
    if (shouldRetry) await runImportFlow();
  };
}
