import { useCallback } from 'react';

import type { MenuOptions } from '@/components/overlay/menu-sheet';
import { useOverlay } from '@/components/overlay/use-overlay';
import type { ReviewSummary } from '@/domain/review';
import { useActions } from '@/stores/notebook-context';

import { useReviewCommands } from './use-review-commands';

/** Returns a stable function that creates the long-press menu of a review in a list. */
export function useReviewMenu() {
  const { loadReviewBody, saveReview, deleteReview } = useActions();
  const { reportFailure } = useOverlay();
  const { shareReview, confirmReviewDelete } = useReviewCommands();

  return useCallback(
    (review: ReviewSummary): MenuOptions => {
      const isDraft = review.status === 'draft';
      const loadFields = async () => ({ ...review, body: await loadReviewBody(review.id) });
      const toggleStatus = async () =>
        saveReview(review.id, { ...(await loadFields()), status: isDraft ? 'finished' : 'draft' });

      return {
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
            onPress: () => void confirmReviewDelete(review, () => deleteReview(review.id)),
          },
        ],
      };
    },
    [loadReviewBody, saveReview, deleteReview, reportFailure, shareReview, confirmReviewDelete],
  );
}
