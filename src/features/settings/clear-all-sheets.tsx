import { useState } from 'react';

import type { CloseSheet } from '@/components/overlay/overlay-store';
import { SheetBody } from '@/components/overlay/sheet-body';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { useActions } from '@/stores/notebook-context';

const CONFIRMATION_WORD = 'DELETE';

export type ClearAllChoice = 'export' | 'continue';

export function ExportFirstSheet({ close }: { close: CloseSheet<ClearAllChoice> }) {
  return (
    <SheetBody
      icon="delete"
      tone="danger"
      title="Clear all data?"
      message="Every film, material, review, dialogue line and project is cleared from this phone. Only an export can bring them back."
    >
      <Button icon="export" label="Export first" className="mt-1" onPress={() => close('export')} />
      <Button label="Continue to clear" variant="dangerSubtle" onPress={() => close('continue')} />
      <Button label="Cancel" variant="secondary" onPress={() => close()} />
    </SheetBody>
  );
}

interface TypedConfirmationSheetProps {
  onCleared: (isFullyErased: boolean) => void;
  close: () => void;
}

export function TypedConfirmationSheet({ onCleared, close }: TypedConfirmationSheetProps) {
  const { clearAllData, hasSharedBackup } = useActions();
  const [text, setText] = useState('');
  const [status, setStatus] = useState<'idle' | 'clearing' | 'failed'>('idle');
  const isConfirmed = text.normalize('NFKC').trim() === CONFIRMATION_WORD;

  async function handleClear() {
    setStatus('clearing');
    try {
      const { isFullyErased } = await clearAllData();
      close();
      onCleared(isFullyErased);
    } catch {
      setStatus('failed');
    }
  }

  return (
    <SheetBody title="This can’t be undone">
      {hasSharedBackup() && (
        <Notice
          tone="accent"
          message="Check that your backup arrived before you clear. If it’s still being sent, clearing can stop it."
        />
      )}
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={text}
        variant="scriptBold"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={setText}
      />
      {status === 'failed' && (
        <FieldError message="Couldn’t clear your notebook. Nothing was removed. Try again." />
      )}
      <Button
        label="Clear everything"
        variant="danger"
        className="mt-1"
        disabled={!isConfirmed}
        isBusy={status === 'clearing'}
        onPress={() => void handleClear()}
      />
      <Button label="Cancel" variant="secondary" disabled={status === 'clearing'} onPress={close} />
    </SheetBody>
  );
}
