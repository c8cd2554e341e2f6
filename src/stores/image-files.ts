import { createImageFileName } from '@/domain/file-name';
import { listImageFileNames } from '@/domain/notebook';
import { ignoreFailure } from '@/lib/ignore-failure';

import type { ActionContext, NotebookState } from './notebook-state';

/** A form's image: already in the image directory, or a temporary file that Save will copy. */
export type ImageDraft = { kind: 'stored'; fileName: string } | { kind: 'temporary'; uri: string };

/** Failure leaves an orphan, which `reconcileImageFiles` removes at the next launch. */
export async function deleteImageFile(
  { services: { fileStorage } }: ActionContext,
  fileName: string | null,
): Promise<void> {
  if (fileName === null) return;
  await ignoreFailure(fileStorage.deleteFile(fileStorage.getUri('images', fileName)));
}

/**
 * Calls `commit` with the file name of `draft`, copying a temporary image into the image directory
 * first. The copy is deleted when `commit` fails, and `previousFileName` after it succeeds.
 */
export async function commitWithImage<Result>(
  context: ActionContext,
  { draft, previousFileName }: { draft: ImageDraft | null; previousFileName: string | null },
  commit: (fileName: string | null) => Promise<Result>,
): Promise<Result> {
  if (draft?.kind === 'stored') return commit(draft.fileName);

  const { fileStorage, createId } = context.services;
  let fileName: string | null = null;
  let result: Result;
  try {
    if (draft) {
      fileName = createImageFileName(createId(), draft.uri);
      await fileStorage.copyFile(draft.uri, fileStorage.getUri('images', fileName));
    }
    result = await commit(fileName);
  } catch (error) {
    await deleteImageFile(context, fileName);
    throw error;
  }
  await deleteImageFile(context, previousFileName);
  return result;
}

/**
 * Deletes the image files that no record references, and stores which referenced files are
 * missing. Call it inside `runExclusive`.
 */
export async function reconcileImageFiles(context: ActionContext): Promise<void> {
  const referencedNames = new Set(listImageFileNames(context.store.getState()));
  const storedNames = new Set(await context.services.fileStorage.listFileNames('images'));
  context.store.setState({
    missingImageNames: [...referencedNames].filter((name) => !storedNames.has(name)),
  });
  for (const fileName of storedNames) {
    if (!referencedNames.has(fileName)) await deleteImageFile(context, fileName);
  }
}

/** Counts the referenced images whose file exists, which are the ones that an export holds. */
export function countStoredImages(state: NotebookState): number {
  const missingNames = new Set(state.missingImageNames);
  return listImageFileNames(state).filter((name) => !missingNames.has(name)).length;
}
