import { sql } from 'drizzle-orm';

import type { NotebookIndex, NotebookRecords } from '@/domain/notebook';
import { summarizeReview } from '@/domain/review';

import type { SqlClient } from '../database';
import { categories, dialogueLines, films, materials, projects, reviews, tasks } from '../tables';
import { insertRecords, selectRecords } from './record-repository';
import { selectReviewSummaries } from './review-repository';

export async function selectNotebookIndex(client: SqlClient): Promise<NotebookIndex> {
  return {
    films: await selectRecords(client, films),
    categories: await selectRecords(client, categories),
    materials: await selectRecords(client, materials),
    reviews: await selectReviewSummaries(client),
    dialogueLines: await selectRecords(client, dialogueLines),
    projects: await selectRecords(client, projects),
    tasks: await selectRecords(client, tasks),
  };
}

/** Inserts `records` in any order. Requires a transaction: foreign keys are checked at commit. */
export async function insertNotebookRecords(
  client: SqlClient,
  records: Partial<NotebookRecords>,
): Promise<void> {
  const reviewRows = records.reviews?.map((review) => ({
    ...summarizeReview(review),
    body: review.body,
  }));
  await client.run(sql`PRAGMA defer_foreign_keys = ON`);
  await insertRecords(client, films, records.films ?? []);
  await insertRecords(client, categories, records.categories ?? []);
  await insertRecords(client, projects, records.projects ?? []);
  await insertRecords(client, materials, records.materials ?? []);
  await insertRecords(client, reviews, reviewRows ?? []);
  await insertRecords(client, dialogueLines, records.dialogueLines ?? []);
  await insertRecords(client, tasks, records.tasks ?? []);
}
