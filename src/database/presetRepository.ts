import { Q, type Database } from '@nozbe/watermelondb';

import { customPresetSchema, type CustomPreset, type CustomSettings } from '../domain/presets';
import { PresetModel } from './models';
import { defineTable } from './Table';
import { deleteRows, insertValue, upsertValue } from './writeOperations';

export type PresetPatch = Partial<CustomSettings & Pick<CustomPreset, 'name'>>;

const presetTable = defineTable({
  name: PresetModel.table,
  valueSchema: customPresetSchema,
  flattenValue: (preset) => ({ ...preset, ...preset.breath }),
  nestFields: (fields) => {
    const { inhale, hold1, exhale, hold2 } = fields;
    return { ...fields, breath: { inhale, hold1, exhale, hold2 } };
  },
});

/** Returns the newest preset first. */
export function listPresets(database: Database): Promise<CustomPreset[]> {
  return presetTable.fetchValues(database, Q.sortBy('created_at', Q.desc));
}

export function createPreset(
  database: Database,
  name: string,
  customSettings: CustomSettings,
): Promise<CustomPreset> {
  const createdAt = new Date().toISOString();
  return insertValue(database, presetTable, (id) =>
    customPresetSchema.parse({ ...customSettings, id, name, createdAt, updatedAt: createdAt }),
  );
}

export function updatePreset(
  database: Database,
  id: string,
  patch: PresetPatch,
): Promise<CustomPreset> {
  const updatedAt = new Date().toISOString();
  return upsertValue(database, presetTable, id, async () => {
    const preset = await presetTable.fetchValueById(database, id);
    return customPresetSchema.parse({ ...preset, ...patch, updatedAt });
  });
}

export function deletePreset(database: Database, id: string): Promise<void> {
  return deleteRows(database, presetTable.name, Q.where('id', id));
}
