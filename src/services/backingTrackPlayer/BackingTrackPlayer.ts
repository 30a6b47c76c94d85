import type { ComponentType } from 'react';

import type { SynthesisNode } from '../../synthesis/SynthesisContext';
import type { AudioStream } from '../audioOutput/AudioOutput';

export interface BackingTrackPlayback {
  /** Silences the track at once. Call it before closing the stream, which closes the file. */
  release(): void;
}

export interface BackingTrackPlayer {
  /** Renders nothing. It must stay mounted at the app's root. */
  Host: ComponentType;
  /**
   * Streams the file at `uri` in a loop into `destination`. The track advances only while `stream`
   * runs, so it follows pause and resume. Settles only after `Host` has rendered, and rejects when
   * the file cannot be played.
   */
  playTrack(
    stream: AudioStream,
    uri: string,
    destination: SynthesisNode,
  ): Promise<BackingTrackPlayback>;
}
