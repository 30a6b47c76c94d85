import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../tokens';
import { getAdjustableProps, stepValue, type AdjustableProps } from './adjustable';
import { IconButton } from './IconButton';

interface StepperProps extends AdjustableProps {
  /** The value as it is displayed between the buttons. */
  children: ReactNode;
}

export function Stepper({ children, ...props }: StepperProps): ReactElement {
  const { t } = useTranslation();
  const { label, value, range, onChange } = props;
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={t('common.decrease', { label })}
        isDisabled={value <= range.min}
        onPress={() => onChange(stepValue(value, -1, range))}
      />
      <View {...getAdjustableProps(props)} style={styles.value}>
        {children}
      </View>
      <IconButton
        icon={Plus}
        label={t('common.increase', { label })}
        isDisabled={value >= range.max}
        onPress={() => onChange(stepValue(value, 1, range))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { flex: 1, alignItems: 'center' },
});
