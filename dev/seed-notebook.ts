import { Asset } from 'expo-asset';

import { openDatabase } from '@/database/database';
import { MIGRATIONS } from '@/database/migrations';
import { insertNotebookRecords } from '@/database/repositories/notebook-repository';
import type { FileStorage } from '@/services/file-storage';
import type { SqlConnection } from '@/services/sql-connection';

import { SAMPLE_IMAGES } from './sample/sample-images';
import { createSampleRecords } from './sample/sample-records';

async function copyAsset(fileStorage: FileStorage, assetModule: number, fileName: string) {
  const asset = await Asset.fromModule(assetModule).downloadAsync();
  await fileStorage.copyFile(asset.localUri ?? asset.uri, fileStorage.getUri('images', fileName));
}

/** Writes the sample notebook's images and records. `connection` stays open. */
export async function seedNotebook(connection: SqlConnection, fileStorage: FileStorage) {
  await Promise.all(
    Object.entries(SAMPLE_IMAGES).map(([fileName, assetModule]) =>
      copyAsset(fileStorage, assetModule, fileName),
    ),
  );
  const database = await openDatabase(connection, MIGRATIONS);
  const records = createSampleRecords(new Date());
  await database.runTransaction((client) => insertNotebookRecords(client, records));
}
