import type { HumAnalysis } from '../voiceNote';

export interface PitchFailure {
  detectedHz: null;
  confidence: number;
  failure: 'tooQuiet' | 'unsteady';
}

export type PitchResult = HumAnalysis | PitchFailure;

export interface PitchTracker {
  /** Accepts mono chunks of any length and keeps no reference to `samples`. */
  pushSamples(samples: Float32Array): void;
  /** Summarises all audio so far. It can be called at any time. */
  getResult(): PitchResult;
  /** Returns the tone of the last quarter second, or null if there is no steady one. */
  getCurrentHz(): number | null;
  /** Returns the filtered level of the last frame in dBFS, from MIN_LEVEL_DB up. */
  getCurrentLevelDb(): number;
}

export const MIN_LEVEL_DB = -100;
const HOP_SEC = 512 / 44_100;

export function createPitchTracker(sampleRate: number): PitchTracker {
  const factor = Math.max(1, Math.round(sampleRate / 5512.5));
  const rate = sampleRate / factor;
  const hopLength = Math.round(rate * HOP_SEC);
  const maxLag = Math.ceil(rate / 65) + 1;
  const signal: number[] = [];
  const frames: number[] = [];
  let sum = 0;
  let count = 0;
  let levelDb = MIN_LEVEL_DB;
  let quietCount = 0;

  function sumDifferences(lag: number): number {
    let total = 0;
    for (let index = signal.length - 4 * hopLength; index < signal.length; index += 2) {
      total += ((signal[index] ?? 0) - (signal[index - lag] ?? 0)) ** 2;
    }
    return total;
  }

  function estimateHz(): number {
    let [total, before, previous] = [0, 0, 0];
    for (let lag = 1; lag <= maxLag; lag++) {
      const current = sumDifferences(lag);
      if (previous < before && previous <= current && previous * lag < 0.2 * total) {
        return rate / (lag - 1 + (before - current) / (2 * (before - 2 * previous + current)));
      }
      total += current;
      [before, previous] = [previous, current];
    }
    return 0;
  }

  function summarizeFrames(framesHz: number[]): { hz: number; share: number } {
    const voiced = framesHz.filter((hz) => hz > 0).sort((left, right) => left - right);
    const hz = voiced[voiced.length >> 1] ?? 0;
    const steady = voiced.filter((frameHz) => Math.abs(Math.log2(frameHz / hz)) < 1 / 12);
    return { hz, share: steady.length / Math.max(1, framesHz.length) };
  }

  return {
    pushSamples(samples) {
      for (const sample of samples) {
        sum += sample || 0;
        if (++count < factor) continue;
        signal.push(sum / factor);
        [sum, count] = [0, 0];
        if (signal.length % hopLength !== 0) continue;
        const rms = Math.hypot(...signal.slice(-4 * hopLength)) / Math.sqrt(4 * hopLength);
        levelDb = Math.max(MIN_LEVEL_DB, 20 * Math.log10(rms));
        if (levelDb < -45) quietCount++;
        frames.push(levelDb < -45 ? 0 : estimateHz());
      }
    },
    getResult() {
      const { hz, share } = summarizeFrames(frames);
      if (share >= 0.4) return { detectedHz: hz, confidence: share, harmonicAmplitudes: [1] };
      const failure = quietCount >= 0.6 * frames.length ? 'tooQuiet' : 'unsteady';
      return { detectedHz: null, confidence: share, failure };
    },
    getCurrentHz() {
      const { hz, share } = summarizeFrames(frames.slice(-22));
      return share >= 0.5 ? hz : null;
    },
    getCurrentLevelDb: () => levelDb,
  };
}
