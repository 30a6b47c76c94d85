import type { LayerGraph } from '../LayerGraph';
import { addResonator, type PartialGroup, type Strike } from './resonator';

export interface BowlStrike extends Strike {
  /** From 0, the lowest bowl, to `BOWL_COUNT - 1`. */
  bowlIndex: number;
}

export interface BowlsParams {
  baseHz: number;
  strikes: readonly BowlStrike[];
}

const BOWL_PANS = [0, -0.35, 0.3];
export const BOWL_COUNT = BOWL_PANS.length;

/** Octaves and fifths of the base, without the base itself, which belongs to the binaural layer. */
const TUNING_RATIOS = [3 / 4, 3 / 2, 2, 3, 4, 6, 8];
/** About the pitch of a large bowl. */
const MIN_FUNDAMENTAL_HZ = 140;
const BEAT_RANGE_HZ = [1.2, 4] as const;

/** Ratios and decay times are those of recorded bowls. */
const BOWL_GROUPS: PartialGroup[] = [
  { partials: [{ ratio: 1, amplitude: 1 }], attackSec: 0.05, decaySec: 35 },
  { partials: [{ ratio: 2.8, amplitude: 0.8 }], attackSec: 0.03, decaySec: 28 },
  { partials: [{ ratio: 5.4, amplitude: 0.5 }], attackSec: 0.02, decaySec: 20 },
  { partials: [{ ratio: 8.7, amplitude: 0.14 }], attackSec: 0.02, decaySec: 8 },
];

export function getBowlFrequencies(baseHz: number): number[] {
  return TUNING_RATIOS.map((ratio) => baseHz * ratio)
    .filter((frequencyHz) => frequencyHz >= MIN_FUNDAMENTAL_HZ)
    .slice(0, BOWL_COUNT);
}

export function buildBowls(graph: LayerGraph, { baseHz, strikes }: BowlsParams): void {
  getBowlFrequencies(baseHz).forEach((fundamentalHz, bowlIndex) => {
    const ownStrikes = strikes.filter((strike) => strike.bowlIndex === bowlIndex);
    if (ownStrikes.length === 0) return;
    addResonator(graph, {
      fundamentalHz,
      groups: BOWL_GROUPS,
      beatRangeHz: BEAT_RANGE_HZ,
      pan: BOWL_PANS[bowlIndex] ?? 0,
      strikes: ownStrikes,
    });
  });
}
