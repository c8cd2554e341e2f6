import { useMemo, useRef } from 'react';

import { useOverlay } from '@/components/overlay/use-overlay';
import type { DocumentInputHandle } from '@/components/ui/document-input';
import type { EditorState } from '@/domain/editor-state';
import { REVIEW_BODY_MAX_LENGTH } from '@/domain/review';
import { formatNumber } from '@/domain/text';
import { measureUnchangedEnds } from '@/domain/text-change';

import type { ReviewDraft } from './review-draft';

const LENGTH_LIMIT_MESSAGE = `That won’t fit: a review holds up to ${formatNumber(REVIEW_BODY_MAX_LENGTH)} characters. Your text is unchanged.`;

export type TextEdit = (state: EditorState) => EditorState;
export type BodyEditor = ReturnType<typeof useBodyEditor>;

/** Keeps the uncontrolled body input and `draft` in step. The result is stable. */
export function useBodyEditor(draft: ReviewDraft) {
  const { showToast } = useOverlay();
  const inputRef = useRef<DocumentInputHandle>(null);
  const hasEditedRef = useRef(false);

  return useMemo(() => {
    const getBody = () => draft.store.getState().body;

    function acceptBody(body: string): boolean {
      hasEditedRef.current = true;
      const isAccepted = draft.setBody(body);
      if (!isAccepted) showToast({ message: LENGTH_LIMIT_MESSAGE, isError: true });
      return isAccepted;
    }

    return {
      inputRef,
      focus: () => inputRef.current?.focus(),

      /** Returns 0 until the user edits the body or moves the cursor from its initial index. */
      getCursorIndex: () => {
        const cursorIndex = inputRef.current?.getSelection().start ?? 0;
        const isUntouched = !hasEditedRef.current && cursorIndex === getBody().length;
        return isUntouched ? 0 : cursorIndex;
      },

      handleChangeText: (typedText: string) => {
        if (acceptBody(typedText)) return;
        // The input has already moved its cursor, so the old position is derived from the edit.
        const text = getBody();
        const cursorIndex = text.length - measureUnchangedEnds(text, typedText).suffixLength;
        inputRef.current?.write({ text, selection: { start: cursorIndex, end: cursorIndex } });
      },

      applyEdit: (edit: TextEdit) => {
        const input = inputRef.current;
        if (!input) return;
        const editedState = edit({ text: getBody(), selection: input.getSelection() });
        input.focus();
        if (acceptBody(editedState.text)) input.write(editedState);
      },
    };
  }, [draft, showToast]);
}
