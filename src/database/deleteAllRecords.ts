import type { Database } from '@nozbe/watermelondb';

import { commitChanges } from './commitChanges';
import { MODEL_CLASSES } from './models';
import { buildDeletions } from './writeOperations';

/**
 * Empties every table in one transaction. `unsafeResetDatabase` is not atomic, and leaves the
 * database unusable when it fails.
 */
export function deleteAllRecords(database: Database): Promise<void> {
  return database.write(async () => {
    const deletions = await Promise.all(
      MODEL_CLASSES.map(({ table }) => buildDeletions(database, table)),
    );
    await commitChanges(database, deletions.flat());
  });
}
