import Pencil from 'lucide-react-native/icons/pencil';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { CustomPreset } from '../../../domain/presets';
import { useAsyncAction } from '../../../state/useAsyncAction';
import { RowCard } from '../../../ui/layout/Card';
import { Confirmation } from '../../../ui/overlays/ConfirmSheet';
import { Sheet } from '../../../ui/overlays/Sheet';
import { PressableRow } from '../../../ui/rows/PressableRow';
import type { LoadPurpose } from '../useCustomForm';
import { PresetNameForm } from './PresetNameForm';
import type { Presets } from './usePresets';

/** A LoadPurpose step asks before the preset replaces unsaved changes. */
export type PresetStep = 'options' | 'rename' | 'delete' | LoadPurpose;

interface PresetOptionsSheetProps {
  preset: CustomPreset;
  presets: Presets;
  initialStep: PresetStep;
  hasUnsavedChanges: boolean;
  onLoad: (preset: CustomPreset, purpose: LoadPurpose) => void;
  onClose: () => void;
}

export function PresetOptionsSheet({
  preset,
  presets,
  initialStep,
  hasUnsavedChanges,
  onLoad,
  onClose,
}: PresetOptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState(initialStep);
  const [name, setName] = useState(preset.name);
  const [deletePreset, isDeleting] = useAsyncAction(() =>
    presets.removePreset(preset.id).finally(onClose),
  );
  const titles: Record<PresetStep, string> = {
    options: preset.name,
    rename: t('custom.presets.renameTitle'),
    delete: t('custom.presets.deleteTitle'),
    play: t('custom.presets.replaceTitle'),
    edit: t('custom.presets.replaceTitle'),
  };
  const hasUnsavedName = name !== preset.name;

  function loadPreset(purpose: LoadPurpose): void {
    onLoad(preset, purpose);
    onClose();
  }

  async function renamePreset(validName: string): Promise<void> {
    await presets.changePreset(preset.id, { name: validName });
    onClose();
  }

  // Only Cancel discards a typed name; a tap outside the sheet just hides the keyboard.
  return (
    <Sheet
      isVisible
      title={titles[step]}
      onClose={hasUnsavedName ? () => Keyboard.dismiss() : onClose}
    >
      {step === 'options' && (
        <RowCard>
          <PressableRow
            icon={SlidersHorizontal}
            title={t('custom.presets.edit')}
            onPress={() => (hasUnsavedChanges ? setStep('edit') : loadPreset('edit'))}
          />
          <PressableRow
            icon={Pencil}
            title={t('custom.presets.rename')}
            onPress={() => setStep('rename')}
          />
          <PressableRow
            icon={Trash2}
            title={t('common.delete')}
            isDestructive
            onPress={() => setStep('delete')}
          />
        </RowCard>
      )}
      {step === 'rename' && (
        <PresetNameForm
          name={name}
          onChangeName={setName}
          onSave={renamePreset}
          onCancel={onClose}
        />
      )}
      {step === 'delete' && (
        <Confirmation
          message={t('custom.presets.deleteMessage', { name: preset.name })}
          confirmLabel={t('common.delete')}
          isBusy={isDeleting}
          onConfirm={deletePreset}
          onClose={onClose}
        />
      )}
      {(step === 'play' || step === 'edit') && (
        <Confirmation
          message={t('custom.presets.replaceMessage', { name: preset.name })}
          confirmLabel={t('custom.presets.replace')}
          variant="primary"
          onConfirm={() => loadPreset(step)}
          onClose={onClose}
        />
      )}
    </Sheet>
  );
}
