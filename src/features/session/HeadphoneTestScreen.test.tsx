import { screen } from '@testing-library/react-native';

import { openSequenceSetup } from '../../../test/support/flows';
import { renderApp } from '../../../test/support/renderApp';
import { openTab, pressButton } from '../../../test/support/userActions';
import { loadSettings } from '../../database/settingsRepository';

test('the test labels the left ear, then the right', async () => {
  const app = await renderApp({ initialUrl: '/headphone-test' });
  expect(screen.getByText('Left ear')).toBeVisible();

  await app.advanceClock(3.5);

  expect(screen.getByText('Right ear')).toBeVisible();
});

test('from Session setup, Speaker mode applies to that session only', async () => {
  const app = await renderApp();
  await openSequenceSetup('Focus');
  await pressButton('Test headphones');

  await pressButton('Use Speaker mode');

  expect(screen.getByRole('radio', { name: 'Speaker' })).toBeChecked();
  expect((await loadSettings(app.database)).defaultOutput).toBe('headphones');
});

test('from Settings, Speaker mode becomes the default', async () => {
  const app = await renderApp();
  await openSequenceSetup('Focus');
  await pressButton('Back');
  await openTab('Settings');
  await pressButton(/^Headphone test/);

  await pressButton('Use Speaker mode');

  expect((await loadSettings(app.database)).defaultOutput).toBe('speaker');
});

test('choosing Speaker mode withdraws an earlier pass', async () => {
  const settings = { headphoneTestPassedAt: '2026-03-01T20:00:00.000Z' };
  const app = await renderApp({ settings, initialUrl: '/headphone-test' });

  await pressButton('Use Speaker mode');

  expect((await loadSettings(app.database)).headphoneTestPassedAt).toBeNull();
});
