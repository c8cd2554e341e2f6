import type { Database } from '@/database/database';
import { deleteAllRecords } from '@/database/repositories/backup-repository';
import {
  insertNotebookRecords,
  selectNotebookIndex,
} from '@/database/repositories/notebook-repository';
import { createImageFileName } from '@/domain/file-name';
import type { NotebookIndex, NotebookRecords } from '@/domain/notebook';
import type { FileStorage } from '@/services/file-storage';

import type { BackupRecord, RecordKind } from './backup-format';
import { type OperationOptions, throwIfCancelled } from './backup-operation';
import { decodeBase64 } from './base64';
import { writeFileChunks } from './file-streams';
import { type BackupSummary, type ItemBatch, readBackup } from './read-backup';

interface RestoreDependencies {
  database: Database;
  fileStorage: FileStorage;
  createId: () => string;
}

type RecordsByKind = { [Kind in RecordKind]: NotebookRecords[Kind][number] };
type RecordLists = { [Kind in RecordKind]?: RecordsByKind[Kind][] };

function appendRecord<Kind extends RecordKind>(
  lists: RecordLists,
  kind: Kind,
  record: RecordsByKind[Kind],
): void {
  const list: NonNullable<RecordLists[Kind]> = lists[kind] ?? [];
  list.push(record);
  lists[kind] = list;
}

/** Groups `records` by kind, and replaces each image name with `getFileName` of it. */
function toNotebookRecords(
  records: readonly BackupRecord[],
  getFileName: (imageName: string) => string,
): RecordLists {
  const lists: RecordLists = {};
  for (const { kind, record } of records) {
    if (kind === 'films' && record.posterUri !== null) {
      appendRecord(lists, kind, { ...record, posterUri: getFileName(record.posterUri) });
    } else if (kind === 'materials') {
      appendRecord(lists, kind, { ...record, imageUri: getFileName(record.imageUri) });
    } else {
      appendRecord(lists, kind, record);
    }
  }
  return lists;
}

/**
 * Replaces every record with those of the backup at `uri`, in one transaction. Images are written
 * under new names before the commit, so the old notebook stays whole until then. Whatever the
 * outcome, the caller deletes the image files that no record references.
 */
export function restoreBackup(
  { database, fileStorage, createId }: RestoreDependencies,
  uri: string,
  options: OperationOptions,
): Promise<{ summary: BackupSummary; index: NotebookIndex }> {
  const fileNamesByImageName = new Map<string, string>();

  function getFileName(imageName: string): string {
    const fileName =
      fileNamesByImageName.get(imageName) ?? createImageFileName(createId(), imageName);
    fileNamesByImageName.set(imageName, fileName);
    return fileName;
  }

  async function stageImages(images: ItemBatch['images']): Promise<void> {
    for (const { name, data } of images) {
      if (!data) continue;
      const imageUri = fileStorage.getUri('images', getFileName(name));
      await writeFileChunks(fileStorage, imageUri, async (write) => {
        for (const chunk of data) {
          throwIfCancelled(options.signal);
          await write(decodeBase64(chunk));
        }
      });
    }
  }

  return database.runTransaction(async (client) => {
    await deleteAllRecords(client);
    const summary = await readBackup(fileStorage, uri, {
      ...options,
      onBatch: async ({ records, images }) => {
        await stageImages(images);
        if (records.length === 0) return;
        await insertNotebookRecords(client, toNotebookRecords(records, getFileName));
      },
    });
    // Selected before the commit, so that no failure can leave the store behind the database.
    const index = await selectNotebookIndex(client);
    throwIfCancelled(options.signal);
    options.onCommit?.();
    return { summary, index };
  });
}
