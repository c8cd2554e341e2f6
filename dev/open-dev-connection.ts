import type { AppServices } from '@/services/app-services';
import type { SqlConnection } from '@/services/sql-connection';

import { seedNotebook } from './seed-notebook';
import type { Switches } from './switches';

const SLOW_OPEN_DELAY_MS = 10_000;

function rejectWrites(connection: SqlConnection): SqlConnection {
  return {
    ...connection,
    query: async (sql, params) => {
      if (/^(insert|update|delete)/i.test(sql)) throw new Error('database=full rejects writes');
      return connection.query(sql, params);
    },
  };
}

/** Opens the dev database, seeding it on first launch, with the fault that `switches` select. */
export async function openDevConnection(
  services: AppServices,
  switches: Switches,
): Promise<SqlConnection> {
  if (switches.database === 'unopenable') throw new Error('database=unopenable rejects opening');
  if (switches.database === 'slow') {
    await new Promise((resolve) => setTimeout(resolve, SLOW_OPEN_DELAY_MS));
  }

  // This also waits for the browser's file storage, so that the first images on screen resolve.
  await services.fileStorage.listFileNames('temporary');

  const connection = await services.openSqlConnection();
  const [versionRow] = await connection.query('PRAGMA user_version', []);
  if (versionRow?.[0] === 0 && switches.notebook !== 'empty') {
    await seedNotebook(connection, services.fileStorage, switches);
  }
  return switches.database === 'full' ? rejectWrites(connection) : connection;
}
