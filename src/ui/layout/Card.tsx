import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii } from '../tokens';

interface CardProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ style, children }: CardProps): ReactElement {
  return <View style={[styles.card, style]}>{children}</View>;
}

/** A Card with a divider between its children. */
export function RowCard({ style, children }: CardProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={style}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  divider: { height: 1, backgroundColor: colors.border },
});
