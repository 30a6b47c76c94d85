import { readFileSync, writeFileSync } from 'node:fs';

import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';

import { fillEveryTable } from '../../../test/fixtures/sampleRecords';
import {
  createDatabasePath,
  createTestDatabase,
  executeSql,
  readAllRows,
} from '../../../test/support/createTestDatabase';
import { schema } from '../../database/schema';
import { loadSettings, updateSettings } from '../../database/settingsRepository';
import { openSqliteDatabase } from './openSqliteDatabase';

beforeEach(() => jest.spyOn(console, 'error').mockImplementation());

describe('a file that is not a database', () => {
  function createCorruptFile() {
    const filePath = createDatabasePath();
    writeFileSync(filePath, 'not a database');
    return filePath;
  }

  test('makes a read reject', async () => {
    const database = openSqliteDatabase(createCorruptFile());

    await expect(loadSettings(database)).rejects.toMatchObject({ code: 'SQLITE_NOTADB' });
  });

  test('is left unchanged', () => {
    const filePath = createCorruptFile();

    openSqliteDatabase(filePath);

    expect(readFileSync(filePath, 'utf8')).toBe('not a database');
  });
});

describe('a database of a newer schema version', () => {
  async function createNewerFile() {
    const { database, filePath } = createTestDatabase();
    await fillEveryTable(database);
    executeSql(filePath, `PRAGMA user_version = ${schema.version + 1}`);
    return filePath;
  }

  test('makes a read reject', async () => {
    const database = openSqliteDatabase(await createNewerFile());

    await expect(loadSettings(database)).rejects.toThrow('is newer than schema version');
  });

  test('makes a write reject', async () => {
    const database = openSqliteDatabase(await createNewerFile());

    await expect(updateSettings(database, {})).rejects.toThrow('is newer than schema version');
  });

  test('keeps its rows', async () => {
    const filePath = await createNewerFile();

    openSqliteDatabase(filePath);

    expect(readAllRows(filePath)).toHaveLength(Object.keys(schema.tables).length);
  });
});

test('a missing migration fails the set-up and keeps the rows', async () => {
  const { database, filePath } = createTestDatabase();
  await fillEveryTable(database);
  const nextSchema = { ...schema, version: schema.version + 1 };

  const adapter = new SQLiteAdapter({ dbName: filePath, schema: nextSchema });

  await expect(adapter.initializingPromise).rejects.toThrow('No migration from database version');
  expect(readAllRows(filePath)).toHaveLength(Object.keys(schema.tables).length);
});
