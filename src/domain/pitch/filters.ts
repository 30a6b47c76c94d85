/* eslint-disable @typescript-eslint/no-non-null-assertion -- `?? 0` slows a per-sample loop by 50% on Hermes. */

/** Filters `samples` in place and keeps its state between calls. */
export type Filter = (samples: Float64Array) => void;

/** Returns a second-order Butterworth filter (Audio EQ Cookbook, transposed direct form II). */
export function createButterworthFilter(
  type: 'lowPass' | 'highPass',
  cutoffHz: number,
  sampleRate: number,
): Filter {
  const omega = (2 * Math.PI * cutoffHz) / sampleRate;
  const cosine = Math.cos(omega);
  const a0 = 1 + Math.sin(omega) * Math.SQRT1_2;
  const middle = (type === 'lowPass' ? 1 - cosine : -1 - cosine) / a0;
  const coefficients = {
    b0: Math.abs(middle) / 2,
    b1: middle,
    a1: (-2 * cosine) / a0,
    a2: (2 - a0) / a0,
  };
  const state = { z1: 0, z2: 0 };

  return (samples) => {
    // Hermes keeps local variables in registers, and captured ones on the heap.
    const { b0, b1, a1, a2 } = coefficients;
    let { z1, z2 } = state;
    const { length } = samples;
    for (let index = 0; index < length; index++) {
      const input = samples[index]!;
      const output = b0 * input + z1;
      z1 = b1 * input - a1 * output + z2;
      z2 = b0 * input - a2 * output;
      samples[index] = output;
    }
    state.z1 = z1;
    state.z2 = z2;
  };
}

/** Fills `output` with the means of consecutive blocks of `factor` samples of `input`. */
export function decimateSamples(input: Float32Array, factor: number, output: Float64Array): void {
  const { length } = output;
  let inputIndex = 0;
  for (let outputIndex = 0; outputIndex < length; outputIndex++) {
    let sum = 0;
    for (const end = inputIndex + factor; inputIndex < end; inputIndex++) sum += input[inputIndex]!;
    // Only a finite sum passes. NaN or Infinity would stay in a filter's state forever.
    output[outputIndex] = sum - sum === 0 ? sum / factor : 0;
  }
}

export function getMeanSquare(samples: Float32Array | Float64Array): number {
  const { length } = samples;
  let sum = 0;
  for (let index = 0; index < length; index++) {
    const sample = samples[index]!;
    sum += sample * sample;
  }
  return sum / length;
}
