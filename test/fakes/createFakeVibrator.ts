import type { Vibrator } from '../../src/services/vibrator/Vibrator';

export interface FakeVibrator extends Vibrator {
  /** The argument of every `playPulses` call, in order. */
  readonly pulseCounts: number[];
}

export function createFakeVibrator(): FakeVibrator {
  const pulseCounts: number[] = [];
  return { pulseCounts, playPulses: (pulseCount) => void pulseCounts.push(pulseCount) };
}
