import type { BreathingPhase } from '../domain/breathing';
import type { Vibrator } from '../services/vibrator/Vibrator';

/** A later pulse would start the user's breath out of step with the sound, so it is skipped. */
const MAX_PULSE_DELAY_SEC = 1;

/** Returns a function to call on each tick. It pulses at most once per phase. */
export function createBreathingPulses(
  vibrator: Vibrator,
): (phase: BreathingPhase | null, elapsedSec: number) => void {
  let handledStartSec: number | null = null;

  return (phase, elapsedSec) => {
    if (!phase || phase.startSec === handledStartSec) return;
    handledStartSec = phase.startSec;
    if (elapsedSec - phase.startSec > MAX_PULSE_DELAY_SEC) return;
    if (phase.name === 'inhale') vibrator.playPulses(1);
    if (phase.name === 'exhale') vibrator.playPulses(2);
  };
}
