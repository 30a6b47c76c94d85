import { getPitchClass, type NoteName } from '../domain/notes';
import type { SequenceKey } from '../domain/sequences';

export interface Palette {
  highlight: string;
  base: string;
  shadow: string;
  /** Number of lobes in the note visual's rings. */
  lobeCount: number;
}

function createPalette(
  noteName: NoteName,
  highlight: string,
  base: string,
  shadow: string,
): Palette {
  return { highlight, base, shadow, lobeCount: 5 + (getPitchClass(noteName) % 4) };
}

export const NOTE_PALETTES: Record<NoteName, Palette> = {
  C: createPalette('C', '#FFC9BD', '#F2786D', '#6B2340'),
  'C#': createPalette('C#', '#FFD3B8', '#F58F62', '#6E2C38'),
  D: createPalette('D', '#FFDFB3', '#F5A65B', '#6E3530'),
  'D#': createPalette('D#', '#FFE9B8', '#F0BE62', '#69402F'),
  E: createPalette('E', '#F8F1BC', '#D9CD6C', '#45502F'),
  F: createPalette('F', '#D3F5C9', '#84CF92', '#1B5148'),
  'F#': createPalette('F#', '#C4F5E4', '#5FCDB4', '#124B58'),
  G: createPalette('G', '#C4EEFA', '#5DBFE0', '#173F6E'),
  'G#': createPalette('G#', '#CCDFFF', '#74A3F5', '#26307F'),
  A: createPalette('A', '#DAD5FF', '#988CF5', '#35257D'),
  'A#': createPalette('A#', '#EBD2FF', '#BD87EE', '#4D2076'),
  B: createPalette('B', '#FFD0EA', '#E87FB8', '#641F5B'),
};

export const SEQUENCE_PALETTES: Record<SequenceKey, Palette> = {
  sleep: NOTE_PALETTES['G#'],
  focus: NOTE_PALETTES.G,
  deepMeditation: NOTE_PALETTES.A,
  grounding: NOTE_PALETTES['C#'],
  thirdEye: NOTE_PALETTES['A#'],
  lightActivation: NOTE_PALETTES['D#'],
  flow: NOTE_PALETTES['F#'],
  heartHarmony: NOTE_PALETTES.B,
};
