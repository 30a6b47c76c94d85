import Headphones from 'lucide-react-native/icons/headphones';
import Speaker from 'lucide-react-native/icons/speaker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Output } from '../../domain/sound';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';

interface OutputControlProps {
  value: Output;
  onChange: (output: Output) => void;
}

export function OutputControl({ value, onChange }: OutputControlProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('session.output')}
      options={[
        { value: 'headphones', label: t('session.outputs.headphones'), icon: Headphones },
        { value: 'speaker', label: t('session.outputs.speaker'), icon: Speaker },
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
