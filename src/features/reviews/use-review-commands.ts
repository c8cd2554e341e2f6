import { useMemo } from 'react';

import { useOverlay } from '@/components/overlay/use-overlay';
import { findById } from '@/domain/collections';
import { formatReviewText, type ReviewFields } from '@/domain/review';
import { useActions, useNotebookReader } from '@/stores/notebook-context';

/** The commands that the writer's menu and the list's menu share. The functions are stable. */
export function useReviewCommands() {
  const { shareText } = useActions();
  const readNotebook = useNotebookReader();
  const { confirmDelete, reportFailure } = useOverlay();

  return useMemo(() => {
    async function sendReview(loadFields: () => Promise<ReviewFields> | ReviewFields) {
      const fields = await loadFields();
      const film = findById(readNotebook().films, fields.filmId);
      await shareText(fields.title, formatReviewText(fields, film));
    }

    return {
      shareReview: (loadFields: () => Promise<ReviewFields> | ReviewFields) =>
        reportFailure(sendReview(loadFields), 'Couldn’t share the review. Try again.'),

      /** Asks, then runs `onDelete`. Resolves to whether the review was deleted. */
      confirmReviewDelete: (
        { title, filmId }: Pick<ReviewFields, 'title' | 'filmId'>,
        onDelete: () => Promise<void>,
      ) => {
        const filmNote = filmId === null ? '' : ' The film stays in your collection.';
        return confirmDelete({
          noun: 'review',
          title: `Delete “${title}”?`,
          message: `This can’t be undone.${filmNote}`,
          onDelete,
        });
      },
    };
  }, [shareText, readNotebook, confirmDelete, reportFailure]);
}
