import { createStore } from 'zustand';

import {
  getReviewTitleError,
  normalizeReviewTitle,
  REVIEW_BODY_MAX_LENGTH,
  type ReviewFields,
  type ReviewSummary,
  UNTITLED_REVIEW_TITLE,
} from '@/domain/review';
import { isWithinLength } from '@/domain/text';
import { countWordChange } from '@/domain/word-count';
import type { NotebookActions } from '@/stores/open-notebook';

import { createAutosave, type SaveStatus } from './autosave';

export interface ReviewDraftState extends ReviewFields {
  /** Null until a new review is first committed. */
  reviewId: string | null;
  wordCount: number;
  titleError: string | undefined;
  saveStatus: SaveStatus;
}

type ReviewActions = Pick<NotebookActions, 'saveReview' | 'deleteReview'>;
type DraftSource = ReviewFields & Pick<ReviewDraftState, 'reviewId' | 'wordCount'>;

/** The text in the writer and its persistence. Components subscribe to single fields of `store`. */
function createDraft(source: DraftSource, actions: ReviewActions) {
  const isNew = source.reviewId === null;
  const store = createStore<ReviewDraftState>(() => ({
    ...source,
    titleError: undefined,
    saveStatus: 'saved',
  }));
  let savedTitle = source.title;

  /** An invalid title falls back to the saved one, so that it never blocks the body. */
  function getValidTitle(): string {
    const { title, titleError } = store.getState();
    return titleError ? savedTitle : normalizeReviewTitle(title);
  }

  function getFields(): ReviewFields {
    const { filmId, body, status, tags } = store.getState();
    return { title: getValidTitle() || UNTITLED_REVIEW_TITLE, filmId, body, status, tags };
  }

  async function deleteStoredReview() {
    const { reviewId } = store.getState();
    if (reviewId === null) return;
    await actions.deleteReview(reviewId);
    store.setState({ reviewId: null });
  }

  async function save() {
    const { reviewId, body } = store.getState();
    const title = getValidTitle();
    if (isNew && title === '' && body.trim() === '') {
      await deleteStoredReview();
    } else {
      const { id } = await actions.saveReview(reviewId, getFields());
      store.setState({ reviewId: id });
    }
    savedTitle = title;
  }

  const autosave = createAutosave({
    save,
    onStatusChange: (saveStatus) => store.setState({ saveStatus }),
  });

  function applyEdit(changes: Partial<ReviewDraftState>) {
    store.setState(changes);
    autosave.recordEdit();
  }

  return {
    store,
    isNew,
    getFields,
    flush: autosave.flush,
    /** Abandons the edits that are not committed yet. */
    stopSaving: autosave.pause,

    setTitle: (title: string) => applyEdit({ title, titleError: getReviewTitleError(title) }),
    setDetails: (details: Partial<Pick<ReviewFields, 'filmId' | 'status' | 'tags'>>) =>
      applyEdit(details),

    /** Returns false, and changes nothing, when `body` exceeds `REVIEW_BODY_MAX_LENGTH`. */
    setBody: (body: string): boolean => {
      if (!isWithinLength(body, REVIEW_BODY_MAX_LENGTH)) return false;
      const { body: previousBody, wordCount } = store.getState();
      if (body !== previousBody) {
        applyEdit({ body, wordCount: wordCount + countWordChange(previousBody, body) });
      }
      return true;
    },

    /** Cancels pending saves and deletes the review. Saving resumes if the delete fails. */
    deleteReview: async () => {
      await autosave.pause();
      try {
        await deleteStoredReview();
      } catch (error) {
        autosave.resume();
        throw error;
      }
      // Nothing remains to be saved, so leaving must not ask about it.
      store.setState({ titleError: undefined, saveStatus: 'saved' });
    },
  };
}

export type ReviewDraft = ReturnType<typeof createDraft>;

export function createNewDraft(filmId: string | null, actions: ReviewActions): ReviewDraft {
  return createDraft(
    { reviewId: null, title: '', filmId, body: '', status: 'draft', tags: [], wordCount: 0 },
    actions,
  );
}

export function createStoredDraft(
  { id, title, filmId, status, tags, wordCount }: ReviewSummary,
  body: string,
  actions: ReviewActions,
): ReviewDraft {
  const typedTitle = title === UNTITLED_REVIEW_TITLE ? '' : title;
  return createDraft(
    { reviewId: id, title: typedTitle, filmId, body, status, tags, wordCount },
    actions,
  );
}
