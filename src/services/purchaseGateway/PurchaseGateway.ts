import type { Unsubscribe } from '../Unsubscribe';

/** Limit of one call to the store. Time spent in the store's own sheets does not count. */
export const STORE_TIMEOUT_MS = 15_000;

export interface Purchase {
  productId: string;
  purchaseToken: string;
  /** A `pending` purchase is not paid yet: it grants nothing and cannot be acknowledged. */
  purchaseState: 'purchased' | 'pending';
}

export type BuyResult =
  | { outcome: 'purchased' | 'alreadyOwned'; purchase: Purchase }
  | { outcome: 'pending' | 'cancelled' | 'declined' }
  /** The store failed after the payment sheet was requested, so the user may have been charged. */
  | { outcome: 'unconfirmed' };

/**
 * The app's only contact with the platform store. Each asynchronous method connects on demand, and
 * rejects when the store is unreachable or exceeds `STORE_TIMEOUT_MS`.
 */
export interface PurchaseGateway {
  /** Resolves with the price of Plus, formatted by the store. */
  getPrice(): Promise<string>;
  /** Shows the payment sheet. Rejects only before that, when the user cannot have been charged. */
  buy(): Promise<BuyResult>;
  /** Synchronises with the store, which may show a sign-in sheet, then acts as `queryPurchase`. */
  restore(): Promise<Purchase | null>;
  /** Shows nothing. An iOS purchase that awaits approval is not visible, so it gives null. */
  queryPurchase(): Promise<Purchase | null>;
  /**
   * Confirms delivery of Plus, without which Google Play refunds it after three days. Call it
   * after the entitlement is stored. Repeating it has no effect.
   */
  acknowledge(): Promise<void>;
  /**
   * Reports a paid purchase that arrives while no `buy()` awaits it, such as an approved pending
   * one. Subscribing does not contact the store.
   */
  addLatePurchaseListener(listener: (purchase: Purchase) => void): Unsubscribe;
}
