import { readFileSync } from 'node:fs';

import { loadEveryTable } from '../../test/fixtures/sampleRecords';
import version1Data from '../../test/fixtures/schemaVersion1.json';
import {
  accessSqliteFile,
  createDatabasePath,
  createTestDatabase,
  executeSql,
} from '../../test/support/createTestDatabase';
import { migrations } from './migrations';
import { schema } from './schema';

function openVersion1Fixture() {
  const filePath = createDatabasePath();
  const dumpPath = require.resolve('../../test/fixtures/schemaVersion1.sql');
  executeSql(filePath, readFileSync(dumpPath, 'utf8'));
  return createTestDatabase(filePath);
}

function listColumnsAndIndexes(filePath: string) {
  const sql = `
    SELECT tables.name || '.' || columns.name
      FROM sqlite_master AS tables, pragma_table_info(tables.name) AS columns
    UNION SELECT name FROM sqlite_master WHERE type = 'index'
    ORDER BY 1`;
  return accessSqliteFile(filePath, (connection) => connection.prepare(sql).pluck().all());
}

test('loads every record of a version 1 database', async () => {
  const { database } = openVersion1Fixture();

  expect(await loadEveryTable(database)).toMatchObject(version1Data);
});

test('migrates version 1 to the columns and indexes of a fresh install', () => {
  const migratedPath = openVersion1Fixture().filePath;
  const freshPath = createTestDatabase().filePath;

  expect(listColumnsAndIndexes(migratedPath)).toEqual(listColumnsAndIndexes(freshPath));
});

test('covers every version from 1 to the current one', () => {
  expect(migrations).toMatchObject({ minVersion: 1, maxVersion: schema.version });
});
