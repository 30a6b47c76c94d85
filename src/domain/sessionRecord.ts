import { z } from 'zod';

import { SEQUENCE_KEYS } from './sequences';
import { SESSION_MINUTES_RANGE, SESSION_MODES } from './sessionConfig';
import { levelSchema, OUTPUTS } from './sound';

export const SESSION_STATES = ['ready', 'playing', 'paused', 'finished', 'stopped'] as const;
export type SessionState = (typeof SESSION_STATES)[number];

export const sessionRecordSchema = z.object({
  id: z.string(),
  mode: z.enum(SESSION_MODES),
  sequenceKey: z.enum(SEQUENCE_KEYS).nullable(),
  presetId: z.string().nullable(),
  /** The name shown when the session ran. It outlives a deleted preset. */
  displayName: z.string(),
  /** Null after "Delete voice data". */
  baseHz: z.number().positive().nullable(),
  plannedMinutes: z.int().min(SESSION_MINUTES_RANGE.min).max(SESSION_MINUTES_RANGE.max),
  playedSeconds: z.int().min(0),
  output: z.enum(OUTPUTS),
  vibration: z.boolean(),
  startBell: z.boolean(),
  endBell: z.boolean(),
  backingTrackId: z.string().nullable(),
  backingVolume: levelSchema,
  state: z.enum(SESSION_STATES),
  countedAsFree: z.boolean(),
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime().nullable(),
});

export type SessionRecord = z.infer<typeof sessionRecordSchema>;

export function isTerminalState(state: SessionState): boolean {
  return state === 'finished' || state === 'stopped';
}
