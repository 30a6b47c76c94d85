import { FAKE_AUDIO_FILE } from '../../dev/fakes/createFakeTrackStorage';
import {
  createPlaybackHarness,
  NO_RESOURCES,
  setUpPlaybackTests,
  STORED_TRACK,
  type PlaybackHarness,
} from '../../test/support/createPlaybackHarness';

setUpPlaybackTests();

const { fileName } = STORED_TRACK;

test('plays the stored file and records the track', async () => {
  const { backingTrackPlayer, trackStorage, playSession, loadRecords } = createPlaybackHarness();

  await playSession(1, { backingTrack: STORED_TRACK });

  expect(backingTrackPlayer.getPlayingUris()).toEqual([trackStorage.getFileUri(fileName)]);
  expect(await loadRecords()).toMatchObject([{ backingTrackId: STORED_TRACK.id }]);
});

test.each<[string, (harness: PlaybackHarness) => unknown]>([
  ['missing', ({ trackStorage }) => trackStorage.files.clear()],
  [
    'corrupt',
    ({ trackStorage }) => trackStorage.files.set(fileName, { ...FAKE_AUDIO_FILE, format: null }),
  ],
  ['refused by the player', ({ backingTrackPlayer }) => backingTrackPlayer.failNextTrack()],
])('plays without a track that is %s, and reports it', async (_, breakTrack) => {
  const harness = createPlaybackHarness();
  breakTrack(harness);

  await harness.playSession(5, { backingTrack: STORED_TRACK });

  expect(harness.controller.getSnapshot()).toMatchObject({
    state: 'playing',
    playedSeconds: 5,
    hasBackingTrack: false,
  });
  expect(harness.events).toEqual(['backingTrackFailed']);
});

test('sounds before a slow probe has finished', async () => {
  const { controller, trackStorage, playSession } = createPlaybackHarness();
  jest.spyOn(trackStorage, 'probeDuration').mockReturnValue(new Promise(jest.fn()));

  await playSession(2, { backingTrack: STORED_TRACK });

  expect(controller.getSnapshot()).toMatchObject({ state: 'playing', playedSeconds: 2 });
});

test('releases the track before the stream closes', async () => {
  const { controller, audioOutput, backingTrackPlayer, playSession } = createPlaybackHarness();
  await playSession(5, { backingTrack: STORED_TRACK });
  audioOutput.deferOperations();

  controller.stopSession();
  await audioOutput.advanceClock(0.3);

  expect([backingTrackPlayer.getPlayingUris(), audioOutput.getOpenStreamCount()]).toEqual([[], 1]);
});

test('releases a track that finishes loading after Stop', async () => {
  const harness = createPlaybackHarness();
  const finishLoading = harness.backingTrackPlayer.deferLoading();
  await harness.playSession(1, { backingTrack: STORED_TRACK });
  harness.controller.stopSession();
  await harness.audioOutput.advanceClock(0.3);

  finishLoading();

  expect(await harness.getResources()).toEqual(NO_RESOURCES);
});
