import { useOverlay } from '@/components/overlay/use-overlay';
import { useSingleFlight } from '@/hooks/use-single-flight';

import { type ClearAllChoice, ExportFirstSheet, TypedConfirmationSheet } from './clear-all-sheets';
import { useExportFlow } from './use-export-flow';
import { useImportFlow } from './use-import-flow';
import { useTabReset } from './use-tab-reset';

/** Starts export, import and Clear all, one at a time, so that a double tap cannot start two. */
export function useDataFlows() {
  const { openSheet, showToast } = useOverlay();
  const runExportFlow = useExportFlow();
  const runImportFlow = useImportFlow();
  const resetTabs = useTabReset();
  const runSingleFlight = useSingleFlight();

  function handleCleared(isFullyErased: boolean) {
    resetTabs();
    const message = isFullyErased
      ? 'All data cleared.'
      : 'Your notebook is empty, but some traces couldn’t be erased. Clear all data again.';
    showToast({ message, isError: !isFullyErased });
  }

  async function runClearAllFlow(): Promise<void> {
    const choice = await openSheet<ClearAllChoice>((close) => <ExportFirstSheet close={close} />);
    const shouldContinue = choice === 'export' ? await runExportFlow() : choice === 'continue';
    if (shouldContinue) {
      await openSheet((close) => (
        <TypedConfirmationSheet onCleared={handleCleared} close={() => close()} />
      ));
    }
  }

  return {
    startExport: () => void runSingleFlight(runExportFlow),
    startImport: () => void runSingleFlight(runImportFlow),
    startClearAll: () => void runSingleFlight(runClearAllFlow),
  };
}
