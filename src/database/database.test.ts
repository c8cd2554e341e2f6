import { createFilmFixture, createTaskFixture } from '@test/support/record-fixtures';
import { SqlJsDatabaseFile } from '@test/support/sql-js-connection';

import { openDatabase } from './database';
import { MIGRATIONS } from './migrations';
import { selectRecords, upsertRecord } from './repositories/record-repository';
import { NewerSchemaError, runMigrations } from './run-migrations';
import { SCHEMA_VERSION } from './schema-version';
import { films, tasks } from './tables';

const CREATE_FIRST_TABLE = 'CREATE TABLE first (value)';
const LIST_TABLES = "SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY name";

function openConnection() {
  return new SqlJsDatabaseFile().openConnection();
}

describe('runMigrations', () => {
  it('brings a new database to SCHEMA_VERSION', async () => {
    const connection = await openConnection();

    await runMigrations(connection, MIGRATIONS);

    expect(await connection.query('PRAGMA user_version', [])).toEqual([[SCHEMA_VERSION]]);
  });

  it('applies only the migrations past the stored version', async () => {
    const connection = await openConnection();
    await runMigrations(connection, [CREATE_FIRST_TABLE]);

    await runMigrations(connection, [CREATE_FIRST_TABLE, 'CREATE TABLE second (value)']);

    expect(await connection.query(LIST_TABLES, [])).toEqual([['first'], ['second']]);
  });

  it('rolls back a failed migration together with its version', async () => {
    const connection = await openConnection();

    await expect(
      runMigrations(connection, [CREATE_FIRST_TABLE, 'CREATE TABLE second (value); INVALID']),
    ).rejects.toThrow();

    expect(await connection.query(LIST_TABLES, [])).toEqual([['first']]);
    expect(await connection.query('PRAGMA user_version', [])).toEqual([[1]]);
  });
});

describe('openDatabase', () => {
  it('leaves a database from a newer version unchanged', async () => {
    const file = new SqlJsDatabaseFile();
    await (
      await file.openConnection()
    ).executeScript(`${CREATE_FIRST_TABLE}; PRAGMA user_version = 99`);
    const expectedBytes = file.readBytes()!.slice();

    await expect(openDatabase(await file.openConnection(), MIGRATIONS)).rejects.toThrow(
      NewerSchemaError,
    );

    expect(file.readBytes()).toEqual(expectedBytes);
  });

  it('enforces foreign keys', async () => {
    const database = await openDatabase(await openConnection(), MIGRATIONS);

    const inserting = database.run((client) =>
      upsertRecord(client, tasks, createTaskFixture({ projectId: 'absent' })),
    );

    await expect(inserting).rejects.toMatchObject({
      cause: { message: 'FOREIGN KEY constraint failed' },
    });
  });

  it('keeps a concurrent statement out of a transaction that rolls back', async () => {
    const database = await openDatabase(await openConnection(), MIGRATIONS);
    const keptFilm = createFilmFixture();

    await Promise.allSettled([
      database.runTransaction(async (client) => {
        await upsertRecord(client, films, createFilmFixture());
        throw new Error('Injected failure');
      }),
      database.run((client) => upsertRecord(client, films, keptFilm)),
    ]);

    expect(await database.run((client) => selectRecords(client, films))).toEqual([keptFilm]);
  });
});
