import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { usePalette } from '../../ui/PaletteContext';
import { Text } from '../../ui/Text';
import { applyOpacity, colors, spacing } from '../../ui/tokens';

const MARKER_SIZE = 24;
const SELECTION_OPACITY = 0.12;

interface TrackTextsProps {
  title: string;
  detail: string;
}

/** Muted text would have too little contrast on the selected fill. */
function TrackTexts({
  title,
  detail,
  isSelected,
}: TrackTextsProps & { isSelected?: boolean }): ReactElement {
  return (
    <View style={styles.texts}>
      <Text variant="bodyMedium" numberOfLines={2}>
        {title}
      </Text>
      <Text variant="caption" tone={isSelected ? 'accent' : 'muted'}>
        {detail}
      </Text>
    </View>
  );
}

interface TrackOptionProps extends TrackTextsProps {
  isSelected: boolean;
  onSelect: () => void;
  /** A button beside the option. It is a sibling, so that a screen reader can reach it. */
  action?: ReactNode;
}

export function TrackOption({
  isSelected,
  onSelect,
  action,
  ...texts
}: TrackOptionProps): ReactElement {
  const { base } = usePalette();
  const selectedStyle = { backgroundColor: applyOpacity(base, SELECTION_OPACITY) };
  return (
    <View style={[styles.row, isSelected && selectedStyle]}>
      <Pressable
        role="radio"
        aria-label={texts.title}
        aria-checked={isSelected}
        accessibilityHint={texts.detail}
        onPress={onSelect}
        style={({ pressed }) => [styles.option, pressed && styles.pressed]}
      >
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          size={MARKER_SIZE}
          tone={isSelected ? 'accent' : 'disabled'}
        />
        <TrackTexts {...texts} isSelected={isSelected} />
      </Pressable>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

/** The placeholder row of a track whose file is being copied. */
export function PendingTrackOption(texts: TrackTextsProps): ReactElement {
  const { highlight } = usePalette();
  return (
    <View aria-live="polite" style={styles.row}>
      <View style={styles.option}>
        <ActivityIndicator aria-hidden color={highlight} style={styles.spinner} />
        <TrackTexts {...texts} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.md,
  },
  pressed: { backgroundColor: colors.surface },
  texts: { flex: 1 },
  action: { marginRight: spacing.xs },
  spinner: { width: MARKER_SIZE },
});
