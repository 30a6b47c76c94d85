import { fillEveryTable, loadEveryTable } from '../../test/fixtures/sampleRecords';
import { createTestDatabase, executeSql, readAllRows } from '../../test/support/createTestDatabase';
import { closeOpenSessionRecords } from './sessionRepository';

/** Adds a copy of the table's row with `assignment` applied. */
function insertCorruptRow(filePath: string, tableName: string, assignment: string) {
  executeSql(
    filePath,
    `CREATE TEMP TABLE copy AS SELECT * FROM ${tableName};
     UPDATE ${tableName} SET id = 'corrupt', ${assignment};
     INSERT INTO ${tableName} SELECT * FROM copy;`,
  );
}

describe.each([
  ['voice_notes', "note_name = 'X'"],
  ['voice_notes', "harmonic_amplitudes = '[1, 0.'"],
  ['presets', "name = ''"],
  ['presets', 'inhale = 99'],
  // WatermelonDB's sanitiser would turn these two into the valid values 0 and false.
  ['presets', "bowls = 'many'"],
  ['presets', 'just_tuning = NULL'],
  ['session_records', "state = 'playing', played_seconds = -5"],
  ['session_records', 'started_at = 1e300'],
  ['backing_tracks', 'file_name = NULL'],
])('a row of %s with %s', (tableName, assignment) => {
  test('is skipped, and every other row loads', async () => {
    const { database, filePath } = createTestDatabase();
    await fillEveryTable(database);
    const expectedData = await loadEveryTable(database);

    insertCorruptRow(filePath, tableName, assignment);

    expect(await loadEveryTable(createTestDatabase(filePath).database)).toEqual(expectedData);
  });

  test('stays in the file after a launch', async () => {
    const { database, filePath } = createTestDatabase();
    await fillEveryTable(database);
    insertCorruptRow(filePath, tableName, assignment);
    const expectedRows = readAllRows(filePath);

    const relaunched = createTestDatabase(filePath);
    await closeOpenSessionRecords(relaunched.database);
    await loadEveryTable(relaunched.database);

    expect(readAllRows(filePath)).toEqual(expectedRows);
  });
});

test('an invalid free-session counter does not revoke Plus', async () => {
  const { database, filePath } = createTestDatabase();
  await fillEveryTable(database);
  const expectedData = await loadEveryTable(database);

  executeSql(filePath, "UPDATE entitlements SET free_custom_used = 'many'");

  expect(await loadEveryTable(database)).toEqual(expectedData);
});
