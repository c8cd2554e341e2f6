import { createContext, use, useMemo } from 'react';

import { type ConfirmOptions, ConfirmSheet } from './confirm-sheet';
import { type MenuOptions, MenuSheet } from './menu-sheet';
import type { OverlayStore } from './overlay-store';

export const OverlayContext = createContext<OverlayStore | null>(null);

interface DeleteOptions {
  /** The kind of record, for the button ("Delete film") and the failure message. */
  noun: string;
  title: string;
  message: string;
  onDelete: () => Promise<unknown>;
}

/** Returns stable functions that present sheets and toasts. */
export function useOverlay() {
  const overlay = use(OverlayContext);
  if (!overlay) throw new Error('OverlayContext has no provider');

  return useMemo(() => {
    const { openSheet, showToast } = overlay;

    async function confirm(options: ConfirmOptions): Promise<boolean> {
      const result = await openSheet<boolean>((close) => (
        <ConfirmSheet {...options} close={close} />
      ));
      return result === true;
    }

    function showMenu(options: MenuOptions): void {
      void openSheet((close) => <MenuSheet {...options} close={close} />);
    }

    /** Awaits `operation`. On failure it shows `failureMessage` and resolves to false. */
    async function reportFailure(operation: Promise<unknown>, failureMessage: string) {
      try {
        await operation;
        return true;
      } catch {
        showToast({ message: failureMessage, isError: true });
        return false;
      }
    }

    /** Asks, runs `onDelete` and reports a failure. Resolves to whether the record was deleted. */
    async function confirmDelete({ noun, title, message, onDelete }: DeleteOptions) {
      const isConfirmed = await confirm({
        icon: 'delete',
        title,
        message,
        confirmLabel: `Delete ${noun}`,
        isDestructive: true,
      });
      return isConfirmed && reportFailure(onDelete(), `Couldn’t delete the ${noun}. Try again.`);
    }

    return { openSheet, showToast, confirm, showMenu, reportFailure, confirmDelete };
  }, [overlay]);
}
