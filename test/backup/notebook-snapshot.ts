import { openDatabase } from '@/database/database';
import { MIGRATIONS } from '@/database/migrations';
import { selectNotebookIndex } from '@/database/repositories/notebook-repository';
import { selectReviewBody } from '@/database/repositories/review-repository';
import { listImageFileNames } from '@/domain/notebook';
import { SqlJsDatabaseFile } from '@test/support/sql-js-connection';
import type { TestDevice } from '@test/support/test-device';

/** Returns the bytes of an image as base64, or null when its file does not exist. */
function readImage({ fileStorage }: TestDevice, fileName: string): string | null {
  const bytes = fileStorage.files.get(fileStorage.getUri('images', fileName));
  return bytes ? Buffer.from(bytes).toString('base64') : null;
}

/**
 * Returns every committed field of every record in list order, with each image's bytes in place of
 * its file name, and the image files that no record references. It ends the app's connection.
 */
export async function readSnapshot(device: TestDevice) {
  const databaseCopy = new SqlJsDatabaseFile(device.databaseFile.readBytes()?.slice());
  const database = await openDatabase(await databaseCopy.openConnection(), MIGRATIONS);
  const index = await database.run(selectNotebookIndex);
  const reviews = await Promise.all(
    index.reviews.map(async (review) => ({
      ...review,
      body: await database.run((client) => selectReviewBody(client, review.id)),
    })),
  );
  await database.close();

  const referencedFileNames = new Set(listImageFileNames(index));
  const fileNames = await device.fileStorage.listFileNames('images');
  return {
    ...index,
    reviews,
    films: index.films.map(({ posterUri, ...film }) => ({
      ...film,
      poster: posterUri === null ? 'none' : readImage(device, posterUri),
    })),
    materials: index.materials.map(({ imageUri, ...material }) => ({
      ...material,
      image: readImage(device, imageUri),
    })),
    orphanedFileNames: fileNames.filter((fileName) => !referencedFileNames.has(fileName)),
  };
}
