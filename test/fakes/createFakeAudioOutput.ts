import { TICK_INTERVAL_SEC, type AudioOutput } from '../../src/services/audioOutput/AudioOutput';
import { flushPromises } from '../support/flushPromises';
import {
  createFakeAudioStream,
  type FakeAudioStream,
  type StreamOperation,
} from './createFakeAudioStream';

export interface FakeAudioOutput extends AudioOutput {
  /** Every stream that was opened, in order. `stream.context` holds its recording. */
  readonly streams: FakeAudioStream[];
  getLastStream(): FakeAudioStream;
  /**
   * Lets `durationSec` pass, one tick at a time, and settles promises between ticks. It needs no
   * JavaScript timer. Only running streams advance and deliver events.
   */
  advanceClock(durationSec: number, options?: { withTicks: boolean }): Promise<void>;
  /** Lets `durationSec` pass without delivering any event, as while JavaScript is busy. */
  blockJavaScript(durationSec: number): void;
  emitInterruption(): void;
  emitDisconnect(): void;
  setRefusal(operation: StreamOperation, isRefused: boolean): void;
  /** Keeps every stream operation pending until the returned function is called. */
  deferOperations(): () => Promise<void>;
  getOpenStreamCount(): number;
  getListenerCount(): number;
}

/** A lower `sampleRate` makes a long recording quicker to render. */
export function createFakeAudioOutput(sampleRate = 48_000): FakeAudioOutput {
  const streams: FakeAudioStream[] = [];
  const refusedOperations = new Set<StreamOperation>();
  let deferral = Promise.resolve();

  async function startOperation(operation: StreamOperation) {
    await deferral;
    if (refusedOperations.has(operation)) throw new Error(`The system refused "${operation}"`);
  }

  function blockJavaScript(durationSec: number) {
    streams.forEach((stream) => stream.advanceClock(durationSec));
  }

  return {
    streams,
    blockJavaScript,

    async openStream() {
      await startOperation('open');
      const stream = createFakeAudioStream(sampleRate, startOperation);
      streams.push(stream);
      return stream;
    },

    getLastStream() {
      const stream = streams.at(-1);
      if (!stream) throw new Error('No stream has been opened');
      return stream;
    },

    async advanceClock(durationSec, { withTicks } = { withTicks: true }) {
      await flushPromises();
      const stepCount = Math.max(1, Math.round(durationSec / TICK_INTERVAL_SEC));
      for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
        blockJavaScript(durationSec / stepCount);
        for (const stream of streams) {
          stream.emitDueCallbacks();
          if (withTicks) stream.emitTick();
        }
        await flushPromises();
      }
    },

    emitInterruption: () => streams.forEach((stream) => stream.emitInterruption()),
    emitDisconnect: () => streams.forEach((stream) => stream.emitDisconnect()),

    setRefusal(operation, isRefused) {
      if (isRefused) refusedOperations.add(operation);
      else refusedOperations.delete(operation);
    },

    deferOperations() {
      let endDeferral: () => void;
      deferral = new Promise((resolve) => {
        endDeferral = resolve;
      });
      return () => {
        endDeferral();
        return flushPromises();
      };
    },

    getOpenStreamCount: () => streams.filter((stream) => stream.getState() !== 'closed').length,
    getListenerCount: () => streams.reduce((sum, stream) => sum + stream.getListenerCount(), 0),
  };
}
