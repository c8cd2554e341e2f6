import { useState } from 'react';

import { appendTags, hasTagSeparator, parseTagInput } from '@/domain/tags';

export interface TagDraftOptions {
  tags: string[];
  /**
   * Receives a valid list on every edit, and must update `tags` synchronously. The list includes
   * the tag that is still being typed, because tapping Save does not blur the input on a phone.
   */
  onChange: (tags: string[]) => void;
  /** Reports whether the input holds text that exceeds a limit, which `onChange` leaves out. */
  onInvalidChange?: (isInvalid: boolean) => void;
}

interface TagDraft {
  text: string;
  /** The entries of `tags` that come from `text`, and so have no chip yet. */
  pendingTags: string[];
  error?: string;
}

/** Holds the text of the tag input, and turns it into entries of `tags`. */
export function useTagDraft({ tags, onChange, onInvalidChange }: TagDraftOptions) {
  const [draft, setDraft] = useState<TagDraft>({ text: '', pendingTags: [] });
  const confirmedTags = tags.filter((tag) => !draft.pendingTags.includes(tag));

  function updateTags(nextConfirmedTags: string[], text: string) {
    const { tags: nextTags, error } = appendTags(nextConfirmedTags, parseTagInput(text));
    setDraft({ text, pendingTags: nextTags.slice(nextConfirmedTags.length), error });
    onChange(nextTags);
    onInvalidChange?.(error !== undefined);
  }

  /** Turns `names` into chips. Those that exceed a limit stay in the input. */
  function confirmTags(names: string[]) {
    const { tags: nextTags, rejectedNames } = appendTags(confirmedTags, names);
    updateTags(nextTags, rejectedNames.join(', '));
  }

  function confirmText(text: string) {
    const names = parseTagInput(text);
    const { rejectedNames } = appendTags(confirmedTags, names);
    const isEveryNameRejected = names.length > 0 && rejectedNames.length === names.length;
    // Replacing `text` with other non-empty text remounts the input, which closes the keyboard.
    if (isEveryNameRejected) updateTags(confirmedTags, text);
    else confirmTags(names);
  }

  function changeText(text: string) {
    // A list in the input that was already rejected is being corrected, so it waits for return.
    if (hasTagSeparator(text) && !hasTagSeparator(draft.text)) confirmText(text);
    else updateTags(confirmedTags, text);
  }

  function removeTag(removedTag: string) {
    const remainingTags = confirmedTags.filter((tag) => tag !== removedTag);
    updateTags(remainingTags, draft.text);
  }

  return { draft, confirmedTags, confirmTags, confirmText, changeText, removeTag };
}
