import { useMemo } from 'react';

import { useOverlay } from '@/components/overlay/use-overlay';
import { countWhere } from '@/domain/collections';
import { type Film, FILM_STATUS_LABELS, type FilmStatus } from '@/domain/film';
import type { NotebookIndex } from '@/domain/notebook';
import { formatCount, joinWithAnd } from '@/domain/text';
import { useActions, useNotebookReader } from '@/stores/notebook-context';

const STATUS_FAILURE_MESSAGE = 'Couldn’t change the status. Try again.';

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
      /** Applies `status` at once, and offers an Undo that restores the rating and date too. */
      changeStatus: async (film: Film, status: FilmStatus) => {
        const previous = { status: film.status, rating: film.rating, watchedOn: film.watchedOn };
        const undo = () =>
          void reportFailure(actions.updateFilmViewing(film.id, previous), STATUS_FAILURE_MESSAGE);
        if (
          await reportFailure(
            actions.updateFilmViewing(film.id, { status }),
            STATUS_FAILURE_MESSAGE,
          )
        ) {
          showToast({
            message: `Moved to ${FILM_STATUS_LABELS[status]}`,
            action: { label: 'Undo', onPress: undo },
          });
        }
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
