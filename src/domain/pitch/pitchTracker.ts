import type { HumAnalysis } from '../voiceNote';
import { createFramer } from './createFramer';
import { createFundamentalResolver } from './createFundamentalResolver';
import { createSpectrumSampler, isSameTone } from './createSpectrumSampler';
import { createToneEstimator } from './createToneEstimator';
import { findSteadyTone, SEGMENT_FRAME_COUNT } from './findSteadyTone';
import { GATE_LEVEL_DB, MIN_CONFIDENCE } from './limits';
import { createTimbre, measureHarmonics } from './timbre';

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
  /** Returns the tone of the last 370 ms, or null if there is no steady one. */
  getCurrentHz(): number | null;
  /** Returns the filtered level of the last frame in dBFS, from MIN_LEVEL_DB up. */
  getCurrentLevelDb(): number;
}

export const MIN_LEVEL_DB = -100;

const MIN_SAMPLE_RATE = 8000;
const MAX_SAMPLE_RATE = 192_000;
const GATE_POWER = 10 ** (GATE_LEVEL_DB / 10);

/** Analyses audio as it arrives. docs/pitch-detection.md describes the stages. */
export function createPitchTracker(sampleRate: number): PitchTracker {
  if (!(sampleRate >= MIN_SAMPLE_RATE && sampleRate <= MAX_SAMPLE_RATE)) {
    throw new RangeError(
      `sampleRate must be from ${MIN_SAMPLE_RATE} to ${MAX_SAMPLE_RATE}, received ${sampleRate}`,
    );
  }
  const estimateToneHz = createToneEstimator();
  const sampler = createSpectrumSampler(sampleRate);
  const tonesHz: number[] = [];
  let audibleFrameCount = 0;
  let currentPower = 0;

  const pushSamples = createFramer(sampleRate, sampler.inputLength, (frame) => {
    currentPower = frame.power;
    const isAudible = frame.power >= GATE_POWER;
    if (isAudible) audibleFrameCount++;
    const toneHz = isAudible ? estimateToneHz(frame) : 0;
    tonesHz.push(toneHz);
    sampler.addFrame(toneHz, frame.getInputHistory);
  });

  function getResult(): PitchResult {
    const resolveFundamentalHz = createFundamentalResolver(sampler.toneSpectra);
    const { frequencyHz, confidence } = findSteadyTone(tonesHz.map(resolveFundamentalHz));
    if (confidence < MIN_CONFIDENCE) {
      const isLoudEnough = audibleFrameCount > MIN_CONFIDENCE * tonesHz.length;
      return { detectedHz: null, confidence, failure: isLoudEnough ? 'unsteady' : 'tooQuiet' };
    }
    const measurements = sampler.toneSpectra.flatMap(({ spectrum, toneHz }) => {
      const fundamentalHz = resolveFundamentalHz(toneHz);
      return isSameTone(fundamentalHz, frequencyHz)
        ? [measureHarmonics(spectrum, fundamentalHz)]
        : [];
    });
    return { detectedHz: frequencyHz, confidence, harmonicAmplitudes: createTimbre(measurements) };
  }

  function getCurrentHz(): number | null {
    const resolveFundamentalHz = createFundamentalResolver(sampler.toneSpectra);
    const recentHz = tonesHz.slice(-SEGMENT_FRAME_COUNT).map(resolveFundamentalHz);
    const { frequencyHz, confidence } = findSteadyTone(recentHz);
    return confidence >= MIN_CONFIDENCE ? frequencyHz : null;
  }

  return {
    pushSamples,
    getResult,
    getCurrentHz,
    getCurrentLevelDb: () => Math.max(MIN_LEVEL_DB, 10 * Math.log10(currentPower)),
  };
}
