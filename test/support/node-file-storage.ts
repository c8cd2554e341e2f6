import { mkdirSync, statSync } from 'node:fs';
import { copyFile, open, readdir, rm, statfs } from 'node:fs/promises';
import { join, sep } from 'node:path';

import type {
  ByteReader,
  ByteWriter,
  FileStorage,
  StorageDirectory,
} from '@/services/file-storage';

/** Keeps real files under `rootDirectory`. Its URIs are plain paths. */
export class NodeFileStorage implements FileStorage {
  constructor(private readonly rootDirectory: string) {
    mkdirSync(join(rootDirectory, 'images'), { recursive: true });
    mkdirSync(join(rootDirectory, 'temporary'), { recursive: true });
  }

  getUri(directory: StorageDirectory, fileName: string) {
    return join(this.rootDirectory, directory, fileName);
  }

  listFileNames(directory: StorageDirectory) {
    return readdir(join(this.rootDirectory, directory));
  }

  async getSize(uri: string) {
    return statSync(uri, { throwIfNoEntry: false })?.size ?? null;
  }

  async getFreeSpace() {
    const { bavail: blockCount, bsize: blockSize } = await statfs(this.rootDirectory);
    return blockCount * blockSize;
  }

  copyFile(sourceUri: string, destinationUri: string) {
    return copyFile(sourceUri, destinationUri);
  }

  async openReader(uri: string): Promise<ByteReader> {
    const handle = await open(uri, 'r');
    return {
      read: async (byteCount) => {
        const { buffer, bytesRead } = await handle.read(new Uint8Array(byteCount), 0, byteCount);
        return buffer.subarray(0, bytesRead);
      },
      close: () => handle.close(),
    };
  }

  async openWriter(uri: string): Promise<ByteWriter> {
    const handle = await open(uri, 'w');
    return { write: (bytes) => handle.writeFile(bytes), close: () => handle.close() };
  }

  deleteFile(uri: string) {
    return rm(uri, { force: true });
  }

  async deleteTemporaryFile(uri: string) {
    if (uri.startsWith(this.getUri('temporary', '') + sep)) await this.deleteFile(uri);
  }

  async clearTemporaryFiles(keepUri?: string) {
    for (const fileName of await this.listFileNames('temporary')) {
      const uri = this.getUri('temporary', fileName);
      if (uri !== keepUri) await this.deleteFile(uri);
    }
  }

  async clearImageCaches() {}
}
