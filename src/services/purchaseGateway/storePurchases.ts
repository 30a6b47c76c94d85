import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  type Purchase as StorePurchase,
} from 'expo-iap';
import { Platform } from 'react-native';

import { PLUS_PRODUCT_ID } from '../../domain/entitlement';
import type { BuyResult, Purchase } from './PurchaseGateway';

const BUY_RESULT_BY_ERROR_CODE: Partial<Record<ErrorCode, BuyResult>> = {
  [ErrorCode.UserCancelled]: { outcome: 'cancelled' },
  [ErrorCode.DeferredPayment]: { outcome: 'pending' },
  [ErrorCode.Pending]: { outcome: 'pending' },
  // Google Play reports a declined payment method as BILLING_UNAVAILABLE.
  [ErrorCode.BillingUnavailable]: { outcome: 'declined' },
  [ErrorCode.IapNotAvailable]: { outcome: 'declined' },
  [ErrorCode.UserError]: { outcome: 'declined' },
};

export function getFailedBuyResult(errorCode: ErrorCode | undefined): BuyResult {
  return BUY_RESULT_BY_ERROR_CODE[errorCode ?? ErrorCode.Unknown] ?? { outcome: 'unconfirmed' };
}

export function toPurchase({
  id,
  productId,
  purchaseToken,
  purchaseState,
}: StorePurchase): Purchase {
  return {
    productId,
    purchaseToken: purchaseToken ?? id,
    purchaseState: purchaseState === 'purchased' ? 'purchased' : 'pending',
  };
}

/** Resolves with null when the store does not offer the product, which is not an error to it. */
export async function fetchPlusPrice(): Promise<string | null> {
  const products = await fetchProducts({ skus: [PLUS_PRODUCT_ID], type: 'in-app' });
  return products?.[0]?.displayPrice ?? null;
}

export async function findPlusPurchase(): Promise<StorePurchase | undefined> {
  return (await getAvailablePurchases()).find(({ productId }) => productId === PLUS_PRODUCT_ID);
}

function isAcknowledgedOnAndroid(purchase: StorePurchase | undefined): boolean {
  return !!purchase && 'isAcknowledgedAndroid' in purchase && !!purchase.isAcknowledgedAndroid;
}

export async function acknowledgePlusPurchase(): Promise<void> {
  const purchase = await findPlusPurchase();
  if (!purchase) throw new Error(`The store lists no purchase of ${PLUS_PRODUCT_ID}`);
  if (isAcknowledgedOnAndroid(purchase)) return;

  await finishTransaction({ purchase, isConsumable: false });

  // On Android, finishTransaction resolves even when the acknowledgement fails.
  if (Platform.OS === 'android' && !isAcknowledgedOnAndroid(await findPlusPurchase())) {
    throw new Error(`Google Play did not acknowledge the purchase of ${PLUS_PRODUCT_ID}`);
  }
}
