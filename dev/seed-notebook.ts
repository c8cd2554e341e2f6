import { Asset } from 'expo-asset';

import { openDatabase } from '@/database/database';
import { MIGRATIONS } from '@/database/migrations';
import { insertNotebookRecords } from '@/database/repositories/notebook-repository';
import { listImageFileNames, type NotebookRecords } from '@/domain/notebook';
import type { FileStorage } from '@/services/file-storage';
import type { SqlConnection } from '@/services/sql-connection';

import { createCrowdedRecords } from './crowded-notebook';
import { generateNotebookRecords } from './generated-notebook';
import { SAMPLE_IMAGES } from './sample/sample-images';
import { createSampleRecords } from './sample/sample-records';
import type { Switches } from './switches';

const COPY_BATCH_SIZE = 50;

async function downloadAsset(assetModule: number): Promise<string> {
  const asset = await Asset.fromModule(assetModule).downloadAsync();
  return asset.localUri ?? asset.uri;
}

/** Copies the sample image of each name; a name without one gets the next sample image in turn. */
async function copyImages(fileStorage: FileStorage, fileNames: string[]) {
  const sampleNames = Object.keys(SAMPLE_IMAGES);
  const sampleUris = await Promise.all(Object.values(SAMPLE_IMAGES).map(downloadAsset));
  const copies = fileNames.map((fileName, index) => ({
    sourceUri:
      sampleUris[
        sampleNames.includes(fileName) ? sampleNames.indexOf(fileName) : index % sampleUris.length
      ]!,
    destinationUri: fileStorage.getUri('images', fileName),
  }));
  for (let start = 0; start < copies.length; start += COPY_BATCH_SIZE) {
    const batch = copies.slice(start, start + COPY_BATCH_SIZE);
    await Promise.all(
      batch.map(({ sourceUri, destinationUri }) => fileStorage.copyFile(sourceUri, destinationUri)),
    );
  }
}

function createRecords({ notebook, seed, scale }: Switches): NotebookRecords {
  const now = new Date();
  if (notebook === 'generated') return generateNotebookRecords(seed, scale, now);
  return notebook === 'crowded' ? createCrowdedRecords(now) : createSampleRecords(now);
}

/** Writes the images and records of the notebook that `switches` select. `connection` stays open. */
export async function seedNotebook(
  connection: SqlConnection,
  fileStorage: FileStorage,
  switches: Switches,
) {
  const records = createRecords(switches);
  if (switches.notebook !== 'crowded') await copyImages(fileStorage, listImageFileNames(records));
  const database = await openDatabase(connection, MIGRATIONS);
  await database.runTransaction((client) => insertNotebookRecords(client, records));
}
