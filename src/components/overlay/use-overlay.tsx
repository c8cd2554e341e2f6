import { createContext, use, useMemo } from 'react';

import { type ConfirmOptions, ConfirmSheet } from './confirm-sheet';
import { type MenuOptions, MenuSheet } from './menu-sheet';
import type { OverlayStore } from './overlay-store';

export const OverlayContext = createContext<OverlayStore | null>(null);

/** Returns stable functions that present sheets and toasts. */
export function useOverlay() {
  const overlay = use(OverlayContext);
  if (!overlay) throw new Error('OverlayContext has no provider');

  return useMemo(() => {
    const { openSheet, showToast } = overlay;
    return {
      openSheet,
      showToast,

      confirm: async (options: ConfirmOptions): Promise<boolean> =>
        (await openSheet<boolean>((close) => <ConfirmSheet {...options} close={close} />)) === true,

      showMenu: (options: MenuOptions): void =>
        void openSheet((close) => <MenuSheet {...options} close={close} />),

      /** Awaits `operation`. On failure it shows `failureMessage` and resolves to false. */
      reportFailure: async (operation: Promise<unknown>, failureMessage: string) => {
        try {
          await operation;
          return true;
        } catch {
          showToast({ message: failureMessage, isError: true });
          return false;
        }
      },
    };
  }, [overlay]);
}
