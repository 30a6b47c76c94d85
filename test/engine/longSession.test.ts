import { getBreathLevel } from '../../src/domain/breathing';
import { createRange } from '../../src/domain/math';
import { getBellFrequency } from '../../src/synthesis/layers/bell';
import { END_FADE_SEC } from '../../src/synthesis/sessionEnvelope';
import {
  convertGainToDecibels,
  getRms,
  getStereoPeak,
  getToneAmplitude,
  measureFrequency,
  sliceAudio,
} from '../audio/analysis';
import { applyHighPass, measureLoudness } from '../audio/loudness';
import { recordSession } from '../audio/recordSession';
import { getProgramSound, LOWEST_NOTE } from '../audio/sounds';
import type { StereoAudio } from '../audio/StereoAudio';
import { replayOnNativeEngine } from './nativeEngine';

const DURATION_SEC = 90 * 60;
const PAUSE_TIMES_SEC = [100.3, 777.7, 2000.1, 3456.8, 5000.5];
const MAX_TIMING_ERROR_SEC = 0.05;
const BLOCK_SEC = 0.05;

// Its pink noise shows the breathing envelope and the fade, above every tone.
const sound = getProgramSound('flow', LOWEST_NOTE);
const NOISE_BAND_HZ = 8000;

/** Audio from session time `startSec`. */
interface Excerpt extends StereoAudio {
  startSec: number;
}

function createExcerpt(startSec: number, durationSec: number): Excerpt {
  const frameCount = durationSec * 48_000;
  return {
    startSec,
    sampleRate: 48_000,
    left: new Float32Array(frameCount),
    right: new Float32Array(frameCount),
  };
}

const firstMinute = createExcerpt(5, 60);
const lastMinute = createExcerpt(DURATION_SEC - 60, 60);
/** Starts one second before the planned end. */
const ending = createExcerpt(DURATION_SEC - 1, 13);
let sessionPeak = 0;

function copyOverlap(part: StereoAudio, partStartFrame: number, excerpt: Excerpt) {
  const offset = partStartFrame - excerpt.startSec * excerpt.sampleRate;
  if (offset >= excerpt.left.length || offset + part.left.length <= 0) return;
  for (const side of ['left', 'right'] as const) {
    const samples = part[side].subarray(Math.max(0, -offset), excerpt.left.length - offset);
    excerpt[side].set(samples, Math.max(0, offset));
  }
}

beforeAll(async () => {
  const { context, graph, playUntil } = recordSession(sound, {
    durationSec: DURATION_SEC,
    startBell: true,
    endBell: true,
  });
  PAUSE_TIMES_SEC.forEach((pauseSec, index) => {
    playUntil(pauseSec);
    // The user's pause fades; an interruption mutes.
    if (index % 2 === 0) playUntil(graph.fadeOut());
    else graph.mute();
    context.suspend();
    context.advanceTime(60);
    context.resume();
    graph.fadeIn();
  });

  let sessionFrame = -Math.round(graph.startTime * context.sampleRate);
  await replayOnNativeEngine(playUntil(graph.silenceTime), {
    onAudio(part) {
      for (const excerpt of [firstMinute, lastMinute, ending])
        copyOverlap(part, sessionFrame, excerpt);
      sessionPeak = Math.max(sessionPeak, getStereoPeak(part));
      sessionFrame += part.left.length;
    },
  });
});

/** Returns the delay of the breathing envelope that best explains the level of the noise. */
function measureBreathDelay(excerpt: Excerpt) {
  const noise = applyHighPass(excerpt, NOISE_BAND_HZ);
  const blocks = createRange(60 / BLOCK_SEC).map((index) => ({
    sessionSec: excerpt.startSec + (index + 0.5) * BLOCK_SEC,
    levelDb: convertGainToDecibels(
      getRms(sliceAudio(noise, index * BLOCK_SEC, (index + 1) * BLOCK_SEC).left),
    ),
  }));
  const getMatch = (delaySec: number) =>
    blocks.reduce(
      (sum, { sessionSec, levelDb }) =>
        sum + levelDb * getBreathLevel(sound.breath, sessionSec - delaySec),
      0,
    );
  const delays = createRange(1000).map((index) => index / 100 - 5);
  const matches = delays.map(getMatch);
  return delays[matches.indexOf(Math.max(...matches))] ?? NaN;
}

describe.each([
  ['minute 1', firstMinute],
  ['minute 90', lastMinute],
])('in %s', (_, excerpt) => {
  test('the base and the beat are within 0.05 Hz', () => {
    const leftHz = measureFrequency(excerpt.left, excerpt.sampleRate, sound.baseHz);
    const rightHz = measureFrequency(
      excerpt.right,
      excerpt.sampleRate,
      sound.baseHz + sound.binauralBeatHz,
    );

    expect(Math.abs(leftHz - sound.baseHz)).toBeLessThan(0.05);
    expect(Math.abs(rightHz - leftHz - sound.binauralBeatHz)).toBeLessThan(0.05);
  });

  test('the breathing envelope is within 50 ms of the guide', () => {
    expect(Math.abs(measureBreathDelay(excerpt))).toBeLessThanOrEqual(MAX_TIMING_ERROR_SEC);
  });

  test('the loudness is -20 ± 2 LUFS', () => {
    expect(Math.abs(measureLoudness(excerpt) + 20)).toBeLessThanOrEqual(2);
  });
});

test('the end bell sounds within 50 ms of the planned end', () => {
  // Its second partial, which no harmony is near.
  const partialHz = getBellFrequency(sound.baseHz) * 2.76;
  const getBellLevel = (startSec: number) =>
    getToneAmplitude(
      sliceAudio(ending, startSec, startSec + MAX_TIMING_ERROR_SEC).left,
      ending.sampleRate,
      partialHz,
    );

  expect(getBellLevel(1)).toBeGreaterThan(5 * getBellLevel(1 - MAX_TIMING_ERROR_SEC));
});

test('the fade ends within 50 ms of its schedule', () => {
  const noise = applyHighPass(applyHighPass(ending, 2 * NOISE_BAND_HZ), 2 * NOISE_BAND_HZ);
  const lastSoundSec =
    noise.left.findLastIndex((sample) => Math.abs(sample) > 1e-6) / noise.sampleRate;

  expect(Math.abs(lastSoundSec - 1 - END_FADE_SEC)).toBeLessThanOrEqual(MAX_TIMING_ERROR_SEC);
});

test('the end bell rings on after the fade', () => {
  expect(getStereoPeak(sliceAudio(ending, 1.1 + END_FADE_SEC))).toBeGreaterThan(1e-3);
});

test('the whole session peaks at -6 dBFS or less', () => {
  expect(convertGainToDecibels(sessionPeak)).toBeLessThanOrEqual(-6);
});
