export interface OutgoingFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

/** Moves files between the app and the rest of the phone. */
export interface FileTransfer {
  /** Opens the share sheet. It resolves the same way whether the user shares or cancels. */
  shareFile(file: OutgoingFile): Promise<void>;
  /** Copies `file` to a directory that the user chooses; false on cancel. Android only. */
  saveToDirectory?: (file: OutgoingFile) => Promise<boolean>;
  /** Returns the URI of a temporary copy of the chosen file, or null when the user cancels. */
  pickFile(): Promise<string | null>;
}
