import type { AudioStream } from '../services/audioOutput/AudioOutput';
import type { BackingTrackPlayback } from '../services/backingTrackPlayer/BackingTrackPlayer';
import type { Services } from '../services/Services';
import type { SynthesisNode } from '../synthesis/SynthesisContext';

export type BackingTrackServices = Pick<Services, 'backingTrackPlayer' | 'trackStorage'>;

export interface BackingTrackOptions {
  services: BackingTrackServices;
  stream: AudioStream;
  fileName: string;
  destination: SynthesisNode;
  onFailure: () => void;
}

/**
 * Probes and plays a track while the session already sounds, because probing an mp3 scans the whole
 * file. Returns a function that releases the track, also while it is still loading.
 */
export function startBackingTrack(options: BackingTrackOptions): () => void {
  const { services, stream, fileName, destination, onFailure } = options;
  const { backingTrackPlayer, trackStorage } = services;
  let playback: BackingTrackPlayback | null = null;
  let isReleased = false;

  async function openTrack(): Promise<BackingTrackPlayback | null> {
    await trackStorage.probeDuration(fileName);
    if (isReleased) return null;
    return backingTrackPlayer.playTrack(stream, trackStorage.getFileUri(fileName), destination);
  }

  function releaseTrack(): void {
    isReleased = true;
    playback?.release();
  }

  openTrack()
    .then((openedPlayback) => {
      playback = openedPlayback;
      if (isReleased) releaseTrack();
    })
    .catch((error: unknown) => {
      if (isReleased) return;
      console.warn(`Playing the backing track ${fileName} failed.`, error);
      onFailure();
    });

  return releaseTrack;
}
