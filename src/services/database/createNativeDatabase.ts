import { Q } from '@nozbe/watermelondb';

import { SettingsModel } from '../../database/models';
import type { Services } from '../Services';
import { COMPACTION_STATEMENTS, openSqliteDatabase } from './openSqliteDatabase';

/** Names the file on users' phones. Changing it abandons their data. */
const DATABASE_NAME = 'meditation';

export function createNativeDatabase(
  dbName = DATABASE_NAME,
): Pick<Services, 'database' | 'compactDatabase'> {
  const database = openSqliteDatabase(dbName);

  async function compactDatabase(): Promise<void> {
    for (const statement of COMPACTION_STATEMENTS) {
      // VACUUM fails inside the transaction that `unsafeExecute` opens. A raw query opens none,
      // and ignores the collection that it is made from.
      const query = database.get(SettingsModel.table).query(Q.unsafeSqlQuery(statement));
      const [result] = (await query.unsafeFetchRaw()) as { busy?: number }[];
      if (result?.busy) throw new Error(`"${statement}" was blocked by another connection`);
    }
  }

  return { database, compactDatabase };
}
