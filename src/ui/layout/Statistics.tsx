import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../FontScaleContext';
import { Text } from '../Text';
import { spacing } from '../tokens';

interface StatisticsProps {
  entries: { value: string; label: string }[];
}

/** Figures with their captions, side by side. Place it in a Card. */
export function Statistics({ entries }: StatisticsProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.statistics, !isLargeText && styles.row]}>
      {entries.map(({ value, label }) => (
        <View key={label} accessible style={!isLargeText && styles.column}>
          <Text variant="figure" align="center">
            {value}
          </Text>
          <Text variant="caption" tone="muted" align="center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  statistics: { gap: spacing.sm, paddingVertical: spacing.lg, paddingHorizontal: spacing.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
