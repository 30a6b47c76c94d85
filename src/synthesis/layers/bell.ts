import type { LayerGraph } from '../LayerGraph';
import { addResonator, getRingSec, type PartialGroup } from './resonator';

export interface BellParams {
  baseHz: number;
  strikeTimesSec: readonly number[];
}

/** Above the highest bowl's fundamental. */
const MIN_FUNDAMENTAL_HZ = 600;
const BEAT_RANGE_HZ = [1.5, 3] as const;

const BELL_GROUPS: PartialGroup[] = [
  { partials: [{ ratio: 1, amplitude: 1 }], attackSec: 0.012, decaySec: 10 },
  { partials: [{ ratio: 2.76, amplitude: 0.5 }], attackSec: 0.008, decaySec: 6 },
  { partials: [{ ratio: 5.4, amplitude: 0.18 }], attackSec: 0.008, decaySec: 2.5 },
];

/** Time from a strike to silence. */
export const BELL_RING_SEC = Math.max(...BELL_GROUPS.map(getRingSec));

/** Returns the lowest octave of `baseHz` in the bell's register. */
export function getBellFrequency(baseHz: number): number {
  return baseHz * 2 ** Math.ceil(Math.log2(MIN_FUNDAMENTAL_HZ / baseHz));
}

export function buildBell(graph: LayerGraph, { baseHz, strikeTimesSec }: BellParams): void {
  addResonator(graph, {
    fundamentalHz: getBellFrequency(baseHz),
    groups: BELL_GROUPS,
    beatRangeHz: BEAT_RANGE_HZ,
    pan: 0,
    strikes: strikeTimesSec.map((sessionSec) => ({ sessionSec, velocity: 1 })),
  });
}
