import { useCallback, useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { Audio, useAudioTagContext } from 'react-native-audio-api';
import type { AudioContext, AudioTagHandle } from 'react-native-audio-api';

export interface TrackAudioProps {
  context: AudioContext;
  uri: string;
  /** The file is open and paused. Called again after each remount. */
  onOpen: (handle: AudioTagHandle) => void;
  onError: (error: Error) => void;
}

function DurationObserver({ onDuration }: { onDuration: (durationSec: number) => void }): null {
  const { ready, duration } = useAudioTagContext();
  useEffect(() => {
    if (ready) onDuration(duration);
  }, [ready, duration, onDuration]);
  return null;
}

/** Opens one file for streaming. `<Audio>` is the library's only interface for that. */
export function TrackAudio({ context, uri, onOpen, onError }: TrackAudioProps): ReactElement {
  const handleRef = useRef<AudioTagHandle>(null);

  // A missing or corrupt file fires `onLoad` like any other; only its duration of 0 differs.
  const handleDuration = useCallback(
    (durationSec: number) => {
      if (durationSec > 0 && handleRef.current) onOpen(handleRef.current);
      else onError(new Error(`Backing track is missing or undecodable: ${uri}`));
    },
    [onOpen, onError, uri],
  );

  return (
    <Audio ref={handleRef} context={context} source={uri} loop onError={onError}>
      <DurationObserver onDuration={handleDuration} />
    </Audio>
  );
}
