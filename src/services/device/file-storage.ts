import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

import { openReader, openWriter } from './file-handles';
import type { FileStorage, StorageDirectory } from '../file-storage';

/** The subdirectories of the cache in which the Expo modules leave their output. */
const MODULE_CACHE_DIRECTORY_NAMES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker'];

function listEntries(directory: Directory): (Directory | File)[] {
  return directory.exists ? directory.list() : [];
}

/** The iOS document picker copies each picked file to `tmp/<bundle identifier>-Inbox`. */
function listInboxDirectories(): Directory[] {
  if (Platform.OS !== 'ios') return [];
  return listEntries(new Directory(Paths.document.parentDirectory, 'tmp')).filter(
    (entry): entry is Directory => entry instanceof Directory && entry.name.endsWith('-Inbox'),
  );
}

async function deleteFile(uri: string): Promise<void> {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** No directory is resolved or created until a method needs it. */
export function createFileStorage(notebookName: string): FileStorage {
  // `getUri` runs for every rendered image, and each `Directory` allocates a native object.
  const directoryUris: Partial<Record<StorageDirectory, string>> = {};

  function getDirectoryUri(directory: StorageDirectory): string {
    return (directoryUris[directory] ??= Paths.join(
      directory === 'images' ? Paths.document : Paths.cache,
      notebookName,
      directory,
    ));
  }

  return {
    openReader,
    openWriter,
    deleteFile,

    getUri: (directory, fileName) => Paths.join(getDirectoryUri(directory), fileName),

    listFileNames: async (directory) =>
      listEntries(new Directory(getDirectoryUri(directory))).map(({ name }) => name),

    getSize: async (uri) => {
      const file = new File(uri);
      return file.exists ? file.size : null;
    },

    getFreeSpace: async () => Paths.availableDiskSpace,

    copyFile: async (sourceUri, destinationUri) => {
      const destination = new File(destinationUri);
      destination.parentDirectory.create({ intermediates: true, idempotent: true });
      await new File(sourceUri).copy(destination, { overwrite: true });
    },

    deleteTemporaryFile: async (uri) => {
      // The `File` constructor resolves `..` segments, and a directory's URI ends with a slash.
      if (new File(uri).uri.startsWith(Paths.cache.uri)) await deleteFile(uri);
    },

    clearTemporaryFiles: async (keepUri) => {
      // Names are compared because iOS can list `/var/…` as `/private/var/…`.
      const keptFileName = keepUri && Paths.basename(keepUri);
      const directories = [
        new Directory(getDirectoryUri('temporary')),
        ...MODULE_CACHE_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name)),
        ...listInboxDirectories(),
      ];
      for (const entry of directories.flatMap(listEntries)) {
        if (entry.name !== keptFileName) entry.delete();
      }
    },

    clearImageCaches: async () => {
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
  };
}
