import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type Role } from 'react-native';

import { colors } from '../tokens';
import { Row, type RowProps } from './Row';

export interface PressableRowProps extends RowProps {
  onPress: () => void;
  role?: Extract<Role, 'button' | 'switch' | 'radio'>;
  isChecked?: boolean;
  /** Spoken after the title and the detail, for what `children` shows. */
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
      aria-label={[rowProps.title, rowProps.detail, valueText].filter(Boolean).join(', ')}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <Row {...rowProps} />
    </Pressable>
  );
}

const styles = StyleSheet.create({ pressed: { backgroundColor: colors.surface } });
