import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';
import { spacing } from '../tokens';

interface SectionProps {
  title: string;
  /** An explanation below the content. */
  caption?: string;
  children: ReactNode;
}

export function Section({ title, caption, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="label" tone="muted" style={styles.inset}>
        {title}
      </Text>
      {children}
      {caption !== undefined && (
        <Text variant="caption" tone="muted" style={styles.inset}>
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.sm },
  inset: { marginHorizontal: spacing.xs },
});
