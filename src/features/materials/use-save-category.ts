import { useOverlay } from '@/components/overlay/use-overlay';
import type { Category } from '@/domain/category';
import { useSingleFlight } from '@/hooks/use-single-flight';
import { useActions } from '@/stores/notebook-context';

/** Returns a function for a sheet that saves one category. It ignores a second tap. */
export function useSaveCategory(categoryId: string | null, onSaved: (category: Category) => void) {
  const { saveCategory } = useActions();
  const { reportFailure } = useOverlay();
  const runSingleFlight = useSingleFlight();
  return (name: string) =>
    runSingleFlight(() =>
      reportFailure(
        saveCategory(categoryId, name).then(onSaved),
        'Couldn’t save the category. Try again.',
      ),
    );
}
