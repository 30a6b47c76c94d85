import { createSpectrumAnalyzer } from './createSpectrumAnalyzer';
import { findMainsHarmonicsHz, isMainsTone } from './mainsHum';
import { convertCentsToRatio, isWithinRatio, sumValues } from './pitchMath';
import type { Spectrum } from './spectrum';
import { measureSubharmonics } from './subharmonics';

/** The frames that together span a spectrum's window. */
const WINDOW_FRAME_COUNT = 6;

/** Frames between two spectra of one tone: 0.6 s. */
const SPECTRUM_INTERVAL = 52;

/** Wider than vibrato, and far narrower than the step between two harmonics. */
const SAME_TONE_RATIO = convertCentsToRatio(150);

/** The spectrum of a moment in which a tone was held. */
export interface ToneSpectrum {
  spectrum: Spectrum;
  toneHz: number;
  frameIndex: number;
  isMainsHum: boolean;
  subharmonicShares: number[];
}

export interface SpectrumSampler {
  inputLength: number;
  /** Oldest first. It grows as frames are added. */
  toneSpectra: readonly ToneSpectrum[];
  /** Call it once per frame with the last `inputLength` samples. `toneHz` is 0 if unvoiced. */
  addFrame(toneHz: number, input: Float32Array): void;
}

export function isSameTone(firstHz: number, secondHz: number): boolean {
  return isWithinRatio(firstHz, secondHz, SAME_TONE_RATIO);
}

export function createSpectrumSampler(sampleRate: number): SpectrumSampler {
  const analyzer = createSpectrumAnalyzer(sampleRate);
  const toneSpectra: ToneSpectrum[] = [];
  let heldTonesHz: number[] = [];
  let frameIndex = 0;

  function hasRecentSpectrum(toneHz: number): boolean {
    return toneSpectra.some(
      (other) =>
        frameIndex - other.frameIndex < SPECTRUM_INTERVAL && isSameTone(other.toneHz, toneHz),
    );
  }

  function addSpectrum(toneHz: number, input: Float32Array): void {
    const spectrum = analyzer.computeSpectrum(input);
    const mainsHarmonicsHz = findMainsHarmonicsHz(spectrum);
    toneSpectra.push({
      spectrum,
      toneHz,
      frameIndex,
      isMainsHum: isMainsTone(spectrum, toneHz, mainsHarmonicsHz),
      subharmonicShares: measureSubharmonics(spectrum, toneHz, mainsHarmonicsHz),
    });
  }

  return {
    inputLength: analyzer.inputLength,
    toneSpectra,
    addFrame(toneHz, input) {
      frameIndex++;
      if (!isSameTone(toneHz, heldTonesHz[0] ?? toneHz)) heldTonesHz = [];
      if (toneHz > 0) heldTonesHz.push(toneHz);
      if (heldTonesHz.length < WINDOW_FRAME_COUNT) return;
      const meanToneHz = sumValues(heldTonesHz) / WINDOW_FRAME_COUNT;
      heldTonesHz = [];
      if (!hasRecentSpectrum(meanToneHz)) addSpectrum(meanToneHz, input);
    },
  };
}
