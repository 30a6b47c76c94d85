import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '../Text';
import { sizes, spacing } from '../tokens';

/** Below this width, the longest title does not fit beside its button at full size. */
const NARROW_WIDTH = 350;

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  /** An IconButton beside the title. */
  action?: ReactNode;
}

/** The large title that starts a tab's content. */
export function TabHeader({ title, subtitle, action }: TabHeaderProps): ReactElement {
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  return (
    <View>
      <View style={styles.row}>
        <Text role="heading" variant={isNarrow ? 'compactTitle' : 'title'} style={styles.title}>
          {title}
        </Text>
        {action}
      </View>
      {subtitle !== undefined && <Text tone="muted">{subtitle}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flex: 1 },
});
