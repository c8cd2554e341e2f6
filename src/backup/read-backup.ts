import type { FileStorage } from '@/services/file-storage';

import { BackupError } from './backup-error';
import type { BackupImage, BackupRecord, RecordCounts } from './backup-format';
import { type BackupHeader, HeaderValidator } from './backup-header';
import { type OperationOptions, throwIfCancelled } from './backup-operation';
import { BackupParser } from './backup-parser';
import { readFileChunks } from './file-streams';
import { ItemValidator } from './item-validator';

export interface BackupSummary extends BackupHeader {
  recordCounts: RecordCounts;
  imageCount: number;
  /** How many image files were already missing when the backup was made. */
  missingImageCount: number;
}

/** The items that one chunk of the file completed. Their links are not yet verified. */
export interface ItemBatch {
  records: BackupRecord[];
  images: BackupImage[];
}

interface ReadOptions extends OperationOptions {
  onBatch?: (batch: ItemBatch) => Promise<void>;
}

/** Streams and validates the backup at `uri`. The file is valid only once this resolves. */
export async function readBackup(
  fileStorage: FileStorage,
  uri: string,
  { signal, onProgress, onBatch }: ReadOptions,
): Promise<BackupSummary> {
  const fileSize = await fileStorage.getSize(uri);
  if (fileSize === null) throw new Error(`No backup file exists at uri ${uri}`);
  if (fileSize > (await fileStorage.getFreeSpace())) throw new BackupError('insufficientSpace');

  const header = new HeaderValidator();
  const items = new ItemValidator();
  let batch: ItemBatch = { records: [], images: [] };
  const parser = new BackupParser({
    onKey: (key, isList) => header.addKey(key, isList),
    onHeaderValue: (key, value) => header.addValue(key, value),
    onListItem: (listKey, value) => {
      if (listKey === 'images') {
        const image = items.addImage(value);
        if (image) batch.images.push(image);
      } else {
        const record = items.addRecord(listKey, value);
        if (record) batch.records.push(record);
      }
    },
  });

  let readByteCount = 0;
  await readFileChunks(fileStorage, uri, async (chunk) => {
    throwIfCancelled(signal);
    try {
      parser.write(chunk);
    } catch (error) {
      throw header.hasKnownKey ? error : new BackupError('notBackup');
    }
    await onBatch?.(batch);
    batch = { records: [], images: [] };
    readByteCount += chunk.length;
    onProgress?.(readByteCount / fileSize);
  });
  throwIfCancelled(signal);

  parser.end();
  const headerValues = header.finish();
  items.finish();
  return {
    ...headerValues,
    recordCounts: items.recordCounts,
    ...items.countImages(),
  };
}
