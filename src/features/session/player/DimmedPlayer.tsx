import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../../ui/tokens';

interface DimmedPlayerProps {
  onPress: () => void;
  children: ReactNode;
}

/** A black screen with a faint breathing visual. A tap anywhere brings the controls back. */
export function DimmedPlayer({ onPress, children }: DimmedPlayerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('session.player.undim')}
      onPress={onPress}
      style={styles.screen}
    >
      <StatusBar hidden />
      <View style={styles.visual}>{children}</View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', padding: spacing.xxl, backgroundColor: colors.black },
  visual: { flex: 1, opacity: 0.2 },
});
