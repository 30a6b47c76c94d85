import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MOODS, TIMBRES } from '../../../domain/sound';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl';
import { Section } from '../../../ui/layout/Section';
import type { ControlProps } from './ControlProps';

export const CharacterControls = memo(function CharacterControls({
  mood,
  timbre,
  onChange,
}: ControlProps<'mood' | 'timbre'>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('custom.mood.title')} caption={t(`custom.mood.details.${mood}`)}>
        <SegmentedControl
          label={t('custom.mood.title')}
          options={MOODS.map((value) => ({ value, label: t(`custom.mood.names.${value}`) }))}
          value={mood}
          onChange={(value) => onChange({ mood: value })}
        />
      </Section>
      <Section title={t('custom.timbre.title')} caption={t(`custom.timbre.details.${timbre}`)}>
        <SegmentedControl
          label={t('custom.timbre.title')}
          options={TIMBRES.map((value) => ({ value, label: t(`custom.timbre.names.${value}`) }))}
          value={timbre}
          onChange={(value) => onChange({ timbre: value })}
        />
      </Section>
    </>
  );
});
