import type { TFunction } from 'i18next';

import { BREATH_PHASE_NAMES, type BreathPattern } from '../domain/breathing';
import { getFrequencyHz, type Note, type NoteName } from '../domain/notes';
import type { SequenceKey } from '../domain/sequences';
import type { SessionMode } from '../domain/sessionConfig';

export interface Formatters {
  /** "152.7 Hz" */
  formatHz: (frequencyHz: number) => string;
  /** "D♯" */
  formatNoteName: (noteName: NoteName) => string;
  /** "D♯3" */
  formatNote: (note: Note) => string;
  /** "D♯3 · 152.7 Hz" */
  formatNoteWithHz: (note: Note) => string;
  /** "4-2-6-0" */
  formatBreath: (pattern: BreathPattern) => string;
  /** `presetName` is null unless a saved preset was played. */
  formatSessionName: (
    mode: SessionMode,
    sequenceKey: SequenceKey | null,
    presetName: string | null,
  ) => string;
}

/** "5:00", "90:00" */
export function formatClock(totalSec: number): string {
  const wholeSec = Math.floor(totalSec);
  return `${Math.floor(wholeSec / 60)}:${String(wholeSec % 60).padStart(2, '0')}`;
}

export function createFormatters(t: TFunction): Formatters {
  const formatNumber = (value: number): string => t('common.number', { value });
  const formatHz = (value: number): string => t('common.frequency', { value });
  const formatNoteName = (noteName: NoteName): string => t(`common.noteNames.${noteName}`);
  const formatNote = (note: Note): string => `${formatNoteName(note.noteName)}${note.octave}`;
  return {
    formatHz,
    formatNoteName,
    formatNote,
    formatNoteWithHz: (note) => `${formatNote(note)} · ${formatHz(getFrequencyHz(note))}`,
    formatBreath: (pattern) =>
      BREATH_PHASE_NAMES.map((name) => formatNumber(pattern[name])).join('-'),
    formatSessionName: (mode, sequenceKey, presetName) => {
      if (sequenceKey) return t(`sequences.items.${sequenceKey}.name`);
      return presetName ?? t(mode === 'voice' ? 'voice.title' : 'custom.sessionName');
    },
  };
}
