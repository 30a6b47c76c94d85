import Car from 'lucide-react-native/icons/car';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../ui/layout/Card';
import { Row } from '../../ui/rows/Row';

const ADVICE = [
  { key: 'volume', icon: Volume2 },
  { key: 'driving', icon: Car },
  { key: 'medical', icon: HeartPulse },
] as const;

export function SafetyCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <RowCard>
      {ADVICE.map(({ key, icon }) => (
        <Row
          key={key}
          icon={icon}
          title={t(`onboarding.safety.${key}.title`)}
          detail={t(`onboarding.safety.${key}.detail`)}
        />
      ))}
    </RowCard>
  );
}
