import { createAudioSession } from './audioOutput/createAudioSession';
import { createNativeAudioOutput } from './audioOutput/createNativeAudioOutput';
import { createNativeBackingTrackPlayer } from './backingTrackPlayer/createNativeBackingTrackPlayer';
import { createNativeDatabase } from './database/createNativeDatabase';
import { createNativeKeepAwake } from './keepAwake/createNativeKeepAwake';
import { createNativeMicrophone } from './microphone/createNativeMicrophone';
import { createNativePlaybackNotification } from './playbackNotification/createNativePlaybackNotification';
import { createNativePurchaseGateway } from './purchaseGateway/createNativePurchaseGateway';
import type { Services } from './Services';
import { createNativeTrackStorage } from './trackStorage/createNativeTrackStorage';
import { createNativeVibrator } from './vibrator/createNativeVibrator';

/** Opens the database. The store, the microphone and the audio session wait for their first use. */
export function createNativeServices(): Services {
  const audioSession = createAudioSession();
  return {
    ...createNativeDatabase(),
    audioOutput: createNativeAudioOutput(audioSession),
    backingTrackPlayer: createNativeBackingTrackPlayer(),
    keepAwake: createNativeKeepAwake(),
    microphone: createNativeMicrophone(audioSession),
    playbackNotification: createNativePlaybackNotification(),
    purchaseGateway: createNativePurchaseGateway(),
    trackStorage: createNativeTrackStorage(),
    vibrator: createNativeVibrator(),
  };
}
