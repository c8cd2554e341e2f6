import { View } from 'react-native';
import { type StoreApi, useStore } from 'zustand';

import { SheetBody, type SheetBodyProps } from '@/components/overlay/sheet-body';
import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';

export type ProgressSheetText = Pick<SheetBodyProps, 'icon' | 'title' | 'message'>;

interface ProgressSheetProps extends ProgressSheetText {
  percentageStore: StoreApi<number>;
  onCancel: () => void;
}

export function ProgressSheet({ percentageStore, onCancel, ...text }: ProgressSheetProps) {
  const percentage = useStore(percentageStore);
  return (
    <SheetBody {...text}>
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
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </SheetBody>
  );
}
