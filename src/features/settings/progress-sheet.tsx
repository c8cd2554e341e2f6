import { useKeepAwake } from 'expo-keep-awake';
import { View } from 'react-native';
import { type StoreApi, useStore } from 'zustand';

import { SheetBody, type SheetBodyProps } from '@/components/overlay/sheet-body';
import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';

const COMMIT_MESSAGE = 'Finishing up. Keep Movie Notes open: it’s too late to cancel now.';

export type ProgressSheetText = Pick<SheetBodyProps, 'icon' | 'title' | 'message'>;

export interface Progress {
  percentage: number;
  isCommitting: boolean;
}

interface ProgressSheetProps extends ProgressSheetText {
  progressStore: StoreApi<Progress>;
  onCancel: () => void;
}

export function ProgressSheet({ progressStore, onCancel, ...text }: ProgressSheetProps) {
  const percentage = useStore(progressStore, (progress) => progress.percentage);
  const isCommitting = useStore(progressStore, (progress) => progress.isCommitting);
  // A locked screen suspends the app. Releasing the lock rejects when it was never granted.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <SheetBody {...text} message={isCommitting ? COMMIT_MESSAGE : text.message}>
      <View
        accessible
        role="progressbar"
        aria-label={text.title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        className="gap-2 pb-2"
      >
        <Text variant="figure" color="accent">{`${percentage}%`}</Text>
        <ProgressBar percentage={percentage} className="h-2" />
      </View>
      <Button label="Cancel" variant="secondary" disabled={isCommitting} onPress={onCancel} />
    </SheetBody>
  );
}
