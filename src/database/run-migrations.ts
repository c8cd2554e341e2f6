import type { SqlConnection } from '@/services/sql-connection';

import { runInTransaction } from './transaction';

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(`schemaVersion ${schemaVersion} exceeds supported version ${supportedVersion}`);
    this.name = 'NewerSchemaError';
  }
}

/** Applies the `migrations` past `PRAGMA user_version`, each in one transaction with its version. */
export async function runMigrations(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<void> {
  const [row] = await connection.query('PRAGMA user_version', []);
  const schemaVersion = Number(row?.[0]);
  if (schemaVersion > migrations.length) {
    throw new NewerSchemaError(schemaVersion, migrations.length);
  }
  for (const [index, migration] of migrations.entries()) {
    if (index < schemaVersion) continue;
    await runInTransaction(connection, async () => {
      await connection.executeScript(migration);
      await connection.executeScript(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
