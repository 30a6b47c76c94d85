import { atom, useAtomValue } from 'jotai';

import type { Services } from '../services/Services';

/** Set once, by createAppStore. */
export const providedServicesAtom = atom<Services | null>(null);

export const servicesAtom = atom((get) => {
  const services = get(providedServicesAtom);
  if (!services) throw new Error('servicesAtom was read in a store not made by createAppStore');
  return services;
});

export function useServices(): Services {
  return useAtomValue(servicesAtom);
}
