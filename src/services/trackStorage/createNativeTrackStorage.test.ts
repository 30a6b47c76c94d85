import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { getAudioDuration } from 'react-native-audio-api';

import { createNativeTrackStorage } from './createNativeTrackStorage';
import { DiskFullError } from './TrackStorage';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('react-native-audio-api', () => ({ getAudioDuration: jest.fn() }));

const isIos = Platform.OS === 'ios';
const storage = createNativeTrackStorage();

function createPickedFile(name = 'song.mp3') {
  const file = new File(Paths.cache, name);
  file.write('12345');
  return { uri: file.uri, name, sizeBytes: 5 };
}

afterEach(async () => {
  jest.restoreAllMocks();
  await storage.deleteAllFiles();
});

describe('pickFile', () => {
  test('shows every file and makes no cache copy', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    await storage.pickFile();

    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: false });
  });

  test('resolves with null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    await expect(storage.pickFile()).resolves.toBeNull();
  });

  test('reports a missing size as null', async () => {
    const asset = { uri: 'content://media/1', name: 'a.mp3' };
    jest
      .mocked(getDocumentAsync)
      .mockResolvedValue({ canceled: false, assets: [{ ...asset, lastModified: 0 }] });

    await expect(storage.pickFile()).resolves.toEqual({ ...asset, sizeBytes: null });
  });
});

test("releasing deletes the temporary copy on iOS and keeps the user's file on Android", async () => {
  const pickedFile = createPickedFile();

  await storage.releasePickedFile(pickedFile);

  expect(new File(pickedFile.uri).exists).toBe(!isIos);
});

describe('copyFile', () => {
  test('copies into the tracks directory under the documents directory', async () => {
    await storage.copyFile(createPickedFile('Łąka o świcie #2 (100%).m4a'), 'id.m4a');

    expect(new File(Paths.document, 'tracks', 'id.m4a').textSync()).toBe('12345');
  });

  test('measures the copy instead of trusting the picker', async () => {
    const pickedFile = { ...createPickedFile(), sizeBytes: 99 };

    await expect(storage.copyFile(pickedFile, 'id.mp3')).resolves.toBe(5);
  });

  test('rejects with DiskFullError when the copy does not fit', async () => {
    const message = isIos ? 'Za mało miejsca' : 'write failed: ENOSPC (No space left on device)';
    jest.spyOn(File.prototype, 'copy').mockRejectedValue(new Error(message));
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(isIos ? 4 : 100_000_000);

    await expect(storage.copyFile(createPickedFile(), 'id.mp3')).rejects.toThrow(DiskFullError);
  });

  test('rejects with the original error when the source is missing', async () => {
    const pickedFile = { uri: new File(Paths.cache, 'missing').uri, name: 'a.mp3', sizeBytes: 5 };

    await expect(storage.copyFile(pickedFile, 'id.mp3')).rejects.toThrow('does not exist');
  });
});

test.each([
  [3, '123'],
  [12, '12345'],
])('readHeader of %d bytes from a 5-byte file gives "%s"', async (byteCount, expectedText) => {
  await storage.copyFile(createPickedFile(), 'id.mp3');

  const header = await storage.readHeader('id.mp3', byteCount);

  expect(String.fromCharCode(...header)).toBe(expectedText);
});

describe('probeDuration', () => {
  test('passes the file URI to the decoder', async () => {
    jest.mocked(getAudioDuration).mockResolvedValue(12.5);

    await expect(storage.probeDuration('id.mp3')).resolves.toBe(12.5);
    expect(getAudioDuration).toHaveBeenLastCalledWith('file:///mock/document/tracks/id.mp3');
  });

  test('rejects a file without audio frames', async () => {
    jest.mocked(getAudioDuration).mockResolvedValue(0);

    await expect(storage.probeDuration('id.wav')).rejects.toThrow('duration 0 s');
  });
});

describe('track directory', () => {
  test('is empty before the first import', async () => {
    await expect(storage.listFileNames()).resolves.toEqual([]);
  });

  test('lists a renamed file under its new name only', async () => {
    await storage.copyFile(createPickedFile(), 'id.mp3');

    await storage.renameFile('id.mp3', 'id.m4a');

    await expect(storage.listFileNames()).resolves.toEqual(['id.m4a']);
  });

  test('deletes one file and keeps the others', async () => {
    await storage.copyFile(createPickedFile(), 'first.mp3');
    await storage.copyFile(createPickedFile(), 'second.mp3');

    await storage.deleteFile('first.mp3');

    await expect(storage.listFileNames()).resolves.toEqual(['second.mp3']);
  });

  test('accepts the deletion of a missing file', async () => {
    await expect(storage.deleteFile('missing.mp3')).resolves.toBeUndefined();
  });

  test('deletes all files', async () => {
    await storage.copyFile(createPickedFile(), 'id.mp3');

    await storage.deleteAllFiles();

    await expect(storage.listFileNames()).resolves.toEqual([]);
  });
});
