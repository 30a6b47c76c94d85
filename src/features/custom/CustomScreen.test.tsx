import { screen } from '@testing-library/react-native';

import { getRms, sliceAudio } from '../../../test/audio/analysis';
import { applyHighPass } from '../../../test/audio/loudness';
import { renderLastStream } from '../../../test/support/flows';
import { renderApp } from '../../../test/support/renderApp';
import {
  dragSlider,
  getButton,
  openTab,
  pressButton,
  selectRadio,
  toggleSwitch,
} from '../../../test/support/userActions';
import { listSessionRecords } from '../../database/sessionRepository';
import { sessionDraftAtom } from '../../state/sessionDraft';

async function openCustom() {
  const app = await renderApp();
  await openTab('Custom');
  return app;
}

async function setInhaleToZero() {
  for (let pressCount = 0; pressCount < 8; pressCount += 1) await pressButton('Decrease: Inhale');
}

test('every control reaches the session', async () => {
  const app = await openCustom();
  await selectRadio('Deep');
  await selectRadio('Bright');
  await selectRadio('Pink');
  await dragSlider('Noise level', 11);
  await dragSlider('Singing bowls', 22);
  await dragSlider('Gong', 33);
  await dragSlider('Voice resonance', 44);
  await dragSlider('Binaural beat', 7.5);
  await toggleSwitch(/^Just tuning,/);
  await pressButton('Increase: Hold after exhale');

  await pressButton('Start');

  expect(app.store.get(sessionDraftAtom)?.sound).toMatchObject({
    mood: 'deep',
    timbre: 'bright',
    noise: 'pink',
    noiseLevel: 11,
    bowls: 22,
    gong: 33,
    voiceResonance: 44,
    binauralBeatHz: 7.5,
    justTuning: false,
    breath: { inhale: 4, hold1: 2, exhale: 6, hold2: 0.5 },
  });
});

test('without a note, the screen says that it uses A3', async () => {
  await openCustom();

  expect(screen.getByText('Tuned to A3 until you find your note')).toBeVisible();
});

test('with inhale at 0, the screen says that the guide is off', async () => {
  await openCustom();

  await setInhaleToZero();

  expect(screen.getByText(/the breathing guide and its vibration are off/)).toBeVisible();
});

test('with inhale at 0, the Player invites free breathing', async () => {
  await openCustom();
  await setInhaleToZero();

  await pressButton('Start');
  await pressButton('Begin');

  expect(screen.getByText('Breathe freely')).toBeVisible();
});

describe('Listen', () => {
  test('follows the controls', async () => {
    const app = await openCustom();
    await pressButton('Listen');
    await app.advanceClock(3);

    await selectRadio('White');
    await dragSlider('Noise level', 100);
    await app.advanceClock(3);

    const treble = applyHighPass(await renderLastStream(app), 6000);
    expect(getRms(sliceAudio(treble, 5, 6).left)).toBeGreaterThan(
      10 * getRms(sliceAudio(treble, 2, 3).left),
    );
  });

  test('ends after 15 s without a session record', async () => {
    const app = await openCustom();
    await pressButton('Listen');

    await app.advanceClock(15.5);

    expect(getButton('Listen')).toBeVisible();
    expect(await listSessionRecords(app.database)).toEqual([]);
  });

  test('stops when another tab opens', async () => {
    const app = await openCustom();
    await pressButton('Listen');

    await openTab('Settings');
    await app.advanceClock(0.5);

    expect(app.audioOutput.getOpenStreamCount()).toBe(0);
  });
});
