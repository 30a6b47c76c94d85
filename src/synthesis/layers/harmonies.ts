import type { Mood, SoundConfig, Timbre } from '../../domain/sound';
import type { LayerGraph } from '../LayerGraph';
import { getNormalizingGain, scalePartials } from '../loudness';
import { addBreathingEnvelope } from './breathingEnvelope';
import { addDrone, type DroneVoice } from './drone';

type Chord = Pick<SoundConfig, 'baseHz' | 'harmonyRatios' | 'justTuning' | 'mood' | 'timbre'>;

export type HarmoniesParams = Chord & Pick<SoundConfig, 'breath'> & { isStereo: boolean };

/** Amplitudes of the harmonics, fundamental first. */
const TIMBRE_SPECTRA: Record<Timbre, number[]> = {
  pure: [1, 0.07, 0.02],
  warm: [1, 0.38, 0.18, 0.08, 0.035],
  bright: [1, 0.55, 0.4, 0.28, 0.19, 0.12, 0.07],
};

/** Pairs of a just ratio and the amplitude of its note. */
// prettier-ignore
const MOOD_BALANCES: Record<Mood, [number, number][]> = {
  calm: [[3 / 2, 1], [2, 0.85], [5 / 4, 0.35]],
  uplifting: [[5 / 4, 1], [2, 0.9], [3 / 2, 0.45], [5 / 2, 0.6], [4, 0.45]],
  deep: [[3 / 2, 1], [2, 0.35], [5 / 4, 0.2]],
};

/** Partials fall by a further 12 dB per octave above these, so that high notes are never harsh. */
const ROLL_OFF_HZ = 1800;
const DEEP_ROLL_OFF_HZ = 500;

/** A note's level moves by 7 dB, and its overtones by 19 dB on a slower period. */
const FUNDAMENTAL_DRIFT_DEPTH = 0.4;
const OVERTONE_DRIFT_DEPTH = 0.8;

function roundToEqualTemperament(ratio: number): number {
  return 2 ** (Math.round(12 * Math.log2(ratio)) / 12);
}

function getBalance({ mood, harmonyRatios }: Chord): [number, number][] {
  return mood ? MOOD_BALANCES[mood] : harmonyRatios.map((ratio) => [ratio, ratio ** -0.6]);
}

/** Returns two voices per note, its fundamental and its overtones. Together they have unit power. */
export function getHarmonyVoices(chord: Chord): DroneVoice[] {
  const { baseHz, justTuning, mood, timbre } = chord;
  const rollOffHz = mood === 'deep' ? DEEP_ROLL_OFF_HZ : ROLL_OFF_HZ;
  const notes = getBalance(chord).map(([justRatio, noteAmplitude]) => {
    const rootRatio = justTuning ? justRatio : roundToEqualTemperament(justRatio);
    const partials = TIMBRE_SPECTRA[timbre].map((amplitude, index) => {
      const ratio = rootRatio * (index + 1);
      const rollOffGain = 1 / (1 + ((baseHz * ratio) / rollOffHz) ** 2);
      return { ratio, amplitude: noteAmplitude * amplitude * rollOffGain };
    });
    return { rootRatio, partials };
  });
  const voices = [
    ...notes.map(({ rootRatio, partials }) => ({
      rootRatio,
      partials: partials.slice(0, 1),
      driftDepth: FUNDAMENTAL_DRIFT_DEPTH,
    })),
    ...notes.map(({ rootRatio, partials }) => ({
      rootRatio,
      partials: partials.slice(1),
      driftDepth: OVERTONE_DRIFT_DEPTH,
    })),
  ];
  const gain = getNormalizingGain(
    baseHz,
    voices.flatMap((voice) => voice.partials),
  );
  return voices.map((voice) => ({ ...voice, partials: scalePartials(voice.partials, gain) }));
}

export function buildHarmonies(graph: LayerGraph, params: HarmoniesParams): void {
  const { baseHz, breath, isStereo } = params;
  const voices = getHarmonyVoices(params);
  addDrone(graph, addBreathingEnvelope(graph, breath), { baseHz, voices, isStereo });
}
