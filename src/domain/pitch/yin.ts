/* eslint-disable @typescript-eslint/no-non-null-assertion -- `?? 0` slows a per-sample loop by 50% on Hermes. */

// Step numbers refer to de Cheveigné and Kawahara (2002), "YIN, a fundamental frequency estimator
// for speech and music", section II.

import type { Frame } from './createFramer';
import { MAX_HARMONIC_NUMBER } from './limits';

/** A minimum of the difference function. */
export interface Dip {
  /** In samples of the frame, fractional. */
  period: number;
  /** 0 for a periodic signal, about 1 for noise. */
  aperiodicity: number;
}

/** A dip whose period holds one or more cycles of the tone. */
export interface CycleDip extends Dip {
  cycleCount: number;
}

/**
 * After the low-pass filter a sum needs only every third sample. That stride would meet a period
 * of 3 or 6 samples at one phase only, so the lags up to this one take every sample.
 */
const MAX_SHORT_LAG = 7;
const SUM_STRIDE = 3;

/** The absolute threshold of step 4. */
const APERIODICITY_THRESHOLD = 0.1;

/** Dips whose depths differ by less than this are equally good. */
const EQUAL_DIP_MARGIN = 0.05;

/** Another tone 7 dB below the voice raises its dip to this value, and not that of a multiple. */
const INTERFERENCE_APERIODICITY = 0.35;

/** In noise, the dip of a multiple of the period can be this much deeper by chance. */
const NOISE_DIP_MARGIN = 0.11;
const NOISE_DIP_RATIO = 1.1;

/** The relative error of a period in noise. */
const PERIOD_TOLERANCE = 0.04;

/** How far the period may move between two frames, as a share of itself: about a semitone. */
const MAX_PERIOD_CHANGE = 0.06;

/** Step 2, equation 6, divided by the number of terms. */
function getDifference({ samples, maxLag }: Frame, lag: number): number {
  const { length } = samples;
  const stride = lag <= MAX_SHORT_LAG ? 1 : SUM_STRIDE;
  let sum = 0;
  for (let index = maxLag; index < length; index += stride) {
    const difference = samples[index]! - samples[index - lag]!;
    sum += difference * difference;
  }
  return sum / Math.ceil((length - maxLag) / stride);
}

/**
 * Step 5, for normalised differences at `lag - 1`, `lag` and `lag + 1`. It fits a cosine where the
 * paper fits a parabola, which overestimates the minimum when a period has only a few samples.
 */
function interpolateDip(lag: number, before: number, at: number, after: number): Dip {
  const correlation = 1 - at;
  const cosine = (2 - before - after) / (2 * correlation);
  if (correlation <= 0 || cosine <= -1) return { period: lag, aperiodicity: 1 };
  const omega = Math.acos(cosine);
  const phase = Math.atan((before - after) / (2 * correlation * Math.sin(omega)));
  return { period: lag + phase / omega, aperiodicity: 1 - correlation / Math.cos(phase) };
}

/** Steps 3 and 4: returns the dips in order of lag, up to the first one below the threshold. */
function findDips(frame: Frame): Dip[] {
  const dips: Dip[] = [];
  let before = 0;
  let at = getDifference(frame, 1);
  let cumulativeSum = 0;
  for (let lag = 1; lag < frame.maxLag; lag++) {
    const after = getDifference(frame, lag + 1);
    cumulativeSum += at;
    if (at < before && at <= after) {
      const mean = cumulativeSum / lag;
      const dip = interpolateDip(lag, before / mean, at / mean, after / mean);
      dips.push(dip);
      if (dip.aperiodicity < APERIODICITY_THRESHOLD) break;
    }
    before = at;
    at = after;
  }
  return dips;
}

/** Tells whether `period` is 1 to MAX_HARMONIC_NUMBER times `basePeriod`. */
function isMultiple(period: number, basePeriod: number): boolean {
  const multiple = Math.round(period / basePeriod);
  return multiple <= MAX_HARMONIC_NUMBER && isSamePeriod(period, multiple * basePeriod);
}

export function isSamePeriod(first: number, second: number): boolean {
  return Math.abs(first / second - 1) < PERIOD_TOLERANCE;
}

/**
 * Searches all lags and returns the deepest dip, whose period is the most exact. In doubt it counts
 * more cycles, because the spectrum can undo that error (subharmonics.ts) and not the opposite one.
 */
export function searchPeriod(frame: Frame): CycleDip | undefined {
  const dips = findDips(frame);
  const minAperiodicity = Math.min(...dips.map((dip) => dip.aperiodicity));
  const deepest = dips.find((dip) => dip.aperiodicity <= minAperiodicity + EQUAL_DIP_MARGIN);
  if (!deepest) return;
  const maxAperiodicity = Math.max(
    INTERFERENCE_APERIODICITY,
    minAperiodicity * NOISE_DIP_RATIO + NOISE_DIP_MARGIN,
  );
  const shortest = dips.find(
    (dip) => dip.aperiodicity <= maxAperiodicity && isMultiple(deepest.period, dip.period),
  );
  return { ...deepest, cycleCount: Math.round(deepest.period / (shortest ?? deepest).period) };
}

/** The restricted search of step 6: descends from `previous` to the nearest dip. */
export function refinePeriod(frame: Frame, previous: CycleDip): CycleDip | undefined {
  // The value that the cumulative mean of step 3 approaches.
  const mean = 2 * frame.power;
  const maxChange = 1 + MAX_PERIOD_CHANGE * previous.period;
  let lag = Math.round(previous.period);
  let before = getDifference(frame, lag - 1);
  let at = getDifference(frame, lag);
  let after = getDifference(frame, lag + 1);
  while (at >= before || at > after) {
    const isDescendingLeft = before <= after;
    lag += isDescendingLeft ? -1 : 1;
    if (Math.abs(lag - previous.period) > maxChange || lag < 2 || lag >= frame.maxLag) return;
    if (isDescendingLeft) {
      after = at;
      at = before;
      before = getDifference(frame, lag - 1);
    } else {
      before = at;
      at = after;
      after = getDifference(frame, lag + 1);
    }
  }
  const { period, aperiodicity } = interpolateDip(lag, before / mean, at / mean, after / mean);
  return { period, aperiodicity, cycleCount: previous.cycleCount };
}
