import { createStore } from 'zustand';

import type { BackupResult, OperationOptions } from '@/backup/backup-operation';
import { useOverlay } from '@/components/overlay/use-overlay';

import { type Progress, ProgressSheet, type ProgressSheetText } from './progress-sheet';

/** Returns a function that runs `operation` under a progress sheet. Its Cancel button aborts it. */
export function useProgressSheet() {
  const { openSheet } = useOverlay();

  return async function runWithProgress<Value>(
    text: ProgressSheetText,
    operation: (options: OperationOptions) => Promise<BackupResult<Value>>,
  ): Promise<BackupResult<Value>> {
    const controller = new AbortController();
    const progressStore = createStore<Progress>(() => ({ percentage: 0, isCommitting: false }));
    let closeSheet: () => void = () => undefined;
    void openSheet(
      (close) => {
        closeSheet = close;
        return <ProgressSheet {...text} progressStore={progressStore} onCancel={() => close()} />;
      },
      { isDismissible: false },
    ).then(() => controller.abort());

    const result = await operation({
      signal: controller.signal,
      // Whole percentages, so the sheet renders at most 100 times.
      onProgress: (fraction) => progressStore.setState({ percentage: Math.floor(fraction * 100) }),
      onCommit: () => progressStore.setState({ isCommitting: true }),
    });
    closeSheet();
    return result;
  };
}
