import fc from 'fast-check';

import {
  findNearestNote,
  getBaseNote,
  getFrequencyHz,
  getNoteName,
  getSemitoneFromA4,
  NOTE_NAMES,
  OCTAVES,
} from './notes';

const arbitraryNote = fc.record({
  noteName: fc.constantFrom(...NOTE_NAMES),
  octave: fc.constantFrom(...OCTAVES),
});

test.each([
  ['A', 4, 0, 432],
  ['A', 3, -12, 216],
  ['D#', 3, -18, 152.74],
  ['C', 2, -33, 64.22],
] as const)('%s%i is %i semitones from A4, at %f Hz', (noteName, octave, semitone, expectedHz) => {
  expect(getSemitoneFromA4({ noteName, octave })).toBe(semitone);
  expect(getFrequencyHz({ noteName, octave })).toBeCloseTo(expectedHz, 2);
});

test('a frequency within 49 cents of a note maps to that note', () => {
  fc.assert(
    fc.property(arbitraryNote, fc.integer({ min: -49, max: 49 }), (note, cents) => {
      expect(findNearestNote(getFrequencyHz(note) * 2 ** (cents / 1200))).toEqual(note);
    }),
    { seed: 1 },
  );
});

test('a detected C6 becomes C5', () => {
  expect(findNearestNote(1000)).toEqual({ noteName: 'C', octave: 5 });
});

test('every base note keeps its name and lies between 65 and 260 Hz', () => {
  fc.assert(
    fc.property(arbitraryNote, (note) => {
      const baseNote = getBaseNote(note);
      expect(baseNote.noteName).toBe(note.noteName);
      expect(getFrequencyHz(baseNote)).toBeGreaterThanOrEqual(65);
      expect(getFrequencyHz(baseNote)).toBeLessThanOrEqual(260);
    }),
    { seed: 1 },
  );
});

test.each([
  ['C', 2, 3],
  ['C#', 2, 2],
  ['B', 3, 3],
  ['A', 5, 3],
] as const)('the base of %s%i is in octave %i', (noteName, octave, expectedOctave) => {
  expect(getBaseNote({ noteName, octave }).octave).toBe(expectedOctave);
});

test('a negative pitch class wraps around', () => {
  expect(getNoteName(-1)).toBe('B');
});
