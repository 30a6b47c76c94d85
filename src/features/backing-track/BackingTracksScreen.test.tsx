import { screen } from '@testing-library/react-native';

import type { FakePick } from '../../../dev/fakes/createFakeTrackStorage';
import { failNextRead, failNextWrite } from '../../../test/support/createTestDatabase';
import { openSequenceSetup } from '../../../test/support/flows';
import { renderApp, type RenderedApp } from '../../../test/support/renderApp';
import {
  getButton,
  performAction,
  pressButton,
  selectRadio,
} from '../../../test/support/userActions';
import { MAX_TRACK_BYTES } from '../../domain/backingTrack';
import { backingTrack } from '../../i18n/en/backingTrack';
import { DiskFullError } from '../../services/trackStorage/TrackStorage';

const EMPTY_TITLE = 'Bring your own music';

let app: RenderedApp;

const getRadio = (name: string) => screen.getByRole('radio', { name });

function addTrack(pick: FakePick = { name: 'Rain.mp3' }) {
  app.trackStorage.setNextPick(pick);
  return pressButton('Add a track');
}

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  app = await renderApp({ entitlement: { plusOwned: true } });
  await openSequenceSetup('Focus');
  await pressButton('Backing track, None');
});

describe('a copy that ends after the screen was left', () => {
  async function leaveDuringCopy(pick: FakePick) {
    const finishCopy = app.trackStorage.suspendNextCopy();
    await addTrack(pick);
    await pressButton('Back');
    return finishCopy;
  }

  test('reports its failure', async () => {
    const finishCopy = await leaveDuringCopy({ name: 'Rain.mp3', format: null });

    await performAction(finishCopy);

    expect(screen.getByText(backingTrack.failures.corrupt.title)).toBeVisible();
  });

  test('is not selected in the setup of another session', async () => {
    const finishCopy = await leaveDuringCopy({ name: 'Rain.mp3' });
    await pressButton('Back');
    await openSequenceSetup('Flow');

    await performAction(finishCopy);

    expect(getButton('Backing track, None')).toBeVisible();
  });
});

describe('adding', () => {
  test('lists the track with its duration and size', async () => {
    await addTrack({ name: 'Rain.mp3', durationSec: 185.6, sizeBytes: 4_700_000 });

    expect(getRadio('Rain')).toHaveTextContent('Rain3:05 · 4.5 MB');
  });

  test('shows a name with message syntax as plain text', async () => {
    const title = '<b>Łąka {{name}} $t(common.back) #2 (100%)';

    await addTrack({ name: `${title}.mp3` });

    expect(getButton(`Delete: ${title}`)).toBeVisible();
  });

  test('is busy during the copy', async () => {
    app.trackStorage.suspendNextCopy();

    await addTrack();

    expect(getButton('Add a track')).toBeBusy();
    expect(screen.getByText('Copying to the app…')).toBeVisible();
  });

  test('completes after the user has left the screen', async () => {
    const resumeCopy = app.trackStorage.suspendNextCopy();
    await addTrack();
    await pressButton('Back');

    await performAction(resumeCopy);

    expect(getButton('Backing track, Rain')).toBeVisible();
  });

  test('cancelling the picker shows no message', async () => {
    await addTrack({ name: 'Rain.flac' });

    await pressButton('Add a track');

    expect(screen.queryByText(/^(This file|Couldn’t)/)).toBeNull();
  });

  test.each<[FakePick, string]>([
    [{ name: 'a.flac' }, 'This file type isn’t supported'],
    [{ name: 'a.mp3', sizeBytes: MAX_TRACK_BYTES + 1 }, 'Choose one of up to 200 MB.'],
    [{ name: 'a.mp3', sizeBytes: 0 }, 'This file is empty'],
    [{ name: 'a.mp3', format: null }, 'This file can’t be played'],
  ])('%j shows "%s"', async (pick, message) => {
    await addTrack(pick);

    expect(screen.getByText(message)).toBeVisible();
  });

  test.each<[string, () => void]>([
    ['Couldn’t open the file', () => app.trackStorage.failNext('pickFile')],
    ['Couldn’t read this file', () => app.trackStorage.failNext('copyFile')],
    ['Not enough space', () => app.trackStorage.failNext('copyFile', new DiskFullError())],
    ['Couldn’t save the track', () => failNextWrite(app.database)],
  ])('an injected failure shows "%s" and keeps the other track', async (message, injectFailure) => {
    await addTrack();
    injectFailure();

    await addTrack({ name: 'Wind.mp3' });

    expect(screen.getByText(message)).toBeVisible();
    expect(getRadio('Rain')).toBeChecked();
    expect(app.trackStorage.files.size).toBe(1);
  });

  test('process death during the copy leaves no file after the next launch', async () => {
    await addTrack();
    const expectedFileNames = [...app.trackStorage.files.keys()];
    app.trackStorage.suspendNextCopy();
    await addTrack({ name: 'Wind.mp3' });

    await app.relaunch();

    expect([...app.trackStorage.files.keys()]).toEqual(expectedFileNames);
  });

  test('a remount of the root keeps the file that is being copied', async () => {
    app.trackStorage.suspendNextCopy();
    await addTrack();

    await app.remount();

    expect(app.trackStorage.files.size).toBe(1);
  });
});

test.each(['Rain', 'None'])('selecting %s shows it in Session setup', async (name) => {
  await addTrack();
  await addTrack({ name: 'Wind.mp3' });

  await selectRadio(name);
  await pressButton('Done');

  expect(getButton(`Backing track, ${name}`)).toBeVisible();
});

test('Retry shows the list after it failed to load', async () => {
  await pressButton('Back');
  failNextRead(app.database);
  await pressButton('Backing track, None');

  await pressButton('Retry');

  expect(screen.getByText(EMPTY_TITLE)).toBeVisible();
});

describe('deleting', () => {
  beforeEach(async () => {
    await addTrack();
    await pressButton('Delete: Rain');
  });

  test('removes the track and its file', async () => {
    await pressButton('Delete');

    expect(screen.getByText(EMPTY_TITLE)).toBeVisible();
    expect(app.trackStorage.files.size).toBe(0);
  });

  test('clears the selection', async () => {
    await pressButton('Delete');
    await pressButton('Back');

    expect(getButton('Backing track, None')).toBeVisible();
  });

  test('Cancel keeps the track', async () => {
    await pressButton('Cancel');

    expect(getRadio('Rain')).toBeChecked();
  });

  test('a failed write is reported and keeps the file', async () => {
    failNextWrite(app.database);

    await pressButton('Delete');

    expect(screen.getByText(/^Couldn’t delete the track/)).toBeVisible();
    expect(app.trackStorage.files.size).toBe(1);
  });

  test('a file that cannot be deleted is reported and removed at the next launch', async () => {
    app.trackStorage.failNext('deleteFile');

    await pressButton('Delete');
    expect(screen.getByText(/^Track removed/)).toBeVisible();
    await app.relaunch();

    expect(app.trackStorage.files.size).toBe(0);
  });
});
