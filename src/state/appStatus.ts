import { atom } from 'jotai';

import { closeOpenSessionRecords } from '../database/sessionRepository';
import { loadSettings } from '../database/settingsRepository';
import { loadVoiceNote } from '../database/voiceNoteRepository';
import { reloadEntitlementAtom } from './entitlement';
import { i18nAtom } from './i18n';
import { servicesAtom } from './services';
import { settingsAtom } from './settings';
import { showToastAtom } from './toast';
import { voiceNoteAtom } from './voiceNote';

export const appStatusAtom = atom<'loading' | 'ready' | 'failed'>('loading');

/** Reads the settings, the voice note and the entitlement from the database into their atoms. */
export const loadAppStateAtom = atom(null, async (get, set) => {
  const { database } = get(servicesAtom);
  const [settings, voiceNote] = await Promise.all([
    loadSettings(database),
    loadVoiceNote(database),
    set(reloadEntitlementAtom),
  ]);
  set(voiceNoteAtom, voiceNote);
  set(settingsAtom, settings);
});

/** Runs once per process, and again only after a failure, so no session can be playing. */
export const launchAppAtom = atom(null, async (get, set) => {
  try {
    await set(loadAppStateAtom);
  } catch (error) {
    console.warn('Loading the stored state failed', error);
    set(appStatusAtom, 'failed');
    return;
  }
  // The app stays usable on a full disk; the next launch closes the records instead.
  await closeOpenSessionRecords(get(servicesAtom).database).catch((error: unknown) => {
    console.warn('Closing the open session records failed', error);
    set(showToastAtom, get(i18nAtom).t('session.player.saveFailed'));
  });
  set(appStatusAtom, 'ready');
});
