import { createRange } from '../math';
import { MAX_HARMONIC_COUNT } from '../voiceNote';
import { type Spectrum, sumBinPowers } from './spectrum';
import { getMedian } from './pitchMath';

/** A phone's microphone can remove a low fundamental, and a tone without one sounds thin. */
const MIN_FUNDAMENTAL_AMPLITUDE = 0.5;

/** Above the second harmonic, the largest allowed amplitude falls by 9 dB per octave. */
const CEILING_EXPONENT = 1.5;

/** Returns the amplitude of each harmonic above the noise beside it, with the strongest at 1. */
export function measureHarmonics(spectrum: Spectrum, fundamentalHz: number): number[] {
  const spacing = fundamentalHz / spectrum.binHz;
  const radius = Math.round(spacing / 4);
  const getNoiseDensity = (position: number): number =>
    sumBinPowers(spectrum, Math.round(position * spacing), 0);
  const amplitudes = createRange(MAX_HARMONIC_COUNT).map((index) => {
    const power = sumBinPowers(spectrum, Math.round((index + 1) * spacing), radius);
    const noiseDensity = (getNoiseDensity(index + 0.5) + getNoiseDensity(index + 1.5)) / 2;
    return Math.sqrt(Math.max(0, power - noiseDensity * (2 * radius + 1)));
  });
  return normalizeAmplitudes(amplitudes);
}

/** Combines the results of `measureHarmonics` into amplitudes that always give a soft tone. */
export function createTimbre(measurements: readonly number[][]): number[] {
  const medians = createRange(MAX_HARMONIC_COUNT).map((index) =>
    getMedian(measurements.map((amplitudes) => amplitudes[index] ?? 0)),
  );
  const limited = normalizeAmplitudes(medians).map((amplitude, index) =>
    index === 0
      ? Math.max(amplitude, MIN_FUNDAMENTAL_AMPLITUDE)
      : Math.min(amplitude, (2 / (index + 1)) ** CEILING_EXPONENT),
  );
  return normalizeAmplitudes(limited);
}

function normalizeAmplitudes(amplitudes: number[]): number[] {
  const maxAmplitude = Math.max(...amplitudes);
  return maxAmplitude > 0 ? amplitudes.map((amplitude) => amplitude / maxAmplitude) : amplitudes;
}
