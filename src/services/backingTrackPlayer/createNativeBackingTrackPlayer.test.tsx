import { act, render, screen } from '@testing-library/react-native';

import { resetAudioLibrary } from '../../../test/fakes/audioLibrary/fakeAudioLibrary';
import { createAudioSession } from '../audioOutput/createAudioSession';
import { createNativeAudioOutput } from '../audioOutput/createNativeAudioOutput';
import { createNativeBackingTrackPlayer } from './createNativeBackingTrackPlayer';

const TRACK_PATH = '/documents/tracks/rain.mp3';

async function createFixture() {
  const library = resetAudioLibrary();
  library.fileDurationsSec.set(TRACK_PATH, 180);
  const stream = await createNativeAudioOutput(createAudioSession()).openStream();
  const trackInput = stream.context.createGain({ channelCount: 2, gain: 1 });
  const context = library.getLastContext();
  const player = createNativeBackingTrackPlayer();

  function playTrack(path = TRACK_PATH) {
    return player.playTrack(stream, `file://${path}`, trackInput);
  }

  function getAudibleOutputs() {
    return context.fileSources.flatMap((source) => source.getAudibleOutputs());
  }

  return { library, stream, context, Host: player.Host, playTrack, getAudibleOutputs };
}

async function startPlayback() {
  const fixture = await createFixture();
  const playbackPromise = fixture.playTrack();
  render(<fixture.Host />);
  return { ...fixture, playback: await playbackPromise };
}

test('renders nothing without a track', async () => {
  const { Host } = await createFixture();

  render(<Host />);

  expect(screen.toJSON()).toBeNull();
});

test('streams the file from its path in a loop', async () => {
  const { context } = await startPlayback();

  expect(context.fileSources).toMatchObject([{ options: { source: TRACK_PATH, loop: true } }]);
});

test('sounds only through the given destination', async () => {
  const { context, getAudibleOutputs } = await startPlayback();

  expect(getAudibleOutputs()).toHaveLength(1);
  expect(getAudibleOutputs()[0]).toBe(context.gains[0]);
});

test('starts a track that is requested after the host has mounted', async () => {
  const { Host, playTrack, getAudibleOutputs } = await createFixture();
  render(<Host />);

  act(() => void playTrack());

  expect(getAudibleOutputs()).toHaveLength(1);
});

test('silences the track without waiting for a render', async () => {
  const { playback, getAudibleOutputs } = await startPlayback();

  // act defers every render until its callback returns.
  act(() => {
    playback.release();

    expect(getAudibleOutputs()).toEqual([]);
  });
});

test('removes every native handler after release and close', async () => {
  const { library, stream, playback } = await startPlayback();

  act(() => playback.release());
  await stream.close();

  expect(library.events.handlers.size).toBe(0);
});

test('rejects a missing file, although the library reports it as loaded', async () => {
  const { Host, playTrack } = await createFixture();

  const playbackPromise = playTrack('/documents/tracks/missing.mp3');
  render(<Host />);

  await expect(playbackPromise).rejects.toThrow('missing or undecodable');
});

test('rejects when the stream closed before the first render', async () => {
  const { Host, stream, playTrack } = await createFixture();
  const playbackPromise = playTrack();
  await stream.close();

  render(<Host />);

  await expect(playbackPromise).rejects.toThrow('stream closed');
});

test('plays again after Android has recreated the activity', async () => {
  const { Host, getAudibleOutputs } = await startPlayback();
  screen.unmount();

  render(<Host />);

  expect(getAudibleOutputs()).toHaveLength(1);
});
