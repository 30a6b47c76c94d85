import { Q, type Database } from '@nozbe/watermelondb';

import { backingTrackSchema, type BackingTrack } from '../domain/backingTrack';
import { BackingTrackModel } from './models';
import { defineTable } from './Table';
import { deleteRows, insertValue } from './writeOperations';

const backingTrackTable = defineTable({
  name: BackingTrackModel.table,
  valueSchema: backingTrackSchema,
});

/** Returns the newest track first. */
export function listBackingTracks(database: Database): Promise<BackingTrack[]> {
  return backingTrackTable.fetchValues(database, Q.sortBy('added_at', Q.desc));
}

/** Includes invalid rows, so that the cleanup of unreferenced files keeps their files. */
export async function listBackingTrackFileNames(database: Database): Promise<string[]> {
  const rows = await backingTrackTable.fetchRows(database);
  return rows.map((row) => row.file_name).filter((fileName) => typeof fileName === 'string');
}

export function createBackingTrack(
  database: Database,
  fields: Omit<BackingTrack, 'id' | 'addedAt'>,
): Promise<BackingTrack> {
  const addedAt = new Date().toISOString();
  return insertValue(database, backingTrackTable, (id) => ({ ...fields, id, addedAt }));
}

/** Deletes the row only. The caller deletes the file. */
export function deleteBackingTrack(database: Database, id: string): Promise<void> {
  return deleteRows(database, backingTrackTable.name, Q.where('id', id));
}
