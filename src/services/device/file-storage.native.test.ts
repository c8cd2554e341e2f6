import { File, Paths, type Directory } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

import { createFileStorage } from './file-storage';

// jest-expo runs expo-file-system over that package's in-memory mock of the native module.
jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));

const fileStorage = createFileStorage('notebook');

function createFile(...segments: (Directory | string)[]): File {
  const file = new File(...segments);
  file.create({ intermediates: true });
  file.write('content');
  return file;
}

beforeEach(() => {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});

describe('getUri', () => {
  test('puts images in the document directory', () => {
    expect(fileStorage.getUri('images', 'a.jpg')).toBe(
      `${Paths.document.uri}notebook/images/a.jpg`,
    );
  });

  test('puts temporary files in the cache directory', () => {
    expect(fileStorage.getUri('temporary', 'a.txt')).toBe(
      `${Paths.cache.uri}notebook/temporary/a.txt`,
    );
  });

  test('percent-encodes spaces, CJK and URI delimiters', () => {
    expect(fileStorage.getUri('temporary', '森林 50% #1?.txt')).toBe(
      `${Paths.cache.uri}notebook/temporary/%E6%A3%AE%E6%9E%97%2050%25%20%231%3F.txt`,
    );
  });
});

describe('listFileNames', () => {
  test('returns no names before the directory exists', async () => {
    expect(await fileStorage.listFileNames('images')).toEqual([]);
  });

  test('returns the names that getUri received', async () => {
    createFile(fileStorage.getUri('images', '森林 50%.jpg'));

    expect(await fileStorage.listFileNames('images')).toEqual(['森林 50%.jpg']);
  });

  test('omits the images of another notebook', async () => {
    createFile(createFileStorage('other').getUri('images', 'a.jpg'));

    expect(await fileStorage.listFileNames('images')).toEqual([]);
  });
});

describe('sizes', () => {
  test('measures a file in bytes', async () => {
    expect(await fileStorage.getSize(createFile(Paths.cache, 'a.jpg').uri)).toBe(7);
  });

  test('returns null for a missing file', async () => {
    expect(await fileStorage.getSize(fileStorage.getUri('images', 'missing.jpg'))).toBeNull();
  });

  test('returns the available disk space', async () => {
    expect(await fileStorage.getFreeSpace()).toBe(Paths.availableDiskSpace);
  });
});

describe('copyFile', () => {
  const destinationUri = fileStorage.getUri('images', 'copy.jpg');

  test('creates the destination directory for the first copy', async () => {
    await fileStorage.copyFile(createFile(Paths.cache, 'a.jpg').uri, destinationUri);

    expect(await new File(destinationUri).text()).toBe('content');
  });

  test('replaces an existing destination', async () => {
    createFile(destinationUri).write('previous');

    await fileStorage.copyFile(createFile(Paths.cache, 'a.jpg').uri, destinationUri);

    expect(await new File(destinationUri).text()).toBe('content');
  });

  test('rejects a missing source', async () => {
    const sourceUri = fileStorage.getUri('temporary', 'missing.jpg');

    await expect(fileStorage.copyFile(sourceUri, destinationUri)).rejects.toThrow('not exist');
  });
});

describe('deleteFile', () => {
  test('deletes a file', async () => {
    const file = createFile(fileStorage.getUri('images', 'a.jpg'));

    await fileStorage.deleteFile(file.uri);

    expect(file.exists).toBe(false);
  });

  test('resolves for a missing file', async () => {
    const uri = fileStorage.getUri('images', 'missing.jpg');

    await expect(fileStorage.deleteFile(uri)).resolves.toBeUndefined();
  });
});

describe('deleteTemporaryFile', () => {
  test('deletes a copy that the picker made', async () => {
    const file = createFile(Paths.cache, 'ImagePicker', 'a.jpg');

    await fileStorage.deleteTemporaryFile(file.uri);

    expect(file.exists).toBe(false);
  });

  test.each([
    ['in the document directory', `${Paths.document.uri}a.jpg`],
    ['reached from the cache through ".."', `${Paths.cache.uri}../document/a.jpg`],
    ['in a directory whose name extends the cache’s', 'file:///mock/cache-old/a.jpg'],
    ['of a content provider', 'content://media/external/images/1'],
  ])('keeps a file %s', async (_, uri) => {
    const file = createFile(uri);

    await fileStorage.deleteTemporaryFile(uri);

    expect(file.exists).toBe(true);
  });
});

describe('clearTemporaryFiles', () => {
  test.each(['notebook/temporary', 'DocumentPicker', 'ImageManipulator', 'ImagePicker'])(
    'empties %s',
    async (directoryName) => {
      const file = createFile(Paths.cache, directoryName, 'a.jpg');

      await fileStorage.clearTemporaryFiles();

      expect(file.exists).toBe(false);
    },
  );

  test('empties the document picker’s inbox on iOS only', async () => {
    const file = createFile(Paths.document.parentDirectory, 'tmp', 'app-Inbox', 'backup.json');

    await fileStorage.clearTemporaryFiles();

    expect(file.exists).toBe(Platform.OS !== 'ios');
  });

  test('keeps only the file at keepUri', async () => {
    const keptFile = createFile(Paths.cache, 'ImagePicker', 'pending.jpg');
    const otherFile = createFile(Paths.cache, 'ImagePicker', 'stale.jpg');

    await fileStorage.clearTemporaryFiles(keptFile.uri);

    expect([keptFile.exists, otherFile.exists]).toEqual([true, false]);
  });

  test.each([
    ['a stored image', fileStorage.getUri('images', 'a.jpg')],
    ['another notebook’s temporary file', createFileStorage('other').getUri('temporary', 'a.txt')],
    ['another module’s cached file', `${Paths.cache.uri}ExponentAsset-1.ttf`],
  ])('keeps %s', async (_, uri) => {
    const file = createFile(uri);

    await fileStorage.clearTemporaryFiles();

    expect(file.exists).toBe(true);
  });
});

test('clearImageCaches clears the memory and disk caches', async () => {
  await fileStorage.clearImageCaches();

  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
