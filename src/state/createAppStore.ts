import { createStore } from 'jotai';
import { AppState } from 'react-native';

import type { SessionEvent } from '../playback/SessionController';
import type { Services } from '../services/Services';
import { launchAppAtom } from './appStatus';
import { reloadEntitlementAtom } from './entitlement';
import { i18nAtom } from './i18n';
import { sessionControllerAtom, sessionSnapshotAtom } from './playback';
import { providedServicesAtom } from './services';
import { languageAtom } from './settings';
import { showToastAtom } from './toast';

export type AppStore = ReturnType<typeof createStore>;

function mirrorSessionSnapshot(store: AppStore): void {
  const controller = store.get(sessionControllerAtom);

  // Nothing is visible in the background, so React has nothing to render there.
  function copySnapshot(): void {
    if (AppState.currentState === 'background') return;
    store.set(sessionSnapshotAtom, controller.getSnapshot());
  }

  controller.addSnapshotListener(copySnapshot);
  AppState.addEventListener('change', copySnapshot);
}

function handleSessionEvent(store: AppStore, event: SessionEvent): void {
  const { t } = store.get(i18nAtom);
  switch (event) {
    case 'backingTrackFailed':
    case 'saveFailed':
      store.set(showToastAtom, t(`session.player.${event}`));
      break;
    case 'resumeFailed':
      store.set(showToastAtom, t('common.audioUnavailable'));
      break;
    case 'freeSessionCounted':
      store.set(reloadEntitlementAtom).catch((error: unknown) => {
        console.warn('Reloading the entitlement failed', error);
      });
      break;
  }
}

/**
 * Creates the app's state and starts loading it. The store lives as long as the process, because
 * Android can destroy and recreate the React tree while a session plays.
 */
export function createAppStore(services: Services): AppStore {
  const store = createStore();
  store.set(providedServicesAtom, services);
  store.sub(languageAtom, () => void store.get(i18nAtom).changeLanguage(store.get(languageAtom)));
  store.get(sessionControllerAtom).addEventListener((event) => handleSessionEvent(store, event));
  mirrorSessionSnapshot(store);
  void store.set(launchAppAtom);
  return store;
}
