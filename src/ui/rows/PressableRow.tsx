import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type Role } from 'react-native';

import { colors } from '../tokens';
import { Row, type RowProps } from './Row';

export interface PressableRowProps extends RowProps {
  onPress: () => void;
  role?: Extract<Role, 'button' | 'switch' | 'radio'>;
  isChecked?: boolean;
  /** Spoken after the title, for what `children` shows. */
  valueText?: string;
}

export function PressableRow({
  onPress,
  role = 'button',
  isChecked,
  valueText,
  ...rowProps
}: PressableRowProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={valueText === undefined ? rowProps.title : `${rowProps.title}, ${valueText}`}
      aria-checked={isChecked}
      accessibilityHint={rowProps.detail}
      onPress={() => onPress()}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <Row {...rowProps} />
    </Pressable>
  );
}

const styles = StyleSheet.create({ pressed: { backgroundColor: colors.surface } });
