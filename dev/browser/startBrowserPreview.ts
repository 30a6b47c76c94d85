import { router } from 'expo-router';
import { Dimensions } from 'react-native';

import { registerApp } from '../../src/registerApp';
import type { Services } from '../../src/services/Services';
import { createFakeMicrophone } from '../fakes/createFakeMicrophone';
import { createFakePurchaseGateway } from '../fakes/createFakePurchaseGateway';
import { createFakeTrackStorage } from '../fakes/createFakeTrackStorage';
import { createHum } from '../signals/createHum';
import { STORE_SCENARIO } from '../storeScenario';
import { createBrowserAudioOutput } from './createBrowserAudioOutput';
import { createBrowserDatabase, failDatabase } from './createBrowserDatabase';
import { createBrowserMicrophone } from './createBrowserMicrophone';
import { createBrowserTrackPlayer } from './createBrowserTrackPlayer';
import { createBrowserTrackStorage } from './createBrowserTrackStorage';
import type { PreviewControls } from './PreviewControls';
import { previewOptionsSchema, type PreviewOptions } from './previewOptions';
import { storeSampleData } from './storeSampleData';

/** A browser has no lock screen, vibration motor or database file. */
const PHONE_ONLY_SERVICES = {
  compactDatabase: () => Promise.resolve(),
  keepAwake: { acquireLock: () => () => undefined },
  vibrator: { playPulses: () => undefined },
  playbackNotification: {
    show: () => Promise.resolve(),
    hide: () => Promise.resolve(),
    addActionListener: () => () => undefined,
  },
} satisfies Partial<Services>;

const silentTrackPlayer: Services['backingTrackPlayer'] = {
  Host: () => null,
  playTrack: () => Promise.resolve({ release: () => undefined }),
};

function FailingHost(): never {
  throw new Error('The preview was opened with fault=render');
}

/** react-native-web always reports a font scale of 1. */
function overrideFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (dimension) => ({ ...getDimensions(dimension), fontScale });
  // Registered first, so that every later listener receives the changed event.
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));
}

async function startPreview(options: PreviewOptions): Promise<void> {
  const database = createBrowserDatabase();
  const controls: PreviewControls = {
    audioOutput: createBrowserAudioOutput(),
    purchaseGateway: createFakePurchaseGateway(options.store ?? STORE_SCENARIO),
    microphone: createFakeMicrophone(),
    trackStorage: createFakeTrackStorage(),
    createHum,
    pressSystemBack: () => router.back(),
    failDatabase: (operation) => failDatabase(database, operation),
  };
  const devices =
    options.devices === 'scripted'
      ? {
          microphone: controls.microphone,
          trackStorage: controls.trackStorage,
          backingTrackPlayer: silentTrackPlayer,
        }
      : {
          microphone: createBrowserMicrophone(),
          trackStorage: createBrowserTrackStorage(),
          backingTrackPlayer: createBrowserTrackPlayer(),
        };

  await storeSampleData(database, controls.trackStorage, options);
  if (options.fault === 'database') controls.failDatabase('read');
  if (options.fault === 'render')
    devices.backingTrackPlayer = { ...silentTrackPlayer, Host: FailingHost };
  overrideFontScale(options.fontScale);
  globalThis.previewControls = controls;

  const { audioOutput, purchaseGateway } = controls;
  registerApp({ ...PHONE_ONLY_SERVICES, ...devices, database, audioOutput, purchaseGateway });
}

void startPreview(
  previewOptionsSchema.parse(Object.fromEntries(new URLSearchParams(location.search))),
);
