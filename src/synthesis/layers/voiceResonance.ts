import { clampNumber, createRange } from '../../domain/math';
import type { SoundConfig } from '../../domain/sound';
import { MAX_HARMONIC_COUNT } from '../../domain/voiceNote';
import type { LayerGraph } from '../LayerGraph';
import { normalizePartials, type TonePartial } from '../loudness';
import { addBreathingEnvelope } from './breathingEnvelope';
import { addDrone } from './drone';

export type VoiceResonanceParams = Pick<SoundConfig, 'baseHz' | 'harmonicAmplitudes' | 'breath'> & {
  isStereo: boolean;
};

/** The first two formants of the vowel in "moon". */
const OO_FORMANTS = [
  { centerHz: 350, halfWidthHz: 110, gain: 2 },
  { centerHz: 650, halfWidthHz: 130, gain: 1 },
];

/** A quarter cycle against the other layers: shared partials then neither cancel nor reinforce. */
const QUADRATURE_RAD = Math.PI / 2;

const DRIFT_DEPTH = 0.35;

function getOoAmplitude(baseHz: number, harmonic: number): number {
  if (harmonic === 1) return 1;
  const formantGain = OO_FORMANTS.reduce(
    (sum, { centerHz, halfWidthHz, gain }) =>
      sum + gain / (1 + ((baseHz * harmonic - centerHz) / halfWidthHz) ** 2),
    0,
  );
  return formantGain / harmonic;
}

/**
 * Returns the hum's harmonics, fundamental first. The upper limit keeps the tone soft after a thin
 * microphone or a noisy room, and the lower limit gives a pure hum some overtones.
 */
export function getHumPartials(
  baseHz: number,
  harmonicAmplitudes: SoundConfig['harmonicAmplitudes'],
): TonePartial[] {
  return createRange(MAX_HARMONIC_COUNT).map((index) => {
    const harmonic = index + 1;
    const amplitude = harmonicAmplitudes
      ? (harmonicAmplitudes[index] ?? 0)
      : getOoAmplitude(baseHz, harmonic);
    const [minAmplitude, maxAmplitude] = [0.3 / harmonic ** 3, 3 / harmonic ** 1.5];
    return { ratio: harmonic, amplitude: clampNumber(amplitude, minAmplitude, maxAmplitude) };
  });
}

/** The hum's overtones. The base layer supplies the fundamental. */
export function buildVoiceResonance(graph: LayerGraph, params: VoiceResonanceParams): void {
  const { baseHz, harmonicAmplitudes, breath, isStereo } = params;
  const partials = normalizePartials(baseHz, getHumPartials(baseHz, harmonicAmplitudes).slice(1));
  addDrone(graph, addBreathingEnvelope(graph, breath), {
    baseHz,
    voices: [{ rootRatio: 1, partials, driftDepth: DRIFT_DEPTH }],
    isStereo,
    phaseOffsetRad: QUADRATURE_RAD,
  });
}
