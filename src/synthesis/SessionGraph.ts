import type { Output, SoundConfig } from '../domain/sound';
import type { SynthesisNode } from './SynthesisContext';

export interface SessionGraphOptions {
  sound: SoundConfig;
  durationSec: number;
  output: Output;
  startBell: boolean;
  endBell: boolean;
  masterVolume: number;
  backingVolume: number;
  /** Equal seeds give equal samples. */
  seed: number;
}

/**
 * The audio graph of one session. Session time is `context.currentTime - startTime`, so suspending
 * the context pauses everything. Only `mute` and `dispose` may be called while it is suspended.
 */
export interface SessionGraph {
  /** Context time of session time 0. */
  readonly startTime: number;
  /** Context time at which the end fade and the end bell have both become silent. */
  readonly silenceTime: number;
  readonly backingTrackInput: SynthesisNode;
  /** Extends the scheduled window. Call it on every tick. */
  scheduleAhead(): void;
  setMasterVolume(volume: number): void;
  setBackingVolume(volume: number): void;
  /** Continues from the same position in the other output mode. */
  setOutput(output: Output): void;
  /** Fades everything out within 0.3 s, and returns the context time of silence. */
  fadeOut(): number;
  /** Silences everything at once, so that a later resume of the context starts from silence. */
  mute(): void;
  /** Fades back in after `fadeOut` or `mute`. */
  fadeIn(): void;
  /** Stops and disconnects every node. */
  dispose(): void;
}
