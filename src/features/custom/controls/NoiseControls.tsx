import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LEVEL_RANGE, NOISE_TYPES } from '../../../domain/sound';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl';
import { Card } from '../../../ui/layout/Card';
import { Section } from '../../../ui/layout/Section';
import { SliderRow } from '../../../ui/rows/SliderRow';
import type { ControlProps } from './ControlProps';

export const NoiseControls = memo(function NoiseControls({
  noise,
  noiseLevel,
  onChange,
}: ControlProps<'noise' | 'noiseLevel'>): ReactElement {
  const { t } = useTranslation();
  const detail = t(`custom.noise.details.${noise}`);
  return (
    <Section title={t('custom.noise.title')} caption={noise === 'off' ? detail : undefined}>
      <SegmentedControl
        label={t('custom.noise.title')}
        options={NOISE_TYPES.map((value) => ({ value, label: t(`custom.noise.names.${value}`) }))}
        value={noise}
        onChange={(value) => onChange({ noise: value })}
      />
      {noise !== 'off' && (
        <Card>
          <SliderRow
            label={t('custom.noise.level')}
            detail={detail}
            value={noiseLevel}
            range={LEVEL_RANGE}
            onChange={(level) => onChange({ noiseLevel: level })}
          />
        </Card>
      )}
    </Section>
  );
});
