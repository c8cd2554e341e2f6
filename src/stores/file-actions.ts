import { writeFileChunks } from '@/backup/file-streams';
import { toSafeFileName } from '@/domain/file-name';
import { ignoreFailure } from '@/lib/ignore-failure';
import type { PickedImage } from '@/services/image-picker';

import type { ActionContext } from './notebook-state';

const MAX_UNSCALED_IMAGE_BYTES = 10_000_000;
const DOWNSCALED_LONG_EDGE = 2_048;

/** Actions on temporary files. They change no record. */
export function createFileActions({ services }: ActionContext) {
  const { fileStorage, fileTransfer, imageResizer } = services;

  async function writeTemporaryFile(fileName: string, bytes: Uint8Array): Promise<string> {
    const uri = fileStorage.getUri('temporary', fileName);
    await writeFileChunks(fileStorage, uri, (write) => write(bytes));
    return uri;
  }

  return {
    writeTemporaryFile,

    /** Returns the URI of a temporary file to save: `image`, downscaled when it exceeds 10 MB. */
    prepareImage: async (image: PickedImage): Promise<string> => {
      const byteCount = await fileStorage.getSize(image.uri);
      if (byteCount === null) throw new Error(`No image file exists at uri ${image.uri}`);
      if (byteCount <= MAX_UNSCALED_IMAGE_BYTES) return image.uri;
      try {
        return await imageResizer.downscaleImage(image, DOWNSCALED_LONG_EDGE);
      } finally {
        await ignoreFailure(fileStorage.deleteTemporaryFile(image.uri));
      }
    },

    /** Opens the share sheet with `text` as a text file named after `title`. */
    shareText: async (title: string, text: string): Promise<void> => {
      const fileName = `${toSafeFileName(title)}.txt`;
      const uri = await writeTemporaryFile(fileName, new TextEncoder().encode(text));
      await fileTransfer.shareFile({ uri, fileName, mimeType: 'text/plain' });
    },
  };
}
