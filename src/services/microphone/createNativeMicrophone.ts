import pLimit from 'p-limit';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import type { PermissionStatus } from 'react-native';
import { AudioManager, AudioRecorder } from 'react-native-audio-api';

import type { AudioSession } from '../audioOutput/createAudioSession';
import { MICROPHONE_SAMPLE_RATE } from './Microphone';
import type {
  CaptureListeners,
  Microphone,
  MicrophoneCapture,
  MicrophonePermission,
} from './Microphone';

/** 46 ms, so the level meter gets about 21 updates a second. */
const CHUNK_FRAME_COUNT = 2048;

const ANDROID_PERMISSIONS: Record<PermissionStatus, MicrophonePermission> = {
  granted: 'granted',
  denied: 'denied',
  never_ask_again: 'blocked',
};

async function requestPermission(): Promise<MicrophonePermission> {
  if (Platform.OS === 'android') {
    // The audio library reports a permanent refusal like any other.
    return ANDROID_PERMISSIONS[await PermissionsAndroid.request('android.permission.RECORD_AUDIO')];
  }
  // iOS asks only once.
  return (await AudioManager.requestRecordingPermissions()) === 'Granted' ? 'granted' : 'blocked';
}

function clearCallbacks(recorder: AudioRecorder): void {
  recorder.clearOnAudioReady();
  recorder.clearOnError();
}

async function startRecorder(listeners: CaptureListeners): Promise<AudioRecorder> {
  const recorder = new AudioRecorder();
  recorder.onError(({ message }) => listeners.onError(new Error(message)));
  const callbackResult = recorder.onAudioReady(
    { sampleRate: MICROPHONE_SAMPLE_RATE, bufferLength: CHUNK_FRAME_COUNT, channelCount: 1 },
    ({ buffer }) => listeners.onSamples(buffer.getChannelData(0)),
  );
  const result = callbackResult.status === 'error' ? callbackResult : await recorder.start();
  if (result.status === 'error') {
    clearCallbacks(recorder);
    throw new Error(`AudioRecorder failed to start: ${result.message}`);
  }
  return recorder;
}

async function stopRecorder(recorder: AudioRecorder): Promise<void> {
  const result = await recorder.stop();
  // Without file output, stop() fails only for a recorder that has already released the device.
  if (result.status === 'error') console.warn(`AudioRecorder failed to stop: ${result.message}`);
  // The iOS audio thread can dereference a callback that is cleared while the recorder runs.
  clearCallbacks(recorder);
}

export function createNativeMicrophone(audioSession: AudioSession): Microphone {
  // The library refuses to start a recorder until the previous one has stopped.
  const runSerially = pLimit(1);

  async function startCapture(listeners: CaptureListeners): Promise<MicrophoneCapture> {
    // stop() flushes the remaining samples, which must not reach `listeners`.
    let activeListeners: CaptureListeners | null = listeners;
    const guardedListeners: CaptureListeners = {
      onSamples: (samples) => activeListeners?.onSamples(samples),
      onInterruption: () => activeListeners?.onInterruption(),
      onError: (error) => activeListeners?.onError(error),
    };

    const lease = await audioSession.acquireLease('recording', guardedListeners.onInterruption);
    const recorder = await startRecorder(guardedListeners).catch(async (error: unknown) => {
      await lease.release();
      throw error;
    });

    let stopPromise: Promise<void> | null = null;
    return {
      stop() {
        activeListeners = null;
        stopPromise ??= runSerially(async () => {
          await stopRecorder(recorder);
          await lease.release();
        });
        return stopPromise;
      },
    };
  }

  return {
    hasPermission: async () => (await AudioManager.checkRecordingPermissions()) === 'Granted',
    requestPermission,
    openSystemSettings: () => Linking.openSettings(),
    startCapture: (listeners) => runSerially(startCapture, listeners),
  };
}
