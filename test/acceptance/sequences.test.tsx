import { screen } from '@testing-library/react-native';

import { loadSettings } from '../../src/database/settingsRepository';
import { getMaxDifference, getRms, sliceAudio } from '../audio/analysis';
import { openSequenceSetup, renderLastStream } from '../support/flows';
import { getBreathingVisualStyle } from '../support/getBreathingVisualStyle';
import { renderApp, type RenderedApp } from '../support/renderApp';
import {
  advanceTimers,
  dragSlider,
  openTab,
  pressButton,
  selectRadio,
} from '../support/userActions';

/** Advances the audio clock and the animation frames together. */
async function advanceSecond(app: RenderedApp) {
  await advanceTimers(1000);
  await app.advanceClock(1);
}

async function beginFocusFor12Minutes() {
  const app = await renderApp();
  await openSequenceSetup('Focus');
  await dragSlider('Length slider', 12);
  await pressButton('Begin');
  return app;
}

test('acceptance 4: Focus set to 12 min starts its timer at 12:00', async () => {
  await beginFocusFor12Minutes();

  expect(screen.getByText('12:00')).toBeVisible();
});

test('acceptance 4: the breathing visual follows the 4-4-4-4 pattern of Focus', async () => {
  const app = await beginFocusFor12Minutes();
  const observations = [];

  for (let elapsedSec = 1; elapsedSec <= 18; elapsedSec += 1) {
    await advanceSecond(app);
    if (elapsedSec % 4 !== 2) continue;
    const label = screen.getByText(/^(Breathe in|Hold|Breathe out|Rest)$/).children[0];
    observations.push([label, getBreathingVisualStyle().transform?.[0].scale.toFixed(1)]);
  }

  expect(observations).toEqual([
    ['Breathe in', '0.8'],
    ['Hold', '1.0'],
    ['Breathe out', '0.8'],
    ['Rest', '0.6'],
    ['Breathe in', '0.8'],
  ]);
});

test.each(['Sleep and Regeneration', 'Third Eye'])(
  'acceptance 8: %s in Speaker mode has identical channels',
  async (name) => {
    const app = await renderApp();
    await openSequenceSetup(name);
    await selectRadio('Speaker');

    await pressButton('Begin');
    await app.advanceClock(6);

    const { left, right } = await renderLastStream(app);
    expect(getRms(left)).toBeGreaterThan(0.005);
    expect(getMaxDifference(left, right)).toBe(0);
  },
);

test('acceptance 9: the headphone test sounds left only, then right only, and is recorded', async () => {
  const app = await renderApp();
  await openTab('Settings');

  await pressButton(/^Headphone test/);
  await app.advanceClock(6);
  await pressButton('Heard both');

  const audio = await renderLastStream(app);
  const leftTone = sliceAudio(audio, 0.5, 2);
  const rightTone = sliceAudio(audio, 3.5, 4.5);
  expect([getRms(leftTone.left) > 0.01, getRms(leftTone.right)]).toEqual([true, 0]);
  expect([getRms(rightTone.left), getRms(rightTone.right) > 0.01]).toEqual([0, true]);
  expect((await loadSettings(app.database)).headphoneTestPassedAt).not.toBeNull();
});
