import type { CloseSheet } from './overlay-store';
import { SheetBody, type SheetBodyProps } from './sheet-body';
import { Button } from '../ui/button';

export interface ConfirmOptions extends Pick<SheetBodyProps, 'title' | 'message' | 'icon'> {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  close,
  ...bodyProps
}: ConfirmOptions & { close: CloseSheet<boolean> }) {
  return (
    <SheetBody {...bodyProps} tone={isDestructive ? 'danger' : 'accent'}>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        className="mt-1"
        onPress={() => close(true)}
      />
      <Button label={cancelLabel} variant="secondary" onPress={() => close(false)} />
    </SheetBody>
  );
}
