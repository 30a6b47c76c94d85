import { z } from 'zod';

import { levelSchema, OUTPUTS } from './sound';

export const LANGUAGES = ['en', 'pl'] as const;
export type Language = (typeof LANGUAGES)[number];

/** A missing or invalid field falls back to its default and affects no other field. */
export const settingsSchema = z.object({
  /** Null follows the system language. */
  language: z.enum(LANGUAGES).nullable().catch(null),
  safetyAcknowledged: z.boolean().catch(false),
  defaultOutput: z.enum(OUTPUTS).catch('headphones'),
  vibrationDefault: z.boolean().catch(false),
  startBellDefault: z.boolean().catch(true),
  endBellDefault: z.boolean().catch(true),
  headphoneTestPassedAt: z.iso.datetime().nullable().catch(null),
  masterVolume: levelSchema.catch(70),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
