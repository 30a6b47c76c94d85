import { fireEvent, screen } from '@testing-library/react-native';

import { beginSequence, openSequenceSetup } from '../../../test/support/flows';
import { renderApp } from '../../../test/support/renderApp';
import { silenceWarnings } from '../../../test/support/silenceWarnings';
import {
  doubleTapButton,
  dragSlider,
  getButton,
  performAction,
  pressButton,
  toggleSwitch,
} from '../../../test/support/userActions';
import { listSessionRecords } from '../../database/sessionRepository';
import { createManualVoiceNote } from '../../domain/voiceNote';

const getLength = () => screen.getByRole('adjustable', { name: 'Length' });

test('the length starts at the suggested one', async () => {
  await renderApp();

  await openSequenceSetup('Deep Meditation');

  expect(getLength()).toHaveAccessibilityValue({ text: '30 minutes' });
});

test('a screen reader changes the length by one minute', async () => {
  await renderApp();
  await openSequenceSetup('Focus');

  await performAction(() =>
    fireEvent(getLength(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } }),
  );

  expect(getLength()).toHaveAccessibilityValue({ text: '24 minutes' });
});

test('the length stops at 90 minutes', async () => {
  await renderApp();
  await openSequenceSetup('Focus');

  await dragSlider('Length slider', 90);

  expect(getButton('Increase: Length')).toBeDisabled();
});

test('the breathing pattern is explained in words', async () => {
  await renderApp();

  await openSequenceSetup('Grounding');

  expect(screen.getByText('In for 4 s, hold 2 s, out for 6 s')).toBeVisible();
});

test('a transposed note is explained', async () => {
  await renderApp({ voiceNote: createManualVoiceNote({ noteName: 'E', octave: 4 }) });

  await pressButton('Start session');

  expect(screen.getByText(/^Your E4, played as E3/)).toBeVisible();
});

test('the end bell of Sleep and Regeneration can be turned on', async () => {
  const app = await renderApp();
  await openSequenceSetup('Sleep and Regeneration');

  await toggleSwitch('End bell');
  await pressButton('Begin');

  expect(await listSessionRecords(app.database)).toMatchObject([{ endBell: true }]);
});

test('a double tap on Begin starts one session', async () => {
  const app = await renderApp();
  await openSequenceSetup('Focus');

  await doubleTapButton('Begin');

  expect(await listSessionRecords(app.database)).toHaveLength(1);
});

test('Begin during a call is explained', async () => {
  silenceWarnings();
  await renderApp({ prepare: ({ audioOutput }) => audioOutput.setRefusal('open', true) });

  await beginSequence('Focus');

  expect(screen.getByText(/^Can’t play sound right now/)).toBeVisible();
});
