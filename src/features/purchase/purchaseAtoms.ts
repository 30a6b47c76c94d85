import { atom } from 'jotai';

import { updateEntitlement } from '../../database/entitlementRepository';
import type { Entitlement } from '../../domain/entitlement';
import type { BuyResult, Purchase } from '../../services/purchaseGateway/PurchaseGateway';
import { entitlementAtom, isPlusOwnedAtom } from '../../state/entitlement';
import { servicesAtom } from '../../state/services';

/**
 * Age after which a purchase that the store does not list has failed. Until then it may be an iOS
 * Ask to Buy request, which queries do not show and which expires after 24 hours.
 */
export const PURCHASE_EXPIRY_MS = 3 * 24 * 60 * 60 * 1000;

export type PurchaseOutcome =
  | BuyResult['outcome']
  | 'restored'
  | 'nothingToRestore'
  | 'unavailable'
  /** The database refused a write before any payment. */
  | 'saveFailed'
  /** The user has paid, and the database refused to store Plus. */
  | 'grantFailed';

export type StoreActivity = 'purchasing' | 'restoring';

/** Outlives the Upgrade screen, because the store's sheet can. */
export const storeActivityAtom = atom<StoreActivity | null>(null);

export const isUpgradeScreenOpenAtom = atom(false);

/** Resolves with whether the write succeeded. */
const saveEntitlementAtom = atom(null, async (get, set, patch: Partial<Entitlement>) => {
  try {
    set(entitlementAtom, await updateEntitlement(get(servicesAtom).database, patch));
    return true;
  } catch (error) {
    console.warn(`Saving the entitlement fields ${Object.keys(patch).join()} failed`, error);
    return false;
  }
});

const acknowledgePurchaseAtom = atom(null, async (get, set) => {
  try {
    await get(servicesAtom).purchaseGateway.acknowledge();
    await set(saveEntitlementAtom, { purchaseStartedAt: null });
  } catch (error) {
    console.warn('Acknowledging failed; purchaseStartedAt stays set for a retry', error);
  }
});

/** Stores Plus, and resolves with whether that succeeded. The acknowledgement follows unawaited. */
export const grantPlusAtom = atom(null, async (get, set, { purchaseToken }: Purchase) => {
  const now = new Date().toISOString();
  const isSaved = await set(saveEntitlementAtom, {
    plusOwned: true,
    purchaseToken,
    verifiedAt: now,
    purchaseStartedAt: get(entitlementAtom).purchaseStartedAt ?? now,
  });
  if (isSaved) void set(acknowledgePurchaseAtom);
  return isSaved;
});

const markPurchaseStartedAtom = atom(null, (_get, set) =>
  set(saveEntitlementAtom, { purchaseStartedAt: new Date().toISOString() }),
);

const runPurchaseAtom = atom(null, async (get, set): Promise<PurchaseOutcome> => {
  const earlierStartedAt = get(entitlementAtom).purchaseStartedAt;
  if (!(await set(markPurchaseStartedAtom))) return 'saveFailed';

  const { purchaseGateway } = get(servicesAtom);
  const result = await purchaseGateway.buy().catch((error: unknown) => {
    console.warn('Starting the purchase failed', error);
    return { outcome: 'unavailable' } as const;
  });

  switch (result.outcome) {
    case 'purchased':
    case 'alreadyOwned':
      return (await set(grantPlusAtom, result.purchase)) ? result.outcome : 'grantFailed';
    case 'pending':
    case 'unconfirmed':
      return result.outcome;
    case 'cancelled':
    case 'declined':
    case 'unavailable':
      // An earlier purchase may still await approval, or have been granted in the meantime.
      if (!get(isPlusOwnedAtom)) {
        await set(saveEntitlementAtom, { purchaseStartedAt: earlierStartedAt });
      }
      return result.outcome;
  }
});

const runRestoreAtom = atom(null, async (get, set): Promise<PurchaseOutcome> => {
  let purchase: Purchase | null;
  try {
    purchase = await get(servicesAtom).purchaseGateway.restore();
  } catch (error) {
    console.warn('Restoring the purchase failed', error);
    return 'unavailable';
  }
  if (!purchase) return 'nothingToRestore';
  if (purchase.purchaseState === 'pending') {
    return (await set(markPurchaseStartedAtom)) ? 'pending' : 'saveFailed';
  }
  return (await set(grantPlusAtom, purchase)) ? 'restored' : 'grantFailed';
});

/** Resolves with null, and does nothing, while another activity is running. */
export const startStoreActivityAtom = atom(null, async (get, set, activity: StoreActivity) => {
  if (get(storeActivityAtom)) return null;
  set(storeActivityAtom, activity);
  const outcome = await set(activity === 'purchasing' ? runPurchaseAtom : runRestoreAtom);
  set(storeActivityAtom, null);
  return outcome;
});

function isPurchaseExpired({ purchaseStartedAt }: Entitlement): boolean {
  return !!purchaseStartedAt && Date.now() - Date.parse(purchaseStartedAt) > PURCHASE_EXPIRY_MS;
}

/** Completes an unfinished purchase. Without one it does not contact the store. */
export const recoverPurchaseAtom = atom(null, async (get, set) => {
  if (get(entitlementAtom).purchaseStartedAt === null) return;
  try {
    const purchase = await get(servicesAtom).purchaseGateway.queryPurchase();
    if (purchase?.purchaseState === 'purchased') {
      await set(grantPlusAtom, purchase);
    } else if (!purchase && isPurchaseExpired(get(entitlementAtom))) {
      await set(saveEntitlementAtom, { purchaseStartedAt: null });
    }
  } catch (error) {
    console.warn('Querying the purchase failed; purchaseStartedAt stays set for a retry', error);
  }
});
