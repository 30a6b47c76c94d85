import { z } from 'zod';

export const PLUS_PRODUCT_ID = 'plus_unlock';
export const FREE_CUSTOM_SESSION_LIMIT = 3;

/** Played time after which a custom session counts against the free limit. */
export const FREE_SESSION_THRESHOLD_SEC = 60;

/** Fields fall back one by one, so that an invalid counter cannot cost the user Plus. */
export const entitlementSchema = z.object({
  plusOwned: z.boolean().catch(false),
  purchaseToken: z.string().nullable().catch(null),
  verifiedAt: z.iso.datetime().nullable().catch(null),
  freeCustomUsed: z.int().min(0).max(FREE_CUSTOM_SESSION_LIMIT).catch(0),
  /** Set from the start of a purchase until it is acknowledged or has failed. */
  purchaseStartedAt: z.iso.datetime().nullable().catch(null),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const DEFAULT_ENTITLEMENT: Entitlement = entitlementSchema.parse({});

export function getFreeSessionsLeft({ freeCustomUsed }: Entitlement): number {
  return FREE_CUSTOM_SESSION_LIMIT - freeCustomUsed;
}

export function canStartCustomSession(entitlement: Entitlement): boolean {
  return entitlement.plusOwned || getFreeSessionsLeft(entitlement) > 0;
}
