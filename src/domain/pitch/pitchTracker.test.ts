import { createHum, NATURAL_VOICE } from '../../../dev/signals/createHum';
import { createNoise, mixSignals } from '../../../dev/signals/createNoise';
import {
  analyzeSignal,
  getErrorCents,
  getHumErrorCents,
} from '../../../test/support/pitchAnalysis';
import { createRange } from '../math';

const EVERY_SEMITONE_HZ = [...createRange(48).map((index) => 65 * 2 ** (index / 12)), 1000];
const SPREAD_HZ = [65, 82, 100, 120, 150, 200, 240, 332, 440, 612.5, 780, 918.75, 1000];
/** Half a semitone, beyond which the note changes. */
const MAX_ERROR_CENTS = 50;

describe('pitch range', () => {
  test.each(EVERY_SEMITONE_HZ)('detects a natural hum at %d Hz', (frequencyHz) => {
    const hum = { frequencyHz, ...NATURAL_VOICE, breathSec: 1.5, durationSec: 3.6 };

    expect(getHumErrorCents(hum)).toBeLessThan(MAX_ERROR_CENTS);
  });

  test.each(SPREAD_HZ)('measures a pure sine at %d Hz within 2 cents', (frequencyHz) => {
    expect(getHumErrorCents({ frequencyHz, harmonicAmplitudes: [1] })).toBeLessThan(2);
  });

  test.each([8000, 11_025, 16_000, 22_050, 32_000, 48_000, 96_000])(
    'detects a hum sampled at %d Hz',
    (sampleRate) => {
      expect(getHumErrorCents({ frequencyHz: 147, sampleRate })).toBeLessThan(2);
    },
  );
});

describe.each([
  ['a fundamental 24 dB below the second harmonic', [0.063, 1]],
  ['a weak fundamental and a strong fourth harmonic', [0.063, 1, 0.03, 0.2]],
  ['a missing fundamental', [0, 1, 0.6, 0.4, 0.2]],
])('%s', (_, harmonicAmplitudes) => {
  test.each(SPREAD_HZ)('keeps the octave at %d Hz', (frequencyHz) => {
    const hum = { frequencyHz, harmonicAmplitudes, vibratoCents: 20, jitterCents: 15 };

    expect(getHumErrorCents(hum)).toBeLessThan(MAX_ERROR_CENTS);
  });
});

describe.each([
  ['a dominant third harmonic', { harmonicAmplitudes: [0.06, 0.1, 1, 0.1] }],
  ['a vibrato of 120 cents', { vibratoCents: 120 }],
  ['a jitter of 70 cents', { jitterCents: 70 }],
  ['a faint subharmonic', { creakDepth: 0.03 }],
  ['a level of -38 dBFS', { levelDb: -38 }],
  ['a drift of one semitone', { glideCents: 100 }],
])('a voice with %s', (_, options) => {
  test.each([82, 220, 520])('is detected at %d Hz', (frequencyHz) => {
    expect(getHumErrorCents({ frequencyHz, ...options })).toBeLessThan(MAX_ERROR_CENTS);
  });
});

describe.each([82, 110, 205, 520])('a hum at %d Hz', (frequencyHz) => {
  const durationSec = 6;
  const voice = { frequencyHz, durationSec, ...NATURAL_VOICE };
  const hum = createHum(voice);
  const addTone = (toneHz: number, harmonicAmplitudes: number[]) =>
    mixSignals(
      hum,
      createHum({ frequencyHz: toneHz, durationSec, harmonicAmplitudes, levelDb: -30 }),
    );

  test.each([
    [
      'pink noise of the same level',
      () => mixSignals(hum, createNoise({ color: 'pink', levelDb: -20, durationSec })),
    ],
    ['50 Hz mains hum', () => addTone(50, [1, 1])],
    ['60 Hz mains buzz', () => addTone(60, [1, 0.5, 0.8, 0.25])],
    ['an appliance at 100 Hz', () => addTone(100, [1])],
    ['a DC offset', () => hum.map((sample) => sample + 0.1)],
    ['clipping', () => hum.map((sample) => Math.max(-1, Math.min(1, 20 * sample)))],
    [
      'a creak in its last third',
      () =>
        createHum({ ...voice, creakDepth: 0.3 }).map((sample, index) =>
          index < (2 * hum.length) / 3 ? (hum[index] ?? 0) : sample,
        ),
    ],
  ])('is detected with %s', (_, createSignal) => {
    expect(getErrorCents(analyzeSignal(createSignal()), frequencyHz)).toBeLessThan(MAX_ERROR_CENTS);
  });
});

test('reports the share of frames that hold the tone as the confidence', () => {
  const hum = createHum({ frequencyHz: 220, durationSec: 6, breathSec: 3, breathGapSec: 3 });

  expect(analyzeSignal(hum).confidence).toBeCloseTo(0.5, 1);
});
