import type { FakeMicrophone } from '../fakes/createFakeMicrophone';
import type { FakePurchaseGateway } from '../fakes/createFakePurchaseGateway';
import type { FakeTrackStorage } from '../fakes/createFakeTrackStorage';
import type { createHum } from '../signals/createHum';
import type { BrowserAudioOutput } from './createBrowserAudioOutput';

/** Drives the preview's stand-ins from the browser console or from a script. */
export interface PreviewControls {
  audioOutput: BrowserAudioOutput;
  purchaseGateway: FakePurchaseGateway;
  /** The app uses these two only with `devices=scripted`. */
  microphone: FakeMicrophone;
  trackStorage: FakeTrackStorage;
  createHum: typeof createHum;
  /** Does what Android's Back button does. */
  pressSystemBack: () => void;
  /** Makes every later database read or write fail. */
  failDatabase: (operation: 'read' | 'write') => void;
}

declare global {
  var previewControls: PreviewControls;
}
