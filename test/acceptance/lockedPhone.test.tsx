import { screen } from '@testing-library/react-native';

import { listSessionRecords } from '../../src/database/sessionRepository';
import { getBellFrequency } from '../../src/synthesis/layers/bell';
import { getStereoPeak, getToneAmplitude, sliceAudio } from '../audio/analysis';
import { renderOnWebEngine } from '../audio/renderOnWebEngine';
import { createFakeAudioOutput } from '../fakes/createFakeAudioOutput';
import { beginSequence, openSequenceSetup } from '../support/flows';
import { renderApp, type RenderedApp } from '../support/renderApp';
import { dragSlider, performAction, pressButton } from '../support/userActions';

// renderApp turns Jest's fake timers on, and no test here advances them: as on a locked Android
// phone, no JavaScript timer fires.

/** Sequences play on A3 while no voice note is stored. */
const BASE_HZ = 216;
/** High enough for the bell, and quick to render. */
const SAMPLE_RATE_HZ = 8000;

function renderAppWithVibration() {
  return renderApp({
    settings: { vibrationDefault: true, endBellDefault: true },
    prepare: (services) => (services.audioOutput = createFakeAudioOutput(SAMPLE_RATE_HZ)),
  });
}

async function beginShortSession() {
  await openSequenceSetup('Focus');
  await dragSlider('Length slider', 5);
  await pressButton('Begin');
}

async function renderToneMeter({ audioOutput }: RenderedApp) {
  const audio = await renderOnWebEngine(audioOutput.getLastStream().context);
  const measureTone = (frequencyHz: number, startSec: number) =>
    getToneAmplitude(sliceAudio(audio, startSec, startSec + 1).left, SAMPLE_RATE_HZ, frequencyHz);
  return { audio, measureTone };
}

test('acceptance 7: audio continues for 2 min while locked, and notification Stop ends it', async () => {
  const app = await renderAppWithVibration();
  await beginSequence('Focus');
  await app.setAppState('background');

  await app.advanceClock(120.1);
  const lockedContent = app.playbackNotification.getContent();
  await performAction(() => app.playbackNotification.emitAction('stop'));
  await app.advanceClock(1);

  const { audio } = await renderToneMeter(app);
  expect(getStereoPeak(sliceAudio(audio, 119, 120))).toBeGreaterThan(0.01);
  expect(lockedContent).toMatchObject({ title: 'Focus', remainingText: '23 min left' });
  expect(app.audioOutput.getOpenStreamCount()).toBe(0);
  expect(await listSessionRecords(app.database)).toMatchObject([
    { state: 'stopped', playedSeconds: 120 },
  ]);
});

test('acceptance 11: the bell sounds, the sound fades, and the Summary shows 5:00', async () => {
  const app = await renderAppWithVibration();
  await beginShortSession();
  await app.setAppState('background');

  await app.advanceClock(307);
  await app.setAppState('active');

  const { measureTone } = await renderToneMeter(app);
  const bellHz = getBellFrequency(BASE_HZ);
  expect(measureTone(bellHz, 300.1)).toBeGreaterThan(10 * measureTone(bellHz, 299));
  expect(measureTone(BASE_HZ, 302) / measureTone(BASE_HZ, 299)).toBeCloseTo(0.5, 1);
  expect(measureTone(BASE_HZ, 305.1) / measureTone(BASE_HZ, 299)).toBeLessThan(0.001);
  // Focus starts an inhale or an exhale every 8 s.
  expect(app.vibrator.pulseCounts).toHaveLength(Math.ceil(300 / 8));
  expect(screen.getByText('5:00')).toBeVisible();
});

test('unlocking long after the end shows the Summary with the full duration', async () => {
  const app = await renderAppWithVibration();
  await beginShortSession();
  await app.setAppState('background');

  await app.advanceClock(600);
  await app.setAppState('active');

  expect(screen.getByText('Session complete')).toBeVisible();
  expect(screen.getByText('5:00')).toBeVisible();
});

test('unlocking during a session shows the current remaining time', async () => {
  const app = await renderAppWithVibration();
  await beginShortSession();
  await app.setAppState('background');

  await app.advanceClock(100.1);
  await app.setAppState('active');

  expect(screen.getByRole('timer')).toHaveTextContent('3:20');
});

test('pulses continue while locked', async () => {
  const app = await renderAppWithVibration();
  await beginSequence('Focus');
  await app.setAppState('background');

  await app.advanceClock(30);

  expect(app.vibrator.pulseCounts).toEqual([1, 2, 1, 2]);
});
