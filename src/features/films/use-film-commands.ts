import { useMemo } from 'react';

import { useOverlay } from '@/components/overlay/use-overlay';
import { countWhere } from '@/domain/collections';
import { type Film, FILM_STATUS_LABELS, type FilmStatus } from '@/domain/film';
import type { NotebookIndex } from '@/domain/notebook';
import { formatCount, joinWithAnd } from '@/domain/text';
import { useActions, useNotebookReader } from '@/stores/notebook-context';

const STATUS_FAILURE_MESSAGE = 'Couldn’t change the status. Try again.';

function describeStatusChange(film: Film, status: FilmStatus): string {
  const message = `Moved to ${FILM_STATUS_LABELS[status]}`;
  if (status !== 'want') return message;
  return `${message}. ${film.rating === null ? 'Date' : 'Rating and date'} cleared.`;
}

function describeDeletion(
  filmId: string,
  { materials, reviews, dialogueLines }: NotebookIndex,
): string {
  const isLinked = (record: { filmId: string | null }) => record.filmId === filmId;
  const linkedRecords = [
    { count: countWhere(materials, isLinked), noun: 'material' },
    { count: countWhere(reviews, isLinked), noun: 'review' },
    { count: countWhere(dialogueLines, isLinked), noun: 'line' },
  ].filter(({ count }) => count > 0);
  if (linkedRecords.length === 0) return 'Nothing else is linked to it. This can’t be undone.';
  const phrases = linkedRecords.map(({ count, noun }) => formatCount(count, noun));
  return `Its ${joinWithAnd(phrases)} will be kept, without the link to this film. This can’t be undone.`;
}

/** Returns stable functions for the film commands that Collection and Film detail share. */
export function useFilmCommands() {
  const actions = useActions();
  const readNotebook = useNotebookReader();
  const { confirmDelete, reportFailure, showToast } = useOverlay();

  return useMemo(
    () => ({
      /**
       * Applies `status` at once, with the rating and date of `viewingSource`, and offers an Undo
       * that restores those of `film`.
       */
      changeStatus: async (film: Film, status: FilmStatus, viewingSource = film) => {
        const saveViewing = (newStatus: FilmStatus, { rating, watchedOn }: Film) =>
          reportFailure(
            actions.updateFilmViewing(film.id, { status: newStatus, rating, watchedOn }),
            STATUS_FAILURE_MESSAGE,
          );
        if (!(await saveViewing(status, viewingSource))) return;
        showToast({
          message: describeStatusChange(film, status),
          action: { label: 'Undo', onPress: () => void saveViewing(film.status, film) },
        });
      },

      deleteFilm: (film: Film) =>
        confirmDelete({
          noun: 'film',
          title: `Delete “${film.title}”?`,
          message: describeDeletion(film.id, readNotebook()),
          onDelete: () => actions.deleteFilm(film.id),
        }),
    }),
    [actions, readNotebook, confirmDelete, reportFailure, showToast],
  );
}
