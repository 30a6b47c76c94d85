import { type Spectrum, sumHarmonicPowers } from './spectrum';

/** Enough to reach the first formant of the lowest note, which a small microphone passes. */
const HARMONIC_COUNT = 8;

/** -25 dB. */
const MIN_HARMONIC_SHARE = 10 ** (-25 / 10);

/** Leaves out DC offset and handling noise. */
const MIN_COMPARED_HZ = 200;

/**
 * Decimation folds a loud beep above 4 kHz into the range of a voice. The spectrum has another
 * sample rate, so its power lies elsewhere than on the harmonics of such a tone.
 */
export function isAlias(spectrum: Spectrum, toneHz: number): boolean {
  const totalPower = spectrum.powers
    .subarray(Math.round(MIN_COMPARED_HZ / spectrum.binHz))
    .reduce((sum, power) => sum + power);
  return sumHarmonicPowers(spectrum, toneHz, HARMONIC_COUNT) < MIN_HARMONIC_SHARE * totalPower;
}
