const IMAGE_EXTENSION_PATTERN = /\.(?:jpe?g|png|webp|gif|heic|heif|avif)$/i;

/** Takes nothing from the untrusted `sourceName` but a known image extension. */
export function createImageFileName(id: string, sourceName: string): string {
  return id + (IMAGE_EXTENSION_PATTERN.exec(sourceName)?.[0].toLowerCase() ?? '.jpg');
}
