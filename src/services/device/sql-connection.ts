import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '../sql-connection';

export async function openSqlConnection(databaseName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(databaseName);
  return {
    query: async (sql, params) => {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    executeScript: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
}
