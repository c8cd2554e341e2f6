import { Screen } from '@/components/ui/screen';
import { useClearFilterWhenEmpty } from '@/hooks/use-clear-filter-when-empty';
import { useListFilter } from '@/hooks/use-list-filter';
import type { TabScreenProps, WritingFilter } from '@/navigation/routes';
import { useNotebook } from '@/stores/notebook-context';

import { CLEARED_WRITING_FILTER } from './writing-filter';
import { DialoguePane } from '../dialogue/dialogue-pane';
import { ReviewsPane } from '../reviews/reviews-pane';

const DEFAULT_FILTER: WritingFilter = { ...CLEARED_WRITING_FILTER, segment: 'reviews' };

export function WritingScreen({ route }: TabScreenProps<'Writing'>) {
  const { filter, updateFilter } = useListFilter(DEFAULT_FILTER, route.params);
  const showsReviews = filter.segment === 'reviews';
  const isEmpty = useNotebook(
    (state) => (showsReviews ? state.reviews : state.dialogueLines).length === 0,
  );
  useClearFilterWhenEmpty(isEmpty, () => updateFilter(CLEARED_WRITING_FILTER));
  const Pane = showsReviews ? ReviewsPane : DialoguePane;
  return (
    <Screen>
      <Pane filter={filter} updateFilter={updateFilter} />
    </Screen>
  );
}
