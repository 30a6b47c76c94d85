import fc from 'fast-check';

import { getProgramSound, HIGHEST_NOTE } from '../../test/audio/sounds';
import { SEQUENCE_KEYS } from '../domain/sequences';
import { getCycleSec } from '../domain/breathing';
import type { SoundConfig } from '../domain/sound';
import { planStrikes } from './planStrikes';

const END_SEC = 3600;
const sound = getProgramSound('heartHarmony', HIGHEST_NOTE);

const planBowls = (changes: Partial<SoundConfig>, seed = 1) =>
  planStrikes({ ...sound, ...changes }, END_SEC, seed).bowls;

test('every strike has a breath of its own, at whose start it falls', () => {
  fc.assert(
    fc.property(fc.constantFrom(...SEQUENCE_KEYS), fc.nat(), (sequenceKey, seed) => {
      const sequenceSound = getProgramSound(sequenceKey, HIGHEST_NOTE);

      const { bowls, gong } = planStrikes(sequenceSound, END_SEC, seed);

      const breathIndexes = [...bowls, ...gong].map(
        ({ sessionSec }) => sessionSec / getCycleSec(sequenceSound.breath),
      );
      expect(new Set(breathIndexes.filter(Number.isInteger)).size).toBe(breathIndexes.length);
    }),
    { seed: 1 },
  );
});

test('the intervals are irregular', () => {
  const times = planBowls({ gong: 0 }).map(({ sessionSec }) => sessionSec);

  const intervals = times.slice(1).map((time, index) => time - (times[index] ?? 0));

  expect(new Set(intervals).size).toBeGreaterThanOrEqual(4);
});

test('no bowl is struck twice in a row', () => {
  const strikes = planBowls({});

  expect(
    strikes.filter(({ bowlIndex }, index) => bowlIndex === strikes[index - 1]?.bowlIndex),
  ).toEqual([]);
});

test('level 0 has no strikes', () => {
  expect(planStrikes({ ...sound, bowls: 0, gong: 0 }, END_SEC, 1)).toEqual({ bowls: [], gong: [] });
});

test('a higher level strikes more often', () => {
  expect(planBowls({ bowls: 90 }).length).toBeGreaterThan(2 * planBowls({ bowls: 10 }).length);
});

test('the uplifting mood strikes more often than calm, and deep less often', () => {
  const calmCount = planBowls({ mood: 'calm' }).length;

  expect(planBowls({ mood: 'uplifting' }).length).toBeGreaterThan(calmCount);
  expect(planBowls({ mood: 'deep' }).length).toBeLessThan(calmCount);
});

test('another seed gives other strikes', () => {
  expect(planBowls({}, 2)).not.toEqual(planBowls({}, 1));
});
