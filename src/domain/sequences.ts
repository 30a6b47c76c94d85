import type { SoundConfig } from './sound';

export const SEQUENCE_KEYS = [
  'sleep',
  'focus',
  'deepMeditation',
  'grounding',
  'thirdEye',
  'lightActivation',
  'flow',
  'heartHarmony',
] as const;

export type SequenceKey = (typeof SEQUENCE_KEYS)[number];

/** Built-in content. A sequence's key also selects its translated name and its artwork. */
export interface Sequence extends Pick<
  SoundConfig,
  | 'breath'
  | 'binauralBeatHz'
  | 'timbre'
  | 'noise'
  | 'noiseLevel'
  | 'bowls'
  | 'gong'
  | 'harmonyRatios'
> {
  suggestedMinutes: number;
}

export const SEQUENCES: Record<SequenceKey, Sequence> = {
  sleep: {
    suggestedMinutes: 45,
    breath: { inhale: 4, hold1: 2, exhale: 8, hold2: 0 },
    binauralBeatHz: 2,
    timbre: 'warm',
    noise: 'brown',
    noiseLevel: 40,
    bowls: 15,
    gong: 0,
    harmonyRatios: [3 / 2, 2],
  },
  focus: {
    suggestedMinutes: 25,
    breath: { inhale: 4, hold1: 4, exhale: 4, hold2: 4 },
    binauralBeatHz: 14,
    timbre: 'pure',
    noise: 'pink',
    noiseLevel: 30,
    bowls: 0,
    gong: 0,
    harmonyRatios: [3 / 2, 2, 3],
  },
  deepMeditation: {
    suggestedMinutes: 30,
    breath: { inhale: 5, hold1: 2, exhale: 7, hold2: 2 },
    binauralBeatHz: 5,
    timbre: 'warm',
    noise: 'off',
    noiseLevel: 0,
    bowls: 55,
    gong: 35,
    harmonyRatios: [3 / 2, 2, 5 / 2],
  },
  grounding: {
    suggestedMinutes: 15,
    breath: { inhale: 4, hold1: 2, exhale: 6, hold2: 0 },
    binauralBeatHz: 7,
    timbre: 'warm',
    noise: 'brown',
    noiseLevel: 25,
    bowls: 30,
    gong: 60,
    harmonyRatios: [3 / 2, 3],
  },
  thirdEye: {
    suggestedMinutes: 20,
    breath: { inhale: 5, hold1: 5, exhale: 5, hold2: 0 },
    binauralBeatHz: 6,
    timbre: 'pure',
    noise: 'off',
    noiseLevel: 0,
    bowls: 75,
    gong: 10,
    harmonyRatios: [2, 3, 4],
  },
  lightActivation: {
    suggestedMinutes: 10,
    breath: { inhale: 4, hold1: 1, exhale: 4, hold2: 0 },
    binauralBeatHz: 18,
    timbre: 'bright',
    noise: 'white',
    noiseLevel: 8,
    bowls: 50,
    gong: 20,
    harmonyRatios: [2, 5 / 2, 3, 4],
  },
  flow: {
    suggestedMinutes: 30,
    breath: { inhale: 4, hold1: 0, exhale: 6, hold2: 0 },
    binauralBeatHz: 10,
    timbre: 'warm',
    noise: 'pink',
    noiseLevel: 35,
    bowls: 25,
    gong: 0,
    harmonyRatios: [3 / 2, 5 / 2, 3],
  },
  heartHarmony: {
    suggestedMinutes: 15,
    breath: { inhale: 5, hold1: 0, exhale: 5, hold2: 0 },
    binauralBeatHz: 8,
    timbre: 'warm',
    noise: 'off',
    noiseLevel: 0,
    bowls: 45,
    gong: 15,
    harmonyRatios: [5 / 4, 3 / 2, 2],
  },
};
