export type SqlValue = string | number | null;

/** One SQLite connection. Callers serialize access; see `Database`. */
export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  query(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  close(): Promise<void>;
}
