import { Q, type Database } from '@nozbe/watermelondb';
import randomId from '@nozbe/watermelondb/utils/common/randomId';

import { commitChanges, type Change } from './commitChanges';
import type { Table } from './Table';

/** Overwrites every column of the row with `id`, or creates the row. */
export async function buildUpsert<Value>(
  database: Database,
  table: Table<Value>,
  id: string,
  value: Value,
): Promise<Change> {
  const row = { ...table.encodeValue(value), id };
  const [model] = await database.get(table.name).query(Q.where('id', id)).fetch();
  return model ? { type: 'update', model, row } : { type: 'create', tableName: table.name, row };
}

/** Includes invalid rows. Without `clauses`, it includes every row of `tableName`. */
export async function buildDeletions(
  database: Database,
  tableName: string,
  ...clauses: Q.Clause[]
): Promise<Change[]> {
  const models = await database.get(tableName).query(clauses).fetch();
  return models.map((model) => ({ type: 'delete', model }));
}

export function deleteRows(
  database: Database,
  tableName: string,
  ...clauses: Q.Clause[]
): Promise<void> {
  return database.write(async () => {
    await commitChanges(database, await buildDeletions(database, tableName, ...clauses));
  });
}

export function insertValue<Value>(
  database: Database,
  table: Table<Value>,
  createValue: (id: string) => Value,
): Promise<Value> {
  return database.write(async () => {
    const value = createValue(randomId());
    const row = table.encodeValue(value);
    await commitChanges(database, [{ type: 'create', tableName: table.name, row }]);
    return value;
  });
}

/** Runs `getNextValue` inside the writer, so that concurrent updates cannot overwrite each other. */
export function upsertValue<Value>(
  database: Database,
  table: Table<Value>,
  id: string,
  getNextValue: () => Promise<Value>,
): Promise<Value> {
  return database.write(async () => {
    const value = await getNextValue();
    await commitChanges(database, [await buildUpsert(database, table, id, value)]);
    return value;
  });
}
