import { useCallback } from 'react';

import { useOverlay } from '@/components/overlay/use-overlay';
import type { ReviewSummary } from '@/domain/review';
import { useActions } from '@/stores/notebook-context';

import { useReviewCommands } from './use-review-commands';

/** Returns a stable function that opens the long-press menu of a review in a list. */
export function useReviewMenu() {
  const { loadReviewBody, saveReview, deleteReview } = useActions();
  const { showMenu, reportFailure } = useOverlay();
  const { shareReview, confirmDelete } = useReviewCommands();

  return useCallback(
    (review: ReviewSummary) => {
      const isDraft = review.status === 'draft';
      const loadFields = async () => ({ ...review, body: await loadReviewBody(review.id) });
      const toggleStatus = async () =>
        saveReview(review.id, { ...(await loadFields()), status: isDraft ? 'finished' : 'draft' });

      showMenu({
        title: review.title,
        items: [
          {
            icon: isDraft ? 'check' : 'edit',
            label: isDraft ? 'Mark as finished' : 'Move back to draft',
            onPress: () =>
              void reportFailure(toggleStatus(), 'Couldn’t change the status. Try again.'),
          },
          { icon: 'share', label: 'Share as text', onPress: () => void shareReview(loadFields) },
          {
            icon: 'delete',
            label: 'Delete',
            isDestructive: true,
            onPress: () => void confirmDelete(review, () => deleteReview(review.id)),
          },
        ],
      });
    },
    [loadReviewBody, saveReview, deleteReview, showMenu, reportFailure, shareReview, confirmDelete],
  );
}
