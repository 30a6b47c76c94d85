import type {
  CaptureListeners,
  Microphone,
  MicrophonePermission,
} from '../../src/services/microphone/Microphone';

const CHUNK_LENGTH = 2048;

export interface FakeMicrophone extends Microphone {
  /** Sets the answer to every later permission request. */
  setPermission(permission: MicrophonePermission): void;
  /** While true, `startCapture` rejects. */
  setIsUnavailable(isUnavailable: boolean): void;
  /** Delivers `samples` in chunks for as long as a capture is open. */
  emitSamples(samples: Float32Array): void;
  emitInterruption(): void;
  emitError(): void;
  isCapturing(): boolean;
  getSettingsOpenCount(): number;
}

export function createFakeMicrophone(): FakeMicrophone {
  const captures = new Set<CaptureListeners>();
  let permission: MicrophonePermission = 'granted';
  let isUnavailable = false;
  let settingsOpenCount = 0;

  return {
    hasPermission: () => Promise.resolve(permission === 'granted'),
    requestPermission: () => Promise.resolve(permission),
    openSystemSettings() {
      settingsOpenCount += 1;
      return Promise.resolve();
    },
    startCapture(listeners) {
      if (isUnavailable) return Promise.reject(new Error('The microphone is in use'));
      captures.add(listeners);
      return Promise.resolve({
        stop() {
          captures.delete(listeners);
          return Promise.resolve();
        },
      });
    },

    setPermission(newPermission) {
      permission = newPermission;
    },
    setIsUnavailable(newIsUnavailable) {
      isUnavailable = newIsUnavailable;
    },
    emitSamples(samples) {
      for (let start = 0; start < samples.length; start += CHUNK_LENGTH) {
        captures.forEach(({ onSamples }) => onSamples(samples.slice(start, start + CHUNK_LENGTH)));
      }
    },
    emitInterruption: () => captures.forEach(({ onInterruption }) => onInterruption()),
    emitError: () => captures.forEach(({ onError }) => onError(new Error('The input failed'))),
    isCapturing: () => captures.size > 0,
    getSettingsOpenCount: () => settingsOpenCount,
  };
}
