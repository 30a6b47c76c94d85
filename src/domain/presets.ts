import { z } from 'zod';

import { breathPatternSchema } from './breathing';
import { levelSchema, MOODS, NOISE_TYPES, TIMBRES } from './sound';

export const BINAURAL_BEAT_RANGE = { min: 1, max: 30, step: 0.5 } as const;
export const MAX_PRESET_NAME_LENGTH = 40;

export const customSettingsSchema = z.object({
  mood: z.enum(MOODS),
  timbre: z.enum(TIMBRES),
  noise: z.enum(NOISE_TYPES),
  noiseLevel: levelSchema,
  justTuning: z.boolean(),
  bowls: levelSchema,
  gong: levelSchema,
  voiceResonance: levelSchema,
  binauralBeatHz: z.number().min(BINAURAL_BEAT_RANGE.min).max(BINAURAL_BEAT_RANGE.max),
  breath: breathPatternSchema,
});

/** The length limit counts code points, so a character outside the BMP counts once. */
export const presetNameSchema = z
  .string()
  .trim()
  .normalize()
  .min(1)
  .refine((name) => Array.from(name).length <= MAX_PRESET_NAME_LENGTH);

export const customPresetSchema = customSettingsSchema.extend({
  id: z.string(),
  name: presetNameSchema,
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export type CustomSettings = z.infer<typeof customSettingsSchema>;
export type CustomPreset = z.infer<typeof customPresetSchema>;

export const DEFAULT_CUSTOM_SETTINGS: CustomSettings = {
  mood: 'calm',
  timbre: 'warm',
  noise: 'off',
  noiseLevel: 30,
  justTuning: true,
  bowls: 60,
  gong: 25,
  voiceResonance: 45,
  binauralBeatHz: 6,
  breath: { inhale: 4, hold1: 2, exhale: 6, hold2: 0 },
};
