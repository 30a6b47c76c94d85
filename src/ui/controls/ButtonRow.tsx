import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../FontScaleContext';
import { spacing } from '../tokens';

/** Lays buttons out in equal columns, or stacks them for large text. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  if (useIsLargeText()) return <View style={styles.stack}>{children}</View>;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={styles.column}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1, justifyContent: 'center' },
});
