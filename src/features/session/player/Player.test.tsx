import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { beginSequence } from '../../../../test/support/flows';
import { getBreathingVisualStyle } from '../../../../test/support/getBreathingVisualStyle';
import { renderApp } from '../../../../test/support/renderApp';
import {
  advanceTimers,
  dragSlider,
  getButton,
  pressButton,
} from '../../../../test/support/userActions';
import { loadSettings } from '../../../database/settingsRepository';

async function beginFocus() {
  const app = await renderApp();
  await beginSequence('Focus');
  return app;
}

test('each breathing phase is spoken', async () => {
  const app = await beginFocus();

  await app.advanceClock(8.5);

  expect(jest.mocked(AccessibilityInfo).announceForAccessibility).toHaveBeenLastCalledWith(
    'Breathe out',
  );
});

test('the visual holds still while paused', async () => {
  await beginFocus();
  await advanceTimers(1000);
  await pressButton('Pause');
  await advanceTimers(100);
  const pausedStyle = getBreathingVisualStyle();

  await advanceTimers(2000);

  expect(getBreathingVisualStyle()).toEqual(pausedStyle);
});

test('the visual catches up with the audio clock on foregrounding', async () => {
  const app = await beginFocus();
  await app.setAppState('background');
  await app.advanceClock(3.9);

  await app.setAppState('active');
  await advanceTimers(50);

  expect(getBreathingVisualStyle().transform?.[0].scale).toBeCloseTo(1, 1);
});

test('a tap on the dimmed screen brings the controls back', async () => {
  await beginFocus();
  await pressButton('Dim the screen');
  expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull();

  await pressButton('Show the controls');

  expect(getButton('Pause')).toBeVisible();
});

test('the master volume is stored', async () => {
  const app = await renderApp();
  await beginSequence('Focus');

  await dragSlider('Volume', 35);

  expect((await loadSettings(app.database)).masterVolume).toBe(35);
});
