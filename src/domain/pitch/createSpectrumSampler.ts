import { createSpectrumAnalyzer } from './createSpectrumAnalyzer';
import { isAlias } from './isAlias';
import { findMainsHarmonicsHz, isMainsTone } from './mainsHum';
import { convertCentsToRatio, isWithinRatio, sumValues } from './pitchMath';
import type { Spectrum } from './spectrum';
import { measureSubharmonics } from './subharmonics';

/** The frames that together span a spectrum's window. */
const WINDOW_FRAME_COUNT = 6;

/** Frames between two spectra of one tone: 0.6 s. */
const SPECTRUM_INTERVAL = 52;

/** The first spectra of a tone follow sooner, so that noise in one cannot set the live octave. */
const INITIAL_SPECTRUM_COUNT = 4;
const INITIAL_INTERVAL = 12;

/** Wider than vibrato, and far narrower than the step between two harmonics. */
const SAME_TONE_RATIO = convertCentsToRatio(150);

/** The spectrum of a moment in which a tone was held. */
export interface ToneSpectrum {
  spectrum: Spectrum;
  toneHz: number;
  frameIndex: number;
  /** The tone is mains hum or an alias. */
  isInterference: boolean;
  subharmonicShares: number[];
}

export interface SpectrumSampler {
  inputLength: number;
  /** Oldest first. It grows as frames are added. */
  toneSpectra: readonly ToneSpectrum[];
  /** `toneHz` is 0 for an unvoiced frame. `getInput` returns the last `inputLength` samples. */
  addFrame(toneHz: number, getInput: () => Float32Array): void;
}

export function isSameTone(firstHz: number, secondHz: number): boolean {
  return isWithinRatio(firstHz, secondHz, SAME_TONE_RATIO);
}

export function createSpectrumSampler(sampleRate: number): SpectrumSampler {
  const analyzer = createSpectrumAnalyzer(sampleRate);
  const toneSpectra: ToneSpectrum[] = [];
  let heldTonesHz: number[] = [];
  let frameIndex = 0;

  function isSpectrumDue(toneHz: number): boolean {
    const matching = toneSpectra.filter((other) => isSameTone(other.toneHz, toneHz));
    const interval =
      matching.length < INITIAL_SPECTRUM_COUNT ? INITIAL_INTERVAL : SPECTRUM_INTERVAL;
    return frameIndex - (matching[matching.length - 1]?.frameIndex ?? -Infinity) >= interval;
  }

  function addSpectrum(toneHz: number, input: Float32Array): void {
    const spectrum = analyzer.computeSpectrum(input);
    const mainsHarmonicsHz = findMainsHarmonicsHz(spectrum);
    toneSpectra.push({
      spectrum,
      toneHz,
      frameIndex,
      isInterference: isMainsTone(spectrum, toneHz, mainsHarmonicsHz) || isAlias(spectrum, toneHz),
      subharmonicShares: measureSubharmonics(spectrum, toneHz, mainsHarmonicsHz),
    });
  }

  return {
    inputLength: analyzer.inputLength,
    toneSpectra,
    addFrame(toneHz, getInput) {
      frameIndex++;
      if (!isSameTone(toneHz, heldTonesHz[0] ?? toneHz)) heldTonesHz = [];
      if (toneHz > 0) heldTonesHz.push(toneHz);
      if (heldTonesHz.length < WINDOW_FRAME_COUNT) return;
      const meanToneHz = sumValues(heldTonesHz) / WINDOW_FRAME_COUNT;
      heldTonesHz = [];
      if (isSpectrumDue(meanToneHz)) addSpectrum(meanToneHz, getInput());
    },
  };
}
