import type { LayerGraph } from '../LayerGraph';
import { addResonator, type PartialGroup, type Strike } from './resonator';

export interface GongParams {
  baseHz: number;
  strikes: readonly Strike[];
}

const MIN_FUNDAMENTAL_HZ = 95;
const BEAT_RANGE_HZ = [0.5, 2.2] as const;

/**
 * Ratios up to 4.74 and the decay times are those of a recorded gong, whose upper partials bloom
 * after the strike. The weak ones above them carry the gong on a phone's speaker.
 */
// prettier-ignore
const GONG_GROUPS: PartialGroup[] = [
  { attackSec: 0.1, decaySec: 23, partials: [
    { ratio: 1, amplitude: 1 }, { ratio: 2.02, amplitude: 0.7 },
  ] },
  { attackSec: 0.6, decaySec: 18, partials: [
    { ratio: 2.69, amplitude: 0.6 }, { ratio: 3.49, amplitude: 0.45 }, { ratio: 3.74, amplitude: 0.35 },
  ] },
  { attackSec: 1.4, decaySec: 14, partials: [
    { ratio: 4.14, amplitude: 0.35 }, { ratio: 4.74, amplitude: 0.3 },
  ] },
  { attackSec: 2.4, decaySec: 11, partials: [
    { ratio: 6.31, amplitude: 0.17 }, { ratio: 7.87, amplitude: 0.11 },
  ] },
];

/** Tunes the gong to the fifth of the base: the one below it, unless that is too low to hear. */
export function getGongFrequency(baseHz: number): number {
  const lowerFifthHz = (baseHz * 3) / 4;
  return lowerFifthHz >= MIN_FUNDAMENTAL_HZ ? lowerFifthHz : lowerFifthHz * 2;
}

export function buildGong(graph: LayerGraph, { baseHz, strikes }: GongParams): void {
  addResonator(graph, {
    fundamentalHz: getGongFrequency(baseHz),
    groups: GONG_GROUPS,
    beatRangeHz: BEAT_RANGE_HZ,
    pan: 0,
    strikes,
  });
}
