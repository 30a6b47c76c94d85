/* eslint-disable @typescript-eslint/no-non-null-assertion -- `?? 0` slows a per-sample loop by 50% on Hermes. */

import FFT from 'fft.js';

import { decimateSamples } from './filters';
import type { Spectrum } from './spectrum';

/** 85 to 128 ms, which resolves the harmonics of the lowest note. */
const FFT_LENGTH = 1024;
const MAX_SPECTRUM_RATE_HZ = 12_000;

export interface SpectrumAnalyzer {
  inputLength: number;
  /** `input` has `inputLength` samples. */
  computeSpectrum(input: Float32Array): Spectrum;
}

export function createSpectrumAnalyzer(inputRate: number): SpectrumAnalyzer {
  const factor = Math.ceil(inputRate / MAX_SPECTRUM_RATE_HZ);
  const fft = new FFT(FFT_LENGTH);
  const hannWindow = new Float64Array(FFT_LENGTH).map(
    (_, index) => Math.sin((Math.PI * index) / FFT_LENGTH) ** 2,
  );
  const samples = new Float64Array(FFT_LENGTH);
  const complexBins = new Float64Array(2 * FFT_LENGTH);

  return {
    inputLength: FFT_LENGTH * factor,
    computeSpectrum(input) {
      decimateSamples(input, factor, samples);
      applyWindow(samples, hannWindow);
      fft.realTransform(complexBins, samples);
      return { powers: getBinPowers(complexBins), binHz: inputRate / factor / FFT_LENGTH };
    },
  };
}

function applyWindow(samples: Float64Array, weights: Float64Array): void {
  const { length } = samples;
  for (let index = 0; index < length; index++) samples[index]! *= weights[index]!;
}

/** `complexBins` interleaves real and imaginary parts. Its upper half mirrors the lower. */
function getBinPowers(complexBins: Float64Array): Float64Array {
  const binCount = FFT_LENGTH / 2;
  const powers = new Float64Array(binCount);
  for (let bin = 0; bin < binCount; bin++) {
    const real = complexBins[2 * bin]!;
    const imaginary = complexBins[2 * bin + 1]!;
    powers[bin] = real * real + imaginary * imaginary;
  }
  return powers;
}
