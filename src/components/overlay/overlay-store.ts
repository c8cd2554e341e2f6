import type { ReactNode } from 'react';
import { createStore } from 'zustand';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export type CloseSheet<Result> = (result?: Result) => void;

interface SheetOptions {
  /** When false, the scrim, a drag and Android's back button do not close the sheet. */
  isDismissible?: boolean;
}

interface OverlayState {
  sheet: { id: number; content: ReactNode; isDismissible: boolean; dismiss: () => void } | null;
  toast: (Toast & { id: number }) | null;
}

/** Holds the one sheet and the one toast that can be on screen. A new one replaces the old. */
export function createOverlayStore() {
  const store = createStore<OverlayState>(() => ({ sheet: null, toast: null }));
  let nextId = 0;

  /** Resolves with the value passed to `close`, or undefined when the user dismisses the sheet. */
  function openSheet<Result = void>(
    renderContent: (close: CloseSheet<Result>) => ReactNode,
    { isDismissible = true }: SheetOptions = {},
  ): Promise<Result | undefined> {
    store.getState().sheet?.dismiss();
    const id = nextId++;
    return new Promise((resolve) => {
      const close: CloseSheet<Result> = (result) => {
        if (store.getState().sheet?.id === id) store.setState({ sheet: null });
        resolve(result);
      };
      // An earlier toast would cover the sheet's buttons.
      store.setState({
        toast: null,
        sheet: { id, content: renderContent(close), isDismissible, dismiss: () => close() },
      });
    });
  }

  return {
    store,
    openSheet,
    showToast: (toast: Toast) => store.setState({ toast: { ...toast, id: nextId++ } }),
    hideToast: () => store.setState({ toast: null }),
  };
}

export type OverlayStore = ReturnType<typeof createOverlayStore>;
