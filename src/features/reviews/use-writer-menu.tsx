import { useNavigation } from '@react-navigation/native';

import { useOverlay } from '@/components/overlay/use-overlay';
import { formatTags } from '@/domain/tags';

import type { ReviewDraft } from './review-draft';
import { ReviewTagsSheet } from './review-tags-sheet';
import { useReviewCommands } from './use-review-commands';

/** Returns a function that opens the writer's menu: tags, Share as text and Delete. */
export function useWriterMenu(draft: ReviewDraft) {
  const navigation = useNavigation();
  const { showMenu, openSheet } = useOverlay();
  const { shareReview, confirmReviewDelete } = useReviewCommands();

  async function deleteAndLeave() {
    if (await confirmReviewDelete(draft.getFields(), draft.deleteReview)) navigation.goBack();
  }

  return () => {
    const { title, tags } = draft.getFields();
    showMenu({
      title,
      items: [
        {
          icon: 'category',
          label: 'Tags',
          detail: formatTags(tags),
          onPress: () =>
            void openSheet((close) => <ReviewTagsSheet draft={draft} onDone={close} />),
        },
        { icon: 'share', label: 'Share as text', onPress: () => void shareReview(draft.getFields) },
        {
          icon: 'delete',
          label: 'Delete',
          isDestructive: true,
          onPress: () => void deleteAndLeave(),
        },
      ],
    });
  };
}
