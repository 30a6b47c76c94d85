import type { Database } from '@nozbe/watermelondb';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';

import { createDatabase } from '../../database/createDatabase';
import { migrations } from '../../database/migrations';
import { schema } from '../../database/schema';

/** VACUUM rewrites the file without its free pages, and the checkpoint then empties the WAL. */
export const COMPACTION_STATEMENTS = ['VACUUM', 'PRAGMA wal_checkpoint(TRUNCATE)'];

/** When the file cannot be opened or migrated, it is left as it is and every query rejects. */
export function openSqliteDatabase(dbName: string): Database {
  const adapter = new SQLiteAdapter({ dbName, schema, migrations, jsi: false });
  // Unlike `onSetUpError`, this also handles the promise's rejection.
  adapter.initializingPromise.catch((error: unknown) => {
    console.error(`Failed to open database "${dbName}"`, error);
  });
  return createDatabase(adapter);
}
