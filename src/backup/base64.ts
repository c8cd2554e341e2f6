// Hermes has no JIT and no Buffer, but its `btoa` and `atob` are native. Going through a binary
// string leaves no per-byte JavaScript loop in encoding and one in decoding.

/** Stays below the argument count that a Hermes call accepts. */
const MAX_ARGUMENT_COUNT = 4_096;

export function encodeBase64(bytes: Uint8Array): string {
  const parts: string[] = [];
  for (let start = 0; start < bytes.length; start += MAX_ARGUMENT_COUNT) {
    const characterCodes = bytes.subarray(start, start + MAX_ARGUMENT_COUNT);
    parts.push(String(Reflect.apply(String.fromCharCode, undefined, characterCodes)));
  }
  return btoa(parts.join(''));
}

export function decodeBase64(text: string): Uint8Array {
  const binaryString = atob(text);
  const byteCount = binaryString.length;
  const bytes = new Uint8Array(byteCount);
  for (let index = 0; index < byteCount; index += 1) bytes[index] = binaryString.charCodeAt(index);
  return bytes;
}

/** Returns the total decoded size of `chunks` in bytes, or null when one is not base64. */
export function getDecodedSize(chunks: readonly string[]): number | null {
  try {
    return chunks.reduce((byteCount, chunk) => byteCount + atob(chunk).length, 0);
  } catch {
    return null;
  }
}
