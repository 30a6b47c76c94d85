import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createHum } from '../../dev/signals/createHum';
import { createRandom } from '../../src/synthesis/createRandom';
import { fillEveryTable } from '../fixtures/sampleRecords';
import { RECORDING_SEC } from '../support/flows';
import { renderApp, type RenderedApp } from '../support/renderApp';
import { silenceWarnings } from '../support/silenceWarnings';
import { advanceTimers, performAction } from '../support/userActions';

const STEP_COUNT = 150;
const HUM = createHum({ frequencyHz: 180, durationSec: RECORDING_SEC });

type Element = ReturnType<typeof screen.getByRole>;

/** Returns the controls that a finger can reach: those of an open sheet, or else of the screen. */
function listControls(): Element[] {
  const controls = screen.queryAllByRole(/^(button|radio|switch|tab)$/, { disabled: false });
  const sheetControls = controls.filter((control) => {
    let ancestor = control.parent;
    while (ancestor && String(ancestor.type) !== 'Modal') ancestor = ancestor.parent;
    return ancestor !== null;
  });
  return sheetControls.length > 0 ? sheetControls : controls;
}

function createSystemEvents(app: RenderedApp) {
  return [
    () => performAction(() => router.canGoBack() && router.back()),
    () => app.advanceClock(3),
    () => advanceTimers(500),
    () => performAction(() => app.microphone.emitSamples(HUM)),
    () => performAction(() => app.audioOutput.emitInterruption()),
    () => performAction(() => app.audioOutput.emitDisconnect()),
    () => app.setAppState('background').then(() => app.setAppState('active')),
  ];
}

test.each([1, 2, 3, 4])(
  'a random walk with seed %i meets no error and no dead end',
  async (seed) => {
    silenceWarnings();
    const errorSpy = jest.spyOn(console, 'error').mockClear();
    const getRandomBetween = createRandom(seed, 'walk');
    const getRandom = () => getRandomBetween(0, 1);
    const pickItem = <Item,>(items: Item[]) =>
      items[Math.floor(getRandom() * items.length)] as Item;
    const app = await renderApp({
      prepare: ({ database }) => (seed % 2 === 0 ? fillEveryTable(database) : undefined),
    });
    const systemEvents = createSystemEvents(app);

    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      const controls = listControls();
      expect({ path: app.getPathname(), hasControl: controls.length > 0 }).toMatchObject({
        hasControl: true,
      });
      expect(screen.queryByText(/^(Something went wrong|Coś poszło nie tak)$/)).toBeNull();

      if (getRandom() < 0.25) {
        await pickItem(systemEvents)();
        continue;
      }
      // The last controls of a screen lead onward, so favouring them reaches the deep screens.
      const control = pickItem(getRandom() < 0.3 ? controls.slice(-6) : controls);
      const isDoubleTap = getRandom() < 0.3;
      await performAction(() => {
        fireEvent.press(control);
        if (isDoubleTap) fireEvent.press(control);
      });
    }

    expect(errorSpy).not.toHaveBeenCalled();
  },
);
