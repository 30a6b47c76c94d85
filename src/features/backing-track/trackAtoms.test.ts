import { createFakeTrackStorage, type FakePick } from '../../../dev/fakes/createFakeTrackStorage';
import { createAtomStore } from '../../../test/support/createAtomStore';
import {
  createTestDatabase,
  executeSql,
  failNextRead,
  failNextWrite,
} from '../../../test/support/createTestDatabase';
import { listBackingTracks } from '../../database/backingTrackRepository';
import { MAX_TRACK_BYTES } from '../../domain/backingTrack';
import { DiskFullError } from '../../services/trackStorage/TrackStorage';
import { addTrackAtom, cleanUpTrackFilesAtom, importStateAtom } from './trackAtoms';

function createLibrary() {
  const { database, filePath } = createTestDatabase();
  const trackStorage = createFakeTrackStorage();
  const store = createAtomStore({ database, trackStorage });
  return {
    database,
    filePath,
    trackStorage,
    store,
    listTracks: () => listBackingTracks(database),
    async addTrack(pick: FakePick) {
      trackStorage.setNextPick(pick);
      await store.set(addTrackAtom);
    },
  };
}

let library: ReturnType<typeof createLibrary>;

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
  library = createLibrary();
});

async function expectFailureWithoutRemains(failure: string) {
  expect(library.store.get(importStateAtom)).toEqual({ status: 'failed', failure });
  expect(await library.listTracks()).toEqual([]);
  expect(library.trackStorage.files.size).toBe(0);
  expect(library.trackStorage.unreleasedUris.size).toBe(0);
}

describe('an accepted file', () => {
  test.each<[FakePick, string, string]>([
    [{ name: 'SONG.MP3', format: 'mp3' }, 'mp3', 'audio/mpeg'],
    [{ name: 'Łąka o świcie #2 (100%).m4a', format: 'm4a' }, 'm4a', 'audio/mp4'],
    [{ name: '../../rain.wav', format: 'wav' }, 'wav', 'audio/wav'],
    [{ name: 'rain.ogg', format: 'ogg' }, 'ogg', 'audio/ogg'],
    [{ name: 'mislabelled.mp3', format: 'm4a' }, 'm4a', 'audio/mp4'],
    [{ name: 'mislabelled.mp3', format: 'wav' }, 'wav', 'audio/wav'],
    [{ name: 'mislabelled.m4a', format: 'mp3' }, 'mp3', 'audio/mpeg'],
  ])('%j is stored under a generated name ending in .%s', async (pick, extension, mimeType) => {
    await library.addTrack(pick);

    const fileNames = [...library.trackStorage.files.keys()];
    expect(fileNames).toEqual([expect.stringMatching(new RegExp(`^\\w+\\.${extension}$`))]);
    expect(await library.listTracks()).toMatchObject([{ fileName: fileNames[0], mimeType }]);
  });

  test.each([null, 0, 17])('has its true size when the picker reports %s', async (reported) => {
    await library.addTrack({ name: 'a.mp3', sizeBytes: 5000, reportedSizeBytes: reported });

    expect(await library.listTracks()).toMatchObject([{ sizeBytes: 5000 }]);
  });

  test('may be exactly as large as the limit', async () => {
    await library.addTrack({ name: 'a.mp3', sizeBytes: MAX_TRACK_BYTES });

    expect(await library.listTracks()).toHaveLength(1);
  });

  test('does not replace a track with the same name', async () => {
    await library.addTrack({ name: 'Rain.mp3' });
    await library.addTrack({ name: 'Rain.mp3' });

    const displayNames = (await library.listTracks()).map((track) => track.displayName);
    expect(displayNames.sort()).toEqual(['Rain', 'Rain (2)']);
    expect(library.trackStorage.files.size).toBe(2);
  });

  test("is kept when the picker's temporary copy cannot be deleted", async () => {
    library.trackStorage.failNext('releasePickedFile');

    await library.addTrack({ name: 'a.mp3' });

    expect(await library.listTracks()).toHaveLength(1);
  });
});

describe('a refused file leaves no copy and no record', () => {
  test.each<[FakePick, string]>([
    [{ name: 'a.flac' }, 'unsupported'],
    [{ name: 'a.mp3', sizeBytes: MAX_TRACK_BYTES + 1 }, 'tooLarge'],
    [{ name: 'a.mp3', sizeBytes: MAX_TRACK_BYTES + 1, reportedSizeBytes: null }, 'tooLarge'],
    [{ name: 'a.mp3', sizeBytes: MAX_TRACK_BYTES + 1, reportedSizeBytes: 17 }, 'tooLarge'],
    [{ name: 'a.mp3', sizeBytes: 0 }, 'empty'],
    [{ name: 'a.mp3', sizeBytes: 0, reportedSizeBytes: 5000 }, 'unreadable'],
    [{ name: 'a.mp3', format: null }, 'corrupt'],
  ])('%j is %s', async (pick, failure) => {
    await library.addTrack(pick);

    await expectFailureWithoutRemains(failure);
  });

  test.each([
    ['pickFile', new Error('no activity'), 'pickerFailed'],
    ['copyFile', new DiskFullError(), 'diskFull'],
    ['copyFile', new Error('permission denied'), 'unreadable'],
    ['readHeader', new Error('I/O error'), 'saveFailed'],
    ['probeDuration', new Error('I/O error'), 'corrupt'],
    ['renameFile', new Error('I/O error'), 'saveFailed'],
  ] as const)('%s rejects with %s', async (operation, error, failure) => {
    library.trackStorage.failNext(operation, error);

    await library.addTrack({ name: 'mislabelled.mp3', format: 'm4a' });

    await expectFailureWithoutRemains(failure);
  });

  test.each([failNextRead, failNextWrite])('the database fails: %p', async (injectFailure) => {
    injectFailure(library.database);

    await library.addTrack({ name: 'a.mp3' });

    await expectFailureWithoutRemains('saveFailed');
  });
});

test('refuses a file that is reported as too large without copying it', async () => {
  const copyFile = jest.spyOn(library.trackStorage, 'copyFile');

  await library.addTrack({ name: 'a.mp3', sizeBytes: MAX_TRACK_BYTES + 1 });

  expect(copyFile).not.toHaveBeenCalled();
});

test('opens one picker for a double tap', async () => {
  const pickFile = jest.spyOn(library.trackStorage, 'pickFile');

  await Promise.all([library.store.set(addTrackAtom), library.store.set(addTrackAtom)]);

  expect(pickFile).toHaveBeenCalledTimes(1);
});

describe('cleanup', () => {
  test.each(['listFileNames', 'deleteFile'] as const)(
    'removes a refused copy on its second run when %s fails on the first',
    async (operation) => {
      library.trackStorage.failNext(operation);
      await library.addTrack({ name: 'a.mp3', format: null });

      await library.store.set(cleanUpTrackFilesAtom);

      await expectFailureWithoutRemains('corrupt');
    },
  );

  test('keeps the file of a record that fails validation', async () => {
    await library.addTrack({ name: 'a.mp3' });
    executeSql(library.filePath, 'UPDATE backing_tracks SET duration_sec = -1');

    await library.store.set(cleanUpTrackFilesAtom);

    expect(library.trackStorage.files.size).toBe(1);
  });

  test('deletes nothing when the records cannot be read', async () => {
    await library.addTrack({ name: 'a.mp3' });
    failNextRead(library.database);

    await library.store.set(cleanUpTrackFilesAtom);

    expect(library.trackStorage.files.size).toBe(1);
  });
});
