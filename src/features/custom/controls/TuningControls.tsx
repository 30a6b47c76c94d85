import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BINAURAL_BEAT_RANGE } from '../../../domain/presets';
import { RowCard } from '../../../ui/layout/Card';
import { Section } from '../../../ui/layout/Section';
import { SliderRow } from '../../../ui/rows/SliderRow';
import { SwitchRow } from '../../../ui/rows/SwitchRow';
import type { ControlProps } from './ControlProps';

export const TuningControls = memo(function TuningControls({
  justTuning,
  binauralBeatHz,
  onChange,
}: ControlProps<'justTuning' | 'binauralBeatHz'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('custom.tuning.title')}>
      <RowCard>
        <SwitchRow
          title={t('custom.tuning.just.title')}
          detail={t('custom.tuning.just.detail')}
          value={justTuning}
          onChange={(isOn) => onChange({ justTuning: isOn })}
        />
        <SliderRow
          label={t('custom.tuning.beat.title')}
          detail={t('custom.tuning.beat.detail')}
          value={binauralBeatHz}
          valueText={t('common.shortFrequency', { value: binauralBeatHz })}
          range={BINAURAL_BEAT_RANGE}
          onChange={(beatHz) => onChange({ binauralBeatHz: beatHz })}
        />
      </RowCard>
    </Section>
  );
});
