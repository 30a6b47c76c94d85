import { renderRouter } from 'expo-router/testing-library';
import { Provider } from 'jotai';
import type { ReactNode } from 'react';
import type { AppStateStatus } from 'react-native';

import { updateEntitlement } from '../../src/database/entitlementRepository';
import { updateSettings } from '../../src/database/settingsRepository';
import { saveVoiceNote } from '../../src/database/voiceNoteRepository';
import type { Entitlement } from '../../src/domain/entitlement';
import type { Settings } from '../../src/domain/settings';
import type { VoiceNoteDraft } from '../../src/domain/voiceNote';
import { createAppStore, type AppStore } from '../../src/state/createAppStore';
import { installFakeAppState } from '../fakes/installFakeAppState';
import { createFakeServices, type FakeServices } from './createFakeServices';
import { performAction } from './userActions';

// expo-router/testing-library installs a partial mock; the real library runs under Jest.
jest.dontMock('react-native-reanimated');

export interface RenderAppOptions {
  /** Stored before launch, on top of an acknowledged safety notice. */
  settings?: Partial<Settings>;
  entitlement?: Partial<Entitlement>;
  voiceNote?: VoiceNoteDraft;
  /** Runs before launch, to store more data or to set up a fake. */
  prepare?: (services: FakeServices) => unknown;
  initialUrl?: string;
}

export interface RenderedApp extends FakeServices {
  store: AppStore;
  getPathname: () => string;
  /** Advances the audio clock. JavaScript timers stay frozen. */
  advanceClock: (durationSec: number) => Promise<void>;
  setAppState: (appState: AppStateStatus) => Promise<void>;
  /** Destroys and recreates the React tree in the same process, as Android can. */
  remount: () => Promise<void>;
  /** Kills the process and launches again on the same database file, track files and store account. */
  relaunch: () => Promise<RenderedApp>;
}

async function mountRoutes(store: AppStore, initialUrl?: string) {
  const StoreProvider = ({ children }: { children: ReactNode }) => (
    <Provider store={store}>{children}</Provider>
  );
  const routes = renderRouter('./src/app', { initialUrl, wrapper: StoreProvider });
  await performAction();
  return routes;
}

/** Launches the real routes on `services` as they are. Jest's fake timers are on afterwards. */
export async function launchApp(services: FakeServices, initialUrl?: string): Promise<RenderedApp> {
  const emitAppState = installFakeAppState();
  const store = createAppStore(services);
  let routes = await mountRoutes(store, initialUrl);
  return {
    ...services,
    store,
    getPathname: () => routes.getPathname(),
    advanceClock: (durationSec) =>
      performAction(() => services.audioOutput.advanceClock(durationSec)),
    setAppState: (appState) => performAction(() => emitAppState(appState)),
    async remount() {
      routes.unmount();
      routes = await mountRoutes(store);
    },
    relaunch() {
      routes.unmount();
      const { filePath, trackStorage, purchaseGateway } = services;
      return launchApp({ ...createFakeServices(filePath), trackStorage, purchaseGateway });
    },
  };
}

export async function renderApp(options: RenderAppOptions = {}) {
  const services = createFakeServices();
  const { database } = services;
  await updateSettings(database, { safetyAcknowledged: true, ...options.settings });
  if (options.entitlement) await updateEntitlement(database, options.entitlement);
  if (options.voiceNote) await saveVoiceNote(database, options.voiceNote);
  await options.prepare?.(services);
  return launchApp(services, options.initialUrl);
}
