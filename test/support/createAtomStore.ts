import { createStore } from 'jotai';

import type { Services } from '../../src/services/Services';
import { providedServicesAtom } from '../../src/state/services';

/** A store for testing atoms without React. It holds only the services that those atoms read. */
export function createAtomStore(services: Partial<Services>) {
  const store = createStore();
  store.set(providedServicesAtom, services as Services);
  return store;
}
