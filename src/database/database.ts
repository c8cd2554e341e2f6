import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection, SqlValue } from '@/services/sql-connection';

import { runMigrations } from './run-migrations';
import { runInTransaction } from './transaction';

/** The Drizzle query builder that repositories receive. Use arrays; `.get()` is not supported. */
export type SqlClient = SqliteRemoteDatabase;

type Operation<Result> = (client: SqlClient) => PromiseLike<Result>;

/** Serializes all access to one connection, so no statement runs inside another's transaction. */
export interface Database {
  run<Result>(operation: Operation<Result>): Promise<Result>;
  runTransaction<Result>(operation: Operation<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** Configures and migrates `connection`. On failure it closes the connection and changes nothing. */
export async function openDatabase(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<Database> {
  try {
    // Foreign keys stay off during migrations: a table rebuild would otherwise cascade deletes.
    await connection.executeScript('PRAGMA foreign_keys = OFF; PRAGMA secure_delete = ON');
    await runMigrations(connection, migrations);
    await connection.executeScript('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  } catch (error) {
    await connection.close();
    throw error;
  }

  const mutex = new Mutex();
  const client = drizzle(async (sql, params: SqlValue[]) => ({
    rows: await connection.query(sql, params),
  }));
  return {
    run: (operation) => mutex.runExclusive(async () => operation(client)),
    runTransaction: (operation) =>
      mutex.runExclusive(() => runInTransaction(connection, async () => operation(client))),
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
