import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import type { ConfirmOptions } from '@/components/overlay/confirm-sheet';
import { useOverlay } from '@/components/overlay/use-overlay';

import type { ReviewDraft } from './review-draft';

const FAILED_SAVE_CONFIRM_OPTIONS: ConfirmOptions = {
  icon: 'alert',
  title: 'Leave without saving?',
  message:
    'Your latest changes couldn’t be saved. Stay to try again, or to keep a copy with Share as text.',
  confirmLabel: 'Discard changes',
  cancelLabel: 'Keep writing',
  isDestructive: true,
};

const INVALID_TITLE_CONFIRM_OPTIONS: ConfirmOptions = {
  title: 'Leave without the new title?',
  message: 'It’s too long to save. The rest of your review is safe.',
  confirmLabel: 'Discard title',
  cancelLabel: 'Keep writing',
  isDestructive: true,
};

/** Saves `draft` when the app leaves the foreground or the screen closes, and asks if it cannot. */
export function useSaveOnExit(draft: ReviewDraft) {
  const navigation = useNavigation();
  const { confirm } = useOverlay();
  const isLeavingRef = useRef(false);
  const hasUnsavedEdits = useStore(
    draft.store,
    ({ saveStatus, titleError }) => saveStatus !== 'saved' || titleError !== undefined,
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') void draft.flush();
    });
    return () => {
      subscription.remove();
      // Covers an unmount that navigation did not announce, such as the error boundary's.
      void draft.flush();
    };
  }, [draft]);

  async function saveOrConfirmLoss(): Promise<boolean> {
    if (!(await draft.flush())) return confirm(FAILED_SAVE_CONFIRM_OPTIONS);
    return (
      draft.store.getState().titleError === undefined || confirm(INVALID_TITLE_CONFIRM_OPTIONS)
    );
  }

  async function leaveOnceSaved(leave: () => void) {
    if (isLeavingRef.current) return;
    isLeavingRef.current = true;
    if (await saveOrConfirmLoss()) {
      void draft.stopSaving();
      leave();
    } else {
      isLeavingRef.current = false;
    }
  }

  usePreventRemove(hasUnsavedEdits, ({ data: { action } }) => {
    void leaveOnceSaved(() => navigation.dispatch(action));
  });
}
