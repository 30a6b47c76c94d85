export interface Vibrator {
  /** Plays short pulses. Does nothing on a device without a vibrator. */
  playPulses(pulseCount: 1 | 2): void;
}
