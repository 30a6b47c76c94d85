import { screen } from '@testing-library/react-native';

import type { PurchaseScenario } from '../../../dev/fakes/createFakePurchaseGateway';
import { failNextWrite } from '../../../test/support/createTestDatabase';
import { openSequenceSetup } from '../../../test/support/flows';
import { renderApp } from '../../../test/support/renderApp';
import {
  advanceTimers,
  doubleTapButton,
  getButton,
  performAction,
  pressButton,
  selectRadio,
} from '../../../test/support/userActions';
import { loadEntitlement } from '../../database/entitlementRepository';
import { STORE_TIMEOUT_MS } from '../../services/purchaseGateway/PurchaseGateway';

const BUY = 'Buy once · $9.99';

function openUpgrade(scenario: PurchaseScenario) {
  return renderApp({
    initialUrl: '/upgrade',
    prepare: ({ purchaseGateway }) => purchaseGateway.setScenario(scenario),
  });
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

describe('price', () => {
  test('Buy is busy until the price has loaded', async () => {
    await openUpgrade('timeout');

    expect(getButton('Checking the price…')).toBeBusy();
  });

  test('a slow store is reported as unavailable', async () => {
    await openUpgrade('timeout');

    await advanceTimers(STORE_TIMEOUT_MS);

    expect(screen.getByText('Store unavailable, try later')).toBeVisible();
  });

  test('Retry loads the price once the store is back', async () => {
    const app = await openUpgrade('error');
    app.purchaseGateway.setScenario('notOwned');

    await pressButton('Retry');

    expect(getButton(BUY)).toBeEnabled();
  });

  test('a Plus user sees that it is owned, without a store call', async () => {
    const app = await renderApp({ initialUrl: '/upgrade', entitlement: { plusOwned: true } });

    expect(screen.getByText('You already have Plus')).toBeVisible();
    expect(app.purchaseGateway.storeCalls).toEqual([]);
  });
});

test.each<[string, PurchaseScenario, string, boolean]>([
  [BUY, 'notOwned', 'Welcome to Plus', true],
  [BUY, 'owned', 'You already have Plus', true],
  [BUY, 'acknowledgementError', 'Welcome to Plus', true],
  [BUY, 'pending', 'Payment pending', false],
  [BUY, 'declined', 'Payment declined', false],
  [BUY, 'unconfirmed', 'The store didn’t confirm', false],
  [BUY, 'error', 'Store unavailable, try later', false],
  ['Restore purchase', 'owned', 'Welcome back', true],
  ['Restore purchase', 'notOwned', 'Nothing to restore', false],
  ['Restore purchase', 'error', 'Store unavailable, try later', false],
])('"%s" in the %s scenario shows "%s"', async (buttonName, scenario, message, plusOwned) => {
  const app = await openUpgrade('notOwned');
  app.purchaseGateway.setScenario(scenario);

  await pressButton(buttonName);

  expect(screen.getByText(message)).toBeVisible();
  expect(await loadEntitlement(app.database)).toMatchObject({ plusOwned });
});

test('cancelling the payment sheet leaves the texts as they were', async () => {
  await openUpgrade('cancelled');
  const getTexts = () =>
    screen.getAllByText(/./).map((element) => element.props.children as unknown);
  const expectedTexts = getTexts();

  await pressButton(BUY);

  expect(getTexts()).toEqual(expectedTexts);
});

test('a double tap opens one payment sheet', async () => {
  const app = await openUpgrade('sheetOpen');

  await doubleTapButton(BUY);

  expect(app.purchaseGateway.storeCalls).toEqual(['getPrice', 'buy']);
});

test('a reopened screen still waits for the open payment sheet', async () => {
  await renderApp({ prepare: ({ purchaseGateway }) => purchaseGateway.setScenario('sheetOpen') });
  await openSequenceSetup('Focus');
  await pressButton('Backing track, Plus');
  await pressButton(BUY);

  await pressButton('Close');
  await pressButton('Backing track, Plus');

  expect(getButton('Waiting for the store…')).toBeBusy();
});

test('an approved pending payment turns into success on the open screen', async () => {
  const app = await openUpgrade('pending');
  await pressButton(BUY);

  await performAction(() => app.purchaseGateway.completePayment());

  expect(screen.getByText('Welcome to Plus')).toBeVisible();
});

test('Continue returns to Session setup with its values intact', async () => {
  await renderApp();
  await openSequenceSetup('Focus');
  await selectRadio('Speaker');
  await pressButton('Backing track, Plus');
  await pressButton(BUY);

  await pressButton('Continue');

  expect(screen.getByRole('radio', { name: 'Speaker' })).toBeChecked();
});

describe('a failed write', () => {
  test('before the payment is reported', async () => {
    const app = await openUpgrade('notOwned');
    failNextWrite(app.database);

    await pressButton(BUY);

    expect(screen.getByText('Couldn’t save on this phone')).toBeVisible();
  });

  test('after the payment is reported, and Restore then grants Plus', async () => {
    const app = await openUpgrade('sheetOpen');
    await pressButton(BUY);
    failNextWrite(app.database);

    await performAction(() => app.purchaseGateway.completePayment());
    expect(screen.getByText('Your purchase is safe')).toBeVisible();
    await pressButton('Restore purchase');

    expect(screen.getByText('Welcome back')).toBeVisible();
  });
});
