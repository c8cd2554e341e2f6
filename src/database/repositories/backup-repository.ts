import { getTableColumns, gt, sql } from 'drizzle-orm';

import type { NotebookRecords } from '@/domain/notebook';

import type { SqlClient } from '../database';
import { categories, dialogueLines, films, materials, projects, reviews, tasks } from '../tables';
import type { RecordTable } from './record-repository';

/** Referencing tables come first, so deleting in this order triggers no foreign key action. */
const TABLES: Record<keyof NotebookRecords, RecordTable> = {
  tasks,
  dialogueLines,
  reviews,
  materials,
  projects,
  categories,
  films,
};

/** Bounds the review bodies that are in memory at once. */
const PAGE_SIZE = 50;

/** Visits the rows of `kind` in insertion order, which breaks ties between equal timestamps. */
export async function forEachRecord(
  client: SqlClient,
  kind: keyof NotebookRecords,
  visit: (row: unknown) => Promise<void>,
): Promise<void> {
  const table = TABLES[kind];
  const rowId = sql<number>`rowid`;
  let lastRowId = 0;
  for (;;) {
    const page = await client
      .select({ rowId, row: getTableColumns(table) })
      .from(table)
      .where(gt(rowId, lastRowId))
      .orderBy(rowId)
      .limit(PAGE_SIZE);
    for (const entry of page) {
      await visit(entry.row);
      lastRowId = entry.rowId;
    }
    if (page.length < PAGE_SIZE) return;
  }
}

export async function deleteAllRecords(client: SqlClient): Promise<void> {
  for (const table of Object.values(TABLES)) await client.delete(table);
}

/** Removes deleted content from the database file and its WAL. Cannot run in a transaction. */
export async function eraseDeletedContent(client: SqlClient): Promise<void> {
  await client.run(sql`VACUUM`);
  await client.run(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
}
