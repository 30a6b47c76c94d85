import { createContext, use } from 'react';

import { DEFAULT_NOTE } from '../domain/notes';
import { NOTE_PALETTES, type Palette } from './palettes';

/** The root provides the palette of the user's note; a screen can provide its own. */
export const PaletteContext = createContext<Palette>(NOTE_PALETTES[DEFAULT_NOTE.noteName]);

export function usePalette(): Palette {
  return use(PaletteContext);
}
