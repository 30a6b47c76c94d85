import type { SessionPlan } from '../../domain/sessionConfig';
import { NOTE_PALETTES, SEQUENCE_PALETTES, type Palette } from '../../ui/palettes';

export function getSessionPalette({ sequenceKey, baseNote }: SessionPlan): Palette {
  return sequenceKey ? SEQUENCE_PALETTES[sequenceKey] : NOTE_PALETTES[baseNote.noteName];
}
