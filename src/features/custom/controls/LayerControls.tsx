import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LEVEL_RANGE } from '../../../domain/sound';
import { RowCard } from '../../../ui/layout/Card';
import { Section } from '../../../ui/layout/Section';
import { SliderRow } from '../../../ui/rows/SliderRow';
import type { ControlProps } from './ControlProps';

const LAYERS = ['bowls', 'gong', 'voiceResonance'] as const;

export const LayerControls = memo(function LayerControls({
  onChange,
  ...levels
}: ControlProps<(typeof LAYERS)[number]>): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('custom.layers.title')}>
      <RowCard>
        {LAYERS.map((layer) => (
          <SliderRow
            key={layer}
            label={t(`custom.layers.${layer}.title`)}
            detail={t(`custom.layers.${layer}.detail`)}
            value={levels[layer]}
            range={LEVEL_RANGE}
            onChange={(level) => onChange({ [layer]: level })}
          />
        ))}
      </RowCard>
    </Section>
  );
});
