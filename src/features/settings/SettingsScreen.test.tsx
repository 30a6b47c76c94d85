import { screen } from '@testing-library/react-native';

import { failNextWrite } from '../../../test/support/createTestDatabase';
import { renderApp } from '../../../test/support/renderApp';
import {
  getButton,
  pressButton,
  selectRadio,
  toggleSwitch,
} from '../../../test/support/userActions';
import { loadSettings } from '../../database/settingsRepository';

const initialUrl = '/settings';

async function selectSpeaker() {
  await pressButton('Output, Headphones');
  await selectRadio(/^Speaker,/);
}

describe.each([
  ['language', 'pl', () => selectRadio('Polski')],
  ['defaultOutput', 'speaker', selectSpeaker],
  ['vibrationDefault', true, () => toggleSwitch('Breathing vibration')],
  ['startBellDefault', false, () => toggleSwitch('Start bell')],
  ['endBellDefault', false, () => toggleSwitch('End bell')],
])('the control for %s', (field, value, changeSetting) => {
  test('stores that field only', async () => {
    const { database } = await renderApp({ initialUrl });
    const initialSettings = await loadSettings(database);

    await changeSetting();

    expect(await loadSettings(database)).toEqual({ ...initialSettings, [field]: value });
  });

  test('reports a failed save and keeps the stored settings', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { database } = await renderApp({ initialUrl });
    const initialSettings = await loadSettings(database);
    failNextWrite(database);

    await changeSetting();

    expect(screen.getByText(/^Couldn’t save that/)).toBeOnTheScreen();
    expect(await loadSettings(database)).toEqual(initialSettings);
  });
});

test('shows the selected output in its row', async () => {
  await renderApp({ initialUrl });

  await selectSpeaker();

  expect(getButton('Output, Speaker')).toBeOnTheScreen();
});

test('plays a sample pulse only when vibration is turned on', async () => {
  const { vibrator } = await renderApp({ initialUrl });

  await toggleSwitch('Breathing vibration');
  await toggleSwitch('Breathing vibration');

  expect(vibrator.pulseCounts).toEqual([1]);
});

test('marks a passed headphone test', async () => {
  await renderApp({ initialUrl, settings: { headphoneTestPassedAt: '2026-03-01T20:00:00.000Z' } });

  expect(getButton('Headphone test, Passed')).toBeOnTheScreen();
});

test('marks Plus as unlocked for its owner', async () => {
  await renderApp({ initialUrl, entitlement: { plusOwned: true } });

  expect(getButton('Plus, Unlocked')).toBeOnTheScreen();
});

test.each([
  ['Headphone test', '/headphone-test'],
  [/^Plus,/, '/upgrade'],
  ['About and safety', '/about'],
])('the row "%s" opens %s', async (rowName, pathname) => {
  const app = await renderApp({ initialUrl });

  await pressButton(rowName);

  expect(app.getPathname()).toBe(pathname);
});
