import { fireEvent, screen } from '@testing-library/react-native';

import { buildSessionFields } from '../../../test/fixtures/sampleRecords';
import { failNextRead, failNextWrite } from '../../../test/support/createTestDatabase';
import { renderApp, type RenderAppOptions } from '../../../test/support/renderApp';
import { performAction, pressButton } from '../../../test/support/userActions';
import {
  createSessionRecord,
  listSessionRecords,
  type SessionRecordFields,
} from '../../database/sessionRepository';

function renderWithSessions(
  sessions: Partial<SessionRecordFields>[],
  options: RenderAppOptions = { initialUrl: '/history' },
) {
  return renderApp({
    ...options,
    prepare: ({ database }) =>
      Promise.all(
        sessions.map((fields) => createSessionRecord(database, buildSessionFields(fields))),
      ),
  });
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

test('shows the empty state without Clear history', async () => {
  await renderWithSessions([]);

  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Clear history' })).toBeNull();
});

test('shows a spinner while the query is pending', async () => {
  const { database } = await renderWithSessions([{}], {});
  jest.spyOn(database.adapter.underlyingAdapter, 'unsafeQueryRaw').mockImplementation();

  await pressButton('History');

  expect(screen.getByLabelText('Loading your sessions')).toBeOnTheScreen();
});

test('shows the start time, the note and the played time of a session', async () => {
  const startedAt = new Date(2026, 2, 1, 20, 15).toISOString();
  await renderWithSessions([{ startedAt, playedSeconds: 720 }]);

  expect(screen.getByText(/^(20:15|8:15 PM) · D♯3$/)).toBeOnTheScreen();
  expect(screen.getByText('12 min')).toBeOnTheScreen();
});

test('shows no note for a session whose voice data was deleted', async () => {
  await renderWithSessions([{ baseHz: null }]);

  expect(screen.getByText(/^\d+:\d+( [AP]M)?$/)).toBeOnTheScreen();
});

test.each<[string, Partial<SessionRecordFields>]>([
  ['Twoja wibracja', { mode: 'voice', displayName: 'Your Vibration' }],
  ['Skupienie', { mode: 'sequence', sequenceKey: 'focus', displayName: 'Focus' }],
  ['Własna sesja', { mode: 'custom', displayName: 'Custom session' }],
  ['<b>{{x}} $t(y)', { mode: 'custom', presetId: 'deleted', displayName: '<b>{{x}} $t(y)' }],
])('names a session that was played in English "%s" in Polish', async (expectedName, fields) => {
  await renderWithSessions([fields], { initialUrl: '/history', settings: { language: 'pl' } });

  expect(screen.getByText(expectedName)).toBeOnTheScreen();
});

describe('a failed read', () => {
  async function openWithFailedRead() {
    const { database } = await renderWithSessions([{ playedSeconds: 720 }], {});
    failNextRead(database);
    await pressButton('History');
  }

  test('shows a message', async () => {
    await openWithFailedRead();

    expect(screen.getByText('Couldn’t load your history')).toBeOnTheScreen();
  });

  test('can be retried', async () => {
    await openWithFailedRead();

    await pressButton('Retry');

    expect(screen.getByText('12 min')).toBeOnTheScreen();
  });
});

describe('with more sessions than one page', () => {
  /** All are on one day, so that the list renders every loaded session. The oldest lasted 7 s. */
  const SESSIONS = Array.from({ length: 41 }, (_, minute) => ({
    startedAt: new Date(2026, 2, 1, 12, minute).toISOString(),
    playedSeconds: minute === 0 ? 7 : 60,
  }));

  const reachEnd = () =>
    performAction(() => fireEvent(screen.getByTestId('session-list'), 'endReached'));

  test('loads only the first page at first', async () => {
    await renderWithSessions(SESSIONS);

    expect(screen.queryByText('7 s')).toBeNull();
  });

  test('appends the next page at the end of the list', async () => {
    await renderWithSessions(SESSIONS);

    await reachEnd();

    expect(screen.getAllByText(/^(1 min|7 s)$/)).toHaveLength(41);
  });

  test('offers Retry when the next page fails', async () => {
    const { database } = await renderWithSessions(SESSIONS);
    failNextRead(database);
    await reachEnd();

    await pressButton('Retry');

    expect(screen.getByText('7 s')).toBeOnTheScreen();
  });
});

describe('Clear history', () => {
  test('shows the empty state after the confirmation', async () => {
    await renderWithSessions([{}, {}]);

    await pressButton('Clear history');
    await pressButton('Clear');

    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  });

  test('keeps the sessions when cancelled', async () => {
    const { database } = await renderWithSessions([{}]);

    await pressButton('Clear history');
    await pressButton('Cancel');

    expect(await listSessionRecords(database)).toHaveLength(1);
  });

  test('reports a failed write and keeps the sessions', async () => {
    const { database } = await renderWithSessions([{}]);
    failNextWrite(database);

    await pressButton('Clear history');
    await pressButton('Clear');

    expect(screen.getByText(/^Couldn’t clear your history/)).toBeOnTheScreen();
    expect(await listSessionRecords(database)).toHaveLength(1);
  });
});
