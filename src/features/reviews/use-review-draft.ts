import { useEffect, useState } from 'react';

import { getById } from '@/domain/collections';
import { useActions, useNotebookReader } from '@/stores/notebook-context';

import { createNewDraft, createStoredDraft, type ReviewDraft } from './review-draft';

/**
 * Opens `reviewId`, or a new review linked to `filmId`. No draft exists until the stored body has
 * loaded, so a body that fails to load cannot be overwritten.
 */
export function useReviewDraft(reviewId: string | undefined, filmId: string | undefined) {
  const actions = useActions();
  const readNotebook = useNotebookReader();
  const [draft, setDraft] = useState<ReviewDraft | null>(() =>
    reviewId === undefined ? createNewDraft(filmId ?? null, actions) : null,
  );
  const [hasFailed, setHasFailed] = useState(false);
  const isLoading = draft === null && !hasFailed;

  useEffect(() => {
    if (!isLoading || reviewId === undefined) return;
    actions
      .loadReviewBody(reviewId)
      .then((body) => {
        setDraft(createStoredDraft(getById(readNotebook().reviews, reviewId), body, actions));
      })
      .catch(() => setHasFailed(true));
  }, [isLoading, reviewId, actions, readNotebook]);

  return { draft, hasFailed, retry: () => setHasFailed(false) };
}
