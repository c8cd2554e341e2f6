import {
  deleteRecord,
  selectRecords,
  upsertRecord,
} from '@/database/repositories/record-repository';
import { selectReviewSummaries } from '@/database/repositories/review-repository';
import { dialogueLines, films, materials } from '@/database/tables';
import { findById, getById, removeById, replaceById, upsertById } from '@/domain/collections';
import { getTimestamp, getToday } from '@/domain/dates';
import {
  applyStatusRules,
  type Film,
  type FilmFields,
  filmSchema,
  type FilmViewing,
} from '@/domain/film';

import { commitWithImage, deleteImageFile, type ImageDraft } from './image-files';
import type { ActionContext } from './notebook-state';
import { createRecordMetadata, listLinkedIds } from './record-metadata';

export function createFilmActions(context: ActionContext) {
  const { database, services, store, runExclusive } = context;

  async function commitFilm(candidate: Film): Promise<Film> {
    const film = filmSchema.parse({ ...candidate, ...applyStatusRules(candidate, getToday()) });
    await database.run((client) => upsertRecord(client, films, film));
    store.setState((state) => ({ films: upsertById(state.films, film) }));
    return film;
  }

  return {
    /** Updates `filmId`, or creates a film when it is null. */
    saveFilm: (filmId: string | null, fields: FilmFields, poster: ImageDraft | null) =>
      runExclusive((state) => {
        const metadata = createRecordMetadata(state.films, filmId, services.createId);
        const previousFileName = findById(state.films, filmId)?.posterUri ?? null;
        return commitWithImage(context, { draft: poster, previousFileName }, (posterUri) =>
          commitFilm({ ...fields, ...metadata, posterUri }),
        );
      }),

    updateFilmViewing: (filmId: string, viewing: Partial<FilmViewing>) =>
      runExclusive((state) =>
        commitFilm({ ...getById(state.films, filmId), ...viewing, updatedAt: getTimestamp() }),
      ),

    /** Deletes the film and its poster. Its materials, reviews and lines are kept, unlinked. */
    deleteFilm: (filmId: string) =>
      runExclusive(async (state) => {
        const { posterUri } = getById(state.films, filmId);
        const materialIds = listLinkedIds(state.materials, 'filmId', filmId);
        const reviewIds = listLinkedIds(state.reviews, 'filmId', filmId);
        const lineIds = listLinkedIds(state.dialogueLines, 'filmId', filmId);
        const unlinked = await database.runTransaction(async (client) => {
          await deleteRecord(client, films, filmId);
          return {
            materials: await selectRecords(client, materials, materialIds),
            reviews: await selectReviewSummaries(client, reviewIds),
            dialogueLines: await selectRecords(client, dialogueLines, lineIds),
          };
        });
        store.setState({
          films: removeById(state.films, filmId),
          materials: replaceById(state.materials, unlinked.materials),
          reviews: replaceById(state.reviews, unlinked.reviews),
          dialogueLines: replaceById(state.dialogueLines, unlinked.dialogueLines),
        });
        await deleteImageFile(context, posterUri);
      }),
  };
}
