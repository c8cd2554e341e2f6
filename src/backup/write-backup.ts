import type { Database } from '@/database/database';
import { forEachRecord } from '@/database/repositories/backup-repository';
import { SCHEMA_VERSION } from '@/database/schema-version';
import { getTimestamp, getToday } from '@/domain/dates';
import type { NotebookIndex } from '@/domain/notebook';
import { ignoreFailure } from '@/lib/ignore-failure';
import type { FileStorage } from '@/services/file-storage';
import type { OutgoingFile } from '@/services/file-transfer';

import { BackupError, MAX_ITEM_SIZE_TEXT } from './backup-error';
import {
  BACKUP_FORMAT,
  countRecords,
  MAX_ITEM_BYTES,
  MAX_RECORD_COUNT,
  RECORD_KINDS,
  type RecordKind,
  sumRecordCounts,
} from './backup-format';
import { type OperationOptions, throwIfCancelled } from './backup-operation';
import { encodeBase64 } from './base64';
import { BufferedTextWriter, readFileChunks, writeFileChunks } from './file-streams';
import { ItemValidator } from './item-validator';

export interface BackupFile extends OutgoingFile {
  byteCount: number;
  recordCount: number;
  imageCount: number;
  /** The titles of the films and materials whose image file no longer exists. */
  missingImageTitles: string[];
}

interface BackupSource {
  database: Database;
  fileStorage: FileStorage;
  index: NotebookIndex;
  lookupEnabled: boolean;
}

interface ImageFile {
  name: string;
  title: string;
  /** Null when the file is missing. */
  byteCount: number | null;
}

interface WriteContext extends BackupSource {
  output: BufferedTextWriter;
  /** Applies the rules of import, so that export cannot produce a file that import refuses. */
  validator: ItemValidator;
  /** Reports `byteCount` more source bytes as written, and throws after a cancellation. */
  advance: (byteCount: number) => void;
}

/** Weighs records against image bytes, for progress and for the free space estimate. */
const ESTIMATED_RECORD_BYTES = 500;
const BASE64_EXPANSION = 4 / 3;

async function listImageFiles({ fileStorage, index }: BackupSource): Promise<ImageFile[]> {
  const references = [
    ...index.films.map(({ posterUri, title }) => ({ name: posterUri, title })),
    ...index.materials.map(({ imageUri, title }) => ({ name: imageUri, title })),
  ];
  const images: ImageFile[] = [];
  for (const { name, title } of references) {
    if (name === null) continue;
    const byteCount = await fileStorage.getSize(fileStorage.getUri('images', name));
    if (byteCount !== null && byteCount > MAX_ITEM_BYTES) {
      const description = `The image for “${title}” is larger than ${MAX_ITEM_SIZE_TEXT}. Replace it first.`;
      throw new BackupError('itemTooLarge', description);
    }
    images.push({ name, title, byteCount });
  }
  return images;
}

async function writeRecords(context: WriteContext, kind: RecordKind): Promise<void> {
  const { database, output, validator, advance } = context;
  let separator = '';
  await output.append(`,\n"${kind}":[`);
  await database.run((client) =>
    forEachRecord(client, kind, async (row) => {
      advance(ESTIMATED_RECORD_BYTES);
      const parsed = validator.addRecord(kind, row);
      if (!parsed) return;
      const json = JSON.stringify(parsed.record);
      if (new TextEncoder().encode(json).length > MAX_ITEM_BYTES) {
        throw new BackupError('itemTooLarge');
      }
      await output.append(`${separator}\n${json}`);
      separator = ',';
    }),
  );
  await output.append('\n]');
}

async function writeImage(context: WriteContext, { name, byteCount }: ImageFile): Promise<void> {
  const { fileStorage, output, validator, advance } = context;
  validator.addImage({ name, data: [] });
  if (byteCount === null) return output.append(JSON.stringify({ name, missing: true }));

  let readByteCount = 0;
  await output.append(`{"name":${JSON.stringify(name)},"data":[`);
  await readFileChunks(fileStorage, fileStorage.getUri('images', name), async (chunk) => {
    advance(chunk.length);
    await output.append(`${readByteCount === 0 ? '' : ','}\n"${encodeBase64(chunk)}"`);
    readByteCount += chunk.length;
  });
  if (readByteCount !== byteCount) {
    throw new Error(`Read ${readByteCount} bytes of image ${name}, expected ${byteCount}`);
  }
  await output.append(']}');
}

async function writeDocument(context: WriteContext, images: readonly ImageFile[]): Promise<void> {
  const { output, lookupEnabled, validator } = context;
  await output.append(
    `{\n"format":"${BACKUP_FORMAT}",\n"schemaVersion":${SCHEMA_VERSION},` +
      `\n"exportedAt":"${getTimestamp()}",\n"settings":${JSON.stringify({ lookupEnabled })}`,
  );
  for (const kind of RECORD_KINDS) await writeRecords(context, kind);
  await output.append(',\n"images":[');
  for (const [imageIndex, image] of images.entries()) {
    await output.append(imageIndex === 0 ? '\n' : ',\n');
    await writeImage(context, image);
  }
  validator.finish();
  await output.append('\n]\n}\n');
  await output.flush();
}

/** Streams the notebook to a temporary file. A failure or cancellation leaves no file. */
export async function writeBackup(
  source: BackupSource,
  { signal, onProgress }: OperationOptions,
): Promise<BackupFile> {
  const { fileStorage } = source;
  const recordCount = sumRecordCounts(countRecords(source.index));
  if (recordCount > MAX_RECORD_COUNT) throw new BackupError('tooManyRecords');
  const images = await listImageFiles(source);
  const totalByteCount = images.reduce(
    (total, image) => total + (image.byteCount ?? 0),
    recordCount * ESTIMATED_RECORD_BYTES,
  );

  let completedByteCount = 0;
  function advance(byteCount: number): void {
    throwIfCancelled(signal);
    completedByteCount += byteCount;
    onProgress?.(completedByteCount / totalByteCount);
  }

  const fileName = `movie-notes-${getToday()}.json`;
  const uri = fileStorage.getUri('temporary', fileName);
  try {
    // An earlier export of the same day would count against the free space.
    await fileStorage.deleteFile(uri);
    if (totalByteCount * BASE64_EXPANSION > (await fileStorage.getFreeSpace())) {
      throw new BackupError('insufficientSpace');
    }
    const byteCount = await writeFileChunks(fileStorage, uri, (write) => {
      const output = new BufferedTextWriter(write);
      return writeDocument({ ...source, output, validator: new ItemValidator(), advance }, images);
    });
    throwIfCancelled(signal);
    const missingImages = images.filter((image) => image.byteCount === null);
    return {
      uri,
      fileName,
      mimeType: 'application/json',
      byteCount,
      recordCount,
      imageCount: images.length - missingImages.length,
      missingImageTitles: missingImages.map((image) => image.title),
    };
  } catch (error) {
    await ignoreFailure(fileStorage.deleteFile(uri));
    throw error;
  }
}
