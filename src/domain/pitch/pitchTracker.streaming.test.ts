import fc from 'fast-check';

import { createHum, NATURAL_VOICE } from '../../../dev/signals/createHum';
import { analyzeHum, analyzeSignal, getErrorCents } from '../../../test/support/pitchAnalysis';
import { createPitchTracker, MIN_LEVEL_DB } from './pitchTracker';

const SAMPLE_RATE = 44_100;
const PROPERTY_OPTIONS = { seed: 1, numRuns: 30 };
const HUM = createHum({ frequencyHz: 196, durationSec: 2, ...NATURAL_VOICE });
const nonFiniteSample = fc.constantFrom(NaN, Infinity, -Infinity);

function trackSignals(...signals: Float32Array[]) {
  const tracker = createPitchTracker(SAMPLE_RATE);
  for (const samples of signals) tracker.pushSamples(samples);
  return tracker;
}

function splitSignal(samples: Float32Array, positions: number[]) {
  const ends = [...positions].sort((first, second) => first - second);
  return [0, ...ends].map((start, index) => samples.subarray(start, ends[index]));
}

describe('properties', () => {
  test('the result does not depend on chunk lengths', () => {
    const expected = analyzeSignal(HUM);
    const splitPositions = fc.array(fc.nat(HUM.length), { maxLength: 400, size: 'max' });

    fc.assert(
      fc.property(splitPositions, (positions) => {
        expect(trackSignals(...splitSignal(HUM, positions)).getResult()).toEqual(expected);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('the result follows a pitch shift', () => {
    const shiftCents = fc.integer({ min: -1800, max: 2700 });

    fc.assert(
      fc.property(shiftCents, fc.nat(), (cents, seed) => {
        const ratio = 2 ** (cents / 1200);
        const original = analyzeHum({ frequencyHz: 196, seed, ...NATURAL_VOICE });
        const shifted = analyzeHum({ frequencyHz: 196 * ratio, seed, ...NATURAL_VOICE });

        expect(getErrorCents(shifted, Number(original.detectedHz) * ratio)).toBeLessThan(10);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('input without a finite sample gives no note', () => {
    fc.assert(
      fc.property(fc.nat(20_000), nonFiniteSample, (length, sample) => {
        const result = analyzeSignal(new Float32Array(length).fill(sample));

        expect(result).toEqual({ detectedHz: null, confidence: 0, failure: 'tooQuiet' });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('a burst of non-finite samples does not change the note', () => {
    fc.assert(
      fc.property(fc.nat(HUM.length), fc.nat(4000), nonFiniteSample, (start, length, sample) => {
        const damaged = HUM.slice().fill(sample, start, start + length);

        expect(getErrorCents(analyzeSignal(damaged), 196)).toBeLessThan(35);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('chunks', () => {
  test('the caller may overwrite a chunk after pushing it', () => {
    const tracker = createPitchTracker(SAMPLE_RATE);
    for (let start = 0; start < HUM.length; start += 100) {
      const chunk = HUM.slice(start, start + 100);
      tracker.pushSamples(chunk);
      chunk.fill(1);
    }

    expect(tracker.getResult()).toEqual(analyzeSignal(HUM));
  });

  test('reading the tracker midway does not change the result', () => {
    const tracker = trackSignals(HUM.subarray(0, 30_000));
    tracker.getCurrentHz();
    tracker.getResult();
    tracker.pushSamples(HUM.subarray(30_000));

    expect(tracker.getResult()).toEqual(analyzeSignal(HUM));
  });

  test.each([0, 4000, NaN])('a sample rate of %d is refused', (sampleRate) => {
    expect(() => createPitchTracker(sampleRate)).toThrow(`received ${sampleRate}`);
  });
});

describe('live readings', () => {
  test('there is no current tone before any audio', () => {
    expect(trackSignals().getCurrentHz()).toBeNull();
  });

  test.each([262, 392])('the current tone follows a change to %d Hz within 1 s', (frequencyHz) => {
    const tracker = trackSignals(HUM, createHum({ frequencyHz, durationSec: 1 }));

    expect(tracker.getCurrentHz()).toBeCloseTo(frequencyHz, 0);
  });

  test('the current tone has the octave of a weak fundamental', () => {
    const hum = createHum({ frequencyHz: 166, durationSec: 1, harmonicAmplitudes: [0.063, 1] });

    expect(trackSignals(hum).getCurrentHz()).toBeCloseTo(166, 0);
  });

  test('the current tone ends within 0.2 s of silence', () => {
    expect(trackSignals(HUM, new Float32Array(0.2 * SAMPLE_RATE)).getCurrentHz()).toBeNull();
  });

  test('the level is the RMS of the hum in dBFS', () => {
    const hum = createHum({ frequencyHz: 220, durationSec: 1, levelDb: -26 });

    expect(trackSignals(hum.subarray(0, 22_050)).getCurrentLevelDb()).toBeCloseTo(-26, 0);
  });

  test('the level ignores a DC offset', () => {
    const offset = new Float32Array(SAMPLE_RATE).fill(0.5);

    expect(trackSignals(offset).getCurrentLevelDb()).toBe(MIN_LEVEL_DB);
  });
});
