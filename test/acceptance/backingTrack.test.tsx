import { screen } from '@testing-library/react-native';

import { getRms, getToneAmplitude, sliceAudio } from '../audio/analysis';
import { renderOnWebEngine } from '../audio/renderOnWebEngine';
import { FAKE_TRACK_TONES } from '../fakes/createFakeBackingTrackPlayer';
import { openSequenceSetup } from '../support/flows';
import { renderApp } from '../support/renderApp';
import { dragSlider, pressButton } from '../support/userActions';

const CHANNELS = [
  ['left', FAKE_TRACK_TONES.leftHz],
  ['right', FAKE_TRACK_TONES.rightHz],
] as const;

async function buyPlusAndAddTrack() {
  const app = await renderApp();
  await openSequenceSetup('Focus');
  await pressButton('Backing track, Plus');
  await pressButton(/^Buy once/);
  await pressButton('Continue');
  await pressButton('Backing track, None');
  app.trackStorage.setNextPick({ name: 'Rain.mp3' });
  await pressButton('Add a track');
  await pressButton('Done');
  return app;
}

/** Returns one second of the session, rendered after the track's slider has moved to `volume`. */
async function renderSessionAtTrackVolume(volume: number) {
  const app = await buyPlusAndAddTrack();
  // The session's random seed comes from the time.
  jest.setSystemTime(new Date('2030-01-01'));
  await pressButton('Begin');
  await app.advanceClock(6);
  await dragSlider('Backing track volume', volume);
  await app.advanceClock(2);
  screen.unmount();
  return sliceAudio(await renderOnWebEngine(app.audioOutput.getLastStream().context), 7, 8);
}

test('acceptance 10: after the purchase, an added mp3 plays under the session', async () => {
  const app = await buyPlusAndAddTrack();

  await pressButton('Begin');

  const expectedUris = [...app.trackStorage.files.keys()].map((name) =>
    app.trackStorage.getFileUri(name),
  );
  expect(expectedUris).toHaveLength(1);
  expect(app.backingTrackPlayer.getPlayingUris()).toEqual(expectedUris);
});

test("acceptance 10: the track's slider changes only the track", async () => {
  const muted = await renderSessionAtTrackVolume(0);
  const loud = await renderSessionAtTrackVolume(100);

  for (const [channel, trackHz] of CHANNELS) {
    const trackAmplitude = getToneAmplitude(loud[channel], loud.sampleRate, trackHz);
    const difference = loud[channel].map((sample, index) => sample - (muted[channel][index] ?? 0));
    const differenceAmplitude = getToneAmplitude(difference, loud.sampleRate, trackHz);

    expect(getRms(muted[channel])).toBeGreaterThan(0.01);
    expect(getToneAmplitude(muted[channel], muted.sampleRate, trackHz)).toBeLessThan(
      trackAmplitude / 50,
    );
    // All of the difference's energy is in the track's sine, so no other layer changed.
    expect(getRms(difference) / (differenceAmplitude * Math.SQRT1_2)).toBeCloseTo(1, 5);
  }
});

test('a track whose file is missing at Begin gives a notice, and the session plays', async () => {
  const app = await buyPlusAndAddTrack();
  jest.spyOn(console, 'warn').mockImplementation();
  app.trackStorage.files.clear();

  await pressButton('Begin');

  expect(screen.getByText(/^The backing track is missing/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Pause' })).toBeVisible();
});
