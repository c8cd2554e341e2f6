import { useEffect, useEffectEvent } from 'react';

import { TRANSITION_DURATION_MS } from '@/constants/tokens';

/**
 * Calls `focusInput` once the enclosing sheet has opened. A sheet dismisses the keyboard as it
 * opens, which would undo an input's own `autoFocus`.
 */
export function useSheetAutoFocus(focusInput: () => void, isEnabled = true): void {
  const onOpened = useEffectEvent(focusInput);
  useEffect(() => {
    if (!isEnabled) return;
    const timer = setTimeout(() => onOpened(), TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isEnabled]);
}
