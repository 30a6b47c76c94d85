import type { TonePartial } from './loudness';

export type Samples = Float32Array<ArrayBuffer>;

export interface WavetableOptions {
  sampleRate: number;
  baseHz: number;
  /** Every partial's ratio is an integer multiple of this one. */
  rootRatio: number;
  /** Largest error of `baseHz` in the loop. The loop grows as it shrinks. */
  toleranceHz: number;
  partials: readonly TonePartial[];
  phaseOffsetRad?: number;
}

/** Spreads the phases of neighbouring harmonics, which keeps the peak low and the tone smooth. */
const GOLDEN_ANGLE_RAD = Math.PI * (3 - Math.sqrt(5));

/** Finds the shortest loop that holds a whole number of cycles within `toleranceHz`. */
function findLoopSize(
  sampleRate: number,
  frequencyHz: number,
  toleranceHz: number,
): { frameCount: number; cycleCount: number } {
  if (!(frequencyHz > 0 && frequencyHz < sampleRate)) {
    throw new RangeError(
      `frequencyHz must be between 0 and ${sampleRate}, received ${frequencyHz}`,
    );
  }
  for (let cycleCount = 1; ; cycleCount++) {
    const frameCount = Math.round((cycleCount * sampleRate) / frequencyHz);
    const errorHz = (cycleCount * sampleRate) / frameCount - frequencyHz;
    if (Math.abs(errorHz) <= toleranceHz) return { frameCount, cycleCount };
  }
}

/** Uses the recurrence sin(x + d) = 2 cos(d) sin(x) - sin(x - d): Math.sin is slow on Hermes. */
function addSine(samples: Samples, amplitude: number, phaseRad: number, stepRad: number): void {
  const coefficient = 2 * Math.cos(stepRad);
  let previous = amplitude * Math.sin(phaseRad - stepRad);
  let current = amplitude * Math.sin(phaseRad);
  for (let index = 0, { length } = samples; index < length; index++) {
    samples[index] = (samples[index] ?? 0) + current;
    const next = coefficient * current - previous;
    previous = current;
    current = next;
  }
}

/**
 * Renders a seamless loop of `partials`, usually a few thousand frames long. A partial's phase
 * depends only on its ratio, so loops with the same root stay in phase with each other.
 */
export function renderWavetable(options: WavetableOptions): Samples {
  const { sampleRate, baseHz, rootRatio, toleranceHz, partials, phaseOffsetRad = 0 } = options;
  const loop = findLoopSize(sampleRate, baseHz * rootRatio, toleranceHz * rootRatio);
  const samples = new Float32Array(loop.frameCount);
  for (const { ratio, amplitude } of partials) {
    const cycleCount = Math.round(ratio / rootRatio) * loop.cycleCount;
    const stepRad = (2 * Math.PI * cycleCount) / loop.frameCount;
    const isBelowNyquist = stepRad < Math.PI;
    const phaseRad = phaseOffsetRad + GOLDEN_ANGLE_RAD * ratio ** 2;
    if (isBelowNyquist) addSine(samples, amplitude, phaseRad, stepRad);
  }
  return samples;
}

export function scaleSamples(samples: Samples, gain: number): Samples {
  const scaledSamples = new Float32Array(samples.length);
  for (let index = 0, { length } = samples; index < length; index++) {
    scaledSamples[index] = (samples[index] ?? 0) * gain;
  }
  return scaledSamples;
}

/** Returns the two channels of a loop that sounds on one side only. */
export function panToSide(samples: Samples, side: 'left' | 'right'): Samples[] {
  const silence = new Float32Array(samples.length);
  return side === 'left' ? [samples, silence] : [silence, samples];
}
