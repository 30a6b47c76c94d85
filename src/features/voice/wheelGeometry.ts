import { getNoteName, getPitchClass, NOTE_NAMES, type NoteName } from '../../domain/notes';
import { getPolarPoint, type Point } from '../../ui/artwork/svgPath';

const RADIANS_PER_NOTE = (2 * Math.PI) / NOTE_NAMES.length;

/** Returns the position of `noteName` relative to the wheel's centre. C is at the top. */
export function getNotePosition(noteName: NoteName, radius: number): Point {
  return getPolarPoint(radius, getPitchClass(noteName) * RADIANS_PER_NOTE);
}

/** Returns the note in the direction of a point relative to the wheel's centre. */
export function findNoteAtPosition([x, y]: Point): NoteName {
  return getNoteName(Math.round(Math.atan2(x, -y) / RADIANS_PER_NOTE));
}
