import { createRange } from '../math';
import { convertCentsToRatio, getMedian, isWithinRatio, sumValues } from './pitchMath';

const FRAME_TOLERANCE_RATIO = convertCentsToRatio(100);

/** 370 ms: two cycles of vibrato, so a segment's median is the note that is aimed at. */
export const SEGMENT_FRAME_COUNT = 32;

/** Tighter than a frame's tolerance, within which a glide of 5 semitones spends 40% of its time. */
const SEGMENT_TOLERANCE_RATIO = convertCentsToRatio(70);

/** Steady frames in a segment that is held, 280 ms. Few syllables of speech are as long. */
const MIN_HELD_FRAME_COUNT = 24;

export interface SteadyTone {
  /** The median of the voiced frames, or 0 if there are none. */
  frequencyHz: number;
  /** The share of all frames that hold this tone. */
  confidence: number;
}

function isVoiced(frameHz: number): boolean {
  return frameHz > 0;
}

function countSteadyFrames(segmentHz: number[], frequencyHz: number): number {
  const voicedHz = segmentHz.filter(isVoiced);
  if (!isWithinRatio(getMedian(voicedHz), frequencyHz, SEGMENT_TOLERANCE_RATIO)) return 0;
  return voicedHz.filter((frameHz) => isWithinRatio(frameHz, frequencyHz, FRAME_TOLERANCE_RATIO))
    .length;
}

/** `framesHz` has one value per frame, which is 0 if the frame is unvoiced. */
export function findSteadyTone(framesHz: readonly number[]): SteadyTone {
  const frequencyHz = getMedian(framesHz.filter(isVoiced));
  if (frequencyHz === 0) return { frequencyHz, confidence: 0 };

  const steadyCounts = createRange(Math.ceil(framesHz.length / SEGMENT_FRAME_COUNT)).map(
    (index) => {
      const start = index * SEGMENT_FRAME_COUNT;
      return countSteadyFrames(framesHz.slice(start, start + SEGMENT_FRAME_COUNT), frequencyHz);
    },
  );
  const isHeld = (index: number): boolean => (steadyCounts[index] ?? 0) >= MIN_HELD_FRAME_COUNT;
  // The segments beside a held one contain the start and the end of the breath.
  const heldCounts = steadyCounts.filter(
    (_, index) => isHeld(index - 1) || isHeld(index) || isHeld(index + 1),
  );
  return { frequencyHz, confidence: sumValues(heldCounts) / framesHz.length };
}
