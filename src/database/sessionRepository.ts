import { Q, type Database } from '@nozbe/watermelondb';

import { FREE_CUSTOM_SESSION_LIMIT, type Entitlement } from '../domain/entitlement';
import {
  isTerminalState,
  SESSION_STATES,
  sessionRecordSchema,
  type SessionRecord,
} from '../domain/sessionRecord';
import { commitChanges } from './commitChanges';
import { buildEntitlementUpsert, loadEntitlement } from './entitlementRepository';
import { SessionRecordModel } from './models';
import { defineTable } from './Table';
import { buildUpsert, deleteRows, insertValue, upsertValue } from './writeOperations';

export type SessionRecordFields = Omit<SessionRecord, 'id'>;

export interface SessionRecordPage {
  records: SessionRecord[];
  /** Null on the last page. It counts stored rows, including the invalid ones. */
  nextOffset: number | null;
}

const DEFAULT_PAGE_SIZE = 40;
const OPEN_STATES = SESSION_STATES.filter((state) => !isTerminalState(state));
const NEWEST_FIRST = Q.sortBy('started_at', Q.desc);

const sessionTable = defineTable({
  name: SessionRecordModel.table,
  valueSchema: sessionRecordSchema,
});

export function createSessionRecord(
  database: Database,
  fields: SessionRecordFields,
): Promise<SessionRecord> {
  return insertValue(database, sessionTable, (id) => ({ ...fields, id }));
}

export function updateSessionRecord(
  database: Database,
  id: string,
  patch: Partial<SessionRecordFields>,
): Promise<SessionRecord> {
  return upsertValue(database, sessionTable, id, async () => ({
    ...(await sessionTable.fetchValueById(database, id)),
    ...patch,
  }));
}

/**
 * Sets `countedAsFree` and increments `freeCustomUsed` in one transaction. It changes nothing when
 * the session is already counted or Plus is owned. Resolves with the stored entitlement.
 */
export function countFreeSession(
  database: Database,
  id: string,
  playedSeconds: number,
): Promise<Entitlement> {
  return database.write(async () => {
    const record = await sessionTable.fetchValueById(database, id);
    const entitlement = await loadEntitlement(database);
    if (record.countedAsFree || entitlement.plusOwned) return entitlement;

    const countedRecord = { ...record, countedAsFree: true, playedSeconds };
    const freeCustomUsed = Math.min(entitlement.freeCustomUsed + 1, FREE_CUSTOM_SESSION_LIMIT);
    const nextEntitlement = { ...entitlement, freeCustomUsed };
    await commitChanges(database, [
      await buildUpsert(database, sessionTable, id, countedRecord),
      await buildEntitlementUpsert(database, nextEntitlement),
    ]);
    return nextEntitlement;
  });
}

function closeRecord(record: SessionRecord): SessionRecord {
  const endedAtMs = Date.parse(record.startedAt) + record.playedSeconds * 1000;
  return { ...record, state: 'stopped', endedAt: new Date(endedAtMs).toISOString() };
}

/** Marks the sessions that process death left open as stopped at their last saved position. */
export function closeOpenSessionRecords(database: Database): Promise<void> {
  return database.write(async () => {
    const records = await sessionTable.fetchValues(
      database,
      Q.where('state', Q.oneOf(OPEN_STATES)),
    );
    const changes = await Promise.all(
      records.map((record) => buildUpsert(database, sessionTable, record.id, closeRecord(record))),
    );
    await commitChanges(database, changes);
  });
}

/** Returns the newest record first. */
export function listSessionRecords(
  database: Database,
  startedSince = new Date(0),
): Promise<SessionRecord[]> {
  const isInRange = Q.where('started_at', Q.gte(startedSince.getTime()));
  return sessionTable.fetchValues(database, isInRange, NEWEST_FIRST);
}

/** Returns the newest record first. Only the last page can be empty. */
export async function loadSessionRecordPage(
  database: Database,
  offset = 0,
  pageSize = DEFAULT_PAGE_SIZE,
): Promise<SessionRecordPage> {
  const rows = await sessionTable.fetchRows(
    database,
    NEWEST_FIRST,
    Q.skip(offset),
    Q.take(pageSize),
  );
  const records = sessionTable.decodeRows(rows);
  if (rows.length < pageSize) return { records, nextOffset: null };
  const nextOffset = offset + pageSize;
  if (records.length === 0) return loadSessionRecordPage(database, nextOffset, pageSize);
  return { records, nextOffset };
}

/** Leaves `freeCustomUsed` unchanged. */
export function clearSessionRecords(database: Database): Promise<void> {
  return deleteRows(database, sessionTable.name);
}

/** Calls `listener` after each committed change to a session record. Returns the unsubscriber. */
export function addSessionRecordListener(database: Database, listener: () => void): () => void {
  const subscription = database.get(sessionTable.name).changes.subscribe(listener);
  return () => subscription.unsubscribe();
}
