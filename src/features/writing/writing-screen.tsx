import { Screen } from '@/components/ui/screen';
import { useListFilter } from '@/hooks/use-list-filter';
import type { TabScreenProps, WritingFilter } from '@/navigation/routes';

import { DialoguePane } from '../dialogue/dialogue-pane';
import { ReviewsPane } from '../reviews/reviews-pane';

const DEFAULT_FILTER: WritingFilter = {
  segment: 'reviews',
  reviewStatus: null,
  dialogueKind: null,
  query: '',
};

export function WritingScreen({ route }: TabScreenProps<'Writing'>) {
  const { filter, updateFilter } = useListFilter(DEFAULT_FILTER, route.params);
  const Pane = filter.segment === 'reviews' ? ReviewsPane : DialoguePane;
  return (
    <Screen>
      <Pane filter={filter} updateFilter={updateFilter} />
    </Screen>
  );
}
