import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Text } from '../Text';
import { opacities, sizes, spacing } from '../tokens';

/** A minor action as small accent text, with a full-size touch target. */
export function TextLink({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.link, pressed && styles.pressed]}
    >
      <Text variant="captionMedium" tone="accent" align="center">
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.lg },
  pressed: { opacity: opacities.pressed },
});
