import { clampNumber } from '../../../domain/math';
import { findNearestNote, type Note } from '../../../domain/notes';
import { createPitchTracker, type PitchResult } from '../../../domain/pitch/pitchTracker';

export const LEAD_IN_SEC = 3;
export const HUM_SEC = 12;
const METER_BAR_COUNT = 41;

const METER_FLOOR_DB = -60;
const METER_CEILING_DB = -10;
const METER_STEP_SEC = 1 / 16;

/** The heard note also sets the screen's palette, which would flicker if it changed faster. */
const NOTE_STEP_SEC = 0.5;

export interface RecordingProgress {
  stage: 'starting' | 'leadIn' | 'listening';
  /** Seconds left in the stage. */
  remainingSec: number;
  /** The latest tone heard. It stays through the pauses for breath. */
  heardNote: Note | null;
  /** Recent levels from 0 to 1, oldest first. */
  levels: readonly number[];
}

export const INITIAL_PROGRESS: RecordingProgress = {
  stage: 'starting',
  remainingSec: LEAD_IN_SEC,
  heardNote: null,
  levels: new Array<number>(METER_BAR_COUNT).fill(0),
};

interface HumCallbacks {
  onProgress: (progress: RecordingProgress) => void;
  onResult: (result: PitchResult) => void;
}

/**
 * Returns a listener for microphone chunks. Received samples are its only clock: it skips the
 * lead-in, analyses exactly HUM_SEC of audio, and keeps none of it.
 */
export function createHumListener(
  sampleRate: number,
  { onProgress, onResult }: HumCallbacks,
): (samples: Float32Array) => void {
  const humStartIndex = LEAD_IN_SEC * sampleRate;
  const humEndIndex = humStartIndex + HUM_SEC * sampleRate;
  // The lead-in has its own tracker, which only moves the meter.
  const leadInTracker = createPitchTracker(sampleRate);
  const humTracker = createPitchTracker(sampleRate);
  let receivedCount = 0;
  let { heardNote, levels } = INITIAL_PROGRESS;

  function hasCrossedStep(previousCount: number, stepSec: number): boolean {
    const stepLength = stepSec * sampleRate;
    return Math.floor(receivedCount / stepLength) > Math.floor(previousCount / stepLength);
  }

  function reportProgress(previousCount: number): void {
    const isLeadIn = receivedCount < humStartIndex;
    const levelDb = (isLeadIn ? leadInTracker : humTracker).getCurrentLevelDb();
    const level = (levelDb - METER_FLOOR_DB) / (METER_CEILING_DB - METER_FLOOR_DB);
    levels = [...levels.slice(1), clampNumber(level, 0, 1)];

    const heardHz = hasCrossedStep(previousCount, NOTE_STEP_SEC) ? humTracker.getCurrentHz() : null;
    if (heardHz !== null) heardNote = findNearestNote(heardHz);

    const remainingSec = ((isLeadIn ? humStartIndex : humEndIndex) - receivedCount) / sampleRate;
    onProgress({ stage: isLeadIn ? 'leadIn' : 'listening', remainingSec, heardNote, levels });
  }

  return (samples) => {
    const previousCount = receivedCount;
    if (previousCount >= humEndIndex) return;
    const leadInLength = Math.max(0, humStartIndex - previousCount);
    leadInTracker.pushSamples(samples.subarray(0, leadInLength));
    humTracker.pushSamples(samples.subarray(leadInLength, humEndIndex - previousCount));
    receivedCount += samples.length;

    if (receivedCount >= humEndIndex) onResult(humTracker.getResult());
    else if (hasCrossedStep(previousCount, METER_STEP_SEC)) reportProgress(previousCount);
  };
}
