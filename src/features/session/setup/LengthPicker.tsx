import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SESSION_MINUTES_RANGE } from '../../../domain/sessionConfig';
import { Slider } from '../../../ui/controls/Slider';
import { Stepper } from '../../../ui/controls/Stepper';
import { Card } from '../../../ui/layout/Card';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';

interface LengthPickerProps {
  minutes: number;
  onChange: (minutes: number) => void;
}

export function LengthPicker({ minutes, onChange }: LengthPickerProps): ReactElement {
  const { t } = useTranslation();
  const adjustableProps = {
    value: minutes,
    valueText: t('common.minutes', { count: minutes }),
    range: SESSION_MINUTES_RANGE,
    onChange,
  };
  return (
    <Card style={styles.card}>
      <Stepper label={t('session.setup.length')} {...adjustableProps}>
        <View style={styles.value}>
          <Text variant="title">{minutes}</Text>
          <Text tone="muted">{t('session.setup.minuteUnit')}</Text>
        </View>
      </Stepper>
      <Slider label={t('session.setup.lengthSlider')} {...adjustableProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  value: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
});
