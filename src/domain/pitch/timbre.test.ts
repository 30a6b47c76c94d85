import fc from 'fast-check';

import { createHum, NATURAL_VOICE } from '../../../dev/signals/createHum';
import { createNoise, mixSignals } from '../../../dev/signals/createNoise';
import { analyzeHum, analyzeSignal } from '../../../test/support/pitchAnalysis';
import { MAX_HARMONIC_COUNT, voiceNoteSchema } from '../voiceNote';
import type { PitchResult } from './pitchTracker';
import { createTimbre } from './timbre';

function getAmplitudes(result: PitchResult) {
  if (result.detectedHz === null) throw new Error(`no note was detected: ${result.failure}`);
  return result.harmonicAmplitudes;
}

function getMaxDifference(actual: number[], expected: number[]) {
  return Math.max(
    ...actual.map((amplitude, index) => Math.abs(amplitude - (expected[index] ?? 0))),
  );
}

describe.each([
  ['dark', [1, 0.15, 0.05]],
  ['bright', [0.7, 1, 0.5, 0.3, 0.2]],
  ['hollow', [1, 0, 0.45, 0, 0.2]],
])('a %s spectrum', (_, harmonicAmplitudes) => {
  test.each([70, 131, 220, 440])('is measured within 0.05 at %d Hz', (frequencyHz) => {
    const result = analyzeHum({ frequencyHz, harmonicAmplitudes, ...NATURAL_VOICE });

    expect(getMaxDifference(getAmplitudes(result), harmonicAmplitudes)).toBeLessThan(0.05);
  });
});

test('noise adds no overtones to a pure tone', () => {
  const tone = createHum({ frequencyHz: 220, durationSec: 6, harmonicAmplitudes: [1] });
  const noise = createNoise({ color: 'white', levelDb: -26, durationSec: 6 });

  const amplitudes = getAmplitudes(analyzeSignal(mixSignals(tone, noise)));

  expect(getMaxDifference(amplitudes, [1])).toBeLessThan(0.05);
});

test('another note in the recording does not change the timbre', () => {
  const samples = createHum({ frequencyHz: 220, durationSec: 6, harmonicAmplitudes: [1, 0.2] });
  samples.set(createHum({ frequencyHz: 147, durationSec: 2.5, harmonicAmplitudes: [1, 1, 1] }));

  expect(getMaxDifference(getAmplitudes(analyzeSignal(samples)), [1, 0.2])).toBeLessThan(0.05);
});

test('a fundamental that the microphone removed is restored to half the strongest harmonic', () => {
  const result = analyzeHum({ frequencyHz: 110, harmonicAmplitudes: [0, 1, 0.5] });

  expect(getAmplitudes(result)[0]).toBeCloseTo(0.5);
});

test('a flat spectrum is softened to fall by 9 dB per octave', () => {
  const amplitudes = createTimbre([new Array<number>(MAX_HARMONIC_COUNT).fill(1)]);

  expect([amplitudes[1], amplitudes[3], amplitudes[7]]).toEqual(
    [1, 2 ** -1.5, 2 ** -3].map((amplitude): unknown => expect.closeTo(amplitude)),
  );
});

test('without a measurement the timbre is a pure tone', () => {
  expect(getMaxDifference(createTimbre([]), [1])).toBe(0);
});

test('any measurements give amplitudes that a voice note can store', () => {
  const amplitude = fc.double({ min: 0, max: 1, noNaN: true });
  const measurements = fc.array(fc.array(amplitude, { maxLength: MAX_HARMONIC_COUNT }));

  fc.assert(
    fc.property(measurements, (values) => {
      const parsed = voiceNoteSchema.shape.harmonicAmplitudes.safeParse(createTimbre(values));

      expect(parsed.success).toBe(true);
    }),
    { seed: 1 },
  );
});
