import Vibrate from 'lucide-react-native/icons/vibrate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../state/services';
import { SwitchRow } from '../../ui/rows/SwitchRow';

interface VibrationSwitchProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** Turning it on plays a sample pulse, which reveals a system setting that blocks vibration. */
export function VibrationSwitch({ value, onChange }: VibrationSwitchProps): ReactElement {
  const { t } = useTranslation();
  const { vibrator } = useServices();

  function changeVibration(isOn: boolean): void {
    if (isOn) vibrator.playPulses(1);
    onChange(isOn);
  }

  return (
    <SwitchRow
      icon={Vibrate}
      title={t('session.vibration')}
      value={value}
      onChange={changeVibration}
    />
  );
}
