import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Bell from 'lucide-react-native/icons/bell';
import Vibrate from 'lucide-react-native/icons/vibrate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../state/services';
import { settingsAtom } from '../../state/settings';
import { useUpdateSettings } from '../../state/useUpdateSettings';
import { RowCard } from '../../ui/layout/Card';
import { LinkRow } from '../../ui/rows/LinkRow';
import { SwitchRow } from '../../ui/rows/SwitchRow';
import { OutputRow } from './OutputRow';

export function SessionDefaultsCard(): ReactElement {
  const { t } = useTranslation();
  const { vibrator } = useServices();
  const settings = useAtomValue(settingsAtom);
  const updateSettings = useUpdateSettings();

  function setVibration(vibrationDefault: boolean): void {
    // The sample pulse reveals a system setting that blocks vibration.
    if (vibrationDefault) vibrator.playPulses(1);
    updateSettings({ vibrationDefault });
  }

  return (
    <RowCard>
      <OutputRow
        value={settings.defaultOutput}
        onChange={(defaultOutput) => updateSettings({ defaultOutput })}
      />
      <SwitchRow
        icon={Vibrate}
        title={t('session.vibration')}
        value={settings.vibrationDefault}
        onChange={setVibration}
      />
      <SwitchRow
        icon={Bell}
        title={t('session.startBell')}
        value={settings.startBellDefault}
        onChange={(startBellDefault) => updateSettings({ startBellDefault })}
      />
      <SwitchRow
        icon={Bell}
        title={t('session.endBell')}
        value={settings.endBellDefault}
        onChange={(endBellDefault) => updateSettings({ endBellDefault })}
      />
      <LinkRow
        icon={AudioWaveform}
        title={t('session.headphoneTest.title')}
        valueText={settings.headphoneTestPassedAt ? t('settings.headphoneTestPassed') : undefined}
        onPress={() => router.navigate('/headphone-test')}
      />
    </RowCard>
  );
}
