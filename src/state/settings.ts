import { atom } from 'jotai';

import { updateSettings } from '../database/settingsRepository';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import { getSystemLanguage } from '../i18n/getSystemLanguage';
import { servicesAtom } from './services';

/** The stored settings. Change them with updateSettingsAtom. */
export const settingsAtom = atom(DEFAULT_SETTINGS);

export const languageAtom = atom((get) => get(settingsAtom).language ?? getSystemLanguage());

/** Rejects, and leaves settingsAtom unchanged, when the write fails. */
export const updateSettingsAtom = atom(null, async (get, set, patch: Partial<Settings>) => {
  set(settingsAtom, await updateSettings(get(servicesAtom).database, patch));
});
