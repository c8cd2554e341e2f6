import { useRef } from 'react';

import { useOverlay } from '@/components/overlay/use-overlay';
import type { Category } from '@/domain/category';
import { useActions } from '@/stores/notebook-context';

/** Returns a function for a sheet that saves one category. It ignores a second tap. */
export function useSaveCategory(categoryId: string | null, onSaved: (category: Category) => void) {
  const { saveCategory } = useActions();
  const { reportFailure } = useOverlay();
  const isSavingRef = useRef(false);
  return async (name: string) => {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    const isSaved = await reportFailure(
      saveCategory(categoryId, name).then(onSaved),
      'Couldn’t save the category. Try again.',
    );
    if (!isSaved) isSavingRef.current = false;
  };
}
