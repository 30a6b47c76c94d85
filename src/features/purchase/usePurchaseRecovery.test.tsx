import { screen } from '@testing-library/react-native';

import type { PurchaseScenario } from '../../../dev/fakes/createFakePurchaseGateway';
import { failNextWrite } from '../../../test/support/createTestDatabase';
import { renderApp, type RenderedApp } from '../../../test/support/renderApp';
import { performAction, pressButton } from '../../../test/support/userActions';
import { loadEntitlement } from '../../database/entitlementRepository';

async function buyAndLeave(scenario: PurchaseScenario) {
  const app = await renderApp({ initialUrl: '/upgrade' });
  app.purchaseGateway.setScenario(scenario);
  await pressButton(/^Buy once/);
  await pressButton('Close');
  return app;
}

async function returnToForeground(app: RenderedApp) {
  await app.setAppState('background');
  await app.setAppState('active');
}

async function expectCompletedPurchase({ database, purchaseGateway }: RenderedApp) {
  expect(await loadEntitlement(database)).toMatchObject({
    plusOwned: true,
    purchaseStartedAt: null,
  });
  expect(purchaseGateway.isAcknowledged()).toBe(true);
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

test('launching and foregrounding do not contact the store without a purchase', async () => {
  const app = await renderApp();

  await returnToForeground(app);

  expect(app.purchaseGateway.storeCalls).toEqual([]);
});

test.each(['sheetOpen', 'pending'] as const)(
  'grants and announces a purchase that completes after the screen was left: %s',
  async (scenario) => {
    const app = await buyAndLeave(scenario);

    await performAction(() => app.purchaseGateway.completePayment());

    await expectCompletedPurchase(app);
    expect(screen.getByText('Plus is unlocked. Thank you!')).toBeVisible();
  },
);

test('grants a purchase that completes after process death', async () => {
  const app = await buyAndLeave('sheetOpen');
  app.purchaseGateway.setScenario('owned');

  await expectCompletedPurchase(await app.relaunch());
});

test('keeps trying when the store is unreachable at launch', async () => {
  const app = await buyAndLeave('sheetOpen');
  app.purchaseGateway.setScenario('error');
  const relaunchedApp = await app.relaunch();
  app.purchaseGateway.setScenario('owned');

  await returnToForeground(relaunchedApp);

  await expectCompletedPurchase(relaunchedApp);
});

test('retries a failed acknowledgement on foregrounding', async () => {
  const app = await buyAndLeave('acknowledgementError');
  app.purchaseGateway.setScenario('owned');

  await returnToForeground(app);

  await expectCompletedPurchase(app);
});

test('retries storing a late purchase on foregrounding', async () => {
  const app = await buyAndLeave('pending');
  failNextWrite(app.database);
  await performAction(() => app.purchaseGateway.completePayment());

  await returnToForeground(app);

  await expectCompletedPurchase(app);
});

test('keeps Plus when the store no longer lists the purchase', async () => {
  const app = await renderApp({
    entitlement: { plusOwned: true, purchaseStartedAt: '2020-01-01T00:00:00.000Z' },
  });

  expect(await loadEntitlement(app.database)).toMatchObject({
    plusOwned: true,
    purchaseStartedAt: null,
  });
});
