import { desc, eq, getTableColumns } from 'drizzle-orm';

import type { ReviewSummary } from '@/domain/review';

import type { SqlClient } from '../database';
import { reviews } from '../tables';
import { matchIds } from './record-repository';

const { body: bodyColumn, ...summaryColumns } = getTableColumns(reviews);

/** Returns summaries, last edited first: all of them, or those with the given `ids`. */
export async function selectReviewSummaries(
  client: SqlClient,
  ids?: readonly string[],
): Promise<ReviewSummary[]> {
  return client
    .select(summaryColumns)
    .from(reviews)
    .where(ids && matchIds(reviews.id, ids))
    .orderBy(desc(reviews.updatedAt));
}

export async function selectReviewBody(client: SqlClient, reviewId: string): Promise<string> {
  const [row] = await client
    .select({ body: bodyColumn })
    .from(reviews)
    .where(eq(reviews.id, reviewId));
  if (!row) throw new Error(`No review has id ${reviewId}`);
  return row.body;
}
