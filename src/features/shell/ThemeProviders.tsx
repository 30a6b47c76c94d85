import { DarkTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useAtomValue } from 'jotai';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { DEFAULT_NOTE } from '../../domain/notes';
import { i18nAtom } from '../../state/i18n';
import { voiceNoteAtom } from '../../state/voiceNote';
import { FontScaleContext } from '../../ui/FontScaleContext';
import { PaletteContext } from '../../ui/PaletteContext';
import { NOTE_PALETTES } from '../../ui/palettes';
import { colors } from '../../ui/tokens';

/** Navigators paint this background during transitions. */
const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, card: colors.background },
};

/** Provides the language, the font scale and the colours that every screen needs. */
export function ThemeProviders({ children }: { children: ReactNode }): ReactElement {
  const i18n = useAtomValue(i18nAtom);
  const { noteName } = useAtomValue(voiceNoteAtom) ?? DEFAULT_NOTE;
  const { fontScale } = useWindowDimensions();
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider value={NAVIGATION_THEME}>
        <FontScaleContext value={fontScale}>
          <PaletteContext value={NOTE_PALETTES[noteName]}>
            <StatusBar style="light" />
            {children}
          </PaletteContext>
        </FontScaleContext>
      </ThemeProvider>
    </I18nextProvider>
  );
}
