export interface Size {
  width: number;
  height: number;
}

/** The unzoomed image's rectangle, in page coordinates. */
export interface Frame extends Size {
  left: number;
  top: number;
}

/** The image's position along one axis of the page. */
export interface Axis {
  center: number;
  imageLength: number;
  pageLength: number;
}

/** The height of the row of perforations above and below the image. */
export const STRIP_EDGE_HEIGHT = 24;

const MAX_IMAGE_HEIGHT_FRACTION = 0.56;
/** Landscape images all end at this fraction of the page, so their titles align while paging. */
const IMAGE_BASELINE_FRACTION = 0.44;
/** A square bitmap of this side takes 64 MB. Android refuses to draw one over 100 MB. */
const MAX_BITMAP_SIDE_PIXELS = 4096;

/** Fits an image of `aspectRatio` (width ÷ height) into `page`, leaving room for the details. */
export function calculateFrame(page: Size, aspectRatio: number): Frame {
  const width = Math.min(page.width, page.height * MAX_IMAGE_HEIGHT_FRACTION * aspectRatio);
  const height = width / aspectRatio;
  const top = Math.max(STRIP_EDGE_HEIGHT, page.height * IMAGE_BASELINE_FRACTION - height);
  return { left: (page.width - width) / 2, top, width, height };
}

/** Returns how many times larger than `frame` a zoomed image may be decoded. */
export function calculateDecodeScale(frame: Size, pixelRatio: number): number {
  const longerSidePixels = Math.max(frame.width, frame.height) * pixelRatio;
  return Math.max(1, MAX_BITMAP_SIDE_PIXELS / longerSidePixels);
}

export function getFrameAxes(frame: Frame, page: Size): { x: Axis; y: Axis } {
  return {
    x: { center: frame.left + frame.width / 2, imageLength: frame.width, pageLength: page.width },
    y: { center: frame.top + frame.height / 2, imageLength: frame.height, pageLength: page.height },
  };
}

/**
 * Returns the range of offsets allowed at `scale`. An image longer than the page pans up to its
 * edges. A shorter one has one offset, which moves from its frame to the page's centre as it grows.
 */
export function getOffsetBounds(axis: Axis, scale: number): [min: number, max: number] {
  'worklet';
  const centeringOffset = axis.pageLength / 2 - axis.center;
  const overflow = (axis.imageLength * scale - axis.pageLength) / 2;
  if (overflow >= 0) return [centeringOffset - overflow, centeringOffset + overflow];
  const offset = centeringOffset * Math.min(Math.max(scale - 1, 0), 1);
  return [offset, offset];
}

export function clampOffset(axis: Axis, scale: number, offset: number): number {
  'worklet';
  const [min, max] = getOffsetBounds(axis, scale);
  return Math.min(Math.max(offset, min), max);
}

/** Returns the offset that keeps the image point at `focus` still when the scale is multiplied by `factor`. */
export function scaleOffset(axis: Axis, offset: number, focus: number, factor: number): number {
  'worklet';
  const focusFromCenter = focus - axis.center;
  return focusFromCenter - (focusFromCenter - offset) * factor;
}
