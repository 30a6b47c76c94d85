import { createEmitter } from '../../src/playback/createEmitter';
import type { AudioStream } from '../../src/services/audioOutput/AudioOutput';
import { RecordingContext } from '../audio/RecordingContext';

export type StreamOperation = 'open' | 'suspend' | 'resume' | 'close';

export interface FakeAudioStream extends AudioStream {
  readonly context: RecordingContext;
  getState(): 'running' | 'suspended' | 'closed';
  getListenerCount(): number;
  /** Has no effect unless the stream is running. */
  advanceClock(durationSec: number): void;
  /** Calls the scheduled callbacks that are due. */
  emitDueCallbacks(): void;
  emitTick(): void;
  /** As on iOS, it freezes the clock until the stream has been suspended and resumed. */
  emitInterruption(): void;
  emitDisconnect(): void;
}

/** `startOperation` resolves when the system has carried out the operation, or rejects. */
export function createFakeAudioStream(
  sampleRate: number,
  startOperation: (operation: StreamOperation) => Promise<void>,
): FakeAudioStream {
  const context = new RecordingContext(sampleRate);
  const tickEmitter = createEmitter();
  const interruptionEmitter = createEmitter();
  const disconnectEmitter = createEmitter();
  const scheduledCallbacks = new Set<{ timeSec: number; callback: () => void }>();
  let isClosed = false;
  let hasListeners = true;
  let isInterrupted = false;

  function getState() {
    if (isClosed) return 'closed';
    return context.isSuspended ? 'suspended' : 'running';
  }

  function isRendering() {
    return getState() === 'running' && !isInterrupted;
  }

  return {
    context,
    getState,
    async suspend() {
      await startOperation('suspend');
      context.suspend();
      isInterrupted = false;
    },
    async resume() {
      await startOperation('resume');
      context.resume();
    },
    async close() {
      hasListeners = false;
      await startOperation('close');
      isClosed = true;
    },
    addTickListener: tickEmitter.addListener,
    addInterruptionListener: interruptionEmitter.addListener,
    addDisconnectListener: disconnectEmitter.addListener,
    scheduleCallback(timeSec, callback) {
      if (getState() !== 'running')
        throw new Error(`scheduleCallback() was called while ${getState()}`);
      const entry = { timeSec, callback };
      scheduledCallbacks.add(entry);
      return () => void scheduledCallbacks.delete(entry);
    },
    getListenerCount() {
      if (!hasListeners) return 0;
      const emitters = [tickEmitter, interruptionEmitter, disconnectEmitter];
      return emitters.reduce(
        (sum, emitter) => sum + emitter.getListenerCount(),
        scheduledCallbacks.size,
      );
    },
    advanceClock(durationSec) {
      // Rounding to microseconds keeps 300 steps of 0.1 s at exactly 30 s.
      const nextTime = Math.round((context.currentTime + durationSec) * 1e6) / 1e6;
      if (isRendering()) context.currentTime = nextTime;
    },
    emitDueCallbacks() {
      for (const entry of scheduledCallbacks) {
        if (!hasListeners || !isRendering() || entry.timeSec > context.currentTime) continue;
        scheduledCallbacks.delete(entry);
        entry.callback();
      }
    },
    emitTick() {
      if (hasListeners && isRendering()) tickEmitter.emitValue();
    },
    emitInterruption() {
      if (!hasListeners) return;
      isInterrupted = !context.isSuspended;
      interruptionEmitter.emitValue();
    },
    emitDisconnect() {
      if (hasListeners) disconnectEmitter.emitValue();
    },
  };
}
