import { desc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { SqlClient } from '../database';
import type {
  categories,
  dialogueLines,
  films,
  materials,
  projects,
  reviews,
  tasks,
} from '../tables';

export type RecordTable =
  | typeof categories
  | typeof dialogueLines
  | typeof films
  | typeof materials
  | typeof projects
  | typeof reviews
  | typeof tasks;

/** Matches `ids` through a single parameter, so their count is not bound by SQLite's limit. */
export function matchIds(column: SQLiteColumn, ids: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(ids)}))`;
}

/**
 * Converts the result of Drizzle's `values()` for `columns` to records. Drizzle's own conversion
 * inspects the column's class for every field, which is too slow for a large notebook.
 */
function toRecords<Item>(columns: Record<string, SQLiteColumn>, rows: unknown[][]): Item[] {
  const fields = Object.entries(columns).map(([key, column], index) => ({ key, column, index }));
  return rows.map((row) => {
    const record: Record<string, unknown> = {};
    for (const { key, column, index } of fields) {
      record[key] = row[index] === null ? null : column.mapFromDriverValue(row[index]);
    }
    return record as Item;
  });
}

/** Returns the rows of `table`, newest first: all of them, or those with the given `ids`. */
export async function selectRecords<Table extends RecordTable>(
  client: SqlClient,
  table: Table,
  ids?: readonly string[],
): Promise<Table['$inferSelect'][]> {
  const rows = await client
    .select()
    .from<RecordTable>(table)
    .where(ids && matchIds(table.id, ids))
    .orderBy(desc(table.createdAt), desc(sql`rowid`))
    .values();
  return toRecords(getTableColumns(table), rows);
}

/** Uses ON CONFLICT DO UPDATE, because INSERT OR REPLACE would trigger the delete rules. */
export async function upsertRecord<Table extends RecordTable>(
  client: SqlClient,
  table: Table,
  record: Table['$inferSelect'],
): Promise<void> {
  await client
    .insert<RecordTable>(table)
    .values(record)
    .onConflictDoUpdate({ target: table.id, set: record });
}

export async function deleteRecord(
  client: SqlClient,
  table: RecordTable,
  id: string,
): Promise<void> {
  await client.delete(table).where(eq(table.id, id));
}

/** 500 rows of the widest table stay under SQLite's limit of 32,766 parameters. */
const INSERT_BATCH_SIZE = 500;

export async function insertRecords<Table extends RecordTable>(
  client: SqlClient,
  table: Table,
  records: readonly Table['$inferSelect'][],
): Promise<void> {
  for (let start = 0; start < records.length; start += INSERT_BATCH_SIZE) {
    await client.insert<RecordTable>(table).values(records.slice(start, start + INSERT_BATCH_SIZE));
  }
}
