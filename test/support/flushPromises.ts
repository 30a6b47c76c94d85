import { setImmediate } from 'node:timers/promises';

/** Settles every promise chain that needs no timer. Jest's fake timers do not replace it. */
export function flushPromises(): Promise<void> {
  return setImmediate();
}
