import type { Database } from '@nozbe/watermelondb';

/**
 * Rejects when the adapter's set-up failed. The iOS driver would queue a query until a connection
 * exists, so the query would never settle.
 */
export async function waitUntilOpen(database: Database): Promise<void> {
  const adapter = database.adapter.underlyingAdapter;
  if ('initializingPromise' in adapter) await adapter.initializingPromise;
}
