import { createStore } from 'zustand';

import type { BackupResult, OperationOptions } from '@/backup/backup-operation';
import { useOverlay } from '@/components/overlay/use-overlay';

import { ProgressSheet, type ProgressSheetText } from './progress-sheet';

/** Returns a function that runs `operation` under a progress sheet. Closing the sheet cancels it. */
export function useProgressSheet() {
  const { openSheet } = useOverlay();

  return async function runWithProgress<Value>(
    text: ProgressSheetText,
    operation: (options: OperationOptions) => Promise<BackupResult<Value>>,
  ): Promise<BackupResult<Value>> {
    const controller = new AbortController();
    // Whole percentages, so the sheet renders at most 100 times.
    const percentageStore = createStore(() => 0);
    let closeSheet: () => void = () => undefined;
    void openSheet((close) => {
      closeSheet = close;
      return <ProgressSheet {...text} percentageStore={percentageStore} onCancel={() => close()} />;
    }).then(() => controller.abort());

    const result = await operation({
      signal: controller.signal,
      onProgress: (fraction) => percentageStore.setState(Math.floor(fraction * 100)),
    });
    closeSheet();
    return result;
  };
}
