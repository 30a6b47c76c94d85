import type { FakePick } from '../../../dev/fakes/createFakeTrackStorage';
import type { Scene, SceneDriver } from '../Scene';
import { pressBuy } from './purchaseScenes';

const LONG_FILE_NAME = 'Frédéric Chopin – Nocturne op. 9 no. 2 (Łazienki, 2019) #2 [100%].mp3';

function pressTrackRow({ t, pressButton }: SceneDriver): Promise<void> {
  return pressButton(new RegExp(`^${t('backingTrack.title')},`));
}

async function addTrack({ page, t, pressButton }: SceneDriver, pick: FakePick): Promise<void> {
  await page.evaluate((nextPick) => previewControls.trackStorage.setNextPick(nextPick), pick);
  await pressButton(t('backingTrack.add'));
}

/** A scene that starts on the list of a Plus user with two tracks. */
function createTrackScene(name: string, performSteps?: Scene['performSteps']): Scene {
  return {
    name,
    options: { data: 'plus' },
    async performSteps(driver) {
      await driver.pressButton(driver.t('voice.startSession'));
      await pressTrackRow(driver);
      await performSteps?.(driver);
    },
  };
}

async function openEmptyList(driver: SceneDriver): Promise<void> {
  await driver.pressButton(driver.t('voice.startSession'));
  await pressTrackRow(driver);
  await pressBuy(driver);
  await driver.pressButton(driver.t('purchase.continue'));
  await pressTrackRow(driver);
}

export const BACKING_TRACK_SCENES: Scene[] = [
  { name: 'tracks-empty', performSteps: openEmptyList },
  {
    name: 'tracks-unsupported',
    async performSteps(driver) {
      await openEmptyList(driver);
      await addTrack(driver, { name: 'Nocturne.flac' });
    },
  },
  createTrackScene('tracks'),
  createTrackScene('tracks-added', (driver) => addTrack(driver, { name: LONG_FILE_NAME })),
  createTrackScene('tracks-copying', async (driver) => {
    await driver.page.evaluate(() => void previewControls.trackStorage.suspendNextCopy());
    await addTrack(driver, { name: LONG_FILE_NAME });
  }),
  createTrackScene('tracks-corrupt', (driver) => addTrack(driver, { name: 'a.mp3', format: null })),
  createTrackScene('tracks-delete', ({ t, pressButton }) =>
    pressButton(new RegExp(`^${t('backingTrack.deletion.label', { name: '' })}`)),
  ),
  createTrackScene('tracks-selected-in-setup', async (driver) => {
    await addTrack(driver, { name: LONG_FILE_NAME });
    await driver.pressButton(driver.t('common.done'));
  }),
  createTrackScene('tracks-load-failed', async (driver) => {
    await driver.pressButton(driver.t('common.done'));
    await driver.page.evaluate(() => previewControls.failDatabase('read'));
    await pressTrackRow(driver);
  }),
];
