import type { Frame } from './createFramer';
import { type CycleDip, isSamePeriod, refinePeriod, searchPeriod } from './yin';

/** Reached by a tone with about half the power of the noise in its band. */
const MAX_APERIODICITY = 0.7;

/** Frames between searches of all lags while the sound changes: one frame length, 46 ms. */
const MIN_SEARCH_INTERVAL = 4;

/** The same once two searches agree, 460 ms. A jump up an octave keeps the old period until then. */
const MAX_SEARCH_INTERVAL = 40;

/** A rise of 3 dB since the last search may be a new sound over the one that is followed. */
const ONSET_POWER_RATIO = 2;

function isVoiced(dip: CycleDip | undefined): dip is CycleDip {
  return dip !== undefined && dip.aperiodicity <= MAX_APERIODICITY;
}

function getCycleLength(dip: CycleDip): number {
  return dip.period / dip.cycleCount;
}

/**
 * Returns a function that takes consecutive frames and returns the frequency at which each repeats,
 * or 0. A search costs up to 155 lags and following a known period 3, so it seldom searches.
 */
export function createToneEstimator(): (frame: Frame) => number {
  let lastVoicedDip: CycleDip | undefined;
  let isConfirmed = false;
  let framesSinceSearch = Infinity;
  let powerAtSearch = 0;

  return (frame) => {
    let dip = lastVoicedDip && refinePeriod(frame, lastVoicedDip);
    const isSettled =
      isConfirmed && isVoiced(dip) && frame.power < ONSET_POWER_RATIO * powerAtSearch;
    framesSinceSearch++;
    if (framesSinceSearch >= (isSettled ? MAX_SEARCH_INTERVAL : MIN_SEARCH_INTERVAL)) {
      const followedDip = dip;
      dip = searchPeriod(frame);
      isConfirmed =
        isVoiced(followedDip) &&
        isVoiced(dip) &&
        isSamePeriod(getCycleLength(followedDip), getCycleLength(dip));
      framesSinceSearch = 0;
      powerAtSearch = frame.power;
    }
    if (!isVoiced(dip)) return 0;
    lastVoicedDip = dip;
    return frame.sampleRate / getCycleLength(dip);
  };
}
