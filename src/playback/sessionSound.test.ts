import {
  getMaxDifference,
  getStereoPeak,
  getToneAmplitude,
  sliceAudio,
} from '../../test/audio/analysis';
import { renderOnWebEngine } from '../../test/audio/renderOnWebEngine';
import type { StereoAudio } from '../../test/audio/StereoAudio';
import { FAKE_TRACK_TONES } from '../../test/fakes/createFakeBackingTrackPlayer';
import {
  createPlaybackHarness,
  CUSTOM_PLAN,
  PLANNED_SEC,
  setUpPlaybackTests,
  STORED_TRACK,
  type PlaybackHarness,
} from '../../test/support/createPlaybackHarness';
import { createRange } from '../domain/math';
import { getBellFrequency } from '../synthesis/layers/bell';

setUpPlaybackTests();

const BASE_HZ = 216;
const BELL_HZ = getBellFrequency(BASE_HZ);
/** -80 dBFS. */
const SILENCE_PEAK = 1e-4;

function renderSession({ audioOutput }: PlaybackHarness) {
  return renderOnWebEngine(audioOutput.getLastStream().context);
}

function measureLeftTone(
  audio: StereoAudio,
  frequencyHz: number,
  startSec: number,
  endSec: number,
) {
  return getToneAmplitude(sliceAudio(audio, startSec, endSec).left, audio.sampleRate, frequencyHz);
}

test('blocking JavaScript for 2 s at a time changes no sample', async () => {
  const [steadyHarness, blockedHarness] = [createPlaybackHarness(), createPlaybackHarness()];
  const config = { ...CUSTOM_PLAN, sound: { ...CUSTOM_PLAN.sound, bowls: 100, gong: 100 } };
  await steadyHarness.playSession(42, config);
  await blockedHarness.playSession(0, config);
  for (let blockIndex = 0; blockIndex < 20; blockIndex += 1) {
    blockedHarness.audioOutput.blockJavaScript(2);
    await blockedHarness.audioOutput.advanceClock(0.1);
  }

  const [steady, blocked] = [
    await renderSession(steadyHarness),
    await renderSession(blockedHarness),
  ];

  expect(getStereoPeak(steady)).toBeGreaterThan(0.01);
  expect(getMaxDifference(steady.left, blocked.left)).toBe(0);
});

test('the end bell sounds on time although JavaScript never runs after Begin', async () => {
  const harness = createPlaybackHarness();
  await harness.playSession(0);

  harness.audioOutput.blockJavaScript(PLANNED_SEC + 1);

  const audio = await renderSession(harness);
  const beforeEnd = measureLeftTone(audio, BELL_HZ, PLANNED_SEC - 0.1, PLANNED_SEC);
  const afterEnd = measureLeftTone(audio, BELL_HZ, PLANNED_SEC + 0.05, PLANNED_SEC + 0.15);
  expect(afterEnd).toBeGreaterThan(10 * beforeEnd);
});

test('the end bell and the display agree after 90 minutes with pauses', async () => {
  const { controller, audioOutput, playSession } = createPlaybackHarness();
  await playSession(0, { plannedMinutes: 90 });
  const { context } = audioOutput.getLastStream();
  for (let pauseIndex = 0; pauseIndex < 9; pauseIndex += 1) {
    audioOutput.blockJavaScript(599);
    controller.pauseSession();
    await audioOutput.advanceClock(30);
    controller.resumeSession();
    await audioOutput.advanceClock(0.1);
  }

  while (controller.getSnapshot()?.state === 'playing') await audioOutput.advanceClock(0.01);

  // Focus has no bowl or gong, so the last full-velocity strike is the end bell.
  const strikeTimes = context.calls.flatMap((call) =>
    call.type === 'setTarget' && call.value === 1 ? [call.time] : [],
  );
  expect(Math.abs(context.currentTime - Math.max(...strikeTimes))).toBeLessThan(0.05);
});

test('the end fade silences every layer and the track, although the sliders move', async () => {
  const harness = createPlaybackHarness();
  const sound = { ...CUSTOM_PLAN.sound, noise: 'pink' as const, bowls: 100, gong: 100 };
  await harness.playSession(PLANNED_SEC + 2, { sound, endBell: false, backingTrack: STORED_TRACK });

  harness.controller.setMasterVolume(100);
  harness.controller.setBackingVolume(100);
  // JavaScript is late to release the stream, so the graph alone has to stay silent.
  await harness.audioOutput.advanceClock(1);
  harness.audioOutput.blockJavaScript(4);

  const audio = await renderSession(harness);
  const trackAmplitude = measureLeftTone(
    audio,
    FAKE_TRACK_TONES.leftHz,
    PLANNED_SEC - 1,
    PLANNED_SEC,
  );
  expect(trackAmplitude).toBeGreaterThan(0.01);
  expect(getStereoPeak(sliceAudio(audio, PLANNED_SEC + 5.1, PLANNED_SEC + 7))).toBeLessThan(
    SILENCE_PEAK,
  );
});

test.each(['pauseSession', 'stopSession'] as const)(
  '%s reaches silence within 0.3 s, although the sliders move',
  async (methodName) => {
    const harness = createPlaybackHarness();
    await harness.playSession(4.9, { backingTrack: STORED_TRACK });

    harness.controller[methodName]();
    harness.controller.setMasterVolume(100);
    await harness.audioOutput.advanceClock(0.2);
    harness.audioOutput.blockJavaScript(0.8);

    expect(getStereoPeak(sliceAudio(await renderSession(harness), 5.3, 6))).toBeLessThan(
      SILENCE_PEAK,
    );
  },
);

test('a disconnect is silent at once, before the stream has suspended', async () => {
  const harness = createPlaybackHarness();
  await harness.playSession(4.9, { backingTrack: STORED_TRACK });
  harness.audioOutput.deferOperations();

  harness.audioOutput.emitDisconnect();
  await harness.audioOutput.advanceClock(1);

  expect(getStereoPeak(sliceAudio(await renderSession(harness), 5.005, 6))).toBe(0);
});

test('slider changes while paused reach the graph only on Resume, with the last value', async () => {
  const harness = createPlaybackHarness();
  const { controller, audioOutput } = harness;
  await harness.playSession(4.9);
  audioOutput.emitInterruption();
  await audioOutput.advanceClock(1);
  const { calls } = audioOutput.getLastStream().context;
  const callCount = calls.length;

  for (const step of createRange(101)) controller.setMasterVolume(100 - step);
  await audioOutput.advanceClock(1);
  const pausedCalls = calls.slice(callCount);
  controller.resumeSession();
  await audioOutput.advanceClock(1);

  expect(pausedCalls).toEqual([]);
  expect(getStereoPeak(sliceAudio(await renderSession(harness), 5.005, 6))).toBe(0);
});

test('a fast slider drag costs no more graph calls than its last value alone', async () => {
  const [dragHarness, tapHarness] = [createPlaybackHarness(), createPlaybackHarness()];
  await dragHarness.playSession(1);
  await tapHarness.playSession(1);

  for (const volume of createRange(101)) dragHarness.controller.setMasterVolume(volume);
  tapHarness.controller.setMasterVolume(100);
  await dragHarness.audioOutput.advanceClock(0.1);
  await tapHarness.audioOutput.advanceClock(0.1);

  const { calls } = dragHarness.audioOutput.getLastStream().context;
  expect(calls).toHaveLength(tapHarness.audioOutput.getLastStream().context.calls.length);
});

describe('switching to Speaker mode', () => {
  test('while playing makes both channels identical', async () => {
    const harness = createPlaybackHarness();
    await harness.playSession(4.9, { backingTrack: STORED_TRACK });

    harness.controller.setOutput('speaker');
    await harness.audioOutput.advanceClock(2);

    const audio = sliceAudio(await renderSession(harness), 5.5, 7);
    expect(getStereoPeak(audio)).toBeGreaterThan(0.01);
    expect(getMaxDifference(audio.left, audio.right)).toBe(0);
  });

  test('while paused makes both channels identical from the first resumed sample', async () => {
    const harness = createPlaybackHarness();
    await harness.playSession(4.9, { backingTrack: STORED_TRACK });
    harness.audioOutput.emitDisconnect();
    await harness.audioOutput.advanceClock(10);

    harness.controller.setOutput('speaker');
    harness.controller.resumeSession();
    await harness.audioOutput.advanceClock(2);

    const audio = sliceAudio(await renderSession(harness), 5.005, 7);
    expect(getStereoPeak(audio)).toBeGreaterThan(0.01);
    expect(getMaxDifference(audio.left, audio.right)).toBe(0);
  });
});
