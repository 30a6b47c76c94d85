import { atom } from 'jotai';

import { loadEntitlement } from '../database/entitlementRepository';
import { DEFAULT_ENTITLEMENT } from '../domain/entitlement';
import { servicesAtom } from './services';

/** The stored entitlement. Set it only to what the repository returns. */
export const entitlementAtom = atom(DEFAULT_ENTITLEMENT);

export const isPlusOwnedAtom = atom((get) => get(entitlementAtom).plusOwned);

export const reloadEntitlementAtom = atom(null, async (get, set) => {
  set(entitlementAtom, await loadEntitlement(get(servicesAtom).database));
});
