import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Slider, type SliderProps } from '../controls/Slider';
import { Text } from '../Text';
import { spacing } from '../tokens';

interface SliderRowProps extends SliderProps {
  detail?: string;
}

/** A Card row with a label, its value, an explanation and a full-width slider. */
export function SliderRow({ detail, ...sliderProps }: SliderRowProps): ReactElement {
  const { label, value, valueText } = sliderProps;
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.heading}>
        <Text variant="bodyMedium" style={styles.label}>
          {label}
        </Text>
        <Text tone="muted" style={styles.value}>
          {valueText ?? value}
        </Text>
      </View>
      {detail !== undefined && (
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      )}
      <Slider {...sliderProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  label: { flexShrink: 1 },
  value: { fontVariant: ['tabular-nums'] },
});
