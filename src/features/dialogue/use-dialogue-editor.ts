import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useEditor } from '@/components/form/use-editor';
import { useOverlay } from '@/components/overlay/use-overlay';
import {
  createDialogueFormSchema,
  createNewLineValues,
  createRewritePreset,
  type DialogueFormValues,
  type DialoguePreset,
  toDialogueFormValues,
} from '@/domain/dialogue-form';
import type { DialogueLine, DialogueLineFields } from '@/domain/dialogue-line';
import { useActions, useNotebook } from '@/stores/notebook-context';

import { useLineDeletion } from './use-line-deletion';

export type DialogueForm = UseFormReturn<DialogueFormValues, unknown, DialogueLineFields>;

/** Edits `savedLine`, or a new line that starts from `preset` when `savedLine` is undefined. */
export function useDialogueEditor(savedLine: DialogueLine | undefined, preset: DialoguePreset) {
  const navigation = useNavigation();
  const { saveDialogueLine } = useActions();
  const { showToast } = useOverlay();
  const confirmAndDelete = useLineDeletion();
  const hasFilms = useNotebook((state) => state.films.length > 0);
  const [isTagInvalid, setIsTagInvalid] = useState(false);
  const afterSaveRef = useRef<'close' | 'rewrite'>('close');

  const resolver = useMemo(() => zodResolver(createDialogueFormSchema(savedLine)), [savedLine]);
  const form: DialogueForm = useForm({
    resolver,
    defaultValues: savedLine
      ? toDialogueFormValues(savedLine)
      : createNewLineValues(preset, hasFilms),
  });
  const hasChanges = form.formState.isDirty || isTagInvalid;

  // A failed save focuses an invalid text input, but nothing scrolls to a picker field, so its
  // inline error can be off screen.
  const { submitCount } = form.formState;
  useEffect(() => {
    if (form.getFieldState('filmId').invalid) {
      showToast({ message: 'Not saved. An excerpt needs a film.', isError: true });
    } else if (form.getFieldState('parentId').invalid) {
      showToast({ message: 'Not saved. A rewrite needs a parent line.', isError: true });
    }
  }, [form, showToast, submitCount]);

  const editor = useEditor({
    form,
    hasOtherChanges: isTagInvalid,
    confirmSave: () => {
      // The tags field can be below the fold, where its own message is not visible.
      if (isTagInvalid) showToast({ message: 'Fix or clear the tag, then save.', isError: true });
      return Promise.resolve(!isTagInvalid);
    },
    onSave: async (fields) => {
      const line = await saveDialogueLine(savedLine?.id ?? null, fields);
      if (afterSaveRef.current === 'rewrite') replaceWithRewrite(line);
    },
  });

  function replaceWithRewrite(parent: DialogueLine) {
    const action = StackActions.replace('DialogueEditor', createRewritePreset(parent));
    editor.leave(() => navigation.dispatch(action));
  }

  function save() {
    afterSaveRef.current = 'close';
    editor.save();
  }

  /** Opens a new Rewrite of the line in place of this editor, after saving any changes. */
  function rewriteLine() {
    afterSaveRef.current = 'rewrite';
    if (savedLine && !hasChanges) replaceWithRewrite(savedLine);
    else editor.save();
  }

  async function deleteLine() {
    if (savedLine && (await confirmAndDelete(savedLine.id))) editor.leave();
  }

  return { form, hasChanges, setIsTagInvalid, save, rewriteLine, deleteLine };
}
