import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/support/createFakeServices';
import { failNextRead, failNextWrite } from '../../../test/support/createTestDatabase';
import { beginSequence } from '../../../test/support/flows';
import { launchApp, renderApp } from '../../../test/support/renderApp';
import { silenceWarnings } from '../../../test/support/silenceWarnings';
import {
  advanceTimers,
  getButton,
  pressButton,
  selectRadio,
} from '../../../test/support/userActions';

describe('the safety notice', () => {
  test('comes before any screen that a link opens', async () => {
    await launchApp(createFakeServices(), '/record');

    expect(screen.getByText('Not a medical device')).toBeVisible();
  });

  test('is shown once', async () => {
    const app = await launchApp(createFakeServices());
    await pressButton('Continue');

    await app.relaunch();

    expect(screen.getByText('No note yet')).toBeVisible();
  });

  test('switches the language at once', async () => {
    await launchApp(createFakeServices());

    await selectRadio('Polski');

    expect(getButton('Dalej')).toBeVisible();
  });
});

test.each(['/setup', '/player', '/summary', '/backing-tracks'])(
  '%s without a session leads Home',
  async (initialUrl) => {
    const app = await renderApp({ initialUrl });

    expect(app.getPathname()).toBe('/');
  },
);

test('an unknown route offers the way Home', async () => {
  await renderApp({ initialUrl: '/unknown' });

  await pressButton('Go to Your Vibration');

  expect(screen.getByText('No note yet')).toBeVisible();
});

test('a recreated React tree returns to the playing session', async () => {
  const app = await renderApp();
  await beginSequence('Focus');
  await app.advanceClock(5.5);

  await app.remount();

  expect(screen.getByText('24:55')).toBeVisible();
});

describe('after a failure', () => {
  beforeEach(silenceWarnings);

  test('to open the database, Retry loads the app', async () => {
    await renderApp({ prepare: ({ database }) => failNextRead(database) });
    expect(screen.getByText('Couldn’t open your data')).toBeVisible();

    await pressButton('Retry');

    expect(screen.getByText('No note yet')).toBeVisible();
  });

  test('to render, Retry shows the app again', async () => {
    const errorSpy = jest.spyOn(console, 'error').mockImplementation();
    const Host = jest.fn((): null => {
      throw new Error('Host failed to render');
    });
    await renderApp({
      prepare: ({ backingTrackPlayer }) => Object.assign(backingTrackPlayer, { Host }),
    });
    expect(screen.getByText('Something went wrong')).toBeVisible();
    Host.mockImplementation(() => null);

    await pressButton('Retry');

    expect(screen.getByText('No note yet')).toBeVisible();
    errorSpy.mockRestore();
  });

  test('to save, the message goes away by itself', async () => {
    failNextWrite((await launchApp(createFakeServices())).database);
    await pressButton('Continue');
    expect(screen.getByText(/^Couldn’t save that/)).toBeVisible();

    await advanceTimers(8000);

    expect(screen.queryByText(/^Couldn’t save that/)).toBeNull();
  });
});
