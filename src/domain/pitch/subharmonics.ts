// When one harmonic dominates a voice, the waveform nearly repeats at that harmonic's period and
// YIN reports it. The spectrum still shows the weaker partials between the multiples of that tone.

import { createRange } from '../math';
import { MAX_HARMONIC_NUMBER, MIN_SEARCH_HZ } from './limits';
import { isMainsPeak } from './mainsHum';
import { getGreatestCommonDivisor, getMedian, sumValues } from './pitchMath';
import { findPeak, type Spectrum, sumHarmonicPowers } from './spectrum';

const HARMONIC_NUMBERS = createRange(MAX_HARMONIC_NUMBER - 1).map((index) => index + 2);

/** Frequencies relative to the tone, as reduced fractions below 2: 1/2, 3/2, 1/3, 2/3, 4/3... */
const SUBHARMONICS = HARMONIC_NUMBERS.flatMap((denominator) =>
  createRange(2 * denominator)
    .filter((numerator) => getGreatestCommonDivisor(numerator, denominator) === 1)
    .map((numerator) => ({ numerator, denominator })),
);

/** The harmonics that make up a tone's power, covering the range of SUBHARMONICS. */
const TONE_HARMONIC_COUNT = 3;

/** -28 dB. Weaker partials between the tone's harmonics are heard as roughness, not as pitch. */
const MIN_SUBHARMONIC_SHARE = 10 ** (-28 / 10);

/** Noise moves a partial's peak by a few hertz, and vibrato by a share of its frequency. */
const NOISE_TOLERANCE_HZ = 3;
const VIBRATO_TOLERANCE = 0.02;

/** Returns the power at each of SUBHARMONICS relative to the tone's, or 0 where there is no peak. */
export function measureSubharmonics(
  spectrum: Spectrum,
  toneHz: number,
  mainsHarmonicsHz: readonly number[],
): number[] {
  const tonePower = sumHarmonicPowers(spectrum, toneHz, TONE_HARMONIC_COUNT);
  return SUBHARMONICS.map(({ numerator, denominator }) => {
    const fundamentalHz = toneHz / denominator;
    if (fundamentalHz < MIN_SEARCH_HZ) return 0;
    const expectedHz = numerator * fundamentalHz;
    const toleranceHz = NOISE_TOLERANCE_HZ + VIBRATO_TOLERANCE * expectedHz;
    const peak = findPeak(spectrum, expectedHz, toleranceHz, fundamentalHz);
    if (!peak || isMainsPeak(peak.frequencyHz, expectedHz, mainsHarmonicsHz)) return 0;
    return peak.power / tonePower;
  });
}

/**
 * Returns which harmonic of the voice a tone is, from its `measureSubharmonics` results. A partial
 * must appear in most of them, which noise and a passing creak do not.
 */
export function findHarmonicNumber(measurements: readonly number[][]): number {
  const partials = SUBHARMONICS.map(({ denominator }, index) => ({
    denominator,
    share: getMedian(measurements.map((shares) => shares[index] ?? 0)),
  })).filter(({ share }) => share > 0);

  let best = { harmonicNumber: 1, share: 0 };
  for (const harmonicNumber of HARMONIC_NUMBERS) {
    const explained = partials.filter(({ denominator }) => harmonicNumber % denominator === 0);
    const exclusive = explained.filter(({ denominator }) => denominator === harmonicNumber);
    // One peak can be any tone in the room, but a third or higher harmonic has two neighbours.
    if (harmonicNumber > 2 && explained.length < 2) continue;
    if (sumShares(exclusive) < MIN_SUBHARMONIC_SHARE) continue;
    const share = sumShares(explained);
    if (share > best.share) best = { harmonicNumber, share };
  }
  return best.harmonicNumber;
}

function sumShares(partials: readonly { share: number }[]): number {
  return sumValues(partials.map(({ share }) => share));
}
