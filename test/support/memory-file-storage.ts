import type {
  ByteReader,
  ByteWriter,
  FileStorage,
  StorageDirectory,
} from '@/services/file-storage';

/** Keeps files in a map from URI to bytes, under a configurable container URI. */
export class MemoryFileStorage implements FileStorage {
  readonly files = new Map<string, Uint8Array>();
  freeSpace = 10_000_000_000;
  imageCacheClearCount = 0;

  constructor(private readonly containerUri = 'file:///app') {}

  readFile(uri: string): Uint8Array {
    const bytes = this.files.get(uri);
    if (!bytes) throw new Error(`No file exists at uri ${uri}`);
    return bytes;
  }

  getUri(directory: StorageDirectory, fileName: string) {
    return `${this.containerUri}/${directory}/${fileName}`;
  }

  async listFileNames(directory: StorageDirectory) {
    const prefix = this.getUri(directory, '');
    return [...this.files.keys()]
      .filter((uri) => uri.startsWith(prefix))
      .map((uri) => uri.slice(prefix.length));
  }

  async getSize(uri: string) {
    return this.files.get(uri)?.length ?? null;
  }

  async getFreeSpace() {
    return this.freeSpace;
  }

  async copyFile(sourceUri: string, destinationUri: string) {
    this.files.set(destinationUri, this.readFile(sourceUri));
  }

  async openReader(uri: string): Promise<ByteReader> {
    const bytes = this.readFile(uri);
    let offset = 0;
    return {
      read: async (byteCount) => {
        const chunk = bytes.slice(offset, offset + byteCount);
        offset += chunk.length;
        return chunk;
      },
      close: async () => undefined,
    };
  }

  async openWriter(uri: string): Promise<ByteWriter> {
    const chunks: Uint8Array[] = [];
    let byteCount = 0;
    this.files.set(uri, new Uint8Array());
    return {
      write: async (bytes) => {
        byteCount += bytes.length;
        if (byteCount > this.freeSpace) throw new Error(`ENOSPC while writing uri ${uri}`);
        chunks.push(bytes.slice());
      },
      close: async () => void this.files.set(uri, new Uint8Array(Buffer.concat(chunks))),
    };
  }

  async deleteFile(uri: string) {
    this.files.delete(uri);
  }

  async deleteTemporaryFile(uri: string) {
    if (uri.startsWith(this.getUri('temporary', ''))) this.files.delete(uri);
  }

  async clearTemporaryFiles(keepUri?: string) {
    for (const uri of [...this.files.keys()]) {
      if (uri !== keepUri) await this.deleteTemporaryFile(uri);
    }
  }

  async clearImageCaches() {
    this.imageCacheClearCount += 1;
  }
}
