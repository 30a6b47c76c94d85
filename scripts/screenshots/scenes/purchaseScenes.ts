import { FAKE_PRICE, type PurchaseScenario } from '../../../dev/fakes/createFakePurchaseGateway';
import type { Scene, SceneDriver } from '../Scene';

export function pressBuy({ t, pressButton }: SceneDriver): Promise<void> {
  return pressButton(t('purchase.buy', { price: FAKE_PRICE }));
}

function pressRestore({ t, pressButton }: SceneDriver): Promise<void> {
  return pressButton(t('purchase.restore'));
}

function createUpgradeScene(
  name: string,
  store: PurchaseScenario,
  performSteps?: Scene['performSteps'],
): Scene {
  return { name, path: '/upgrade', options: { store }, performSteps };
}

export const PURCHASE_SCENES: Scene[] = [
  createUpgradeScene('upgrade', 'notOwned'),
  createUpgradeScene('upgrade-loading', 'timeout'),
  createUpgradeScene('upgrade-unavailable', 'error'),
  createUpgradeScene('upgrade-purchasing', 'sheetOpen', pressBuy),
  createUpgradeScene('upgrade-pending', 'pending', pressBuy),
  createUpgradeScene('upgrade-declined', 'declined', pressBuy),
  createUpgradeScene('upgrade-unconfirmed', 'unconfirmed', pressBuy),
  createUpgradeScene('upgrade-purchased', 'notOwned', pressBuy),
  createUpgradeScene('upgrade-already-owned', 'owned', pressBuy),
  createUpgradeScene('upgrade-nothing-to-restore', 'notOwned', pressRestore),
  createUpgradeScene('upgrade-restored', 'owned', pressRestore),
  createUpgradeScene('upgrade-restoring', 'notOwned', async (driver) => {
    await driver.waitForText(FAKE_PRICE);
    await driver.page.evaluate(() => previewControls.purchaseGateway.setScenario('timeout'));
    await pressRestore(driver);
  }),
  createUpgradeScene('upgrade-grant-failed', 'owned', async (driver) => {
    await driver.page.evaluate(() => previewControls.failDatabase('write'));
    await pressRestore(driver);
  }),
];
