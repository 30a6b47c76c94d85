import {
  convertGainToDecibels,
  getStereoPeak,
  getToneAmplitude,
  sliceAudio,
} from '../../../test/audio/analysis';
import { recordLayer } from '../../../test/audio/recordLayer';
import { renderOnWebEngine } from '../../../test/audio/renderOnWebEngine';
import { BASE_NOTES, getTonalSound } from '../../../test/audio/sounds';
import type { StereoAudio } from '../../../test/audio/StereoAudio';
import { BOWL_COUNT, buildBowls, getBowlFrequencies } from './bowls';

const BASE_HZ = 128;
const FUNDAMENTAL_HZ = 192;
let audio: StereoAudio;

beforeAll(async () => {
  const strikes = [{ sessionSec: 0, velocity: 1, bowlIndex: 0 }];
  const { context } = recordLayer((graph) => buildBowls(graph, { baseHz: BASE_HZ, strikes }), 46, {
    sampleRate: 8000,
  });
  audio = await renderOnWebEngine(context);
});

function getPartialDb(ratio: number, startSec: number) {
  const { left, sampleRate } = sliceAudio(audio, startSec, startSec + 2);
  return convertGainToDecibels(getToneAmplitude(left, sampleRate, FUNDAMENTAL_HZ * ratio));
}

test.each([
  [1, 35],
  [2.8, 28],
  [5.4, 20],
  [8.7, 8],
])('the partial at ratio %d falls by 60 dB in %d s', (ratio, decaySec) => {
  const fallDb = getPartialDb(ratio, 0.5) - getPartialDb(ratio, 0.5 + decaySec / 2);

  expect(Math.abs(fallDb - 30)).toBeLessThan(1.5);
});

test('the third partial starts within 8 dB of the first', () => {
  expect(getPartialDb(1, 0.1) - getPartialDb(5.4, 0.1)).toBeLessThan(8);
});

test('a bowl ends in exact silence', () => {
  expect(getStereoPeak(sliceAudio(audio, 45))).toBe(0);
});

test('every base note has three bowls on its octaves and fifths', () => {
  for (const { baseHz } of BASE_NOTES.map(getTonalSound)) {
    const semitones = getBowlFrequencies(baseHz).map(
      (frequencyHz) => (Math.round(12 * Math.log2(frequencyHz / baseHz)) + 12) % 12,
    );

    expect(semitones.filter((semitone) => semitone === 0 || semitone === 7)).toHaveLength(
      BOWL_COUNT,
    );
  }
});
