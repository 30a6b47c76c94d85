import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../FontScaleContext';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { sizes, spacing } from '../tokens';

export interface RowProps {
  icon?: LucideIcon;
  title: string;
  detail?: string;
  isDestructive?: boolean;
  /** Content at the end of the row. */
  children?: ReactNode;
}

/** A row of a Card. With large text, `icon` is hidden and `children` can wrap below the title. */
export function Row({
  icon,
  title,
  detail,
  isDestructive = false,
  children,
}: RowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View
      style={[
        styles.row,
        detail !== undefined && styles.detailRow,
        isLargeText && styles.wrappingRow,
      ]}
    >
      {icon && !isLargeText && <Icon icon={icon} tone={isDestructive ? 'destructive' : 'accent'} />}
      <View style={isLargeText ? styles.wrappingTexts : styles.texts}>
        <Text
          variant={detail === undefined ? 'body' : 'bodyMedium'}
          tone={isDestructive ? 'destructive' : 'default'}
        >
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  detailRow: { paddingVertical: spacing.md },
  wrappingRow: { flexWrap: 'wrap', rowGap: spacing.xs, paddingVertical: spacing.md },
  texts: { flex: 1 },
  wrappingTexts: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
});
