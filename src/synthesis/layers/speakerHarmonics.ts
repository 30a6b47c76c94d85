import { createRange } from '../../domain/math';
import type { SoundConfig, Timbre } from '../../domain/sound';
import type { LayerGraph } from '../LayerGraph';
import { normalizePartials, type TonePartial } from '../loudness';
import { addBreathingEnvelope } from './breathingEnvelope';
import { addDrone } from './drone';

type Chord = Pick<SoundConfig, 'baseHz' | 'harmonyRatios' | 'timbre'>;

export type SpeakerHarmonicsParams = Chord & Pick<SoundConfig, 'breath'>;

/** A phone's speaker reproduces little below this frequency. */
export const SPEAKER_CUTOFF_HZ = 400;
const MAX_HARMONIC_HZ = 1200;

const SPECTRUM_PEAK_HZ: Record<Timbre, number> = { pure: 560, warm: 600, bright: 720 };
const SPECTRUM_WIDTH_OCTAVES = 0.55;
/** Equally strong neighbouring harmonics of a low note would buzz. */
const OUT_OF_CHORD_GAIN = 0.3;
const VOICE_COUNT = 3;
const DRIFT_DEPTH = 0.35;

function isOctaveOf(harmonic: number, ratio: number): boolean {
  return Number.isInteger(Math.log2(harmonic / ratio));
}

/**
 * Returns every overtone of `baseHz` from 400 to 1,200 Hz, at unit power. The ear infers the
 * fundamental from consecutive harmonics even when the speaker cannot play it.
 */
export function getSpeakerPartials({ baseHz, harmonyRatios, timbre }: Chord): TonePartial[] {
  const partials = createRange(Math.floor(MAX_HARMONIC_HZ / baseHz) + 1)
    .filter((harmonic) => harmonic > 1 && harmonic * baseHz >= SPEAKER_CUTOFF_HZ)
    .map((harmonic) => {
      const distanceOctaves = Math.log2((harmonic * baseHz) / SPECTRUM_PEAK_HZ[timbre]);
      const amplitude = Math.exp(-0.5 * (distanceOctaves / SPECTRUM_WIDTH_OCTAVES) ** 2);
      const isInChord = [1, ...harmonyRatios].some((ratio) => isOctaveOf(harmonic, ratio));
      return { ratio: harmonic, amplitude: amplitude * (isInChord ? 1 : OUT_OF_CHORD_GAIN) };
    });
  return normalizePartials(baseHz, partials);
}

/** Interleaves the harmonics into voices that drift separately, so that the colour keeps changing. */
export function buildSpeakerHarmonics(graph: LayerGraph, params: SpeakerHarmonicsParams): void {
  const partials = getSpeakerPartials(params);
  const voices = createRange(VOICE_COUNT).map((voiceIndex) => ({
    rootRatio: 1,
    driftDepth: DRIFT_DEPTH,
    partials: partials.filter((_, index) => index % VOICE_COUNT === voiceIndex),
  }));
  const destination = addBreathingEnvelope(graph, params.breath);
  addDrone(graph, destination, { baseHz: params.baseHz, voices, isStereo: false });
}
