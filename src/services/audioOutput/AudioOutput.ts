import type { SynthesisContext } from '../../synthesis/SynthesisContext';
import type { Unsubscribe } from '../Unsubscribe';

/** Audio time between two ticks of a running stream. */
export const TICK_INTERVAL_SEC = 0.1;

/** One audio context with its audio focus. No member depends on a JavaScript timer. */
export interface AudioStream {
  /** `context.currentTime` is the audio clock. It is frozen while the stream is suspended. */
  readonly context: SynthesisContext;
  suspend(): Promise<void>;
  /** Requests audio focus again and restarts the clock. Rejects if the system refuses. */
  resume(): Promise<void>;
  /** Releases the context, the audio focus and every listener. Calling it again has no effect. */
  close(): Promise<void>;
  /** Ticks can be late or missing, so read the clock in `listener` and never count calls. */
  addTickListener(listener: () => void): Unsubscribe;
  /** Calls `callback` once, after the clock reaches `timeSec`. Call only while running. */
  scheduleCallback(timeSec: number, callback: () => void): Unsubscribe;
  /** Reports that a call, another app or the microphone took the audio. Nothing is suspended. */
  addInterruptionListener(listener: () => void): Unsubscribe;
  /** Reports that wired or Bluetooth headphones disconnected. The stream is not suspended for it. */
  addDisconnectListener(listener: () => void): Unsubscribe;
}

export interface AudioOutput {
  /**
   * Resolves with a running stream, or rejects when the system refuses playback. Streams can
   * overlap, such as a ringing end bell and the next preview; the last to close releases the focus.
   */
  openStream(): Promise<AudioStream>;
}
