import { createRange } from '../domain/math';
import type { SynthesisContext, SynthesisParam } from './SynthesisContext';

/** The audio thread can advance while an event is on its way, and a late event would jump. */
const SCHEDULING_LATENCY_SEC = 0.04;
const GLIDE_SEC = 0.25;
/** Leaves 72 dB less than the change to be made in a step when the glide ends. */
const GLIDE_TIME_CONSTANT_SEC = 0.03;
const FADE_SEGMENT_COUNT = 12;

/** A value at a number of seconds after the start of a sound. */
export interface Breakpoint {
  timeSec: number;
  value: number;
}

/** Returns the earliest context time for which an event can safely be scheduled. */
export function getEarliestTime(context: SynthesisContext): number {
  return context.currentTime + SCHEDULING_LATENCY_SEC;
}

/**
 * Moves `param` to `value` without a click, and returns the context time of arrival. It continues
 * from wherever an earlier glide has reached, and leaves at most a few events pending.
 */
export function glideToValue(
  context: SynthesisContext,
  param: SynthesisParam,
  value: number,
): number {
  const startTime = getEarliestTime(context);
  param.cancelScheduledValues(startTime);
  param.setTargetAtTime(value, startTime, GLIDE_TIME_CONSTANT_SEC);
  param.setValueAtTime(value, startTime + GLIDE_SEC);
  return startTime + GLIDE_SEC;
}

/** Samples `getValue`, whose argument runs from 0 to 1, over a span of time. */
export function createBreakpoints(
  startSec: number,
  durationSec: number,
  getValue: (progress: number) => number,
): Breakpoint[] {
  return createRange(FADE_SEGMENT_COUNT + 1).map((index) => ({
    timeSec: startSec + (durationSec * index) / FADE_SEGMENT_COUNT,
    value: getValue(index / FADE_SEGMENT_COUNT),
  }));
}

/** Returns an S-shaped fade between two gains. */
export function createFade(
  startSec: number,
  durationSec: number,
  [startGain, endGain]: [number, number],
): Breakpoint[] {
  return createBreakpoints(startSec, durationSec, (progress) => {
    const easedProgress = (1 - Math.cos(Math.PI * progress)) / 2;
    return startGain * (1 - easedProgress) + endGain * easedProgress;
  });
}

/** Joins at most 63 `breakpoints` with linear ramps. */
export function scheduleBreakpoints(
  param: SynthesisParam,
  startTime: number,
  breakpoints: readonly Breakpoint[],
): void {
  breakpoints.forEach(({ timeSec, value }, index) => {
    if (index === 0) param.setValueAtTime(value, startTime + timeSec);
    else param.linearRampToValueAtTime(value, startTime + timeSec);
  });
}

/** Returns `repeatCount` copies of `period` and the point that closes the last one. */
export function repeatPeriod(period: readonly number[], repeatCount: number): Float32Array {
  const values = new Float32Array(period.length * repeatCount + 1);
  values.set(period);
  for (let filledCount = period.length; filledCount < values.length; filledCount *= 2) {
    values.set(values.subarray(0, Math.min(filledCount, values.length - filledCount)), filledCount);
  }
  return values;
}
