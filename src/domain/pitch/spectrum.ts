import { clampNumber, createRange } from '../math';
import { sumValues } from './pitchMath';

export interface Spectrum {
  /** One value per bin of a Hann-windowed transform, from 0 Hz to the Nyquist frequency. */
  powers: Float64Array;
  binHz: number;
}

export interface SpectralPeak {
  frequencyHz: number;
  power: number;
}

const MAIN_LOBE_RADIUS_BINS = 2;

/** 3 dB above the noise floor. Noise reaches that at times, so callers compare several spectra. */
const MIN_PROMINENCE = 2;

/** The noise floor is read this far from a peak: outside its main lobe, yet on the same slope. */
const MIN_FLOOR_DISTANCE_BINS = 3;
const MAX_FLOOR_DISTANCE_BINS = 8;

/** The skirt of a stronger partial on one side raises the floor by at most this ratio. */
const MAX_FLOOR_ASYMMETRY = 3;

/** Returns the power of the bins within `radius` of `centerBin`. */
export function sumBinPowers({ powers }: Spectrum, centerBin: number, radius: number): number {
  let sum = 0;
  for (let bin = centerBin - radius; bin <= centerBin + radius; bin++) sum += powers[bin] ?? 0;
  return sum;
}

/** Returns the power in the main lobes of the first `harmonicCount` harmonics of `toneHz`. */
export function sumHarmonicPowers(
  spectrum: Spectrum,
  toneHz: number,
  harmonicCount: number,
): number {
  const spacing = toneHz / spectrum.binHz;
  return sumValues(
    createRange(harmonicCount).map((index) =>
      sumBinPowers(spectrum, Math.round((index + 1) * spacing), MAIN_LOBE_RADIUS_BINS),
    ),
  );
}

/** Returns the power per bin halfway between `peakBin` and the partials `spacingHz` beside it. */
function getNoiseFloor(spectrum: Spectrum, peakBin: number, spacingHz: number): number {
  const distance = clampNumber(
    Math.round(spacingHz / spectrum.binHz / 2),
    MIN_FLOOR_DISTANCE_BINS,
    MAX_FLOOR_DISTANCE_BINS,
  );
  const radius = Math.max(1, distance - MIN_FLOOR_DISTANCE_BINS - 1);
  const below = sumBinPowers(spectrum, peakBin - distance, radius);
  const above = sumBinPowers(spectrum, peakBin + distance, radius);
  const bandPower = Math.min(
    Math.sqrt(below * above),
    MAX_FLOOR_ASYMMETRY * Math.min(below, above),
  );
  return bandPower / (2 * radius + 1);
}

/** Returns the peak within `toleranceHz` of `expectedHz`, if one stands out from the noise. */
export function findPeak(
  spectrum: Spectrum,
  expectedHz: number,
  toleranceHz: number,
  spacingHz: number,
): SpectralPeak | undefined {
  const { powers, binHz } = spectrum;
  let peakBin = Math.round((expectedHz - toleranceHz) / binHz);
  const lastBin = Math.round((expectedHz + toleranceHz) / binHz);
  for (let bin = peakBin + 1; bin <= lastBin; bin++) {
    if ((powers[bin] ?? 0) > (powers[peakBin] ?? 0)) peakBin = bin;
  }
  const before = powers[peakBin - 1] ?? 0;
  const at = powers[peakBin] ?? 0;
  const after = powers[peakBin + 1] ?? 0;
  if (at <= before || at <= after) return;

  // The ratio of the two highest magnitudes of a Hann main lobe gives the offset of its centre.
  const ratio = Math.sqrt(Math.max(before, after) / at);
  const offset = (Math.sign(after - before) * (2 * ratio - 1)) / (ratio + 1);
  const frequencyHz = (peakBin + offset) * binHz;
  if (Math.abs(frequencyHz - expectedHz) > toleranceHz) return;

  const power = before + at + after;
  // The highest of n bins of noise grows with the logarithm of n.
  const minProminence = MIN_PROMINENCE + Math.log(Math.max(1, (2 * toleranceHz) / binHz));
  const isProminent = power / 3 > minProminence * getNoiseFloor(spectrum, peakBin, spacingHz);
  return isProminent ? { frequencyHz, power } : undefined;
}
