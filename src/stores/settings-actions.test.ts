import { countRecords, sumRecordCounts } from '@/backup/backup-format';
import { createLinkedRecords } from '@test/backup/backup-files';
import { createReviewFixture } from '@test/support/record-fixtures';
import { openTestNotebook, type TestDevice } from '@test/support/test-device';

import { openNotebook } from './open-notebook';

function isTextInDatabaseFile(device: TestDevice, text: string): boolean {
  return Buffer.from(device.databaseFile.readBytes() ?? []).includes(text);
}

describe('setLookupEnabled', () => {
  it('persists across launches', async () => {
    const { actions, device } = await openTestNotebook();

    await actions.setLookupEnabled(false);

    expect((await device.readStoredState()).settings.lookupEnabled).toBe(false);
  });

  it('keeps the previous value when the write fails', async () => {
    const { actions, device, store } = await openTestNotebook();
    device.services.keyValueStorage.setItem = () => Promise.reject(new Error('Disk full'));

    await expect(actions.setLookupEnabled(false)).rejects.toThrow('Disk full');
    expect(store.getState().settings.lookupEnabled).toBe(true);
  });
});

describe('clearAllData', () => {
  it('deletes every record', async () => {
    const { actions, device, store } = await openTestNotebook(createLinkedRecords());

    await actions.clearAllData();

    expect(sumRecordCounts(countRecords(store.getState()))).toBe(0);
    expect(sumRecordCounts(countRecords(await device.readStoredState()))).toBe(0);
  });

  it('deletes images and the temporary copy of an export', async () => {
    const { actions, device } = await openTestNotebook(createLinkedRecords());
    await actions.exportBackup();

    expect(await actions.clearAllData()).toEqual({ isFullyErased: true });
    expect(device.fileStorage.files.size).toBe(0);
  });

  it('clears the caches of decoded images', async () => {
    const { actions, device } = await openTestNotebook();

    await actions.clearAllData();

    expect(device.fileStorage.imageCacheClearCount).toBe(1);
  });

  it('removes text from the database file, even text left in free pages', async () => {
    const secret = 'a private opinion';
    const reviews = [createReviewFixture({ body: `${secret} `.repeat(5_000) })];
    const { device } = await openTestNotebook({ reviews });
    const connection = await device.databaseFile.openConnection();
    await connection.executeScript('PRAGMA secure_delete = OFF; UPDATE reviews SET body = excerpt');
    expect(isTextInDatabaseFile(device, secret.concat(' ').repeat(20))).toBe(true);
    const { actions } = await openNotebook(device.services);

    await actions.clearAllData();

    expect(isTextInDatabaseFile(device, secret)).toBe(false);
  });

  it('keeps film lookup switched off', async () => {
    const { actions, device } = await openTestNotebook();
    await actions.setLookupEnabled(false);

    await actions.clearAllData();

    expect((await device.readStoredState()).settings.lookupEnabled).toBe(false);
  });

  it('reports files that it could not delete', async () => {
    const { actions, device } = await openTestNotebook(createLinkedRecords());
    device.fileStorage.deleteFile = () => Promise.reject(new Error('Permission denied'));

    expect(await actions.clearAllData()).toEqual({ isFullyErased: false });
  });
});
