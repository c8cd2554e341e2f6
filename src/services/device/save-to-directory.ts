import { Directory, File, Paths } from 'expo-file-system';

import { ignoreFailure } from '@/lib/ignore-failure';

import type { OutgoingFile } from '../file-transfer';

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasErrorCode(error, 'ERR_PICKER_CANCELLED')) return null;
    throw error;
  }
}

/** `copy` does not return the new document, so it is found by comparing directory listings. */
function listNewFiles(directory: Directory, earlierUris: ReadonlySet<string>): File[] {
  return directory
    .list()
    .filter((entry): entry is File => entry instanceof File && !earlierUris.has(entry.uri));
}

async function deletePartialCopy(
  directory: Directory,
  earlierUris: ReadonlySet<string>,
  fileName: string,
): Promise<void> {
  // Another app may have created a file meanwhile, so one with an opaque URI is left alone.
  listNewFiles(directory, earlierUris)
    .find(({ name }) => name.endsWith(fileName))
    ?.delete();
}

/** Copies `source` into `directory` as `fileName`. Returns false when that name is in use. */
async function copyAs(source: File, directory: Directory, fileName: string): Promise<boolean> {
  // `copy` names the new document after its source. Copying onto a document from `createFile`
  // does not work: the native code deletes that document before it writes to it.
  const originalName = source.name;
  const earlierUris = new Set(directory.list().map(({ uri }) => uri));
  if (fileName !== originalName) source.rename(fileName);
  try {
    await source.copy(directory);
    if (!listNewFiles(directory, earlierUris).some(({ size }) => size === source.size)) {
      throw new Error(`The copy named ${fileName} does not have the source's size ${source.size}`);
    }
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'ERR_DESTINATION_ALREADY_EXISTS')) return false;
    await ignoreFailure(deletePartialCopy(directory, earlierUris, fileName));
    throw error;
  } finally {
    if (fileName !== originalName) source.rename(originalName);
  }
}

/** Saves through Android's Storage Access Framework. It never replaces an existing document. */
export async function saveToDirectory({ uri, fileName }: OutgoingFile): Promise<boolean> {
  const directory = await pickDirectory();
  if (!directory) return false;

  const source = new File(uri);
  const { name, ext } = Paths.parse(fileName);
  let candidateName = fileName;
  for (let copyNumber = 2; !(await copyAs(source, directory, candidateName)); copyNumber += 1) {
    candidateName = `${name}-${copyNumber}${ext}`;
  }
  return true;
}
