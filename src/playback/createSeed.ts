/** Returns an unsigned 32-bit seed. A test reproduces a sound by fixing the system time. */
export function createSeed(): number {
  return Date.now() % 2 ** 32;
}
