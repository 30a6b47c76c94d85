import type { Database, Model } from '@nozbe/watermelondb';

import type { Row } from './Table';

export type Change =
  | { type: 'create'; tableName: string; row: Row }
  | { type: 'update'; model: Model; row: Row }
  | { type: 'delete'; model: Model };

function prepareChange(database: Database, change: Change): Model {
  switch (change.type) {
    case 'create':
      return database.get(change.tableName).prepareCreateFromDirtyRaw(change.row);
    case 'update':
      return change.model.prepareUpdate((model) => {
        for (const { name } of model.collection.schema.columnArray) {
          const value = change.row[name];
          if (value !== undefined) model._setRaw(name, value);
        }
      });
    case 'delete':
      return change.model.prepareDestroyPermanently();
  }
}

/**
 * Applies `changes` in one transaction. It must be called inside `database.write`.
 *
 * WatermelonDB mutates its cached models before a batch and keeps the mutations when the batch
 * fails. They are reverted here, or the next write to the same model would store them.
 */
export async function commitChanges(database: Database, changes: Change[]): Promise<void> {
  if (changes.length === 0) return;
  const snapshots = changes.flatMap((change) =>
    change.type === 'create' ? [] : [{ model: change.model, raw: { ...change.model._raw } }],
  );
  try {
    await database.batch(changes.map((change) => prepareChange(database, change)));
  } catch (error) {
    for (const { model, raw } of snapshots) model._raw = raw;
    throw error;
  }
}
