import Sqlite from 'better-sqlite3';

import { buildSessionFields } from '../../test/fixtures/sampleRecords';
import {
  accessSqliteFile,
  createTestDatabase,
  executeSql,
} from '../../test/support/createTestDatabase';
import { loadEntitlement, updateEntitlement } from './entitlementRepository';
import {
  clearSessionRecords,
  closeOpenSessionRecords,
  countFreeSession,
  createSessionRecord,
  listSessionRecords,
  loadSessionRecordPage,
} from './sessionRepository';

describe('countFreeSession', () => {
  async function createPlayingSession() {
    const testDatabase = createTestDatabase();
    const fields = buildSessionFields({ mode: 'custom', state: 'playing', playedSeconds: 50 });
    const { id } = await createSessionRecord(testDatabase.database, fields);
    return { ...testDatabase, id };
  }

  test('marks the record and saves its position', async () => {
    const { database, id } = await createPlayingSession();

    await countFreeSession(database, id, 60);

    expect(await listSessionRecords(database)).toMatchObject([
      { countedAsFree: true, playedSeconds: 60 },
    ]);
  });

  test('counts a session once when called twice concurrently', async () => {
    const { database, id } = await createPlayingSession();

    await Promise.all([countFreeSession(database, id, 60), countFreeSession(database, id, 61)]);

    expect(await loadEntitlement(database)).toMatchObject({ freeCustomUsed: 1 });
  });

  test('does not count when Plus is owned', async () => {
    const { database, id } = await createPlayingSession();
    await updateEntitlement(database, { plusOwned: true });

    await countFreeSession(database, id, 60);

    expect(await loadEntitlement(database)).toMatchObject({ freeCustomUsed: 0 });
  });

  test('keeps the counter at its limit', async () => {
    const { database, id } = await createPlayingSession();
    await updateEntitlement(database, { freeCustomUsed: 3 });

    await countFreeSession(database, id, 60);

    expect(await loadEntitlement(database)).toMatchObject({ freeCustomUsed: 3 });
  });

  test('leaves the record unmarked when SQLite refuses the counter', async () => {
    const { database, filePath, id } = await createPlayingSession();
    executeSql(
      filePath,
      "CREATE TRIGGER refuse BEFORE INSERT ON entitlements BEGIN SELECT RAISE(ABORT, 'full'); END",
    );

    await expect(countFreeSession(database, id, 60)).rejects.toMatchObject({ message: 'full' });

    expect(await listSessionRecords(database)).toMatchObject([{ countedAsFree: false }]);
  });

  test('clearing the history does not refund the session', async () => {
    const { database, id } = await createPlayingSession();
    await countFreeSession(database, id, 60);

    await clearSessionRecords(database);

    expect(await loadEntitlement(database)).toMatchObject({ freeCustomUsed: 1 });
  });
});

describe('closeOpenSessionRecords', () => {
  test.each(['ready', 'playing', 'paused'] as const)(
    'stops a %s record at its saved position',
    async (state) => {
      const { database } = createTestDatabase();
      const fields = buildSessionFields({ state, playedSeconds: 70, endedAt: null });
      await createSessionRecord(database, fields);

      await closeOpenSessionRecords(database);

      expect(await listSessionRecords(database)).toMatchObject([
        { state: 'stopped', playedSeconds: 70, endedAt: '2026-03-01T20:01:10.000Z' },
      ]);
    },
  );

  test('leaves a finished record unchanged', async () => {
    const { database } = createTestDatabase();
    const record = await createSessionRecord(database, buildSessionFields());

    await closeOpenSessionRecords(database);

    expect(await listSessionRecords(database)).toEqual([record]);
  });

  test('searches the state index instead of scanning the history', async () => {
    const { database, filePath } = createTestDatabase();
    const prepareSpy = jest.spyOn(Sqlite.prototype, 'prepare');

    await closeOpenSessionRecords(database);

    const sql = String(prepareSpy.mock.lastCall?.[0]);
    prepareSpy.mockRestore();
    const queryPlan = accessSqliteFile(filePath, (connection) =>
      connection.prepare(`EXPLAIN QUERY PLAN ${sql}`).all(),
    );
    expect(queryPlan).toMatchObject([
      { detail: 'SEARCH session_records USING INDEX session_records_state (state=?)' },
    ]);
  });
});

describe('listing', () => {
  /** Stores one record for each of 1 to 5 March, named after its day. */
  async function createFiveRecords() {
    const testDatabase = createTestDatabase();
    for (const day of ['3', '1', '5', '2', '4']) {
      const fields = { displayName: day, startedAt: `2026-03-0${day}T20:00:00.000Z` };
      await createSessionRecord(testDatabase.database, buildSessionFields(fields));
    }
    return testDatabase;
  }

  test('returns the records since a time, newest first', async () => {
    const { database } = await createFiveRecords();

    const records = await listSessionRecords(database, new Date('2026-03-03T20:00:00Z'));

    expect(records.map((record) => record.displayName)).toEqual(['5', '4', '3']);
  });

  test('marks the last page with a null nextOffset', async () => {
    const { database } = await createFiveRecords();

    expect(await loadSessionRecordPage(database, 4, 2)).toMatchObject({
      records: [{ displayName: '1' }],
      nextOffset: null,
    });
  });

  test('continues paging past an invalid row', async () => {
    const { database, filePath } = await createFiveRecords();
    executeSql(filePath, "UPDATE session_records SET mode = 'unknown' WHERE display_name = '5'");

    expect(await loadSessionRecordPage(database, 0, 2)).toMatchObject({
      records: [{ displayName: '4' }],
      nextOffset: 2,
    });
  });

  test('skips a page that has only invalid rows', async () => {
    const { database, filePath } = await createFiveRecords();
    executeSql(filePath, "UPDATE session_records SET mode = 'unknown' WHERE display_name > '3'");

    expect(await loadSessionRecordPage(database, 0, 2)).toMatchObject({
      records: [{ displayName: '3' }, { displayName: '2' }],
    });
  });
});
