import {
  ErrorCode,
  requestPurchase,
  syncIOS,
  type ExpoPurchaseError,
  type Purchase as StorePurchase,
} from 'expo-iap';
import { Platform } from 'react-native';

import { PLUS_PRODUCT_ID } from '../../domain/entitlement';
import { createStoreConnection } from './createStoreConnection';
import type { BuyResult, Purchase, PurchaseGateway } from './PurchaseGateway';
import {
  acknowledgePlusPurchase,
  fetchPlusPrice,
  findPlusPurchase,
  getFailedBuyResult,
  toPurchase,
} from './storePurchases';

function getBuyResult(purchase: Purchase, paidOutcome: 'purchased' | 'alreadyOwned'): BuyResult {
  return purchase.purchaseState === 'purchased'
    ? { outcome: paidOutcome, purchase }
    : { outcome: 'pending' };
}

export function createNativePurchaseGateway(): PurchaseGateway {
  const latePurchaseListeners = new Set<(purchase: Purchase) => void>();
  let resolveSheet: ((result: BuyResult | Promise<BuyResult>) => void) | null = null;

  const connection = createStoreConnection({ onPurchaseUpdated, onPurchaseError });

  function onPurchaseUpdated(storePurchase: StorePurchase): void {
    if (storePurchase.productId !== PLUS_PRODUCT_ID) return;
    const purchase = toPurchase(storePurchase);
    if (resolveSheet) {
      resolveSheet(getBuyResult(purchase, 'purchased'));
      resolveSheet = null;
    } else if (purchase.purchaseState === 'purchased') {
      for (const listener of latePurchaseListeners) listener(purchase);
    }
  }

  function onPurchaseError({ code }: ExpoPurchaseError): void {
    resolveSheet?.(code === ErrorCode.AlreadyOwned ? getOwnedResult() : getFailedBuyResult(code));
    resolveSheet = null;
  }

  function getOwnedResult(): Promise<BuyResult> {
    const unconfirmedResult = { outcome: 'unconfirmed' } as const;
    return queryPurchase().then(
      (purchase) => (purchase ? getBuyResult(purchase, 'alreadyOwned') : unconfirmedResult),
      () => unconfirmedResult,
    );
  }

  function showPaymentSheet(): Promise<BuyResult> {
    return new Promise((resolve) => {
      resolveSheet = resolve;
      // The outcome arrives as an event, with two exceptions that only settle the promise: a few
      // early failures, and an iOS transaction that expo-iap has already reported once.
      requestPurchase({
        request: { apple: { sku: PLUS_PRODUCT_ID }, google: { skus: [PLUS_PRODUCT_ID] } },
        type: 'in-app',
      }).then((result) => {
        if (resolveSheet && result) [result].flat().forEach(onPurchaseUpdated);
      }, onPurchaseError);
    });
  }

  async function getPrice(): Promise<string> {
    const price = await connection.runOperation('fetchProducts', fetchPlusPrice);
    if (price === null) throw new Error(`The store does not offer ${PLUS_PRODUCT_ID}`);
    return price;
  }

  async function queryPurchase(): Promise<Purchase | null> {
    const storePurchase = await connection.runOperation('getAvailablePurchases', findPlusPurchase);
    return storePurchase ? toPurchase(storePurchase) : null;
  }

  return {
    getPrice,
    queryPurchase,

    async buy() {
      const existingPurchase = await queryPurchase();
      if (existingPurchase) return getBuyResult(existingPurchase, 'alreadyOwned');
      // requestPurchase would fetch the product itself, outside the timeout.
      await getPrice();
      return showPaymentSheet();
    },

    async restore() {
      const purchase = await queryPurchase();
      if (purchase) return purchase;
      // Both stores answer a query from a cache. An empty result counts only if they are reachable.
      await connection.runOperation('fetchProducts', fetchPlusPrice);
      // restorePurchases() would put the sign-in sheet and a query under the same timeout.
      if (Platform.OS === 'ios' && !(await syncIOS())) throw new Error('syncIOS returned false');
      return queryPurchase();
    },

    acknowledge: () => connection.runOperation('finishTransaction', acknowledgePlusPurchase),

    addLatePurchaseListener(listener) {
      latePurchaseListeners.add(listener);
      return () => latePurchaseListeners.delete(listener);
    },
  };
}
