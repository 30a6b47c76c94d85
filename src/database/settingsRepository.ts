import { Q, type Database } from '@nozbe/watermelondb';

import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../domain/settings';
import { SettingsModel } from './models';
import { defineTable } from './Table';
import { upsertValue } from './writeOperations';

const SETTINGS_ID = 'settings';

const settingsTable = defineTable({ name: SettingsModel.table, valueSchema: settingsSchema });

export async function loadSettings(database: Database): Promise<Settings> {
  const [settings] = await settingsTable.fetchValues(database, Q.where('id', SETTINGS_ID));
  return settings ?? DEFAULT_SETTINGS;
}

export function updateSettings(database: Database, patch: Partial<Settings>): Promise<Settings> {
  return upsertValue(database, settingsTable, SETTINGS_ID, async () =>
    settingsSchema.parse({ ...(await loadSettings(database)), ...patch }),
  );
}
