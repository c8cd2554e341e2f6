/** 50 code points of at most 4 UTF-8 bytes each stay under the 255-byte file name limit. */
const FILE_NAME_MAX_LENGTH = 50;
const DEFAULT_FILE_NAME = 'Movie Notes';

/** Reduces `title` to letters, digits, hyphens and spaces, so that it cannot act as a path or URI. */
export function toSafeFileName(title: string): string {
  const words = title
    .replace(/['’]/g, '')
    .replace(/[^\p{L}\p{M}\p{N}-]+/gu, ' ')
    .trim();
  return Array.from(words).slice(0, FILE_NAME_MAX_LENGTH).join('').trim() || DEFAULT_FILE_NAME;
}

const IMAGE_EXTENSION_PATTERN = /\.(?:jpe?g|png|webp|gif|heic|heif|avif)$/i;

/** Takes nothing from the untrusted `sourceName` but a known image extension. */
export function createImageFileName(id: string, sourceName: string): string {
  return id + (IMAGE_EXTENSION_PATTERN.exec(sourceName)?.[0].toLowerCase() ?? '.jpg');
}
