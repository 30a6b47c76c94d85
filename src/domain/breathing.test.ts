import fc from 'fast-check';

import {
  breathPatternSchema,
  getBreathingPhase,
  getBreathLevel,
  getVoiceBreathPattern,
  getVoiceCycleSec,
} from './breathing';
import { NOTE_NAMES } from './notes';

const PATTERN = { inhale: 4, hold1: 2, exhale: 6, hold2: 0 };

const createArbitraryDuration = (minSteps: number) =>
  fc.integer({ min: minSteps, max: 24 }).map((stepCount) => stepCount / 2);
const arbitraryPattern = fc.record({
  inhale: createArbitraryDuration(1),
  hold1: createArbitraryDuration(0),
  exhale: createArbitraryDuration(1),
  hold2: createArbitraryDuration(0),
});
const arbitraryTime = fc.double({ min: 0, max: 5400, noNaN: true });

test.each([
  [0, 'inhale'],
  [4, 'hold1'],
  [11.9, 'exhale'],
  [12, 'inhale'],
])('at %f s, 4-2-6-0 is in phase %s', (elapsedSec, expectedName) => {
  expect(getBreathingPhase(PATTERN, elapsedSec)?.name).toBe(expectedName);
});

test('the phase always contains the given time and never lasts 0 s', () => {
  fc.assert(
    fc.property(arbitraryPattern, arbitraryTime, (pattern, elapsedSec) => {
      const { startSec = NaN, durationSec = NaN } = getBreathingPhase(pattern, elapsedSec) ?? {};
      expect(durationSec).toBeGreaterThan(0);
      expect(elapsedSec).toBeGreaterThanOrEqual(startSec - 1e-9);
      expect(elapsedSec).toBeLessThan(startSec + durationSec);
    }),
    { seed: 1 },
  );
});

test('the breath level has no jump', () => {
  fc.assert(
    fc.property(arbitraryPattern, arbitraryTime, (pattern, elapsedSec) => {
      const change =
        getBreathLevel(pattern, elapsedSec + 0.01) - getBreathLevel(pattern, elapsedSec);
      expect(Math.abs(change)).toBeLessThan(0.035);
    }),
    { seed: 1 },
  );
});

test.each(['inhale', 'exhale'])('there is no guide with %s at 0', (name) => {
  expect(getBreathingPhase({ ...PATTERN, [name]: 0 }, 1)).toBeNull();
});

test('the voice cycle falls from 16 s for C to 8 s for B', () => {
  const cycles = NOTE_NAMES.map((noteName) => getVoiceCycleSec({ noteName, octave: 2 }));

  expect(cycles).toEqual([16, 15, 14, 13, 12, 12, 11, 10, 10, 9, 9, 8]);
});

test('the voice cycle is split 40/10/50/0 without rounding', () => {
  expect(getVoiceBreathPattern({ noteName: 'D#', octave: 3 })).toEqual({
    inhale: 5.2,
    hold1: 1.3,
    exhale: 6.5,
    hold2: 0,
  });
});

test.each([-0.5, 4.25, 12.5])('a phase of %f s is invalid', (inhale) => {
  expect(breathPatternSchema.safeParse({ ...PATTERN, inhale }).success).toBe(false);
});
