import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canStartCustomSession } from '../../domain/entitlement';
import { createCustomPlan } from '../../domain/sessionConfig';
import { entitlementAtom } from '../../state/entitlement';
import { voiceNoteAtom } from '../../state/voiceNote';
import { Button } from '../../ui/controls/Button';
import { ButtonRow } from '../../ui/controls/ButtonRow';
import { Screen } from '../../ui/layout/Screen';
import { TabHeader } from '../../ui/layout/TabHeader';
import { useOpenSetup } from '../session/setup/useOpenSetup';
import { BreathingControls } from './controls/BreathingControls';
import { CharacterControls } from './controls/CharacterControls';
import { LayerControls } from './controls/LayerControls';
import { NoiseControls } from './controls/NoiseControls';
import { TuningControls } from './controls/TuningControls';
import { CustomStatus } from './CustomStatus';
import { ListenButton } from './ListenButton';
import { NewPresetSheet } from './presets/NewPresetSheet';
import { PresetSection } from './presets/PresetSection';
import { usePresets } from './presets/usePresets';
import { useCustomForm } from './useCustomForm';

export function CustomScreen(): ReactElement {
  const { t } = useTranslation();
  const voiceNote = useAtomValue(voiceNoteAtom);
  const entitlement = useAtomValue(entitlementAtom);
  const openSetup = useOpenSetup();
  const presets = usePresets();
  const form = useCustomForm(presets);
  const [isNamingPreset, setIsNamingPreset] = useState(false);
  const { settings, changeSettings } = form;
  const plan = createCustomPlan(settings, form.loadedPreset, voiceNote);

  function startSession(): void {
    if (canStartCustomSession(entitlement)) openSetup(plan);
    else router.navigate('/upgrade');
  }

  return (
    <Screen
      header={<TabHeader title={t('custom.title')} action={<ListenButton settings={settings} />} />}
      footer={
        <ButtonRow>
          {form.editedPreset ? (
            <Button
              label={t('custom.presets.saveChanges')}
              variant="secondary"
              onPress={form.saveChanges}
            />
          ) : (
            <Button
              label={t('custom.savePreset')}
              variant="secondary"
              onPress={() => setIsNamingPreset(true)}
            />
          )}
          <Button label={t('custom.start')} icon={Play} onPress={startSession} />
        </ButtonRow>
      }
    >
      <CustomStatus />
      <PresetSection
        presets={presets}
        loadedPresetId={form.loadedPreset?.id}
        editedPreset={form.editedPreset}
        hasUnsavedChanges={form.hasUnsavedChanges}
        onLoad={form.loadPreset}
        onStopEditing={form.stopEditing}
      />
      <CharacterControls mood={settings.mood} timbre={settings.timbre} onChange={changeSettings} />
      <LayerControls
        bowls={settings.bowls}
        gong={settings.gong}
        voiceResonance={settings.voiceResonance}
        onChange={changeSettings}
      />
      <NoiseControls
        noise={settings.noise}
        noiseLevel={settings.noiseLevel}
        onChange={changeSettings}
      />
      <TuningControls
        justTuning={settings.justTuning}
        binauralBeatHz={settings.binauralBeatHz}
        onChange={changeSettings}
      />
      <BreathingControls breath={settings.breath} onChange={changeSettings} />
      <NewPresetSheet
        isVisible={isNamingPreset}
        onSave={form.saveAsPreset}
        onClose={() => setIsNamingPreset(false)}
      />
    </Screen>
  );
}
