import { z } from 'zod';

import type { BreathPattern } from './breathing';

export const MOODS = ['calm', 'uplifting', 'deep'] as const;
export const TIMBRES = ['pure', 'warm', 'bright'] as const;
export const NOISE_TYPES = ['off', 'white', 'pink', 'brown'] as const;
export const OUTPUTS = ['headphones', 'speaker'] as const;

export type Mood = (typeof MOODS)[number];
export type Timbre = (typeof TIMBRES)[number];
export type NoiseType = (typeof NOISE_TYPES)[number];
export type Output = (typeof OUTPUTS)[number];

/** Range of every layer level and volume. */
export const LEVEL_RANGE = { min: 0, max: 100, step: 1 } as const;
export const levelSchema = z.int().min(LEVEL_RANGE.min).max(LEVEL_RANGE.max);

/** Everything that determines how a session sounds, apart from its length and output. */
export interface SoundConfig {
  baseHz: number;
  binauralBeatHz: number;
  /** Just intervals over `baseHz`; rounded to equal temperament when `justTuning` is false. */
  harmonyRatios: readonly number[];
  justTuning: boolean;
  /** Null outside Custom mode. */
  mood: Mood | null;
  timbre: Timbre;
  noise: NoiseType;
  noiseLevel: number;
  bowls: number;
  gong: number;
  voiceResonance: number;
  /** The hum's relative harmonic amplitudes, fundamental first. Null without a recording. */
  harmonicAmplitudes: readonly number[] | null;
  breath: BreathPattern;
  /** Whether the last third declines by 12 dB and has no strikes. */
  hasDecline: boolean;
}
