import type { PickedImage } from './image-picker';

export interface ImageResizer {
  /**
   * Encodes `image` as a temporary JPEG whose long edge is at most `maxLongEdge` pixels, and
   * returns its URI. It never upscales.
   */
  downscaleImage(image: PickedImage, maxLongEdge: number): Promise<string>;
}
