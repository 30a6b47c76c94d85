export interface PickedFile {
  uri: string;
  name: string;
  /** As the picker reports it, which can be wrong. */
  sizeBytes: number | null;
}

export class DiskFullError extends Error {
  override name = 'DiskFullError';
}

/** The system file picker and the app's directory of backing tracks. */
export interface TrackStorage {
  /** Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the picker's temporary copy, where the platform makes one. The original is kept. */
  releasePickedFile(pickedFile: PickedFile): Promise<void>;
  /**
   * Resolves with the size of the copy in bytes. Rejects with `DiskFullError` when it does not fit.
   * Any rejection can leave a partial copy.
   */
  copyFile(source: PickedFile, fileName: string): Promise<number>;
  /** Resolves with the first `byteCount` bytes, or with all of a shorter file. */
  readHeader(fileName: string, byteCount: number): Promise<Uint8Array>;
  renameFile(fileName: string, newFileName: string): Promise<void>;
  /**
   * Resolves with the duration in seconds. Rejects when the file is missing or undecodable. The
   * extension selects the decoder, here and in playback.
   */
  probeDuration(fileName: string): Promise<number>;
  getFileUri(fileName: string): string;
  listFileNames(): Promise<string[]>;
  /** A missing file is not an error. */
  deleteFile(fileName: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
}
