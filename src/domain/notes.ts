import { clampNumber } from './math';

/** Frequency of A4. Every tone in the app derives from it. */
const REFERENCE_HZ = 432;

// prettier-ignore
export const NOTE_NAMES = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'] as const;
export const OCTAVES = [2, 3, 4, 5] as const;
export const MIN_OCTAVE = 2;
export const MAX_OCTAVE = 5;

export type NoteName = (typeof NOTE_NAMES)[number];

export interface Note {
  noteName: NoteName;
  octave: number;
}

/** The note of a session when no voice note is stored. */
export const DEFAULT_NOTE: Note = { noteName: 'A', octave: 3 };

const SEMITONES_PER_OCTAVE = 12;
const SEMITONES_FROM_C0_TO_A4 = 57;
const MIN_BASE_HZ = 65;
const MAX_BASE_OCTAVE = 3;

/** Returns 0 for C to 11 for B. */
export function getPitchClass(noteName: NoteName): number {
  return NOTE_NAMES.indexOf(noteName);
}

/** Returns the name of `pitchClass` modulo 12. */
export function getNoteName(pitchClass: number): NoteName {
  const noteName = NOTE_NAMES.at(pitchClass % SEMITONES_PER_OCTAVE);
  if (!noteName) throw new RangeError(`pitchClass must be finite, received ${pitchClass}`);
  return noteName;
}

export function getSemitoneFromA4({ noteName, octave }: Note): number {
  return octave * SEMITONES_PER_OCTAVE + getPitchClass(noteName) - SEMITONES_FROM_C0_TO_A4;
}

export function getFrequencyHz(note: Note): number {
  return REFERENCE_HZ * 2 ** (getSemitoneFromA4(note) / SEMITONES_PER_OCTAVE);
}

/** Returns the note nearest to `frequencyHz`, transposed into octaves 2 to 5. */
export function findNearestNote(frequencyHz: number): Note {
  const semitoneFromA4 = Math.round(SEMITONES_PER_OCTAVE * Math.log2(frequencyHz / REFERENCE_HZ));
  const semitoneFromC0 = semitoneFromA4 + SEMITONES_FROM_C0_TO_A4;
  const octave = Math.floor(semitoneFromC0 / SEMITONES_PER_OCTAVE);
  return {
    noteName: getNoteName(semitoneFromC0),
    octave: clampNumber(octave, MIN_OCTAVE, MAX_OCTAVE),
  };
}

/** Transposes `note` into the range of a session's base tone, C♯2 to B3. */
export function getBaseNote(note: Note): Note {
  const isInRange = note.octave <= MAX_BASE_OCTAVE && getFrequencyHz(note) >= MIN_BASE_HZ;
  return { noteName: note.noteName, octave: isInRange ? note.octave : MAX_BASE_OCTAVE };
}
