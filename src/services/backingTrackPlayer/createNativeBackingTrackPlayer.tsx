import { atom, createStore, useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { AudioContext, AudioNode } from 'react-native-audio-api';
import type { AudioTagHandle } from 'react-native-audio-api';

import type { BackingTrackPlayback, BackingTrackPlayer } from './BackingTrackPlayer';
import { TrackAudio } from './TrackAudio';
import type { TrackAudioProps } from './TrackAudio';

interface Track extends TrackAudioProps {
  id: number;
}

/** Returns a function that silences the track. */
function startTrack(
  context: AudioContext,
  handle: AudioTagHandle,
  destination: AudioNode,
): () => void {
  const source = context.createMediaElementSource(handle);
  source.connect(destination);
  handle.play();
  return () => {
    // A playing track that loses its destination reconnects itself to the output at full volume.
    handle.pause();
    source.disconnect();
  };
}

export function createNativeBackingTrackPlayer(): BackingTrackPlayer {
  const store = createStore();
  const tracksAtom = atom<readonly Track[]>([]);
  let nextTrackId = 0;

  function Host(): ReactNode {
    const tracks = useAtomValue(tracksAtom, { store });
    return tracks.map(({ id, ...props }) => <TrackAudio key={id} {...props} />);
  }

  function mountTrack(
    context: AudioContext,
    uri: string,
    destination: AudioNode,
  ): Promise<BackingTrackPlayback> {
    return new Promise((resolve, reject) => {
      const id = nextTrackId++;
      let isReleased = false;
      let silenceTrack: (() => void) | null = null;

      // A locked phone may delay the unmount, so the track is silenced directly. Closing the
      // context then stops the decoder and closes the file.
      function releaseTrack(): void {
        if (isReleased) return;
        isReleased = true;
        silenceTrack?.();
        store.set(tracksAtom, (tracks) => tracks.filter((track) => track.id !== id));
      }

      function onError(error: Error): void {
        releaseTrack();
        reject(error);
      }

      function onOpen(handle: AudioTagHandle): void {
        if (isReleased) return;
        if (context.state === 'closed') {
          onError(new Error(`The stream closed before the backing track opened: ${uri}`));
          return;
        }
        silenceTrack = startTrack(context, handle, destination);
        resolve({ release: releaseTrack });
      }

      store.set(tracksAtom, (tracks) => [...tracks, { id, context, uri, onOpen, onError }]);
    });
  }

  return {
    Host,
    async playTrack(_stream, uri, destination) {
      if (!(destination instanceof AudioNode && destination.context instanceof AudioContext)) {
        throw new TypeError('destination must be a node of a native audio stream');
      }
      return mountTrack(destination.context, uri, destination);
    },
  };
}
