import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getRms, measureFrequency } from '../../../test/audio/analysis';
import { SAMPLE_VOICE_NOTE } from '../../../test/fixtures/sampleRecords';
import { renderLastStream } from '../../../test/support/flows';
import { renderApp } from '../../../test/support/renderApp';
import { silenceWarnings } from '../../../test/support/silenceWarnings';
import { performAction, pressButton, selectRadio } from '../../../test/support/userActions';

async function openPickNote() {
  const app = await renderApp({ voiceNote: SAMPLE_VOICE_NOTE });
  await pressButton('Pick by hand');
  return app;
}

test('the wheel starts at the stored note', async () => {
  await openPickNote();

  expect(screen.getByRole('radio', { name: 'D♯' })).toBeChecked();
});

test('dragging from C across the wheel selects F♯', async () => {
  await openPickNote();

  await performAction(() =>
    fireGestureHandler(getByGestureTestId('drag-C'), [
      { state: State.ACTIVE, x: 24, y: 34 },
      { state: State.ACTIVE, x: 24, y: 220 },
    ]),
  );

  expect(screen.getByRole('radio', { name: 'F♯' })).toBeChecked();
});

test('Preview plays the selected note', async () => {
  const app = await openPickNote();
  await selectRadio('G');

  await pressButton('Preview');
  await app.advanceClock(1.5);

  const { left, sampleRate } = await renderLastStream(app, 0.5);
  expect(measureFrequency(left, sampleRate, 192.4)).toBeCloseTo(192.43, 1);
});

test('Preview is audible when the stored volume is 0', async () => {
  const app = await renderApp({ settings: { masterVolume: 0 }, initialUrl: '/pick-note' });

  await pressButton('Preview');
  await app.advanceClock(1.5);

  expect(getRms((await renderLastStream(app)).left)).toBeGreaterThan(0.003);
});

test('leaving stops the preview', async () => {
  const app = await openPickNote();
  await pressButton('Preview');

  await pressButton('Back');
  await app.advanceClock(0.5);

  expect(app.audioOutput.getOpenStreamCount()).toBe(0);
});

test('a preview that cannot play is explained', async () => {
  silenceWarnings();
  const app = await openPickNote();
  app.audioOutput.setRefusal('open', true);

  await pressButton('Preview');

  expect(screen.getByText(/^Can’t play sound right now/)).toBeVisible();
});

test('Back keeps the stored note', async () => {
  await openPickNote();
  await selectRadio('G');

  await pressButton('Back');

  expect(screen.getByText('D♯3 · 152.7 Hz')).toBeVisible();
});
