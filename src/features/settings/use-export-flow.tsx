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

  return async function runExportFlow(): Promise<void> {
    const result = await runWithProgress(PROGRESS_TEXT, exportBackup);
    if (result.status === 'cancelled') return showToast({ message: 'Export cancelled.' });
    if (result.status === 'success') {
      return openSheet((close) => <ExportReadySheet file={result.value} close={() => close()} />);
    }
    const shouldRetry = await openSheet<boolean>((close) => (
      <FailureSheet
        title="Couldn’t export"
        message={result.message}
        retryLabel="Try again"
        close={close}
      />
    ));
    if (shouldRetry) await runExportFlow();
  };
}
