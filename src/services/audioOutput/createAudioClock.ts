import type { AudioBufferSourceNode, AudioContext } from 'react-native-audio-api';

import type { Unsubscribe } from '../Unsubscribe';
import { TICK_INTERVAL_SEC } from './AudioOutput';

/**
 * Two render quanta. A source reports its end before the clock advances past the current quantum,
 * so a shorter buffer could end while `currentTime` is still below the source's start time.
 */
const SILENCE_FRAME_COUNT = 256;

export interface AudioClock {
  scheduleCallback(timeSec: number, callback: () => void): Unsubscribe;
  /** Removes every callback. */
  dispose(): void;
}

/**
 * Takes time from the events of silent sources. They come from the audio thread, so they continue
 * on a locked Android phone, where JavaScript timers stop. `context` must be running.
 */
export function createAudioClock(context: AudioContext, onTick: () => void): AudioClock {
  const silence = context.createBuffer(1, SILENCE_FRAME_COUNT, context.sampleRate);
  // A garbage-collected source loses its callbacks.
  const retainedSources = new Set<AudioBufferSourceNode>();

  function createSilentSource(): AudioBufferSourceNode {
    const source = context.createBufferSource();
    source.buffer = silence;
    // An unconnected source is never processed, so it emits nothing.
    source.connect(context.destination);
    retainedSources.add(source);
    return source;
  }

  function releaseSource(source: AudioBufferSourceNode): void {
    if (!retainedSources.delete(source)) return;
    source.onEnded = null;
    source.onPositionChanged = null;
    source.disconnect();
  }

  const tickSource = createSilentSource();
  tickSource.loop = true;
  tickSource.onPositionChangedInterval = TICK_INTERVAL_SEC * 1000;
  tickSource.onPositionChanged = onTick;
  tickSource.start();

  return {
    scheduleCallback(timeSec, callback) {
      const source = createSilentSource();
      source.onEnded = () => {
        releaseSource(source);
        callback();
      };
      source.start(timeSec);
      return () => releaseSource(source);
    },
    dispose: () => retainedSources.forEach(releaseSource),
  };
}
