import { isSameTone, type ToneSpectrum } from './createSpectrumSampler';
import { MAX_PITCH_HZ, MIN_PITCH_HZ } from './limits';
import { convertCentsToRatio } from './pitchMath';
import { findHarmonicNumber } from './subharmonics';

/** Keeps the vibrato of a note at either end of the range, and stays above 60 Hz. */
const RANGE_MARGIN_RATIO = convertCentsToRatio(100);
const MIN_FRAME_HZ = MIN_PITCH_HZ / RANGE_MARGIN_RATIO;
const MAX_FRAME_HZ = MAX_PITCH_HZ * RANGE_MARGIN_RATIO;

/** A voice can pass through a mains harmonic, but does not stay on it for this share of spectra. */
const MIN_INTERFERENCE_SHARE = 0.7;

/** Returns the ratio of the voice's fundamental to `toneHz`, or 0 if the tone is interference. */
function findFundamentalRatio(toneSpectra: readonly ToneSpectrum[], toneHz: number): number {
  const matching = toneSpectra.filter((toneSpectrum) => isSameTone(toneSpectrum.toneHz, toneHz));
  const interferenceCount = matching.filter(({ isInterference }) => isInterference).length;
  if (interferenceCount > MIN_INTERFERENCE_SHARE * matching.length) return 0;
  return 1 / findHarmonicNumber(matching.map(({ subharmonicShares }) => subharmonicShares));
}

/**
 * Returns a function that maps a tone to the voice's fundamental, as the spectra of that tone show
 * it. The function returns 0 for an unvoiced frame, interference and a fundamental out of range.
 */
export function createFundamentalResolver(
  toneSpectra: readonly ToneSpectrum[],
): (toneHz: number) => number {
  const ratioBySemitone = new Map<number, number>();

  return (toneHz) => {
    if (toneHz === 0) return 0;
    const semitone = Math.round(12 * Math.log2(toneHz));
    let ratio = ratioBySemitone.get(semitone);
    if (ratio === undefined) {
      ratio = findFundamentalRatio(toneSpectra, 2 ** (semitone / 12));
      ratioBySemitone.set(semitone, ratio);
    }
    const fundamentalHz = toneHz * ratio;
    return fundamentalHz >= MIN_FRAME_HZ && fundamentalHz <= MAX_FRAME_HZ ? fundamentalHz : 0;
  };
}
