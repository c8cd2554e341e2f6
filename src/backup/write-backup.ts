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
  missingImageNames: string[];
  /** The titles of the films and materials whose image file no longer exists. */
  missingImageTitles: string[];
}

interface BackupSource {
  database: Database;
  fileStorage: FileStorage;
  index: NotebookIndex;
  lookupEnabled: boolean;
}

interface WriteOptions extends OperationOptions {
  /** Temporary files that the export must not replace. */
  reservedFileNames?: ReadonlySet<string>;
}

interface ImageFile {
  name: string;
  title: string;
  /** Null when the file is missing or empty. */
  byteCount: number | null;
}

interface WriteContext extends BackupSource {
  output: BufferedTextWriter;
  /** Applies the rules of import, so that export cannot produce a file that import refuses. */
  validator: ItemValidator;
  /** Reports `byteCount` more source bytes as written, and throws after a cancellation. */
  reportProgress: (byteCount: number) => void;
}

/** Weighs records against image bytes, for progress. */
const ESTIMATED_RECORD_BYTES = 500;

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
    images.push({ name, title, byteCount: byteCount || null });
  }
  return images;
}

async function writeRecords(context: WriteContext, kind: RecordKind): Promise<void> {
  const { database, output, validator, reportProgress } = context;
  let separator = '';
  await output.append(`,\n"${kind}":[`);
  await database.run((client) =>
    forEachRecord(client, kind, async (row) => {
      reportProgress(ESTIMATED_RECORD_BYTES);
      const parsed = validator.addRecord(kind, row);
      if (!parsed) return;
      await output.append(`${separator}\n${JSON.stringify(parsed.record)}`);
      separator = ',';
    }),
  );
  await output.append('\n]');
}

async function writeImage(context: WriteContext, { name, byteCount }: ImageFile): Promise<void> {
  const { fileStorage, output, validator, reportProgress } = context;
  validator.addImage({ name, data: [] });
  if (byteCount === null) return output.append(JSON.stringify({ name, missing: true }));

  let readByteCount = 0;
  await output.append(`{"name":${JSON.stringify(name)},"data":[`);
  await readFileChunks(fileStorage, fileStorage.getUri('images', name), async (chunk) => {
    reportProgress(chunk.length);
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

function createFileName(reservedFileNames: ReadonlySet<string>): string {
  const baseName = `movie-notes-${getToday()}`;
  let fileName = `${baseName}.json`;
  for (let copyNumber = 2; reservedFileNames.has(fileName); copyNumber += 1) {
    fileName = `${baseName}-${copyNumber}.json`;
  }
  return fileName;
}

/**
 * Streams the notebook to a temporary file. A failure or cancellation leaves no file. Free space is
 * not checked first, because the figure that iOS reports omits purgeable space.
 */
export async function writeBackup(
  source: BackupSource,
  { signal, onProgress, reservedFileNames = new Set() }: WriteOptions,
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
  function reportProgress(byteCount: number): void {
    throwIfCancelled(signal);
    completedByteCount += byteCount;
    onProgress?.(completedByteCount / totalByteCount);
  }

  const fileName = createFileName(reservedFileNames);
  const uri = fileStorage.getUri('temporary', fileName);
  try {
    const byteCount = await writeFileChunks(fileStorage, uri, (write) => {
      const output = new BufferedTextWriter(write);
      return writeDocument(
        { ...source, output, validator: new ItemValidator(), reportProgress },
        images,
      );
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
      missingImageNames: missingImages.map((image) => image.name),
      missingImageTitles: missingImages.map((image) => image.title),
    };
  } catch (error) {
    await ignoreFailure(fileStorage.deleteFile(uri));
    throw error;
  }
}
