import { Platform } from 'react-native';

import {
  createStorePurchase,
  installFakeIapModule,
  STORE_TOKEN,
} from '../../../test/fakes/installFakeIapModule';
import { createNativePurchaseGateway } from './createNativePurchaseGateway';
import type { PurchaseGateway } from './PurchaseGateway';

const isIos = Platform.OS === 'ios';

let store: ReturnType<typeof installFakeIapModule>;
let gateway: PurchaseGateway;

beforeEach(() => {
  store = installFakeIapModule();
  gateway = createNativePurchaseGateway();
});

describe('restore', () => {
  test('returns a listed purchase without a sign-in sheet', async () => {
    store.purchases.push(createStorePurchase());

    await expect(gateway.restore()).resolves.toMatchObject({ purchaseToken: STORE_TOKEN });
    expect(store.nativeMethods.syncIOS).not.toHaveBeenCalled();
  });

  test('ignores another product', async () => {
    store.purchases.push(createStorePurchase({ productId: 'other' }));

    await expect(gateway.restore()).resolves.toBeNull();
  });

  test('reports a purchase in an unknown state as pending', async () => {
    store.purchases.push(createStorePurchase({ purchaseState: 'unknown' }));

    await expect(gateway.restore()).resolves.toMatchObject({ purchaseState: 'pending' });
  });

  if (isIos) {
    test('returns a purchase that appears after synchronising', async () => {
      store.nativeMethods.syncIOS.mockImplementation(() => {
        store.purchases.push(createStorePurchase());
        return Promise.resolve(true);
      });

      await expect(gateway.restore()).resolves.toMatchObject({ purchaseState: 'purchased' });
    });

    test('rejects when synchronising does not complete', async () => {
      store.nativeMethods.syncIOS.mockResolvedValue(false);

      await expect(gateway.restore()).rejects.toThrow('syncIOS');
    });
  }
});

describe('acknowledge', () => {
  test('rejects when the store lists no purchase', async () => {
    await expect(gateway.acknowledge()).rejects.toThrow('lists no purchase');
  });

  if (isIos) {
    test('finishes the transaction as a non-consumable', async () => {
      store.purchases.push(createStorePurchase());

      await gateway.acknowledge();

      expect(store.nativeMethods.finishTransaction.mock.calls).toEqual([
        [store.purchases[0], false],
      ]);
    });
  } else {
    test('sends the token once, however often it is called', async () => {
      store.purchases.push(createStorePurchase());

      await gateway.acknowledge();
      await gateway.acknowledge();

      expect(store.nativeMethods.acknowledgePurchaseAndroid.mock.calls).toEqual([[STORE_TOKEN]]);
    });

    test('rejects when the call resolves and the purchase stays unacknowledged', async () => {
      store.purchases.push(createStorePurchase());
      store.nativeMethods.acknowledgePurchaseAndroid.mockResolvedValue({ responseCode: 0 });

      await expect(gateway.acknowledge()).rejects.toThrow('did not acknowledge');
    });
  }
});

describe('late purchases', () => {
  test('reports a purchase that is delivered while connecting', async () => {
    const listener = jest.fn();
    gateway.addLatePurchaseListener(listener);
    store.nativeMethods.initConnection.mockImplementation(() => {
      store.emitPurchase();
      return Promise.resolve(true);
    });

    await gateway.getPrice();

    expect(listener.mock.calls).toEqual([
      [expect.objectContaining({ purchaseToken: STORE_TOKEN })],
    ]);
  });

  test.each([{ purchaseState: 'pending' }, { productId: 'other' }])(
    'does not report a purchase with %o',
    async (overrides) => {
      const listener = jest.fn();
      gateway.addLatePurchaseListener(listener);
      await gateway.getPrice();

      store.emitPurchase(overrides);

      expect(listener).not.toHaveBeenCalled();
    },
  );
});
