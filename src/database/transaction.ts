import type { SqlConnection } from '@/services/sql-connection';

/** Commits when `operation` resolves; otherwise rolls back and rethrows the original error. */
export async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and ROLLBACK fails.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
