import { useCallback, useEffect, useMemo, useState } from 'react';

import {
  createPreset,
  deletePreset,
  listPresets,
  updatePreset,
  type PresetPatch,
} from '../../../database/presetRepository';
import type { CustomPreset, CustomSettings } from '../../../domain/presets';
import { useServices } from '../../../state/services';

export interface Presets {
  status: 'loading' | 'ready' | 'failed';
  /** Newest first. */
  list: CustomPreset[];
  reloadPresets: () => void;
  addPreset: (name: string, settings: CustomSettings) => Promise<CustomPreset>;
  changePreset: (id: string, patch: PresetPatch) => Promise<CustomPreset>;
  removePreset: (id: string) => Promise<void>;
}

/** The saved presets. The list changes only after a write has succeeded. */
export function usePresets(): Presets {
  const { database } = useServices();
  const [status, setStatus] = useState<Presets['status']>('loading');
  const [list, setList] = useState<CustomPreset[]>([]);

  const reloadPresets = useCallback(() => {
    listPresets(database).then(
      (presets) => {
        setList(presets);
        setStatus('ready');
      },
      (error: unknown) => {
        console.warn('Loading the presets failed', error);
        setStatus('failed');
      },
    );
  }, [database]);

  useEffect(reloadPresets, [reloadPresets]);

  return useMemo(
    () => ({
      status,
      list,
      reloadPresets,
      addPreset: async (name, settings) => {
        const preset = await createPreset(database, name, settings);
        setList((presets) => [preset, ...presets]);
        return preset;
      },
      changePreset: async (id, patch) => {
        const changedPreset = await updatePreset(database, id, patch);
        setList((presets) => presets.map((preset) => (preset.id === id ? changedPreset : preset)));
        return changedPreset;
      },
      removePreset: async (id) => {
        await deletePreset(database, id);
        setList((presets) => presets.filter((preset) => preset.id !== id));
      },
    }),
    [database, list, reloadPresets, status],
  );
}
