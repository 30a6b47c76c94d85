import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { getAudioDuration } from 'react-native-audio-api';

import { DiskFullError, type PickedFile, type TrackStorage } from './TrackStorage';

/** Resolved on each use, so that constructing the service touches no native module. */
const getTrackDirectory = (): Directory => new Directory(Paths.document, 'tracks');
const getTrackFile = (fileName: string): File => new File(getTrackDirectory(), fileName);

/** Turns a synchronous file system call, and an exception from it, into a promise. */
const toPromise = <Result>(operation: () => Result): Promise<Result> =>
  Promise.resolve().then(operation);

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function isDiskFull(copyError: unknown, source: PickedFile): boolean {
  // iOS localises its error message, and Android counts reserved blocks as available space.
  return Platform.OS === 'ios'
    ? Paths.availableDiskSpace < (source.sizeBytes ?? 0)
    : /ENOSPC|No space left/.test(String(copyError));
}

export function createNativeTrackStorage(): TrackStorage {
  return {
    async pickFile() {
      const { assets } = await getDocumentAsync({
        // An audio filter hides ogg files on iOS, and files with a wrong MIME type on Android.
        type: '*/*',
        // The default copies the file on the main thread, before its size is known.
        copyToCacheDirectory: false,
      });
      const asset = assets?.[0];
      return asset ? { uri: asset.uri, name: asset.name, sizeBytes: asset.size ?? null } : null;
    },

    releasePickedFile: ({ uri }) =>
      toPromise(() => {
        // On Android the URI is the user's original.
        if (Platform.OS === 'ios') deleteIfPresent(new File(uri));
      }),

    async copyFile(source, fileName) {
      try {
        getTrackDirectory().create({ idempotent: true });
        const destination = getTrackFile(fileName);
        await new File(source.uri).copy(destination);
        return destination.size;
      } catch (error) {
        if (!isDiskFull(error, source)) throw error;
        throw new DiskFullError(`No disk space for "${fileName}"`, { cause: error });
      }
    },

    readHeader: (fileName, byteCount) =>
      toPromise(() => {
        const handle = getTrackFile(fileName).open(FileMode.ReadOnly);
        try {
          return handle.readBytes(byteCount);
        } finally {
          handle.close();
        }
      }),

    renameFile: (fileName, newFileName) => getTrackFile(fileName).move(getTrackFile(newFileName)),

    async probeDuration(fileName) {
      const durationSec = await getAudioDuration(getTrackFile(fileName).uri);
      // A file with a valid header and no audio frames opens with a duration of 0.
      if (durationSec <= 0) throw new Error(`File "${fileName}" has duration ${durationSec} s`);
      return durationSec;
    },

    getFileUri: (fileName) => getTrackFile(fileName).uri,

    listFileNames: () =>
      toPromise(() => {
        const directory = getTrackDirectory();
        return directory.exists ? directory.list().map(({ name }) => name) : [];
      }),

    deleteFile: (fileName) => toPromise(() => deleteIfPresent(getTrackFile(fileName))),
    deleteAllFiles: () => toPromise(() => deleteIfPresent(getTrackDirectory())),
  };
}
