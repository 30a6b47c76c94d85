import { createHum } from '../../../dev/signals/createHum';
import { createNoise } from '../../../dev/signals/createNoise';
import { analyzeHum, analyzeSignal } from '../../../test/support/pitchAnalysis';

const TOO_QUIET = { detectedHz: null, failure: 'tooQuiet' };
const UNSTEADY = { detectedHz: null, failure: 'unsteady' };

test('reports empty input as too quiet', () => {
  expect(analyzeSignal(new Float32Array(0))).toEqual({ ...TOO_QUIET, confidence: 0 });
});

test('reports silence as too quiet', () => {
  expect(analyzeSignal(new Float32Array(44_100))).toMatchObject(TOO_QUIET);
});

test('reports a hum below -45 dBFS as too quiet', () => {
  expect(analyzeHum({ frequencyHz: 220, levelDb: -47 })).toMatchObject(TOO_QUIET);
});

test('refuses a hum that fills less than 40% of the time', () => {
  const result = analyzeHum({ frequencyHz: 220, durationSec: 6, breathSec: 2, breathGapSec: 4 });

  expect(result.detectedHz).toBeNull();
});

test.each(['white', 'pink', 'brown'] as const)('reports %s noise as unsteady', (color) => {
  const noise = createNoise({ color, levelDb: -20, durationSec: 4 });

  expect(analyzeSignal(noise)).toMatchObject(UNSTEADY);
});

describe.each([49.9, 50, 60, 60.1])('mains at %d Hz', (frequencyHz) => {
  test.each([
    ['two equal harmonics', [1, 1]],
    ['a buzz', [1, 1 / 2, 1 / 3, 1 / 4]],
    ['a dominant second harmonic', [0.06, 1]],
    ['a dominant third harmonic', [0.05, 0.2, 1, 0.1]],
    ['no fundamental', [0, 0.3, 1, 0.2, 0.6]],
  ])('is refused with %s', (_, harmonicAmplitudes) => {
    expect(analyzeHum({ frequencyHz, harmonicAmplitudes })).toMatchObject(UNSTEADY);
  });
});

test.each([40, 55, 1100, 1500, 2200, 3200, 4500, 7000])(
  'refuses a tone at %d Hz, outside the range',
  (frequencyHz) => {
    const result = analyzeHum({ frequencyHz, harmonicAmplitudes: [1], levelDb: -12 });

    expect(result.detectedHz).toBeNull();
  },
);

test.each([400, 500, -500, 1200])('reports a 12 s glide of %d cents as unsteady', (glideCents) => {
  const result = analyzeHum({ frequencyHz: 200, glideCents, vibratoCents: 30, durationSec: 12 });

  expect(result).toMatchObject(UNSTEADY);
});

test('reports syllables on one pitch as unsteady', () => {
  const syllables = createHum({
    frequencyHz: 120,
    durationSec: 6,
    breathSec: 0.15,
    breathGapSec: 0.12,
  });

  expect(analyzeSignal(syllables)).toMatchObject(UNSTEADY);
});
