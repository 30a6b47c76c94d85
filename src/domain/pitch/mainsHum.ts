// Mains hum is recognised in the spectrum. A notch filter would also remove a voice at 100 Hz.

import { getGreatestCommonDivisor } from './pitchMath';
import { findPeak, type Spectrum } from './spectrum';

const MAINS_FREQUENCIES_HZ = [50, 60];
const HARMONIC_NUMBERS = [1, 2, 3, 4, 5, 6];
const ALL_MAINS_HARMONICS_HZ = MAINS_FREQUENCIES_HZ.flatMap((mainsHz) =>
  HARMONIC_NUMBERS.map((harmonicNumber) => harmonicNumber * mainsHz),
);

/** Covers the grid's deviation and the error of a peak's interpolated frequency. */
const PEAK_TOLERANCE_HZ = 1.5;

/** The same for a harmonic close to the noise floor. */
const WEAK_PEAK_TOLERANCE_HZ = 3;

/** The error of the interpolated frequency without noise. */
const MIN_PEAK_ERROR_HZ = 0.1;

/** 7 cents, as a share of the frequency. The grid stays within it, and a voice does not. */
const TONE_TOLERANCE = 0.004;

/**
 * Returns the frequencies of the mains harmonics in `spectrum`. Peaks at 100 and 200 Hz alone are
 * as likely a voice, so peaks count only if no fundamental above the mains frequency explains them.
 */
export function findMainsHarmonicsHz(spectrum: Spectrum): number[] {
  return MAINS_FREQUENCIES_HZ.flatMap((mainsHz) => {
    const harmonicNumbers = HARMONIC_NUMBERS.filter((harmonicNumber) =>
      findPeak(spectrum, harmonicNumber * mainsHz, WEAK_PEAK_TOLERANCE_HZ, mainsHz),
    );
    if (harmonicNumbers.reduce(getGreatestCommonDivisor, 0) !== 1) return [];
    return harmonicNumbers.map((harmonicNumber) => harmonicNumber * mainsHz);
  });
}

export function isMainsTone(
  spectrum: Spectrum,
  toneHz: number,
  mainsHarmonicsHz: readonly number[],
): boolean {
  // The other harmonics pull `toneHz` off the mains harmonic, so the peak decides.
  return mainsHarmonicsHz.some(
    (mainsHz) =>
      Math.abs(toneHz - mainsHz) < spectrum.binHz / 2 &&
      findPeak(spectrum, mainsHz, TONE_TOLERANCE * mainsHz, mainsHz) !== undefined,
  );
}

/**
 * Tells whether the mains explains a peak better than a partial of the voice at `expectedHz`. An
 * appliance can hum on a single harmonic, so the nearer frequency also decides.
 */
export function isMainsPeak(
  peakHz: number,
  expectedHz: number,
  mainsHarmonicsHz: readonly number[],
): boolean {
  return ALL_MAINS_HARMONICS_HZ.some((mainsHz) => {
    const errorHz = Math.abs(peakHz - mainsHz);
    if (errorHz > PEAK_TOLERANCE_HZ) return false;
    const isNearerThanVoice = errorHz + MIN_PEAK_ERROR_HZ < Math.abs(peakHz - expectedHz);
    return isNearerThanVoice || mainsHarmonicsHz.includes(mainsHz);
  });
}
