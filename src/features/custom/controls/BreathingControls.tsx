import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BREATH_PHASE_NAMES, BREATH_PHASE_RANGE } from '../../../domain/breathing';
import { Stepper } from '../../../ui/controls/Stepper';
import { useIsLargeText } from '../../../ui/FontScaleContext';
import { RowCard } from '../../../ui/layout/Card';
import { Section } from '../../../ui/layout/Section';
import { Row } from '../../../ui/rows/Row';
import { Text } from '../../../ui/Text';
import { BreathPlot } from './BreathPlot';
import type { ControlProps } from './ControlProps';

export const BreathingControls = memo(function BreathingControls({
  breath,
  onChange,
}: ControlProps<'breath'>): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Section title={t('custom.breathing.title')}>
      <RowCard>
        <BreathPlot pattern={breath} />
        {BREATH_PHASE_NAMES.map((name) => (
          <Row key={name} title={t(`custom.breathing.phases.${name}`)}>
            <View style={isLargeText ? styles.wideStepper : styles.stepper}>
              <Stepper
                label={t(`custom.breathing.phases.${name}`)}
                value={breath[name]}
                valueText={t('common.seconds', { count: breath[name] })}
                range={BREATH_PHASE_RANGE}
                onChange={(durationSec) => onChange({ breath: { ...breath, [name]: durationSec } })}
              >
                <Text variant="bodyMedium">
                  {t('common.shortSeconds', { value: breath[name] })}
                </Text>
              </Stepper>
            </View>
          </Row>
        ))}
      </RowCard>
    </Section>
  );
});

const styles = StyleSheet.create({ stepper: { width: 152 }, wideStepper: { width: '100%' } });
