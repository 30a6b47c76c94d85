import { LEVEL_RANGE } from '../domain/sound';

/** A sine at `ratio` times a base frequency. */
export interface TonePartial {
  ratio: number;
  amplitude: number;
}

/** Loudness at master volume 100. */
const TARGET_LUFS = -20.5;
/** ITU-R BS.1770: loudness is this offset plus the level of the channels' summed power. */
const LUFS_OFFSET = -0.691;

export function convertDecibelsToGain(decibels: number): number {
  return 10 ** (decibels / 20);
}

/** Brings a signal of unit power (see `getPower`) in both channels to the target loudness. */
export const TARGET_GAIN = convertDecibelsToGain(TARGET_LUFS - LUFS_OFFSET) / Math.SQRT2;

/** Maps a volume slider to a gain from 0 to 1. The exponent makes half volume half as loud. */
export function getVolumeGain(volume: number): number {
  return (volume / LEVEL_RANGE.max) ** 1.66;
}

/** Power gain of BS.1770's K-weighting: a 38 Hz high-pass and a 4 dB shelf at 1.68 kHz. */
function getKWeight(frequencyHz: number): number {
  const highPassGain = 1 / (1 + (38 / frequencyHz) ** 2);
  const shelfPosition = (frequencyHz / 1682) ** 4;
  return (highPassGain ** 2 * (1 + 2.51 * shelfPosition)) / (1 + shelfPosition);
}

/** Returns the K-weighted mean square. Partials of equal ratio are in phase, so they add up. */
export function getPower(baseHz: number, partials: readonly TonePartial[]): number {
  const amplitudes = new Map<number, number>();
  for (const { ratio, amplitude } of partials) {
    amplitudes.set(ratio, amplitude + (amplitudes.get(ratio) ?? 0));
  }
  return [...amplitudes].reduce(
    (power, [ratio, amplitude]) => power + (getKWeight(baseHz * ratio) * amplitude ** 2) / 2,
    0,
  );
}

export function scalePartials(partials: readonly TonePartial[], gain: number): TonePartial[] {
  return partials.map(({ ratio, amplitude }) => ({ ratio, amplitude: amplitude * gain }));
}

/** Returns the gain that brings `partials` to unit power. */
export function getNormalizingGain(baseHz: number, partials: readonly TonePartial[]): number {
  return 1 / Math.sqrt(getPower(baseHz, partials));
}

export function normalizePartials(baseHz: number, partials: readonly TonePartial[]): TonePartial[] {
  return scalePartials(partials, getNormalizingGain(baseHz, partials));
}
