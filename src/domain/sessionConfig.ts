import type { BackingTrack } from './backingTrack';
import { getVoiceBreathPattern } from './breathing';
import { DEFAULT_NOTE, getBaseNote, getFrequencyHz, type Note } from './notes';
import type { CustomPreset, CustomSettings } from './presets';
import { SEQUENCES, type SequenceKey } from './sequences';
import type { Settings } from './settings';
import type { Output, SoundConfig } from './sound';
import type { VoiceNoteDraft } from './voiceNote';

export const SESSION_MODES = ['voice', 'sequence', 'custom'] as const;
export const SESSION_MINUTES_RANGE = { min: 5, max: 90, step: 1 } as const;

const DEFAULT_SESSION_MINUTES = 20;
const DEFAULT_BACKING_VOLUME = 50;
const JUST_HARMONY_RATIOS = [3 / 2, 5 / 4, 2];

export type SessionMode = (typeof SESSION_MODES)[number];

/** What a mode contributes to a session. */
export interface SessionPlan {
  mode: SessionMode;
  sequenceKey: SequenceKey | null;
  preset: Pick<CustomPreset, 'id' | 'name'> | null;
  baseNote: Note;
  sound: SoundConfig;
  plannedMinutes: number;
}

/** A plan with the choices of Session setup. Every mode plays from one. */
export interface SessionConfig extends SessionPlan {
  output: Output;
  vibration: boolean;
  startBell: boolean;
  endBell: boolean;
  backingTrack: BackingTrack | null;
  backingVolume: number;
}

export function getPlannedSec({ plannedMinutes }: SessionPlan): number {
  return plannedMinutes * 60;
}

function tuneSound(
  voiceNote: VoiceNoteDraft | null,
  untunedSound: Omit<SoundConfig, 'baseHz' | 'harmonicAmplitudes'>,
): Pick<SessionPlan, 'baseNote' | 'sound'> {
  const baseNote = getBaseNote(voiceNote ?? DEFAULT_NOTE);
  const harmonicAmplitudes = voiceNote?.harmonicAmplitudes ?? null;
  return {
    baseNote,
    sound: { ...untunedSound, baseHz: getFrequencyHz(baseNote), harmonicAmplitudes },
  };
}

export function createVoicePlan(voiceNote: VoiceNoteDraft): SessionPlan {
  return {
    mode: 'voice',
    sequenceKey: null,
    preset: null,
    plannedMinutes: DEFAULT_SESSION_MINUTES,
    ...tuneSound(voiceNote, {
      binauralBeatHz: 6,
      harmonyRatios: JUST_HARMONY_RATIOS,
      justTuning: true,
      mood: null,
      timbre: 'warm',
      noise: 'off',
      noiseLevel: 0,
      bowls: 40,
      gong: 0,
      voiceResonance: 60,
      breath: getVoiceBreathPattern(voiceNote),
      hasDecline: false,
    }),
  };
}

export function createSequencePlan(
  sequenceKey: SequenceKey,
  voiceNote: VoiceNoteDraft | null,
): SessionPlan {
  const { suggestedMinutes, ...layers } = SEQUENCES[sequenceKey];
  return {
    mode: 'sequence',
    sequenceKey,
    preset: null,
    plannedMinutes: suggestedMinutes,
    ...tuneSound(voiceNote, {
      ...layers,
      justTuning: true,
      mood: null,
      voiceResonance: 0,
      hasDecline: sequenceKey === 'sleep',
    }),
  };
}

export function createCustomPlan(
  customSettings: CustomSettings,
  preset: SessionPlan['preset'],
  voiceNote: VoiceNoteDraft | null,
): SessionPlan {
  return {
    mode: 'custom',
    sequenceKey: null,
    preset,
    plannedMinutes: DEFAULT_SESSION_MINUTES,
    ...tuneSound(voiceNote, {
      ...customSettings,
      harmonyRatios: JUST_HARMONY_RATIOS,
      hasDecline: false,
    }),
  };
}

/** Applies the user's defaults. `sleep` starts without the end bell, which would wake them. */
export function createSessionConfig(plan: SessionPlan, settings: Settings): SessionConfig {
  return {
    ...plan,
    output: settings.defaultOutput,
    vibration: settings.vibrationDefault,
    startBell: settings.startBellDefault,
    endBell: settings.endBellDefault && plan.sequenceKey !== 'sleep',
    backingTrack: null,
    backingVolume: DEFAULT_BACKING_VOLUME,
  };
}
