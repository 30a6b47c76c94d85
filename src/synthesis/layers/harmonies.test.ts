import { getTonalSound, HIGHEST_NOTE } from '../../../test/audio/sounds';
import type { SoundConfig } from '../../domain/sound';
import { getHarmonyVoices } from './harmonies';

const sound = getTonalSound(HIGHEST_NOTE);

/** Returns the ratios of the chord's notes, loudest first. */
function getNoteRatios(changes: Partial<SoundConfig>) {
  return getHarmonyVoices({ ...sound, ...changes })
    .flatMap(({ rootRatio, partials }) => partials.filter(({ ratio }) => ratio === rootRatio))
    .sort((first, second) => second.amplitude - first.amplitude)
    .map(({ ratio }) => ratio);
}

/** Returns the power-weighted mean ratio. */
function getBrightness(changes: Partial<SoundConfig>) {
  const partials = getHarmonyVoices({ ...sound, ...changes }).flatMap((voice) => voice.partials);
  const sumPower = (exponent: number) =>
    partials.reduce((sum, { ratio, amplitude }) => sum + amplitude ** 2 * ratio ** exponent, 0);
  return sumPower(1) / sumPower(0);
}

test('just tuning plays the exact ratios', () => {
  expect(getNoteRatios({ justTuning: true })).toEqual([5 / 4, 3 / 2, 2]);
});

test('equal tuning plays 4, 7 and 12 semitones', () => {
  expect(getNoteRatios({ justTuning: false })).toEqual([2 ** (4 / 12), 2 ** (7 / 12), 2]);
});

test.each([
  ['calm', [3 / 2, 2, 5 / 4]],
  ['uplifting', [5 / 4, 2, 5 / 2, 3 / 2, 4]],
  ['deep', [3 / 2, 2, 5 / 4]],
] as const)('the %s mood orders the notes as %j', (mood, expectedRatios) => {
  expect(getNoteRatios({ mood })).toEqual(expectedRatios);
});

test('the deep mood is darker than the calm one', () => {
  expect(getBrightness({ mood: 'deep' })).toBeLessThan(getBrightness({ mood: 'calm' }));
});

test('the timbres get brighter from pure to bright', () => {
  expect(getBrightness({ timbre: 'pure' })).toBeLessThan(getBrightness({ timbre: 'warm' }));
  expect(getBrightness({ timbre: 'warm' })).toBeLessThan(getBrightness({ timbre: 'bright' }));
});
