import { EventEmitter } from 'node:events';

import { Platform } from 'react-native';

import { PLUS_PRODUCT_ID } from '../../src/domain/entitlement';

const isIos = Platform.OS === 'ios';

export const STORE_PRICE = '39,99 zł';
export const STORE_TOKEN = 'store-token';

let lastTransactionId = 2_000_000_000;

export function createStorePurchase(overrides: object = {}) {
  lastTransactionId += 1;
  return {
    id: String(lastTransactionId),
    transactionId: String(lastTransactionId),
    productId: PLUS_PRODUCT_ID,
    purchaseToken: STORE_TOKEN,
    purchaseState: 'purchased',
    transactionDate: 1_800_000_000_000,
    quantity: 1,
    isAutoRenewing: false,
    ...(isIos ? { store: 'apple' } : { store: 'google', isAcknowledgedAndroid: false }),
    ...overrides,
  };
}

/** A rejection as the Kotlin and Swift modules serialise it. */
export function createStoreError(code: string) {
  const envelope = JSON.stringify({ code, message: code, platform: Platform.OS });
  return Object.assign(new Error(`OPENIAP_ERROR_JSON:${envelope}`), { code });
}

function createFakeIapModule() {
  const events = new EventEmitter();
  const purchases: ReturnType<typeof createStorePurchase>[] = [];
  let sheet: { resolve: (value: unknown) => void; reject: (error: Error) => void };

  function emitPurchase(overrides: object = {}) {
    const purchase = createStorePurchase(overrides);
    purchases.splice(0, purchases.length, purchase);
    events.emit('purchase-updated', purchase);
    return purchase;
  }

  const nativeMethods = {
    addListener: jest.fn((eventName: string, listener: (payload: unknown) => void) => {
      events.on(eventName, listener);
      return { remove: () => events.off(eventName, listener) };
    }),
    initConnection: jest.fn(() => Promise.resolve(true)),
    fetchProducts: jest.fn(() =>
      Promise.resolve([{ id: PLUS_PRODUCT_ID, platform: Platform.OS, displayPrice: STORE_PRICE }]),
    ),
    getAvailableItems: jest.fn(() => Promise.resolve(structuredClone(purchases))),
    requestPurchase: jest.fn(
      () =>
        new Promise((resolve, reject) => {
          sheet = { resolve, reject };
        }),
    ),
    syncIOS: jest.fn(() => Promise.resolve(true)),
    finishTransaction: jest.fn(() => Promise.resolve(true)),
    acknowledgePurchaseAndroid: jest.fn(() => {
      for (const purchase of purchases) Object.assign(purchase, { isAcknowledgedAndroid: true });
      return Promise.resolve({ responseCode: 0 });
    }),
  };

  return {
    nativeMethods,
    purchases,
    emitPurchase,

    completeSheet(overrides: object = {}) {
      const purchase = emitPurchase(overrides);
      sheet.resolve(isIos ? purchase : [purchase]);
    },

    /** Both platforms emit an event. The promise rejects on iOS and resolves on Android. */
    async failSheet(code: string) {
      if (isIos) sheet.reject(createStoreError(code));
      else sheet.resolve([]);
      await jest.advanceTimersByTimeAsync(0);
      events.emit('purchase-error', { code, message: code });
    },
  };
}

type FakeIapModule = ReturnType<typeof createFakeIapModule>;

let currentModule: FakeIapModule;

/** Replaces the Kotlin or Swift module, so that tests run expo-iap's own JavaScript. */
export function installFakeIapModule(): FakeIapModule {
  currentModule = createFakeIapModule();
  const methodNames = Object.keys(currentModule.nativeMethods) as MethodName[];
  // expo-iap caches the module that it resolves first, so each method delegates to the current one.
  const delegates = methodNames.map((name) => [
    name,
    (...args: unknown[]): unknown => Reflect.apply(currentModule.nativeMethods[name], null, args),
  ]);
  Object.assign(globalThis.expo.modules, { ExpoIap: Object.fromEntries(delegates) as object });
  return currentModule;
}

type MethodName = keyof FakeIapModule['nativeMethods'];
