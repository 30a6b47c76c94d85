import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { settingsAtom } from '../../state/settings';
import { useUpdateSettings } from '../../state/useUpdateSettings';
import { RowCard } from '../../ui/layout/Card';
import { LinkRow } from '../../ui/rows/LinkRow';
import { SwitchRow } from '../../ui/rows/SwitchRow';
import { VibrationSwitch } from '../session/VibrationSwitch';
import { OutputRow } from './OutputRow';

export function SessionDefaultsCard(): ReactElement {
  const { t } = useTranslation();
  const settings = useAtomValue(settingsAtom);
  const updateSettings = useUpdateSettings();

  return (
    <RowCard>
      <OutputRow
        value={settings.defaultOutput}
        onChange={(defaultOutput) => updateSettings({ defaultOutput })}
      />
      <VibrationSwitch
        value={settings.vibrationDefault}
        onChange={(vibrationDefault) => updateSettings({ vibrationDefault })}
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
