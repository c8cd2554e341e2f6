import { deleteRecord, upsertRecord } from '@/database/repositories/record-repository';
import { selectReviewBody } from '@/database/repositories/review-repository';
import { reviews } from '@/database/tables';
import { removeById } from '@/domain/collections';
import { type ReviewFields, reviewSchema, summarizeReview } from '@/domain/review';

import type { ActionContext } from './notebook-state';
import { createRecordMetadata } from './record-metadata';

export function createReviewActions({ database, services, store, runExclusive }: ActionContext) {
  return {
    /** Waits for pending saves, so the result is never older than the last `saveReview` call. */
    loadReviewBody: (reviewId: string) =>
      runExclusive(() => database.run((client) => selectReviewBody(client, reviewId))),

    /** Updates `reviewId`, or creates a review when it is null. */
    saveReview: (reviewId: string | null, fields: ReviewFields) =>
      runExclusive(async (state) => {
        const metadata = createRecordMetadata(state.reviews, reviewId, services.createId);
        const review = reviewSchema.parse({ ...fields, ...metadata });
        const summary = summarizeReview(review);
        await database.run((client) =>
          upsertRecord(client, reviews, { ...summary, body: review.body }),
        );
        store.setState({ reviews: [summary, ...removeById(state.reviews, summary.id)] });
        return summary;
      }),

    deleteReview: (reviewId: string) =>
      runExclusive(async (state) => {
        await database.run((client) => deleteRecord(client, reviews, reviewId));
        store.setState({ reviews: removeById(state.reviews, reviewId) });
      }),
  };
}
