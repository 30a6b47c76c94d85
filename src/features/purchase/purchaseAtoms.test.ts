import fc from 'fast-check';

import {
  createFakePurchaseGateway,
  FAKE_PURCHASE_TOKEN,
  PURCHASE_SCENARIOS,
  type PurchaseScenario,
} from '../../../dev/fakes/createFakePurchaseGateway';
import { createAtomStore } from '../../../test/support/createAtomStore';
import { createTestDatabase, failNextWrite } from '../../../test/support/createTestDatabase';
import { flushPromises } from '../../../test/support/flushPromises';
import { loadEntitlement } from '../../database/entitlementRepository';
import { reloadEntitlementAtom } from '../../state/entitlement';
import {
  PURCHASE_EXPIRY_MS,
  recoverPurchaseAtom,
  startStoreActivityAtom,
  type StoreActivity,
} from './purchaseAtoms';

function createFlow(scenario: PurchaseScenario) {
  const { database } = createTestDatabase();
  const gateway = createFakePurchaseGateway(scenario);
  let store = createAtomStore({ database, purchaseGateway: gateway });

  async function runActivity(activity: StoreActivity) {
    const outcome = await store.set(startStoreActivityAtom, activity);
    await flushPromises();
    return outcome;
  }

  return {
    database,
    gateway,
    buy: () => runActivity('purchasing'),
    restore: () => runActivity('restoring'),
    loadEntitlement: () => loadEntitlement(database),
    async relaunch() {
      store = createAtomStore({ database, purchaseGateway: gateway });
      await store.set(reloadEntitlementAtom);
      await store.set(recoverPurchaseAtom);
      await flushPromises();
    },
  };
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

describe('buying', () => {
  test('stores Plus with its token and clears the flag', async () => {
    const flow = createFlow('notOwned');

    await flow.buy();

    expect(await flow.loadEntitlement()).toMatchObject({
      plusOwned: true,
      purchaseToken: FAKE_PURCHASE_TOKEN,
      purchaseStartedAt: null,
    });
  });

  test('stores the flag before the sheet opens', async () => {
    const flow = createFlow('sheetOpen');

    void flow.buy();
    await flushPromises();

    expect((await flow.loadEntitlement()).purchaseStartedAt).not.toBeNull();
  });

  test('opens no sheet when the flag cannot be stored', async () => {
    const flow = createFlow('notOwned');
    failNextWrite(flow.database);

    expect(await flow.buy()).toBe('saveFailed');
    expect(flow.gateway.storeCalls).toEqual([]);
  });

  test('does not acknowledge a purchase that it could not store', async () => {
    const flow = createFlow('owned');
    failNextWrite(flow.database);

    expect(await flow.restore()).toBe('grantFailed');
    expect(flow.gateway.isAcknowledged()).toBe(false);
  });

  test('opens one sheet for a double tap', async () => {
    const flow = createFlow('cancelled');

    await Promise.all([flow.buy(), flow.buy()]);

    expect(flow.gateway.storeCalls).toEqual(['buy']);
  });
});

describe('recovery at launch', () => {
  test.each(['notOwned', 'owned', 'cancelled', 'declined', 'error'] as const)(
    'does not contact the store after a purchase in the %s scenario',
    async (scenario) => {
      const flow = createFlow(scenario);
      await flow.buy();

      await flow.relaunch();

      expect(flow.gateway.storeCalls).not.toContain('queryPurchase');
    },
  );

  test.each(['pending', 'deferred', 'unconfirmed'] as const)(
    'grants a %s purchase that is paid after an earlier launch found it unpaid',
    async (scenario) => {
      const flow = createFlow(scenario);
      await flow.buy();
      await flow.relaunch();
      flow.gateway.completePayment();

      await flow.relaunch();

      expect((await flow.loadEntitlement()).plusOwned).toBe(true);
    },
  );

  test('grants a deferred purchase although a second attempt was cancelled', async () => {
    const flow = createFlow('deferred');
    await flow.buy();
    flow.gateway.setScenario('cancelled');
    await flow.buy();
    flow.gateway.completePayment();

    await flow.relaunch();

    expect((await flow.loadEntitlement()).plusOwned).toBe(true);
  });

  test.each([
    ['deferred', false],
    ['pending', true],
  ] as const)('after the expiry, keeps the flag of a %s purchase: %s', async (scenario, isKept) => {
    const flow = createFlow(scenario);
    await flow.buy();
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + PURCHASE_EXPIRY_MS + 1000);

    await flow.relaunch();

    expect((await flow.loadEntitlement()).purchaseStartedAt !== null).toBe(isKept);
  });

  test('retries a failed acknowledgement', async () => {
    const flow = createFlow('acknowledgementError');
    await flow.buy();
    flow.gateway.setScenario('owned');

    await flow.relaunch();

    expect(flow.gateway.isAcknowledged()).toBe(true);
  });
});

test('no sequence of store responses, write failures and relaunches loses a payment', async () => {
  const immediateScenarios = PURCHASE_SCENARIOS.filter(
    (scenario) => !['owned', 'timeout', 'sheetOpen'].includes(scenario),
  );
  const stepArbitrary = fc.record({
    scenario: fc.constantFrom(...immediateScenarios),
    action: fc.constantFrom('buy', 'restore', 'relaunch'),
    failingWriteIndex: fc.nat(5),
    isPendingPaymentApproved: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 8 }), async (steps) => {
      const flow = createFlow('notOwned');
      const { adapter } = flow.database;
      const writeBatch = adapter.batch.bind(adapter);
      let hasPendingPayment = false;
      let wasOwned = false;

      for (const { scenario, action, failingWriteIndex, isPendingPaymentApproved } of steps) {
        let writeIndex = 0;
        adapter.batch = (operations) =>
          writeIndex++ === failingWriteIndex
            ? Promise.reject(new Error('disk is full'))
            : writeBatch(operations);
        flow.gateway.setScenario(scenario);
        const outcome = await flow[action]();
        hasPendingPayment ||= outcome === 'pending' || outcome === 'unconfirmed';
        if (hasPendingPayment && isPendingPaymentApproved) flow.gateway.completePayment();

        const { plusOwned } = await flow.loadEntitlement();
        if (wasOwned || flow.gateway.isAcknowledged()) expect(plusOwned).toBe(true);
        wasOwned = plusOwned;
      }

      adapter.batch = writeBatch;
      flow.gateway.setScenario('notOwned');
      await flow.relaunch();
      const isPaid = (await flow.gateway.queryPurchase())?.purchaseState === 'purchased';
      expect((await flow.loadEntitlement()).plusOwned).toBe(isPaid);
      expect(flow.gateway.isAcknowledged()).toBe(isPaid);
    }),
    { seed: 432, numRuns: 100 },
  );
});
