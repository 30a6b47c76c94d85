import { AppState, type NativeEventSubscription } from 'react-native';

import type { PitchFailure } from '../../../domain/pitch/pitchTracker';
import type { HumAnalysis } from '../../../domain/voiceNote';
import {
  MICROPHONE_SAMPLE_RATE,
  type Microphone,
  type MicrophoneCapture,
} from '../../../services/microphone/Microphone';
import { createHumListener, type RecordingProgress } from './createHumListener';

/** Android can stop delivering input without reporting an error. */
export const INPUT_TIMEOUT_MS = 4000;

export type RecordingFailure =
  PitchFailure['failure'] | 'interrupted' | 'unavailable' | 'denied' | 'blocked';

export type Recording =
  | { status: 'inProgress'; progress: RecordingProgress }
  | { status: 'done'; analysis: HumAnalysis }
  | { status: 'failed'; failure: RecordingFailure };

/**
 * Asks for the microphone and records one hum. Returns a function that cancels it. The microphone
 * is released on every path, and `onChange` is not called after the end or a cancellation.
 */
export function startHumRecording(
  microphone: Microphone,
  onChange: (recording: Recording) => void,
): () => void {
  let isEnded = false;
  let capture: MicrophoneCapture | undefined;
  let appStateSubscription: NativeEventSubscription | undefined;
  let inputTimer: ReturnType<typeof setTimeout> | undefined;

  function releaseMicrophone(): void {
    isEnded = true;
    clearTimeout(inputTimer);
    appStateSubscription?.remove();
    capture?.stop().catch((error: unknown) => console.warn('Stopping the capture failed', error));
  }

  function endRecording(recording: Recording): void {
    if (isEnded) return;
    releaseMicrophone();
    onChange(recording);
  }

  function failRecording(failure: RecordingFailure): void {
    endRecording({ status: 'failed', failure });
  }

  function handleError(error: unknown): void {
    console.warn('The microphone capture failed', error);
    failRecording('unavailable');
  }

  function restartInputTimer(): void {
    clearTimeout(inputTimer);
    inputTimer = setTimeout(() => failRecording('unavailable'), INPUT_TIMEOUT_MS);
  }

  const analyzeSamples = createHumListener(MICROPHONE_SAMPLE_RATE, {
    onProgress: (progress) => onChange({ status: 'inProgress', progress }),
    onResult: (result) => {
      if (result.detectedHz === null) failRecording(result.failure);
      else endRecording({ status: 'done', analysis: result });
    },
  });

  async function openCapture(): Promise<void> {
    // Subscribed only now, because Android's permission dialog also reports `background`.
    appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') failRecording('interrupted');
    });
    restartInputTimer();
    capture = await microphone.startCapture({
      onSamples: (samples) => {
        if (isEnded) return;
        restartInputTimer();
        analyzeSamples(samples);
      },
      onInterruption: () => failRecording('interrupted'),
      onError: handleError,
    });
    if (isEnded) releaseMicrophone();
  }

  microphone
    .requestPermission()
    .then(async (permission) => {
      if (permission !== 'granted') failRecording(permission);
      else if (!isEnded) await openCapture();
    })
    .catch(handleError);

  return releaseMicrophone;
}
