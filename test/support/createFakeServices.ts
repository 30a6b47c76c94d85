import { createFakeMicrophone } from '../../dev/fakes/createFakeMicrophone';
import { createFakePurchaseGateway } from '../../dev/fakes/createFakePurchaseGateway';
import { createFakeTrackStorage } from '../../dev/fakes/createFakeTrackStorage';
import { createFakeAudioOutput } from '../fakes/createFakeAudioOutput';
import { createFakeBackingTrackPlayer } from '../fakes/createFakeBackingTrackPlayer';
import { createFakeKeepAwake } from '../fakes/createFakeKeepAwake';
import { createFakePlaybackNotification } from '../fakes/createFakePlaybackNotification';
import { createFakeVibrator } from '../fakes/createFakeVibrator';
import { createTestDatabase } from './createTestDatabase';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Real SQLite at `filePath`, and a fake for every device. */
export function createFakeServices(filePath?: string) {
  return {
    ...createTestDatabase(filePath),
    audioOutput: createFakeAudioOutput(),
    backingTrackPlayer: createFakeBackingTrackPlayer(),
    keepAwake: createFakeKeepAwake(),
    microphone: createFakeMicrophone(),
    playbackNotification: createFakePlaybackNotification(),
    purchaseGateway: createFakePurchaseGateway(),
    trackStorage: createFakeTrackStorage(),
    vibrator: createFakeVibrator(),
  };
}
