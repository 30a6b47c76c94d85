import fc from 'fast-check';

import { renderWavetable } from './wavetable';

const loopOptions = fc.record({
  sampleRate: fc.constantFrom(16_000, 44_100, 48_000, 96_000),
  baseHz: fc.double({ min: 60, max: 1000, noNaN: true }),
});

function renderSine(options: { sampleRate: number; baseHz: number }, ratio = 1) {
  return renderWavetable({
    ...options,
    rootRatio: 1,
    toleranceHz: 0.01,
    partials: [{ ratio, amplitude: 1 }],
  });
}

test('a loop holds the requested frequency within its tolerance', () => {
  fc.assert(
    fc.property(loopOptions, (options) => {
      const samples = renderSine(options);

      const cycleCount = samples.filter(
        (sample, index) => sample >= 0 && (samples.at(index - 1) ?? 0) < 0,
      ).length;
      const frequencyHz = (cycleCount * options.sampleRate) / samples.length;
      expect(Math.abs(frequencyHz - options.baseHz)).toBeLessThanOrEqual(0.01);
    }),
    { seed: 1 },
  );
});

test('a loop continues smoothly from its last sample to its first', () => {
  fc.assert(
    fc.property(loopOptions, (options) => {
      const samples = renderSine(options);

      const [last = 0, first = 0, second = 0] = [samples.at(-1), samples[0], samples[1]];
      const stepRad = (2 * Math.PI * options.baseHz) / options.sampleRate;
      expect(last + second).toBeCloseTo(2 * Math.cos(stepRad) * first, 4);
    }),
    { seed: 1 },
  );
});

test('a partial above the Nyquist frequency is left out', () => {
  const samples = renderSine({ sampleRate: 16_000, baseHz: 900 }, 9);

  expect(samples.every((sample) => sample === 0)).toBe(true);
});

test('refuses a frequency that is not a number', () => {
  expect(() => renderSine({ sampleRate: 48_000, baseHz: NaN })).toThrow(/frequencyHz/);
});
