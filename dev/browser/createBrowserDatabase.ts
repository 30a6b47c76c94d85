import type { Database } from '@nozbe/watermelondb';
import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';

import { createDatabase } from '../../src/database/createDatabase';
import { migrations } from '../../src/database/migrations';
import { schema } from '../../src/database/schema';

/** The app's schema on IndexedDB, because a browser has no SQLite module. */
export function createBrowserDatabase(): Database {
  return createDatabase(
    new LokiJSAdapter({ schema, migrations, useWebWorker: false, useIncrementalIndexedDB: true }),
  );
}

export function failDatabase({ adapter }: Database, operation: 'read' | 'write'): void {
  const error = new Error(`The preview fails every database ${operation}`);
  if (operation === 'write') adapter.batch = () => Promise.reject(error);
  else adapter.underlyingAdapter.unsafeQueryRaw = (_query, callback) => callback({ error });
}
