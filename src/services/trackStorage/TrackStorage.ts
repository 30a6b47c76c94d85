export interface PickedFile {
  uri: string;
  name: string;
  /** As the picker reports it, which can be wrong. */
  sizeBytes: number | null;
}

/** The system file picker and the app's directory of backing tracks. */
export interface TrackStorage {
  /** Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Resolves with the size of the copy in bytes. */
  copyFile(source: PickedFile, fileName: string): Promise<number>;
  /** Resolves with the duration in seconds. Rejects when the file is missing or undecodable. */
  probeDuration(fileName: string): Promise<number>;
  getFileUri(fileName: string): string;
  /** A missing file is not an error. */
  deleteFile(fileName: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
}
