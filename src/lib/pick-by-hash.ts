/** The 32-bit FNV-1a hash of the UTF-16 code units of `text`. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

/** Returns the same one of `options` for the same `text`. */
export function pickByHash<Option>(text: string, options: readonly [Option, ...Option[]]): Option {
  return options[hashText(text) % options.length] ?? options[0];
}
