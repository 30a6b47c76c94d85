import type { LayerGraph } from '../LayerGraph';
import { normalizePartials } from '../loudness';
import { panToSide, renderWavetable, type Samples } from '../wavetable';

export interface BaseParams {
  baseHz: number;
  /** Null centres the base tone, without a binaural beat. */
  binauralBeatHz: number | null;
}

/** Keeps the difference of the two tones, the binaural beat, well within 0.05 Hz. */
const TUNING_TOLERANCE_HZ = 0.01;

function renderSine({ sampleRate }: LayerGraph, frequencyHz: number): Samples {
  return renderWavetable({
    sampleRate,
    baseHz: frequencyHz,
    rootRatio: 1,
    toleranceHz: TUNING_TOLERANCE_HZ,
    partials: normalizePartials(frequencyHz, [{ ratio: 1, amplitude: 1 }]),
  });
}

/** The only layer that sustains `baseHz`: in the right ear, another would beat acoustically. */
export function buildBase(graph: LayerGraph, { baseHz, binauralBeatHz }: BaseParams): void {
  const baseSamples = renderSine(graph, baseHz);
  if (binauralBeatHz === null) {
    graph.addLoop(graph.output, [baseSamples]);
    return;
  }
  graph.addLoop(graph.output, panToSide(baseSamples, 'left'));
  graph.addLoop(graph.output, panToSide(renderSine(graph, baseHz + binauralBeatHz), 'right'));
}
