/** Returns a seeded source of uniform values in [-1, 1): a 32-bit linear congruential generator. */
export function createRandom(seed: number): () => number {
  // The multiplication spreads consecutive seeds over the state space.
  let state = Math.imul(seed, 0x9e3779b1);
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) | 0;
    return state / 2 ** 31;
  };
}
