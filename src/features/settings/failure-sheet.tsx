import type { CloseSheet } from '@/components/overlay/overlay-store';
import { SheetBody } from '@/components/overlay/sheet-body';
import { Button } from '@/components/ui/button';

interface FailureSheetProps {
  title: string;
  message: string;
  retryLabel: string;
  /** Receives true when the user chooses to retry. */
  close: CloseSheet<boolean>;
}

export function FailureSheet({ title, message, retryLabel, close }: FailureSheetProps) {
  return (
    <SheetBody icon="alert" tone="danger" title={title} message={message}>
      <Button label={retryLabel} className="mt-1" onPress={() => close(true)} />
      <Button label="Close" variant="secondary" onPress={() => close(false)} />
    </SheetBody>
  );
}
