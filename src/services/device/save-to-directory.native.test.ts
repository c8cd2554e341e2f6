import { Directory, File, Paths } from 'expo-file-system';

import { saveToDirectory } from './save-to-directory';

const FILE_NAME = 'movie-notes-2026-03-01.json';
const source = new File(Paths.cache, FILE_NAME);
const outgoingFile = { uri: source.uri, fileName: FILE_NAME, mimeType: 'application/json' };
const outputDirectory = new Directory(Paths.document, 'Download');

function createNativeError(code: string): Error {
  return Object.assign(new Error(code), { code });
}

function readOutputFiles() {
  const files = outputDirectory.list().map(({ uri }) => new File(uri));
  return Object.fromEntries(files.map((file) => [file.name, file.textSync()]));
}

beforeEach(() => {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
  source.write('new backup');
  outputDirectory.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(outputDirectory);
  // The published mock omits the error code that Android reports for a name in use.
  jest.spyOn(File.prototype, 'copy').mockImplementation(async function (this: File, directory) {
    if (new File(directory, this.name).exists) {
      throw createNativeError('ERR_DESTINATION_ALREADY_EXISTS');
    }
    this.copySync(directory);
  });
});

afterEach(() => jest.restoreAllMocks());

test('copies the file into the chosen directory', async () => {
  expect(await saveToDirectory(outgoingFile)).toBe(true);

  expect(readOutputFiles()).toEqual({ [FILE_NAME]: 'new backup' });
});

test('numbers the copy instead of replacing earlier files', async () => {
  new File(outputDirectory, FILE_NAME).write('first backup');
  new File(outputDirectory, 'movie-notes-2026-03-01-2.json').write('second backup');

  await saveToDirectory(outgoingFile);

  expect(readOutputFiles()).toEqual({
    [FILE_NAME]: 'first backup',
    'movie-notes-2026-03-01-2.json': 'second backup',
    'movie-notes-2026-03-01-3.json': 'new backup',
  });
});

test('leaves the source at its URI after a numbered copy', async () => {
  new File(outputDirectory, FILE_NAME).write('first backup');

  await saveToDirectory(outgoingFile);

  expect(Paths.cache.list().map(({ uri }) => uri)).toEqual([outgoingFile.uri]);
});

test('returns false when the user cancels', async () => {
  jest
    .mocked(Directory.pickDirectoryAsync)
    .mockRejectedValue(createNativeError('ERR_PICKER_CANCELLED'));

  expect(await saveToDirectory(outgoingFile)).toBe(false);
});

test('rejects when the picker fails', async () => {
  jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(new Error('No activity found'));

  await expect(saveToDirectory(outgoingFile)).rejects.toThrow('No activity found');
});

test('rejects when the copy fails', async () => {
  jest.mocked(File.prototype.copy).mockRejectedValue(new Error('ENOSPC'));

  await expect(saveToDirectory(outgoingFile)).rejects.toThrow('ENOSPC');
});

test('deletes the partial file of a failed copy', async () => {
  jest.mocked(File.prototype.copy).mockImplementation(async () => {
    new File(outputDirectory, FILE_NAME).write('new ba');
    throw new Error('ENOSPC');
  });

  await expect(saveToDirectory(outgoingFile)).rejects.toThrow('ENOSPC');

  expect(readOutputFiles()).toEqual({});
});

test('rejects and deletes a copy that is shorter than the source', async () => {
  jest.mocked(File.prototype.copy).mockImplementation(async () => {
    new File(outputDirectory, FILE_NAME).write('new ba');
  });

  await expect(saveToDirectory(outgoingFile)).rejects.toThrow('size 10');

  expect(readOutputFiles()).toEqual({});
});

test('keeps an earlier file of the same name when the copy fails', async () => {
  new File(outputDirectory, FILE_NAME).write('first backup');
  jest.mocked(File.prototype.copy).mockRejectedValue(new Error('EIO'));

  await expect(saveToDirectory(outgoingFile)).rejects.toThrow('EIO');

  expect(readOutputFiles()).toEqual({ [FILE_NAME]: 'first backup' });
});
