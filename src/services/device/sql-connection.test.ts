import { openDatabaseAsync } from 'expo-sqlite';
import initSqlJs, { type SqlValue } from 'sql.js';

import { openSqlConnection } from './sql-connection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

/** Opens a connection over a mock of expo-sqlite that runs its statements on sql.js. */
async function openMockConnection() {
  const database = new (await initSqlJs()).Database();
  const openStatements = new Set<object>();
  (openDatabaseAsync as jest.Mock).mockResolvedValue({
    execAsync: async (sql: string) => database.exec(sql),
    closeAsync: async () => database.close(),
    prepareAsync: async (sql: string) => {
      const statement = {
        executeForRawResultAsync: async (params: SqlValue[]) => {
          const rows = database.exec(sql, params)[0]?.values ?? [];
          return {
            getAllAsync: async () => {
              await Promise.resolve();
              if (!openStatements.has(statement)) throw new Error('Access to closed resource');
              return rows;
            },
          };
        },
        finalizeAsync: async () => openStatements.delete(statement),
      };
      openStatements.add(statement);
      return statement;
    },
  });
  const connection = await openSqlConnection('notebook.db');
  await connection.executeScript(
    "CREATE TABLE films (title TEXT NOT NULL, year INT); INSERT INTO films VALUES ('Heat', 1995)",
  );
  return { connection, openStatements };
}

test('binds parameters and returns rows as arrays of column values', async () => {
  const { connection } = await openMockConnection();

  await connection.query('INSERT INTO films VALUES (?, ?)', ['重庆森林', null]);

  expect(await connection.query('SELECT title, year FROM films', [])).toEqual([
    ['Heat', 1995],
    ['重庆森林', null],
  ]);
});

test('finalizes a statement that succeeds', async () => {
  const { connection, openStatements } = await openMockConnection();

  await connection.query('SELECT title FROM films', []);

  expect(openStatements.size).toBe(0);
});

test('finalizes a statement that fails', async () => {
  const { connection, openStatements } = await openMockConnection();

  await expect(connection.query('INSERT INTO films VALUES (?, ?)', [null, 1995])).rejects.toThrow(
    'NOT NULL',
  );

  expect(openStatements.size).toBe(0);
});

test('rejects a query after closing', async () => {
  const { connection } = await openMockConnection();

  await connection.close();

  await expect(connection.query('SELECT 1', [])).rejects.toMatch('closed');
});
