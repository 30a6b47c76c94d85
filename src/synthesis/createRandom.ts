/** Returns a uniformly distributed number from `min` up to, but not including, `max`. */
export type Random = (min: number, max: number) => number;

const UINT32_RANGE = 2 ** 32;

/**
 * Creates a SplitMix32 generator. Each `streamName` gives an independent sequence, so one layer's
 * draws never change another's.
 */
export function createRandom(seed: number, streamName: string): Random {
  let state = seed | 0;
  for (const character of streamName) state = (Math.imul(state, 31) + character.charCodeAt(0)) | 0;

  return (min, max) => {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return min + ((max - min) * ((bits ^ (bits >>> 15)) >>> 0)) / UINT32_RANGE;
  };
}
