import { buildNoise, type NoiseColor } from '../../src/synthesis/layers/noise';
import { getRms, sliceAudio } from '../audio/analysis';
import { measureLoudness } from '../audio/loudness';
import { recordLayer } from '../audio/recordLayer';
import { UNGUIDED_BREATH } from '../audio/sounds';
import { getMaxAutocorrelation, getOctaveDensities } from '../audio/spectrum';
import { renderOnNativeEngine } from './nativeEngine';

const COLORS = ['white', 'pink', 'brown'] as const;

async function renderNoise(color: NoiseColor, durationSec: number) {
  const params = { color, breath: UNGUIDED_BREATH, isStereo: true };
  const { context } = recordLayer((graph) => buildNoise(graph, params), durationSec + 1);
  return sliceAudio(await renderOnNativeEngine(context), 1);
}

test.each(COLORS)('%s noise has an autocorrelation below 0.3 from 1 to 60 s', async (color) => {
  const { left, sampleRate } = await renderNoise(color, 100);

  expect(getMaxAutocorrelation(left, sampleRate, 60 * sampleRate)).toBeLessThan(0.3);
});

test('the autocorrelation measurement finds a repeat', async () => {
  const { left, sampleRate } = await renderNoise('brown', 4);
  left.copyWithin(2 * sampleRate, 0);

  expect(getMaxAutocorrelation(left, sampleRate, 3 * sampleRate)).toBeGreaterThan(0.9);
});

test.each([
  ['white', 0],
  ['pink', -3],
  ['brown', -6],
] as const)('%s noise has a slope of %d dB per octave', async (color, expectedSlope) => {
  const { left, sampleRate } = await renderNoise(color, 5);

  const [lowDb = 0, highDb = 0] = getOctaveDensities(left, sampleRate, [250, 4000]);

  expect((highDb - lowDb) / 4).toBeCloseTo(expectedSlope, 0);
});

test('the colours are within 0.5 LU of each other', async () => {
  const renders = await Promise.all(COLORS.map((color) => renderNoise(color, 5)));

  const levels = renders.map(measureLoudness);

  expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(0.5);
});

test.each(COLORS)('the channels of %s noise are uncorrelated', async (color) => {
  const { left, right } = await renderNoise(color, 10);

  const covariance =
    left.reduce((sum, sample, index) => sum + sample * (right[index] ?? 0), 0) / left.length;

  expect(Math.abs(covariance / (getRms(left) * getRms(right)))).toBeLessThan(0.15);
});
