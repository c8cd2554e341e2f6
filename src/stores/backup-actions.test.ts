import { randomBytes } from 'node:crypto';

import { getToday } from '@/domain/dates';
import {
  createBackupDocument,
  createLinkedRecords,
  createPickedFile,
  exportBytes,
  getSuccessValue,
} from '@test/backup/backup-files';
import {
  createDialogueLineFixture,
  createFilmFixture,
  createMaterialFixture,
} from '@test/support/record-fixtures';
import { openTestNotebook } from '@test/support/test-device';

/** Opens a notebook whose backup spans several chunks. */
async function openLargeNotebook() {
  const records = createLinkedRecords();
  const notebook = await openTestNotebook(records);
  const { files } = notebook.device.fileStorage;
  for (const uri of files.keys()) files.set(uri, randomBytes(200_000));
  return notebook;
}

function createCancellationAt(fraction: number) {
  const controller = new AbortController();
  return {
    signal: controller.signal,
    onProgress: (completedFraction: number) => {
      if (completedFraction >= fraction) controller.abort();
    },
  };
}

function expectProgressToReachOne(onProgress: jest.Mock<void, [number]>) {
  const fractions = onProgress.mock.calls.map(([fraction]) => fraction);
  expect(fractions.length).toBeGreaterThan(3);
  expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
  expect(fractions.at(-1)).toBe(1);
}

describe('exportBackup', () => {
  it('names the file after the local date', async () => {
    const { actions } = await openTestNotebook();

    const file = getSuccessValue(await actions.exportBackup());

    expect(file.fileName).toBe(`movie-notes-${getToday()}.json`);
  });

  it('does not replace a file that was shared', async () => {
    const { actions, device } = await openTestNotebook();
    await actions.shareBackup(getSuccessValue(await actions.exportBackup()));

    await actions.exportBackup();

    expect(await device.fileStorage.listFileNames('temporary')).toEqual([
      `movie-notes-${getToday()}.json`,
      `movie-notes-${getToday()}-2.json`,
    ]);
  });

  it('succeeds when the reported free space is too low but the write fits', async () => {
    const { actions, device } = await openLargeNotebook();
    device.fileStorage.getFreeSpace = async () => 0;

    expect(await actions.exportBackup()).toMatchObject({ status: 'success' });
  });

  it('reports a missing image file without failing', async () => {
    const materials = [createMaterialFixture({ title: 'Pier', imageUri: 'pier.jpg' })];
    const films = [createFilmFixture({ posterUri: 'poster.jpg' })];
    const { actions, device } = await openTestNotebook({ films, materials });
    await device.fileStorage.deleteFile(device.fileStorage.getUri('images', 'pier.jpg'));

    const file = getSuccessValue(await actions.exportBackup());

    expect(file).toMatchObject({ recordCount: 2, imageCount: 1, missingImageTitles: ['Pier'] });
  });

  it('reports increasing progress up to 1', async () => {
    const { actions } = await openLargeNotebook();
    const onProgress = jest.fn<void, [number]>();

    await actions.exportBackup({ onProgress });

    expectProgressToReachOne(onProgress);
  });

  it.each([0, 0.5, 1])('leaves no file when cancelled at %d', async (fraction) => {
    const { actions, device } = await openLargeNotebook();

    expect(await actions.exportBackup(createCancellationAt(fraction))).toEqual({
      status: 'cancelled',
    });
    expect(await device.fileStorage.listFileNames('temporary')).toEqual([]);
  });

  it('asks for free space when the disk fills', async () => {
    const { actions, device } = await openLargeNotebook();
    device.fileStorage.freeSpace = 700_000;

    expect(await actions.exportBackup()).toMatchObject({
      message:
        'A file couldn’t be read or written. Free up some space and try again. Nothing was exported.',
    });
  });

  it('names an image that import would refuse for its size', async () => {
    const materials = [createMaterialFixture({ title: 'Pier', imageUri: 'pier.jpg' })];
    const { actions, device } = await openTestNotebook({ materials });
    const { fileStorage } = device;
    fileStorage.files.set(fileStorage.getUri('images', 'pier.jpg'), new Uint8Array(32_000_001));

    expect(await actions.exportBackup()).toMatchObject({
      message: 'The image for “Pier” is larger than 32 MB. Replace it first. Nothing was exported.',
    });
  });

  it('names a record that import would refuse', async () => {
    const line = createDialogueLineFixture({ id: 'a', text: 'Go', kind: 'rewrite', parentId: 'a' });
    const { actions } = await openTestNotebook({ dialogueLines: [line] });

    expect(await actions.exportBackup()).toMatchObject({
      message: 'Dialogue line 1, “Go”: it is a rewrite of itself. Nothing was exported.',
    });
  });

  it('fails when fewer bytes reach the disk than were written', async () => {
    const { actions, device } = await openTestNotebook();
    const { fileStorage } = device;
    const openWriter = fileStorage.openWriter.bind(fileStorage);
    fileStorage.openWriter = async (uri) => {
      const writer = await openWriter(uri);
      return { ...writer, write: (bytes) => writer.write(bytes.slice(1)) };
    };

    expect(await actions.exportBackup()).toMatchObject({ code: 'storageFailure' });
  });
});

describe('the last export time', () => {
  it('is not set by writing the temporary file', async () => {
    const { actions, store } = await openTestNotebook();

    await actions.exportBackup();

    expect(store.getState().settings.lastExportAt).toBeNull();
  });

  it('is stored once the file has gone to the share sheet', async () => {
    const { actions, device } = await openTestNotebook();

    await actions.shareBackup(getSuccessValue(await actions.exportBackup()));

    expect((await device.readStoredState()).settings.lastExportAt).toEqual(expect.any(String));
  });

  it('is removed by an import', async () => {
    const { actions, device } = await openTestNotebook();
    await actions.shareBackup(getSuccessValue(await actions.exportBackup()));

    await actions.importBackup(createPickedFile(device, createBackupDocument()));

    expect((await device.readStoredState()).settings.lastExportAt).toBeNull();
  });

  it('is removed by Clear all', async () => {
    const { actions, store } = await openTestNotebook();
    await actions.shareBackup(getSuccessValue(await actions.exportBackup()));

    await actions.clearAllData();

    expect(store.getState().settings.lastExportAt).toBeNull();
  });

  it('is not set when the directory picker is cancelled', async () => {
    const { actions, device, store } = await openTestNotebook();
    device.services.fileTransfer.saveToDirectory = async () => false;

    await actions.saveBackupToDirectory(getSuccessValue(await actions.exportBackup()));

    expect(store.getState().settings.lastExportAt).toBeNull();
  });
});

describe('validateBackup', () => {
  it('counts the incoming records without changing the notebook', async () => {
    const bytes = await exportBytes(await openTestNotebook(createLinkedRecords()));
    const { actions, device } = await openTestNotebook();

    const summary = getSuccessValue(await actions.validateBackup(createPickedFile(device, bytes)));

    expect(Object.values(summary.recordCounts)).toEqual([2, 2, 2, 2, 2, 2, 2]);
    expect((await device.readStoredState()).films).toEqual([]);
  });
});

describe('importBackup', () => {
  async function prepareImport() {
    const bytes = await exportBytes(await openLargeNotebook());
    const films = [createFilmFixture({ title: 'Old film', posterUri: 'old.jpg' })];
    const notebook = await openTestNotebook({ films });
    return { ...notebook, uri: createPickedFile(notebook.device, bytes) };
  }

  it('replaces the records in the store', async () => {
    const { actions, store, uri } = await prepareImport();

    await actions.importBackup(uri);

    expect(store.getState().films.map(({ title }) => title)).toEqual(['重庆森林', 'Heat']);
  });

  it('deletes the images of the replaced notebook', async () => {
    const { actions, device, uri } = await prepareImport();

    await actions.importBackup(uri);

    expect(await device.fileStorage.listFileNames('images')).not.toContain('old.jpg');
  });

  it('reports increasing progress up to 1', async () => {
    const { actions, uri } = await prepareImport();
    const onProgress = jest.fn<void, [number]>();

    await actions.importBackup(uri, { onProgress });

    expectProgressToReachOne(onProgress);
  });

  it.each([0, 0.5, 1])('keeps the old notebook when cancelled at %d', async (fraction) => {
    const { actions, device, uri } = await prepareImport();

    const result = await actions.importBackup(uri, createCancellationAt(fraction));

    expect(result).toEqual({ status: 'cancelled' });
    expect((await device.readStoredState()).films).toMatchObject([{ title: 'Old film' }]);
    expect(await device.fileStorage.listFileNames('images')).toEqual(['old.jpg']);
  });

  it('explains a failed write', async () => {
    const { actions, device, uri } = await prepareImport();
    device.isDiskFull = true;

    expect(await actions.importBackup(uri)).toMatchObject({
      message:
        'A file couldn’t be read or written. Free up some space and try again. Nothing was imported.',
    });
  });
});
