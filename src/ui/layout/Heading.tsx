import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';
import { spacing } from '../tokens';

interface HeadingProps {
  title: string;
  subtitle?: string;
  variant?: 'title' | 'headline';
}

/** A centred title with one explanatory sentence. */
export function Heading({ title, subtitle, variant = 'title' }: HeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant={variant} align="center">
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text tone="muted" align="center">
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { width: '100%', maxWidth: 340, alignSelf: 'center', gap: spacing.xs },
});
