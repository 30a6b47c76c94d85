import { useSetAtom } from 'jotai';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  customSettingsSchema,
  DEFAULT_CUSTOM_SETTINGS,
  type CustomPreset,
  type CustomSettings,
} from '../../domain/presets';
import { showToastAtom } from '../../state/toast';
import { useAsyncAction } from '../../state/useAsyncAction';
import type { Presets } from './presets/usePresets';

export type LoadPurpose = 'play' | 'edit';

interface FormState {
  settings: CustomSettings;
  /** The preset that the controls equal. Any change clears it. */
  loadedPresetId: string | null;
  /** The preset that "Save changes" overwrites. Only "Edit" sets it. */
  editedPresetId: string | null;
  hasUnsavedChanges: boolean;
}

interface CustomForm {
  settings: CustomSettings;
  loadedPreset: CustomPreset | null;
  editedPreset: CustomPreset | null;
  hasUnsavedChanges: boolean;
  changeSettings: (patch: Partial<CustomSettings>) => void;
  loadPreset: (preset: CustomPreset, purpose: LoadPurpose) => void;
  stopEditing: () => void;
  saveChanges: () => void;
  saveAsPreset: (name: string) => Promise<void>;
}

/** The values of the Custom controls, and their relation to the saved presets. */
export function useCustomForm({ list, addPreset, changePreset }: Presets): CustomForm {
  const { t } = useTranslation();
  const showToast = useSetAtom(showToastAtom);
  const [{ settings, loadedPresetId, editedPresetId, hasUnsavedChanges }, setState] =
    useState<FormState>({
      settings: DEFAULT_CUSTOM_SETTINGS,
      loadedPresetId: null,
      editedPresetId: null,
      hasUnsavedChanges: false,
    });

  const changeSettings = useCallback((patch: Partial<CustomSettings>) => {
    setState((state) => ({
      ...state,
      settings: { ...state.settings, ...patch },
      loadedPresetId: null,
      hasUnsavedChanges: true,
    }));
  }, []);

  const loadPreset = useCallback((preset: CustomPreset, purpose: LoadPurpose) => {
    setState({
      settings: customSettingsSchema.parse(preset),
      loadedPresetId: preset.id,
      editedPresetId: purpose === 'edit' ? preset.id : null,
      hasUnsavedChanges: false,
    });
  }, []);

  const stopEditing = useCallback(
    () => setState((state) => ({ ...state, editedPresetId: null })),
    [],
  );

  function showSavedPreset(preset: CustomPreset): void {
    loadPreset(preset, 'play');
    showToast(t('custom.presets.saved'), 'success');
  }

  const [saveChanges] = useAsyncAction(async () => {
    if (editedPresetId) showSavedPreset(await changePreset(editedPresetId, settings));
  });

  return {
    settings,
    loadedPreset: list.find(({ id }) => id === loadedPresetId) ?? null,
    editedPreset: list.find(({ id }) => id === editedPresetId) ?? null,
    hasUnsavedChanges,
    changeSettings,
    loadPreset,
    stopEditing,
    saveChanges,
    saveAsPreset: async (name) => showSavedPreset(await addPreset(name, settings)),
  };
}
