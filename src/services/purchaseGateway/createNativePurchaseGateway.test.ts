import { Platform } from 'react-native';

import {
  createStoreError,
  createStorePurchase,
  installFakeIapModule,
  STORE_PRICE,
  STORE_TOKEN,
} from '../../../test/fakes/installFakeIapModule';
import { createNativePurchaseGateway } from './createNativePurchaseGateway';
import { STORE_TIMEOUT_MS, type PurchaseGateway } from './PurchaseGateway';

const PAID_PURCHASE = {
  productId: 'plus_unlock',
  purchaseToken: STORE_TOKEN,
  purchaseState: 'purchased',
};
const isIos = Platform.OS === 'ios';
const createUnsettledPromise = () => new Promise<never>(() => undefined);

let store: ReturnType<typeof installFakeIapModule>;
let gateway: PurchaseGateway;

beforeEach(() => {
  jest.useFakeTimers();
  store = installFakeIapModule();
  gateway = createNativePurchaseGateway();
});

async function openSheet() {
  const result = gateway.buy();
  await jest.advanceTimersByTimeAsync(0);
  return { result };
}

describe('connection', () => {
  test('subscribing to late purchases does not contact the store', () => {
    gateway.addLatePurchaseListener(jest.fn());

    expect(store.nativeMethods.initConnection).not.toHaveBeenCalled();
  });

  test('connects once for concurrent calls', async () => {
    await Promise.all([gateway.getPrice(), gateway.queryPurchase()]);

    expect(store.nativeMethods.initConnection).toHaveBeenCalledTimes(1);
  });

  test('reconnects after a failure', async () => {
    store.nativeMethods.initConnection.mockRejectedValueOnce(createStoreError('init-connection'));
    await expect(gateway.getPrice()).rejects.toThrow();

    await expect(gateway.getPrice()).resolves.toBe(STORE_PRICE);
  });

  test('rejects when the store does not offer the product', async () => {
    store.nativeMethods.fetchProducts.mockResolvedValue([]);

    await expect(gateway.getPrice()).rejects.toThrow('does not offer plus_unlock');
  });
});

describe('buy', () => {
  test('requests the product in the shape that the native module reads', async () => {
    await openSheet();

    expect(store.nativeMethods.requestPurchase).toHaveBeenCalledWith(
      isIos
        ? { type: 'in-app', request: { apple: { sku: 'plus_unlock' } } }
        : expect.objectContaining({ type: 'in-app', skus: ['plus_unlock'] }),
    );
  });

  test('resolves with the purchase', async () => {
    const { result } = await openSheet();

    store.completeSheet();

    await expect(result).resolves.toEqual({ outcome: 'purchased', purchase: PAID_PURCHASE });
  });

  test('resolves with a transaction that an earlier event already reported', async () => {
    await gateway.getPrice();
    const { id } = store.emitPurchase();
    store.purchases.pop();
    const { result } = await openSheet();

    store.completeSheet({ id });

    await expect(result).resolves.toMatchObject({ outcome: 'purchased' });
  });

  test('reports an unpaid purchase as pending', async () => {
    const { result } = await openSheet();

    if (isIos) await store.failSheet('deferred-payment');
    else store.completeSheet({ purchaseState: 'pending' });

    await expect(result).resolves.toEqual({ outcome: 'pending' });
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['billing-unavailable', 'declined'],
    ['iap-not-available', 'declined'],
    ['network-error', 'unconfirmed'],
    ['purchase-error', 'unconfirmed'],
    ['already-owned', 'unconfirmed'],
  ])('reports the error %s as %s when the store lists no purchase', async (code, outcome) => {
    const { result } = await openSheet();

    await store.failSheet(code);

    await expect(result).resolves.toEqual({ outcome });
  });

  test('settles when the request rejects without an event', async () => {
    store.nativeMethods.requestPurchase.mockRejectedValue(createStoreError('unknown'));

    await expect(gateway.buy()).resolves.toEqual({ outcome: 'unconfirmed' });
  });

  test('shows no sheet to an account that owns Plus', async () => {
    store.purchases.push(createStorePurchase());

    await expect(gateway.buy()).resolves.toMatchObject({ outcome: 'alreadyOwned' });
    expect(store.nativeMethods.requestPurchase).not.toHaveBeenCalled();
  });

  test('fetches the purchase when the sheet reports that it is already owned', async () => {
    const { result } = await openSheet();
    store.purchases.push(createStorePurchase());

    await store.failSheet('already-owned');

    await expect(result).resolves.toEqual({ outcome: 'alreadyOwned', purchase: PAID_PURCHASE });
  });
});

describe('timeout', () => {
  test.each([
    ['getPrice', 'initConnection'],
    ['getPrice', 'fetchProducts'],
    ['buy', 'initConnection'],
    ['buy', 'getAvailableItems'],
    ['buy', 'fetchProducts'],
    ['restore', 'initConnection'],
    ['restore', 'getAvailableItems'],
    ['restore', 'fetchProducts'],
    ['queryPurchase', 'getAvailableItems'],
    ['acknowledge', 'getAvailableItems'],
  ] as const)('%s rejects after 15 s when %s does not respond', async (method, nativeMethod) => {
    store.nativeMethods[nativeMethod].mockImplementation(createUnsettledPromise);
    const onRejected = jest.fn();
    gateway[method]().catch(onRejected);

    await jest.advanceTimersByTimeAsync(14_999);
    expect(onRejected).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onRejected).toHaveBeenCalledTimes(1);
  });

  test('shows no sheet when the store responds after the timeout', async () => {
    store.nativeMethods.initConnection.mockReturnValue(
      new Promise((resolve) => setTimeout(resolve, 2 * STORE_TIMEOUT_MS, true)),
    );
    gateway.buy().catch(jest.fn());

    await jest.advanceTimersByTimeAsync(3 * STORE_TIMEOUT_MS);

    expect(store.nativeMethods.requestPurchase).not.toHaveBeenCalled();
  });

  test('does not cover the payment sheet', async () => {
    const { result } = await openSheet();

    await jest.advanceTimersByTimeAsync(40 * STORE_TIMEOUT_MS);
    store.completeSheet();

    await expect(result).resolves.toMatchObject({ outcome: 'purchased' });
  });

  test('does not cover the sign-in sheet', async () => {
    store.nativeMethods.syncIOS.mockReturnValue(
      new Promise((resolve) => setTimeout(resolve, 40 * STORE_TIMEOUT_MS, true)),
    );
    const result = gateway.restore();

    await jest.advanceTimersByTimeAsync(40 * STORE_TIMEOUT_MS);

    await expect(result).resolves.toBeNull();
  });
});
