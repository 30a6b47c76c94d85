import type { PickedFile, TrackStorage } from '../../src/services/trackStorage/TrackStorage';

export interface FakeAudioFile {
  /** What the bytes contain, whatever the name says. Null is undecodable. */
  format: 'mp3' | 'm4a' | 'wav' | 'ogg' | null;
  sizeBytes: number;
  durationSec: number;
}

export interface FakePick extends Partial<FakeAudioFile> {
  name: string;
  /** The size that the picker reports. Defaults to the true size. */
  reportedSizeBytes?: number | null;
}

export type TrackOperation = Exclude<keyof TrackStorage, 'getFileUri'>;

export interface FakeTrackStorage extends TrackStorage {
  /** The track directory by file name. Tests may add and remove entries. */
  readonly files: Map<string, FakeAudioFile>;
  /** URIs of picked files that have not been released. */
  readonly unreleasedUris: ReadonlySet<string>;
  /** Without it the next pick is cancelled. Omitted fields come from `FAKE_AUDIO_FILE`. */
  setNextPick(pick: FakePick): void;
  /** A failed `copyFile` leaves a partial copy, as it does on a phone. */
  failNext(operation: TrackOperation, error?: Error): void;
  /** Suspends the next `copyFile` halfway, until the returned function is called. */
  suspendNextCopy(): () => void;
}

export const FAKE_AUDIO_FILE: FakeAudioFile = {
  format: 'mp3',
  sizeBytes: 4 * 1024 * 1024,
  durationSec: 185,
};

const HEADERS = { mp3: 'ID3', m4a: '\0\0\0 ftypM4A ', wav: 'RIFF\0\0\0\0WAVE', ogg: 'OggS' };

export function createFakeTrackStorage(): FakeTrackStorage {
  const files = new Map<string, FakeAudioFile>();
  const sourceFiles = new Map<string, FakeAudioFile>();
  const unreleasedUris = new Set<string>();
  const failures = new Map<TrackOperation, Error>();
  let nextPick: PickedFile | null = null;
  let copySuspension: Promise<void> | null = null;

  function startOperation(operation: TrackOperation): Promise<void> {
    const error = failures.get(operation);
    failures.delete(operation);
    return error ? Promise.reject(error) : Promise.resolve();
  }

  function getFile(directory: Map<string, FakeAudioFile>, key: string): FakeAudioFile {
    const file = directory.get(key);
    if (!file) throw new Error(`File "${key}" does not exist`);
    return file;
  }

  return {
    files,
    unreleasedUris,

    setNextPick({ name, reportedSizeBytes, ...content }) {
      const file = { ...FAKE_AUDIO_FILE, ...content };
      const uri = `content://fake/${sourceFiles.size}`;
      sourceFiles.set(uri, file);
      const sizeBytes = reportedSizeBytes === undefined ? file.sizeBytes : reportedSizeBytes;
      nextPick = { uri, name, sizeBytes };
    },

    failNext(operation, error = new Error(`Injected ${operation} failure`)) {
      failures.set(operation, error);
    },

    suspendNextCopy() {
      let resumeCopy: () => void;
      copySuspension = new Promise((resolve) => {
        resumeCopy = resolve;
      });
      return () => resumeCopy();
    },

    async pickFile() {
      await startOperation('pickFile');
      const pickedFile = nextPick;
      nextPick = null;
      if (pickedFile) unreleasedUris.add(pickedFile.uri);
      return pickedFile;
    },

    async releasePickedFile({ uri }) {
      await startOperation('releasePickedFile');
      unreleasedUris.delete(uri);
    },

    async copyFile(source, fileName) {
      const file = getFile(sourceFiles, source.uri);
      files.set(fileName, { ...file, format: null, sizeBytes: Math.floor(file.sizeBytes / 2) });
      const suspension = copySuspension;
      copySuspension = null;
      await suspension;
      await startOperation('copyFile');
      files.set(fileName, file);
      return file.sizeBytes;
    },

    async readHeader(fileName, byteCount) {
      await startOperation('readHeader');
      const { format } = getFile(files, fileName);
      return new TextEncoder().encode(format ? HEADERS[format] : 'Not audio').slice(0, byteCount);
    },

    async renameFile(fileName, newFileName) {
      await startOperation('renameFile');
      files.set(newFileName, getFile(files, fileName));
      files.delete(fileName);
    },

    async probeDuration(fileName) {
      await startOperation('probeDuration');
      const { format, durationSec } = getFile(files, fileName);
      if (format === null || !fileName.endsWith(`.${format}`)) {
        throw new Error(`File "${fileName}" is not decodable`);
      }
      return durationSec;
    },

    getFileUri: (fileName) => `file:///fake/tracks/${fileName}`,

    async listFileNames() {
      await startOperation('listFileNames');
      return [...files.keys()];
    },

    async deleteFile(fileName) {
      await startOperation('deleteFile');
      files.delete(fileName);
    },

    async deleteAllFiles() {
      await startOperation('deleteAllFiles');
      files.clear();
    },
  };
}
