/** `images` is persistent and private. `temporary` is emptied at every launch. */
export type StorageDirectory = 'images' | 'temporary';

export interface ByteReader {
  /** Returns the next `byteCount` bytes: fewer at the end of the file, and none after it. */
  read(byteCount: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface ByteWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

export interface FileStorage {
  /** Resolves `fileName` for this launch. Store the name: the iOS container path changes. */
  getUri(directory: StorageDirectory, fileName: string): string;
  listFileNames(directory: StorageDirectory): Promise<string[]>;
  /** Returns the size in bytes, or null when no file exists at `uri`. */
  getSize(uri: string): Promise<number | null>;
  getFreeSpace(): Promise<number>;
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  openReader(uri: string): Promise<ByteReader>;
  /** Creates the file at `uri`, replacing any existing one. */
  openWriter(uri: string): Promise<ByteWriter>;
  /** Does nothing when no file exists at `uri`. */
  deleteFile(uri: string): Promise<void>;
  /** Deletes `uri` only when it is a copy in the app's cache, never the user's original. */
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Empties `temporary` and the pickers' directories, except for the file at `keepUri`. */
  clearTemporaryFiles(keepUri?: string): Promise<void>;
  /** Empties the memory and disk caches of decoded images. */
  clearImageCaches(): Promise<void>;
}
