import type { BackupFile } from '@/backup/write-backup';
import { useOverlay } from '@/components/overlay/use-overlay';
import { useActions } from '@/stores/notebook-context';

import { ExportReadySheet } from './export-ready-sheet';
import { FailureSheet } from './failure-sheet';
import { useProgressSheet } from './use-progress-sheet';

const PROGRESS_TEXT = {
  icon: 'export',
  title: 'Making your backup',
  message: 'Keep Movie Notes open until it’s done.',
} as const;

export function useExportFlow() {
  const { exportBackup } = useActions();
  const { openSheet, showToast } = useOverlay();
  const runWithProgress = useProgressSheet();

  async function offerFile(file: BackupFile): Promise<boolean> {
    let isSent = false;
    await openSheet((close) => (
      <ExportReadySheet
        file={file}
        onSent={() => {
          isSent = true;
        }}
        close={() => close()}
      />
    ));
    return isSent;
  }

  /** Resolves to whether the file went to the share sheet or a directory. */
  return async function runExportFlow(): Promise<boolean> {
    const result = await runWithProgress(PROGRESS_TEXT, exportBackup);
    if (result.status === 'success') return offerFile(result.value);
    if (result.status === 'cancelled') {
      showToast({ message: 'Export cancelled.' });
      return false;
    }
    const shouldRetry = await openSheet<boolean>((close) => (
      <FailureSheet
        title="Couldn’t export"
        message={result.message}
        retryLabel="Try again"
        close={close}
      />
    ));
    return shouldRetry ? runExportFlow() : false;
  };
}
