import type { BackingTrackPlayer } from '../../src/services/backingTrackPlayer/BackingTrackPlayer';

/** Streams a track through an audio element, which follows the context's pause and resume. */
export function createBrowserTrackPlayer(): BackingTrackPlayer {
  return {
    Host: () => null,

    async playTrack(_stream, uri, destination) {
      if (!(destination instanceof AudioNode && destination.context instanceof AudioContext)) {
        throw new TypeError('destination must be an AudioNode of an AudioContext');
      }
      const { context } = destination;
      const element = Object.assign(new Audio(uri), { loop: true });
      context.createMediaElementSource(element).connect(destination);
      await element.play();
      context.onstatechange = () => {
        if (context.state === 'running') void element.play();
        else element.pause();
      };
      return {
        release() {
          context.onstatechange = null;
          element.pause();
        },
      };
    },
  };
}
