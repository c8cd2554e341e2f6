import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useOverlay } from '../overlay/use-overlay';

const SAVE_FAILURE_MESSAGE = 'Couldn’t save. Your changes are still here, so try again.';

interface EditorOptions<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** Whether state outside `form`, such as a picked image, has changed. */
  hasOtherChanges?: boolean;
  /** Resolves to false to keep the editor open without saving. */
  confirmSave?: (fields: Output) => Promise<boolean>;
  /** Commits `fields`. The editor then closes, unless `onSave` has called `leave` itself. */
  onSave: (fields: Output) => Promise<unknown>;
}

/** What every editor shares: one save per tap, a message on failure, and a question on leaving. */
export function useEditor<Values extends FieldValues, Output>({
  form,
  hasOtherChanges = false,
  confirmSave,
  onSave,
}: EditorOptions<Values, Output>) {
  const navigation = useNavigation();
  const { confirm, reportFailure } = useOverlay();
  const phaseRef = useRef<'editing' | 'saving' | 'leaving'>('editing');

  async function confirmLeave(): Promise<boolean> {
    if (phaseRef.current === 'saving') return false;
    return confirm({
      title: 'Discard your changes?',
      message: 'They haven’t been saved.',
      confirmLabel: 'Discard changes',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  usePreventRemove(form.formState.isDirty || hasOtherChanges, ({ data: { action } }) => {
    if (phaseRef.current === 'leaving') return navigation.dispatch(action);
    void confirmLeave().then((isConfirmed) => isConfirmed && navigation.dispatch(action));
  });

  /** Leaves without asking: after a save or a delete. */
  function leave(navigate: () => void = () => navigation.goBack()) {
    if (phaseRef.current === 'leaving') return;
    phaseRef.current = 'leaving';
    navigate();
  }

  async function commitAndLeave(fields: Output) {
    Keyboard.dismiss();
    if (confirmSave && !(await confirmSave(fields))) return;
    if (await reportFailure(onSave(fields), SAVE_FAILURE_MESSAGE)) leave();
  }

  function save() {
    if (phaseRef.current !== 'editing') return;
    phaseRef.current = 'saving';
    void form
      .handleSubmit(commitAndLeave)()
      .finally(() => {
        if (phaseRef.current === 'saving') phaseRef.current = 'editing';
      });
  }

  return { save, leave };
}
