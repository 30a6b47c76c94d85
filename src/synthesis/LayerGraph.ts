import type { Random } from './createRandom';
import type { SynthesisGain, SynthesisNode } from './SynthesisContext';
import type { Samples } from './wavetable';

/** A cue that JavaScript reaches later than this is skipped, so that a stall causes no burst. */
export const MAX_CUE_DELAY_SEC = 0.5;

/** The context times between which a sound plays. Session time is 0 at `startTime`. */
export interface Timeline {
  startTime: number;
  stopTime: number;
}

/** A gain that repeats, as a function of session time. */
export interface Modulation {
  periodSec: number;
  pointsPerPeriod: number;
  getGain: (sessionSec: number) => number;
}

/** What a layer builds with. It owns the nodes, and starts and stops them with the timeline. */
export interface LayerGraph {
  readonly sampleRate: number;
  readonly random: Random;
  readonly output: SynthesisGain;
  /** Adds a stereo gain that starts silent. */
  addGain(destination: SynthesisNode): SynthesisGain;
  addModulatedGain(destination: SynthesisNode, modulation: Modulation): SynthesisGain;
  /** Loops one or two `channels`, in the phase that they would have had from session time 0. */
  addLoop(destination: SynthesisNode, channels: readonly Samples[]): void;
  /** Calls `scheduleEvents` with the context time of `sessionSec`, shortly before it is due. */
  addCue(sessionSec: number, scheduleEvents: (time: number) => void): void;
}

/**
 * Builds one layer into `graph.output`, with unit power (see `getPower`) as the mean of both
 * channels. A struck layer has that power at the peak of a full strike.
 */
export type BuildLayer<Params> = (graph: LayerGraph, params: Params) => void;
