/** One image file, described as SVG. */
export interface Artwork {
  /** Relative to the repository root. The extension selects PNG or JPEG. */
  outputPath: string;
  width: number;
  height: number;
  /** The children of the root `<svg>` element, in pixel coordinates. */
  markup: string;
}
