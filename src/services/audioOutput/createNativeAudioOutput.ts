import pLimit from 'p-limit';
import { AudioContext, AudioManager } from 'react-native-audio-api';

import type { Unsubscribe } from '../Unsubscribe';
import type { AudioOutput, AudioStream } from './AudioOutput';
import { createAudioClock } from './createAudioClock';
import type { AudioSession } from './createAudioSession';
import { createNativeSynthesisContext } from './createNativeSynthesisContext';

/** The device's own rate follows the current route, and can be 16 kHz on a Bluetooth headset. */
const SAMPLE_RATE_HZ = 48_000;

type Listeners = Set<() => void>;

function addListener(listeners: Listeners, listener: () => void): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function callListeners(listeners: Listeners): void {
  listeners.forEach((listener) => listener());
}

async function startContext(interruption: { hasOccurred: boolean }): Promise<AudioContext> {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
  try {
    // Node creation blocks once the engine's queue is full, and only a running context drains it.
    await context.resume();
    // The caller has no listener yet, and would wait on a clock that iOS has stopped.
    if (interruption.hasOccurred) throw new Error('Audio was interrupted while the stream opened');
    return context;
  } catch (error) {
    await context.close();
    throw error;
  }
}

async function openStream(audioSession: AudioSession): Promise<AudioStream> {
  const tickListeners: Listeners = new Set();
  const interruptionListeners: Listeners = new Set();
  const disconnectListeners: Listeners = new Set();

  const interruption = { hasOccurred: false };
  const lease = await audioSession.acquireLease('playback', () => {
    interruption.hasOccurred = true;
    callListeners(interruptionListeners);
  });
  const context = await startContext(interruption).catch(async (error: unknown) => {
    await lease.release();
    throw error;
  });
  const clock = createAudioClock(context, () => callListeners(tickListeners));
  const routeSubscription = AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
    if (reason === 'OldDeviceUnavailable') callListeners(disconnectListeners);
  });

  // The library runs these calls on a thread pool, in no fixed order.
  const runSerially = pLimit(1);
  let closePromise: Promise<void> | null = null;

  async function runWhileOpen(operation: () => Promise<void>): Promise<void> {
    if (!closePromise) await runSerially(operation);
  }

  function closeStream(): Promise<void> {
    [tickListeners, interruptionListeners, disconnectListeners].forEach((set) => set.clear());
    routeSubscription.remove();
    clock.dispose();
    return runSerially(async () => {
      await context.close();
      await lease.release();
    });
  }

  return {
    context: createNativeSynthesisContext(context),
    suspend: () => runWhileOpen(() => context.suspend()),
    resume: () =>
      runWhileOpen(async () => {
        await lease.reactivate();
        await context.resume();
      }),
    close: () => (closePromise ??= closeStream()),
    scheduleCallback: (timeSec, callback) => clock.scheduleCallback(timeSec, callback),
    addTickListener: (listener) => addListener(tickListeners, listener),
    addInterruptionListener: (listener) => addListener(interruptionListeners, listener),
    addDisconnectListener: (listener) => addListener(disconnectListeners, listener),
  };
}

export function createNativeAudioOutput(audioSession: AudioSession): AudioOutput {
  return { openStream: () => openStream(audioSession) };
}
