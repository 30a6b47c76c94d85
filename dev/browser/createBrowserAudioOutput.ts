import { createEmitter } from '../../src/playback/createEmitter';
import {
  TICK_INTERVAL_SEC,
  type AudioOutput,
  type AudioStream,
} from '../../src/services/audioOutput/AudioOutput';
import { createWebSynthesisContext } from './createWebSynthesisContext';

export interface BrowserAudioOutput extends AudioOutput {
  emitInterruption: () => void;
  emitDisconnect: () => void;
  /** Moves the clock of the open streams forward. Their sound does not follow. */
  skipAhead: (durationSec: number) => void;
}

/** Web Audio in place of the phone's engine. A browser reports no calls and no disconnects. */
export function createBrowserAudioOutput(): BrowserAudioOutput {
  const interruptions = createEmitter();
  const disconnects = createEmitter();
  const skips = createEmitter<number>();

  async function openStream(): Promise<AudioStream> {
    const audioContext = new AudioContext({ sampleRate: 48_000 });
    await audioContext.resume();
    let skippedSec = 0;
    const context = {
      ...createWebSynthesisContext(audioContext),
      get currentTime() {
        return audioContext.currentTime + skippedSec;
      },
    };
    const ticks = createEmitter();
    const tickTimer = setInterval(() => {
      if (audioContext.state === 'running') ticks.emitValue();
    }, TICK_INTERVAL_SEC * 1000);
    const removers = [
      () => clearInterval(tickTimer),
      skips.addListener((durationSec) => (skippedSec += durationSec)),
    ];

    function removeOnClose(removeListener: () => void): () => void {
      removers.push(removeListener);
      return removeListener;
    }

    return {
      context,
      suspend: () => audioContext.suspend(),
      resume: () => audioContext.resume(),
      async close() {
        const pendingRemovers = removers.splice(0);
        pendingRemovers.forEach((removeListener) => removeListener());
        if (pendingRemovers.length > 0) await audioContext.close();
      },
      addTickListener: ticks.addListener,
      scheduleCallback(timeSec, callback) {
        const cancelCallback = ticks.addListener(() => {
          if (context.currentTime < timeSec) return;
          cancelCallback();
          callback();
        });
        return cancelCallback;
      },
      addInterruptionListener: (listener) => removeOnClose(interruptions.addListener(listener)),
      addDisconnectListener: (listener) => removeOnClose(disconnects.addListener(listener)),
    };
  }

  return {
    openStream,
    emitInterruption: interruptions.emitValue,
    emitDisconnect: disconnects.emitValue,
    skipAhead: skips.emitValue,
  };
}
