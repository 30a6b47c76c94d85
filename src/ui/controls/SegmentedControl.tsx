import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../FontScaleContext';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { colors, sizes, spacing } from '../tokens';
import { useSelectedStyle } from '../useSelectedStyle';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

interface SegmentedControlProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const isLargeText = useIsLargeText();
  const selectedStyle = useSelectedStyle();

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'default' : 'muted';
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, isLargeText && styles.wrappingTarget]}
          >
            {({ pressed }) => (
              <View
                style={[
                  styles.segment,
                  isLargeText && styles.wrappingSegment,
                  pressed && styles.pressed,
                  isSelected && selectedStyle,
                ]}
              >
                {option.icon && <Icon icon={option.icon} size={18} tone={tone} />}
                <Text variant="option" tone={tone} align="center">
                  {option.label}
                </Text>
              </View>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    borderRadius: 25,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  target: { flexGrow: 1, flexBasis: 0, minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  wrappingTarget: { flexBasis: 'auto', minWidth: sizes.touchTarget },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  wrappingSegment: { paddingHorizontal: spacing.md },
  pressed: { backgroundColor: colors.surfacePressed },
});
