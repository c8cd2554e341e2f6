import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageResizer } from '../image-resizer';

const JPEG_QUALITY = 0.9;

export const imageResizer: ImageResizer = {
  downscaleImage: async ({ uri, width, height }, maxLongEdge) => {
    const context = ImageManipulator.manipulate(uri);
    try {
      // `resize` also upscales. Given one edge, it keeps the aspect ratio.
      if (Math.max(width, height) > maxLongEdge) {
        context.resize(width >= height ? { width: maxLongEdge } : { height: maxLongEdge });
      }
      const image = await context.renderAsync();
      try {
        const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
        return result.uri;
      } finally {
        image.release();
      }
    } finally {
      context.release();
    }
  },
};
