import type { AudioStream } from '../../src/services/audioOutput/AudioOutput';
import type { BackingTrackPlayer } from '../../src/services/backingTrackPlayer/BackingTrackPlayer';
import { playTestTrack } from '../audio/playTestTrack';
import { RecordingContext } from '../audio/RecordingContext';

/** Every file plays as these two tones, which no layer of a session tuned to A sustains. */
export const FAKE_TRACK_TONES = { leftHz: 1700, rightHz: 2300, amplitude: 0.5 };

export interface FakeBackingTrackPlayer extends BackingTrackPlayer {
  /** The URIs of the tracks that have not been released. */
  getPlayingUris(): string[];
  /** Makes the next `playTrack` reject, as for a file that became unreadable after its probe. */
  failNextTrack(): void;
  /** Keeps `playTrack` pending until the returned function is called. */
  deferLoading(): () => void;
}

function waitForTick(stream: AudioStream) {
  return new Promise<void>((resolve) => {
    const removeListener = stream.addTickListener(() => {
      removeListener();
      resolve();
    });
  });
}

export function createFakeBackingTrackPlayer(): FakeBackingTrackPlayer {
  const playingTracks = new Set<{ uri: string }>();
  let shouldFail = false;
  let deferral = Promise.resolve();

  return {
    Host: () => null,

    async playTrack(stream, uri, destination) {
      if (shouldFail) {
        shouldFail = false;
        throw new Error(`Backing track ${uri} is not decodable`);
      }
      // RecordingContext refuses new nodes while suspended, and a track is silent then anyway.
      if (stream.context instanceof RecordingContext && stream.context.isSuspended) {
        await waitForTick(stream);
      }
      const tones = playTestTrack(stream.context, destination, FAKE_TRACK_TONES);
      const track = { uri };
      playingTracks.add(track);
      await deferral;
      return {
        release() {
          if (playingTracks.delete(track)) tones.release();
        },
      };
    },

    getPlayingUris: () => [...playingTracks].map(({ uri }) => uri),
    failNextTrack() {
      shouldFail = true;
    },
    deferLoading() {
      let endDeferral: () => void;
      deferral = new Promise((resolve) => {
        endDeferral = resolve;
      });
      return () => endDeferral();
    },
  };
}
