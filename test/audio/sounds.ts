import { getBaseNote, getFrequencyHz, type Note, NOTE_NAMES } from '../../src/domain/notes';
import { SEQUENCE_KEYS, type SequenceKey } from '../../src/domain/sequences';
import { createSequencePlan, createVoicePlan } from '../../src/domain/sessionConfig';
import type { SoundConfig } from '../../src/domain/sound';
import { createManualVoiceNote } from '../../src/domain/voiceNote';

export const LOWEST_NOTE: Note = { noteName: 'C#', octave: 2 };
export const HIGHEST_NOTE: Note = { noteName: 'B', octave: 3 };

/** Every note that a session can be based on, from C♯2 to B3. */
export const BASE_NOTES: Note[] = [2, 3]
  .flatMap((octave) => NOTE_NAMES.map((noteName) => ({ noteName, octave })))
  .filter((note) => getFrequencyHz(getBaseNote(note)) === getFrequencyHz(note));

export const PROGRAM_NAMES = [...SEQUENCE_KEYS, 'voice'] as const;

export function getProgramSound(programName: SequenceKey | 'voice', note: Note): SoundConfig {
  const voiceNote = createManualVoiceNote(note);
  return programName === 'voice'
    ? createVoicePlan(voiceNote).sound
    : createSequencePlan(programName, voiceNote).sound;
}

/** Custom mode with every level at 100, and the mood and timbre that have the most partials. */
export function getFullSound(note: Note): SoundConfig {
  return {
    ...getProgramSound('voice', note),
    mood: 'uplifting',
    timbre: 'bright',
    noise: 'pink',
    noiseLevel: 100,
    bowls: 100,
    gong: 100,
    voiceResonance: 100,
  };
}

export const UNGUIDED_BREATH = { inhale: 0, hold1: 0, exhale: 0, hold2: 0 };

/** Every sustained tone and nothing else, so that there is no energy at high frequencies. */
export function getTonalSound(note: Note): SoundConfig {
  return { ...getProgramSound('voice', note), bowls: 0 };
}

export function formatNote({ noteName, octave }: Note) {
  return `${noteName}${octave}`;
}
