import { SAMPLE_TRACK } from '../../test/fixtures/sampleRecords';
import { createTestDatabase, executeSql } from '../../test/support/createTestDatabase';
import {
  createBackingTrack,
  deleteBackingTrack,
  listBackingTrackFileNames,
  listBackingTracks,
} from './backingTrackRepository';

test('deletes only the given one of two tracks with the same name', async () => {
  const { database } = createTestDatabase();
  const deletedTrack = await createBackingTrack(database, SAMPLE_TRACK);
  const otherTrack = await createBackingTrack(database, { ...SAMPLE_TRACK, fileName: 'other.mp3' });

  await deleteBackingTrack(database, deletedTrack.id);

  expect(await listBackingTracks(database)).toEqual([otherTrack]);
});

test('lists the file name of an invalid row', async () => {
  const { database, filePath } = createTestDatabase();
  await createBackingTrack(database, SAMPLE_TRACK);
  executeSql(filePath, 'UPDATE backing_tracks SET duration_sec = -1');

  expect(await listBackingTrackFileNames(database)).toEqual([SAMPLE_TRACK.fileName]);
});
