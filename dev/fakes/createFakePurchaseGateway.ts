import { PLUS_PRODUCT_ID } from '../../src/domain/entitlement';
import {
  STORE_TIMEOUT_MS,
  type BuyResult,
  type Purchase,
  type PurchaseGateway,
} from '../../src/services/purchaseGateway/PurchaseGateway';

export const FAKE_PRICE = '$9.99';
export const FAKE_PURCHASE_TOKEN = 'fake-purchase-token';

export const PURCHASE_SCENARIOS = [
  'notOwned',
  'owned',
  'pending',
  /** Pending as on iOS, where queries do not show the purchase until it is approved. */
  'deferred',
  /** The payment sheet stays open until `completePayment()`. */
  'sheetOpen',
  'cancelled',
  'declined',
  'unconfirmed',
  'acknowledgementError',
  'error',
  'timeout',
] as const;

export type PurchaseScenario = (typeof PURCHASE_SCENARIOS)[number];

export interface FakePurchaseGateway extends PurchaseGateway {
  /** Changes how the store responds. The account keeps a purchase that it already has. */
  setScenario(scenario: PurchaseScenario): void;
  /** Completes the payment in an open sheet, or else reports it as a late purchase. */
  completePayment(): void;
  isAcknowledged(): boolean;
  /** Names of the methods that contacted the store, in call order. */
  readonly storeCalls: readonly string[];
}

const PAID_PURCHASE: Purchase = {
  productId: PLUS_PRODUCT_ID,
  purchaseToken: FAKE_PURCHASE_TOKEN,
  purchaseState: 'purchased',
};

export function createFakePurchaseGateway(
  initialScenario: PurchaseScenario = 'notOwned',
): FakePurchaseGateway {
  let scenario = initialScenario;
  let accountPurchase = scenario === 'owned' ? PAID_PURCHASE : null;
  let isAcknowledged = false;
  let closeSheet: ((result: BuyResult) => void) | null = null;
  const listeners = new Set<(purchase: Purchase) => void>();
  const storeCalls: string[] = [];

  async function contactStore(methodName: keyof PurchaseGateway): Promise<void> {
    storeCalls.push(methodName);
    if (scenario === 'timeout') {
      await new Promise((resolve) => setTimeout(resolve, STORE_TIMEOUT_MS));
      throw new Error(`${methodName} timed out after ${STORE_TIMEOUT_MS} ms`);
    }
    if (scenario === 'error') throw new Error(`${methodName} failed: the store is unreachable`);
  }

  return {
    storeCalls,
    isAcknowledged: () => isAcknowledged,

    setScenario(newScenario) {
      scenario = newScenario;
      if (scenario === 'owned') accountPurchase = PAID_PURCHASE;
    },

    completePayment() {
      accountPurchase = PAID_PURCHASE;
      if (closeSheet) closeSheet({ outcome: 'purchased', purchase: PAID_PURCHASE });
      else for (const listener of listeners) listener(PAID_PURCHASE);
      closeSheet = null;
    },

    async getPrice() {
      await contactStore('getPrice');
      return FAKE_PRICE;
    },

    async buy() {
      await contactStore('buy');
      if (accountPurchase === PAID_PURCHASE) {
        return { outcome: 'alreadyOwned', purchase: PAID_PURCHASE };
      }
      if (scenario === 'cancelled' || scenario === 'declined' || scenario === 'unconfirmed') {
        return { outcome: scenario };
      }
      if (scenario === 'deferred') return { outcome: 'pending' };
      if (scenario === 'pending') {
        accountPurchase = { ...PAID_PURCHASE, purchaseState: 'pending' };
        return { outcome: 'pending' };
      }
      if (scenario === 'sheetOpen') {
        return new Promise((resolve) => {
          closeSheet = resolve;
        });
      }
      accountPurchase = PAID_PURCHASE;
      return { outcome: 'purchased', purchase: PAID_PURCHASE };
    },

    async restore() {
      await contactStore('restore');
      return accountPurchase;
    },

    async queryPurchase() {
      await contactStore('queryPurchase');
      return accountPurchase;
    },

    async acknowledge() {
      await contactStore('acknowledge');
      if (scenario === 'acknowledgementError') throw new Error('The store did not acknowledge');
      isAcknowledged = true;
    },

    addLatePurchaseListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
