import { screen } from '@testing-library/react-native';

import { FAKE_AUDIO_FILE } from '../../../dev/fakes/createFakeTrackStorage';
import {
  fillEveryTable,
  SAMPLE_TRACK,
  SAMPLE_VOICE_NOTE,
} from '../../../test/fixtures/sampleRecords';
import { failNextWrite, readAllRows } from '../../../test/support/createTestDatabase';
import { findVoiceValuesInFile } from '../../../test/support/findVoiceValuesInFile';
import { renderApp } from '../../../test/support/renderApp';
import { getButton, openTab, pressButton, selectRadio } from '../../../test/support/userActions';

async function renderFilledApp() {
  const compaction = jest.fn<Promise<void>, []>();
  const app = await renderApp({
    initialUrl: '/settings',
    async prepare(services) {
      await fillEveryTable(services.database);
      services.trackStorage.files.set(SAMPLE_TRACK.fileName, FAKE_AUDIO_FILE);
      services.compactDatabase = compaction.mockImplementation(services.compactDatabase);
    },
  });
  const failNextCompaction = () => compaction.mockRejectedValueOnce(new Error('disk is full'));
  return { ...app, failNextCompaction };
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

describe.each([
  ['Delete voice data', 'Delete', /^Couldn’t delete your voice data/],
  ['Reset app', 'Erase everything', /^Couldn’t reset the app/],
])('%s', (rowName, confirmName, failureMessage) => {
  async function confirmErasure() {
    await pressButton(rowName);
    await pressButton(confirmName);
  }

  test('leaves no value of the note in the database file', async () => {
    const { filePath } = await renderFilledApp();

    await confirmErasure();

    expect(findVoiceValuesInFile(filePath, SAMPLE_VOICE_NOTE)).toEqual([]);
  });

  test('deletes nothing when cancelled', async () => {
    const { filePath } = await renderFilledApp();
    const initialRows = readAllRows(filePath);

    await pressButton(rowName);
    await pressButton('Cancel');

    expect(readAllRows(filePath)).toEqual(initialRows);
  });

  test('reports a failed write and keeps every row and file', async () => {
    const { database, filePath, trackStorage } = await renderFilledApp();
    const initialRows = readAllRows(filePath);
    failNextWrite(database);

    await confirmErasure();

    expect(screen.getByText(failureMessage)).toBeOnTheScreen();
    expect(readAllRows(filePath)).toEqual(initialRows);
    expect(trackStorage.files.size).toBe(1);
  });

  test('reports a failed compaction', async () => {
    const app = await renderFilledApp();
    app.failNextCompaction();

    await confirmErasure();

    expect(screen.getByText(/may remain/)).toBeOnTheScreen();
  });
});

describe('after Delete voice data', () => {
  async function deleteVoiceData() {
    await pressButton('Delete voice data');
    await pressButton('Delete');
  }

  test('Start session is disabled', async () => {
    await renderFilledApp();

    await deleteVoiceData();

    await openTab('Your Vibration');
    expect(getButton('Start session')).toBeDisabled();
  });

  test('repeating it completes a failed compaction', async () => {
    const app = await renderFilledApp();
    app.failNextCompaction();
    await deleteVoiceData();

    await deleteVoiceData();

    expect(findVoiceValuesInFile(app.filePath, SAMPLE_VOICE_NOTE)).toEqual([]);
  });
});

describe('after Reset app', () => {
  async function resetApp() {
    await pressButton('Reset app');
    await pressButton('Erase everything');
  }

  test('no record or track file remains', async () => {
    const { filePath, trackStorage } = await renderFilledApp();

    await resetApp();

    expect(readAllRows(filePath)).toEqual([]);
    expect(trackStorage.files.size).toBe(0);
  });

  test('the safety notice shows', async () => {
    const app = await renderFilledApp();

    await resetApp();

    expect(app.getPathname()).toBe('/welcome');
  });

  test('the app continues on Your Vibration without a note', async () => {
    await renderFilledApp();

    await resetApp();

    await pressButton('Continue');
    expect(screen.getByText('No note yet')).toBeOnTheScreen();
  });

  test('an already opened Custom tab has no preset and three free sessions', async () => {
    await renderFilledApp();
    await openTab('Custom');
    await openTab('Settings');

    await resetApp();

    await pressButton('Continue');
    await openTab('Custom');
    expect(screen.getByText('No presets yet')).toBeOnTheScreen();
    expect(screen.getByText('Free sessions left: 3 of 3')).toBeOnTheScreen();
  });

  test('the confirmation is in the system language', async () => {
    await renderFilledApp();
    await selectRadio('Polski');

    await pressButton('Zresetuj aplikację');
    await pressButton('Usuń wszystko');

    expect(screen.getByText('Everything is erased.')).toBeOnTheScreen();
  });

  test('a failed file deletion is reported', async () => {
    const { trackStorage } = await renderFilledApp();
    trackStorage.failNext('deleteAllFiles');

    await resetApp();

    expect(screen.getByText(/some data may remain/)).toBeOnTheScreen();
  });
});
