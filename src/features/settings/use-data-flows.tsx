import { useRef } from 'react';

import { useOverlay } from '@/components/overlay/use-overlay';

import { type ClearAllChoice, ExportFirstSheet, TypedConfirmationSheet } from './clear-all-sheets';
import { useExportFlow } from './use-export-flow';
import { useImportFlow } from './use-import-flow';

/** Starts the flows of Settings, one at a time, so that a double tap cannot start two. */
export function useDataFlows() {
  const { openSheet, showToast } = useOverlay();
  const runExportFlow = useExportFlow();
  const runImportFlow = useImportFlow();
  const isRunningRef = useRef(false);

  function reportCleared(isFullyErased: boolean) {
    const message = isFullyErased
      ? 'All data cleared.'
      : 'Your notebook is empty, but some traces couldn’t be erased. Clear all data again.';
    showToast({ message, isError: !isFullyErased });
  }

  async function runClearAllFlow(): Promise<void> {
    const choice = await openSheet<ClearAllChoice>((close) => <ExportFirstSheet close={close} />);
    if (choice === 'export') await runExportFlow();
    if (choice === 'continue') {
      await openSheet((close) => (
        <TypedConfirmationSheet onCleared={reportCleared} close={() => close()} />
      ));
    }
  }

  function startFlow(runFlow: () => Promise<void>) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    void runFlow().finally(() => {
      isRunningRef.current = false;
    });
  }

  return {
    startExport: () => startFlow(runExportFlow),
    startImport: () => startFlow(runImportFlow),
    startClearAll: () => startFlow(runClearAllFlow),
  };
}
