import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Backdrop } from '../artwork/Backdrop';
import { VerticalGradient } from '../artwork/VerticalGradient';
import { useIsLargeText } from '../FontScaleContext';
import { PaletteContext, usePalette } from '../PaletteContext';
import type { Palette } from '../palettes';
import { colors, sizes, spacing } from '../tokens';

interface ScreenProps {
  /** Defaults to the palette of the user's note. */
  palette?: Palette;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** The actions. They stay within thumb reach, and scroll with the content when text is large. */
  footer?: ReactNode;
  /** Set when the child is a list that scrolls itself; give it `screenStyles.content`. */
  hasOwnScrolling?: boolean;
  children: ReactNode;
}

export function Screen({
  palette,
  header,
  footer,
  hasOwnScrolling = false,
  children,
}: ScreenProps): ReactElement {
  const inheritedPalette = usePalette();
  const insets = useSafeAreaInsets();
  const isInTabs = use(BottomTabBarHeightContext) !== undefined;
  const isFooterScrolling = useIsLargeText() && !hasOwnScrolling;
  const safeAreaStyle = {
    paddingTop: Math.max(insets.top, spacing.md) + spacing.sm,
    paddingBottom: isInTabs ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <PaletteContext value={palette ?? inheritedPalette}>
      <View style={[styles.screen, safeAreaStyle]}>
        <Backdrop />
        {header && <View style={[styles.column, styles.header]}>{header}</View>}
        {hasOwnScrolling ? (
          <View style={styles.body}>{children}</View>
        ) : (
          <ScrollView
            style={styles.body}
            contentContainerStyle={screenStyles.content}
            alwaysBounceVertical={false}
            indicatorStyle="white"
            // Touches in a Sheet pass through here, and would otherwise only close the keyboard.
            keyboardShouldPersistTaps="handled"
          >
            {children}
            {isFooterScrolling && footer}
          </ScrollView>
        )}
        {footer && !isFooterScrolling && (
          <View style={[styles.column, styles.footer]}>
            <VerticalGradient
              topColor={colors.background}
              topOpacity={0}
              bottomColor={colors.background}
              style={styles.footerFade}
            />
            {footer}
          </View>
        )}
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.screen,
  },
  header: { paddingBottom: spacing.md },
  body: { flex: 1 },
  footer: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
  footerFade: { top: -spacing.md, left: 0, right: 0, height: spacing.md },
});

export const screenStyles = StyleSheet.create({
  content: { ...styles.column, flexGrow: 1, gap: spacing.md, paddingBottom: spacing.md },
});
