import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { RECORD_KINDS } from '@/backup/backup-format';
import { SqlJsDatabaseFile } from '@test/support/sql-js-connection';
import { TestDevice } from '@test/support/test-device';

import { importOnNewDevice } from './backup-files';
import { readSnapshot } from './notebook-snapshot';

// Both fixtures hold the same records. Every later release must open them: never regenerate them.
const FIXTURE_DIRECTORY = join(__dirname, '../fixtures/version-1');
const backupBytes = readFileSync(join(FIXTURE_DIRECTORY, 'backup.json'));
const backup = JSON.parse(backupBytes.toString());

/** The fixture's records without their image names, newest first as the app lists them. */
const expectedRecords = Object.fromEntries(
  RECORD_KINDS.map((kind) => [
    kind,
    backup[kind]
      .map(({ posterUri, imageUri, ...record }: Record<string, unknown>) => record)
      .reverse(),
  ]),
);

describe('the version 1 backup', () => {
  it('imports every record', async () => {
    const { device } = await importOnNewDevice(backupBytes);

    expect(await readSnapshot(device)).toMatchObject(expectedRecords);
  });

  it('imports its images, and a material whose image was missing', async () => {
    const [expectedImage] = backup.images[0].data;

    const { device } = await importOnNewDevice(backupBytes);

    expect(await readSnapshot(device)).toMatchObject({
      films: [{ poster: 'none' }, { poster: expectedImage }],
      materials: [{ image: null }, { image: expectedImage }],
    });
  });
});

describe('the version 1 database', () => {
  it('opens with every record', async () => {
    const device = new TestDevice();
    const bytes = readFileSync(join(FIXTURE_DIRECTORY, 'notebook.sqlite'));
    device.databaseFile = new SqlJsDatabaseFile(bytes);

    expect(await readSnapshot(device)).toMatchObject(expectedRecords);
  });
});
