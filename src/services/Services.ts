import type { Database } from '@nozbe/watermelondb';

import type { AudioOutput } from './audioOutput/AudioOutput';
import type { BackingTrackPlayer } from './backingTrackPlayer/BackingTrackPlayer';
import type { KeepAwake } from './keepAwake/KeepAwake';
import type { Microphone } from './microphone/Microphone';
import type { PlaybackNotification } from './playbackNotification/PlaybackNotification';
import type { PurchaseGateway } from './purchaseGateway/PurchaseGateway';
import type { TrackStorage } from './trackStorage/TrackStorage';
import type { Vibrator } from './vibrator/Vibrator';

/** The device capabilities that an entry point passes to the app. */
export interface Services {
  database: Database;
  /** Removes deleted values from the database file. */
  compactDatabase: () => Promise<void>;
  audioOutput: AudioOutput;
  backingTrackPlayer: BackingTrackPlayer;
  keepAwake: KeepAwake;
  microphone: Microphone;
  playbackNotification: PlaybackNotification;
  purchaseGateway: PurchaseGateway;
  trackStorage: TrackStorage;
  vibrator: Vibrator;
}
