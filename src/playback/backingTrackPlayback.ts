import type { BackingTrack } from '../domain/backingTrack';
import type { AudioStream } from '../services/audioOutput/AudioOutput';
import type {
  BackingTrackPlayback,
  BackingTrackPlayer,
} from '../services/backingTrackPlayer/BackingTrackPlayer';
import type { TrackStorage } from '../services/trackStorage/TrackStorage';
import type { SynthesisNode } from '../synthesis/SynthesisContext';

/** The player reports a missing file as loaded, so only a probe shows that `track` can play. */
export async function findPlayableUri(
  trackStorage: TrackStorage,
  { fileName }: BackingTrack,
): Promise<string | null> {
  try {
    await trackStorage.probeDuration(fileName);
    return trackStorage.getFileUri(fileName);
  } catch (error) {
    console.warn(`Probing the backing track ${fileName} failed.`, error);
    return null;
  }
}

export interface BackingTrackOptions {
  player: BackingTrackPlayer;
  stream: AudioStream;
  uri: string;
  destination: SynthesisNode;
  onFailure: () => void;
}

/** Returns a function that releases the track, also while it is still loading. */
export function startBackingTrack(options: BackingTrackOptions): () => void {
  const { player, stream, uri, destination, onFailure } = options;
  let playback: BackingTrackPlayback | null = null;
  let isReleased = false;

  async function loadTrack(): Promise<void> {
    try {
      playback = await player.playTrack(stream, uri, destination);
      if (isReleased) playback.release();
    } catch (error) {
      if (isReleased) return;
      console.warn(`Playing the backing track ${uri} failed.`, error);
      onFailure();
    }
  }

  void loadTrack();
  return () => {
    isReleased = true;
    playback?.release();
  };
}
