import { z } from 'zod';

import {
  findNearestNote,
  getFrequencyHz,
  getSemitoneFromA4,
  MAX_OCTAVE,
  MIN_OCTAVE,
  NOTE_NAMES,
  type Note,
} from './notes';

export const MAX_HARMONIC_COUNT = 12;

export const voiceNoteSchema = z.object({
  id: z.string(),
  source: z.enum(['recorded', 'manual']),
  noteName: z.enum(NOTE_NAMES),
  octave: z.int().min(MIN_OCTAVE).max(MAX_OCTAVE),
  semitoneFromA4: z.int(),
  frequencyHz: z.number().positive(),
  detectedHz: z.number().positive().nullable(),
  confidence: z.number().min(0).max(1).nullable(),
  harmonicAmplitudes: z.array(z.number().min(0).max(1)).max(MAX_HARMONIC_COUNT).nullable(),
  createdAt: z.iso.datetime(),
});

export type VoiceNote = z.infer<typeof voiceNoteSchema>;

/** A voice note before it is stored. */
export type VoiceNoteDraft = Omit<VoiceNote, 'id' | 'createdAt'>;

export interface HumAnalysis {
  detectedHz: number;
  confidence: number;
  /** Relative amplitudes from 0 to 1, fundamental first. */
  harmonicAmplitudes: number[];
}

export function createManualVoiceNote(note: Note): VoiceNoteDraft {
  return {
    source: 'manual',
    noteName: note.noteName,
    octave: note.octave,
    semitoneFromA4: getSemitoneFromA4(note),
    frequencyHz: getFrequencyHz(note),
    detectedHz: null,
    confidence: null,
    harmonicAmplitudes: null,
  };
}

export function createRecordedVoiceNote(analysis: HumAnalysis): VoiceNoteDraft {
  const { detectedHz, confidence, harmonicAmplitudes } = analysis;
  return {
    ...createManualVoiceNote(findNearestNote(detectedHz)),
    source: 'recorded',
    detectedHz,
    confidence,
    harmonicAmplitudes,
  };
}
