export const MICROPHONE_SAMPLE_RATE = 44_100;

/** After `denied` the system asks again; after `blocked` only its settings can grant access. */
export type MicrophonePermission = 'granted' | 'denied' | 'blocked';

export interface CaptureListeners {
  /** Receives mono audio at MICROPHONE_SAMPLE_RATE, in chunks of any length. */
  onSamples: (samples: Float32Array) => void;
  /** A call or another app took the microphone. */
  onInterruption: () => void;
  onError: (error: Error) => void;
}

export interface MicrophoneCapture {
  /** Releases the microphone. No listener is called afterwards. Calling it again has no effect. */
  stop(): Promise<void>;
}

export interface Microphone {
  /** Never shows a prompt. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<MicrophonePermission>;
  openSystemSettings(): Promise<void>;
  /** Interrupts every audio stream. Rejects when unavailable. Audio is never written to disk. */
  startCapture(listeners: CaptureListeners): Promise<MicrophoneCapture>;
}
