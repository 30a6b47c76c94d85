import { z } from 'zod';

import { clampNumber } from './math';
import { getFrequencyHz, type Note } from './notes';

export const BREATH_PHASE_NAMES = ['inhale', 'hold1', 'exhale', 'hold2'] as const;
export const BREATH_PHASE_RANGE = { min: 0, max: 12, step: 0.5 } as const;

const phaseSecSchema = z
  .number()
  .min(BREATH_PHASE_RANGE.min)
  .max(BREATH_PHASE_RANGE.max)
  .multipleOf(BREATH_PHASE_RANGE.step);

/** Validates a pattern that the user entered. Voice-mode patterns have finer fractions. */
export const breathPatternSchema = z.object({
  inhale: phaseSecSchema,
  hold1: phaseSecSchema,
  exhale: phaseSecSchema,
  hold2: phaseSecSchema,
});

/** Duration of each phase in seconds. */
export type BreathPattern = z.infer<typeof breathPatternSchema>;
export type BreathPhaseName = (typeof BREATH_PHASE_NAMES)[number];

export interface BreathingPhase {
  name: BreathPhaseName;
  /** Session time at which the phase started. It identifies the phase within a session. */
  startSec: number;
  durationSec: number;
}

// The functions marked 'worklet' also run on the UI thread, where they drive the breathing visual.

export function getCycleSec({ inhale, hold1, exhale, hold2 }: BreathPattern): number {
  'worklet';
  return inhale + hold1 + exhale + hold2;
}

export function hasBreathingGuide({ inhale, exhale }: BreathPattern): boolean {
  'worklet';
  return inhale > 0 && exhale > 0;
}

/** Returns the phase at `elapsedSec`, or null when `pattern` has no guide. Skips 0 s phases. */
export function getBreathingPhase(
  pattern: BreathPattern,
  elapsedSec: number,
): BreathingPhase | null {
  'worklet';
  if (!hasBreathingGuide(pattern)) return null;
  const cycleSec = getCycleSec(pattern);
  let startSec = Math.floor(elapsedSec / cycleSec) * cycleSec;
  let phase: BreathingPhase = { name: 'inhale', startSec, durationSec: pattern.inhale };
  for (const name of BREATH_PHASE_NAMES) {
    const durationSec = pattern[name];
    if (durationSec > 0 && startSec <= elapsedSec) phase = { name, startSec, durationSec };
    startSec += durationSec;
  }
  return phase;
}

/** Returns the breath level `offsetSec` into `phase`, from 0 to 1 with sine easing. */
function getPhaseLevel({ name, durationSec }: BreathingPhase, offsetSec: number): number {
  'worklet';
  const easedProgress = (1 - Math.cos(Math.PI * Math.min(1, offsetSec / durationSec))) / 2;
  switch (name) {
    case 'inhale':
      return easedProgress;
    case 'hold1':
      return 1;
    case 'exhale':
      return 1 - easedProgress;
    case 'hold2':
      return 0;
  }
}

/** Returns the breath level at `elapsedSec`: 0 exhaled, 1 inhaled, and 0.5 without a guide. */
export function getBreathLevel(pattern: BreathPattern, elapsedSec: number): number {
  'worklet';
  const phase = getBreathingPhase(pattern, elapsedSec);
  return phase ? getPhaseLevel(phase, elapsedSec - phase.startSec) : 0.5;
}

/** Returns the voice-mode cycle: 16 s for C down to 8 s for B, in any octave. */
export function getVoiceCycleSec({ noteName }: Note): number {
  return clampNumber(Math.round(2000 / getFrequencyHz({ noteName, octave: 3 })), 8, 16);
}

/** Splits the voice-mode cycle 40/10/50/0. */
export function getVoiceBreathPattern(note: Note): BreathPattern {
  const cycleSec = getVoiceCycleSec(note);
  return { inhale: (cycleSec * 4) / 10, hold1: cycleSec / 10, exhale: cycleSec / 2, hold2: 0 };
}
