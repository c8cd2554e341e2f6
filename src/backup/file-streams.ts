import { ignoreFailure } from '@/lib/ignore-failure';
import type { ByteWriter, FileStorage } from '@/services/file-storage';

/** Divisible by 3, so the base64 of consecutive chunks concatenates without inner padding. */
const CHUNK_BYTES = 49_152;

/** Calls `onChunk` with each successive chunk of the file at `uri`. */
export async function readFileChunks(
  fileStorage: FileStorage,
  uri: string,
  onChunk: (chunk: Uint8Array) => Promise<void>,
): Promise<void> {
  const reader = await fileStorage.openReader(uri);
  try {
    let chunk: Uint8Array;
    do {
      chunk = await reader.read(CHUNK_BYTES);
      if (chunk.length > 0) await onChunk(chunk);
    } while (chunk.length === CHUNK_BYTES);
  } finally {
    await ignoreFailure(reader.close());
  }
}

/** Creates the file at `uri` from what `writeContent` writes, and verifies its size on disk. */
export async function writeFileChunks(
  fileStorage: FileStorage,
  uri: string,
  writeContent: (write: ByteWriter['write']) => Promise<void>,
): Promise<number> {
  const writer = await fileStorage.openWriter(uri);
  let byteCount = 0;
  try {
    await writeContent((bytes) => {
      byteCount += bytes.length;
      return writer.write(bytes);
    });
  } catch (error) {
    await ignoreFailure(writer.close());
    throw error;
  }
  await writer.close();

  const fileSize = await fileStorage.getSize(uri);
  if (fileSize !== byteCount) {
    throw new Error(`The file at uri ${uri} has size ${fileSize}, expected ${byteCount}`);
  }
  return byteCount;
}

/** Collects text and passes it to `write` as UTF-8, about one chunk at a time. */
export class BufferedTextWriter {
  private readonly encoder = new TextEncoder();
  private parts: string[] = [];
  private length = 0;

  constructor(private readonly write: ByteWriter['write']) {}

  async append(text: string): Promise<void> {
    this.parts.push(text);
    this.length += text.length;
    if (this.length >= CHUNK_BYTES) await this.flush();
  }

  async flush(): Promise<void> {
    const bytes = this.encoder.encode(this.parts.join(''));
    this.parts = [];
    this.length = 0;
    await this.write(bytes);
  }
}
