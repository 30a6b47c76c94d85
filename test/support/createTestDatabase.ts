import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Database } from '@nozbe/watermelondb';
import logger from '@nozbe/watermelondb/utils/common/logger';
import Sqlite from 'better-sqlite3';

import { schema } from '../../src/database/schema';
import {
  COMPACTION_STATEMENTS,
  openSqliteDatabase,
} from '../../src/services/database/openSqliteDatabase';

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'meditation-test-'));
afterAll(() => rmSync(temporaryDirectory, { recursive: true, force: true }));
logger.silence();

export function createDatabasePath() {
  return join(temporaryDirectory, `${randomUUID()}.db`);
}

/** Runs `action` on a second connection, which bypasses WatermelonDB. */
export function accessSqliteFile<Result>(
  filePath: string,
  action: (connection: Sqlite.Database) => Result,
) {
  const connection = new Sqlite(filePath);
  try {
    return action(connection);
  } finally {
    connection.close();
  }
}

/** Opens the real SQLiteAdapter in WAL mode, as on a phone. Reusing a path simulates a relaunch. */
export function createTestDatabase(filePath = createDatabasePath()) {
  const database = openSqliteDatabase(filePath);
  accessSqliteFile(filePath, (connection) => connection.pragma('journal_mode = WAL'));

  // WatermelonDB's Node driver refuses a raw query that returns no columns, such as VACUUM.
  function compactDatabase() {
    accessSqliteFile(filePath, (connection) => connection.exec(COMPACTION_STATEMENTS.join(';')));
    return Promise.resolve();
  }

  return { database, compactDatabase, filePath };
}

export function executeSql(filePath: string, sql: string) {
  accessSqliteFile(filePath, (connection) => connection.exec(sql));
}

/** Returns every stored row, valid or not, table by table. */
export function readAllRows(filePath: string) {
  return accessSqliteFile(filePath, (connection) =>
    Object.keys(schema.tables).flatMap((name) => connection.prepare(`SELECT * FROM ${name}`).all()),
  );
}

export function failNextWrite(database: Database) {
  jest.spyOn(database.adapter, 'batch').mockRejectedValueOnce(new Error('disk is full'));
}

export function failNextRead(database: Database) {
  jest
    .spyOn(database.adapter.underlyingAdapter, 'unsafeQueryRaw')
    .mockImplementationOnce((_, callback) => callback({ error: new Error('disk I/O error') }));
}
