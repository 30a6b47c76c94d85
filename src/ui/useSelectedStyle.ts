import type { ViewStyle } from 'react-native';

import { usePalette } from './PaletteContext';
import { applyOpacity, opacities } from './tokens';

/** Returns the fill and border of a selected option in the current palette. */
export function useSelectedStyle(): ViewStyle {
  const { base, highlight } = usePalette();
  return {
    backgroundColor: applyOpacity(base, opacities.selection),
    borderColor: applyOpacity(highlight, 0.35),
  };
}
