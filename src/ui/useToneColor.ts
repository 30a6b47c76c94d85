import { usePalette } from './PaletteContext';
import { colors } from './tokens';

export type Tone = 'default' | 'muted' | 'accent' | 'onAccent' | 'disabled' | 'destructive';

/** Returns the foreground colour of `tone` in the current palette. */
export function useToneColor(tone: Tone): string {
  const { highlight } = usePalette();
  return {
    default: colors.text,
    muted: colors.textMuted,
    accent: highlight,
    onAccent: colors.textOnAccent,
    disabled: colors.textDisabled,
    destructive: colors.destructive,
  }[tone];
}
