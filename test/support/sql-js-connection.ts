import initSqlJs, { type Database } from 'sql.js';

import type { SqlConnection, SqlValue } from '@/services/sql-connection';

/** A database file in memory: its bytes outlive each connection, as a file on disk does. */
export class SqlJsDatabaseFile {
  private database: Database | null = null;

  constructor(private bytes: Uint8Array | null = null) {}

  /** Returns the committed bytes. It ends the open connection, as killing the process would. */
  readBytes(): Uint8Array | null {
    if (this.database) {
      this.bytes = this.database.export();
      this.database.close();
      this.database = null;
    }
    return this.bytes;
  }

  async openConnection(): Promise<SqlConnection> {
    const { Database: SqlJsDatabase } = await initSqlJs();
    const database = new SqlJsDatabase(this.readBytes());
    this.database = database;
    return {
      query: async (sql, params) => (database.exec(sql, params)[0]?.values ?? []) as SqlValue[][],
      executeScript: async (sql) => void database.exec(sql),
      close: async () => {
        if (this.database === database) this.readBytes();
      },
    };
  }
}
