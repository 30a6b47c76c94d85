import { Q, type Database } from '@nozbe/watermelondb';
import randomId from '@nozbe/watermelondb/utils/common/randomId';

import { voiceNoteSchema, type VoiceNote, type VoiceNoteDraft } from '../domain/voiceNote';
import { commitChanges, type Change } from './commitChanges';
import { SessionRecordModel, VoiceNoteModel } from './models';
import { defineTable } from './Table';
import { buildDeletions } from './writeOperations';

/** Returns malformed JSON unchanged, so that validation rejects it. */
function parseJsonColumn(storedValue: unknown): unknown {
  try {
    return typeof storedValue === 'string' ? JSON.parse(storedValue) : storedValue;
  } catch {
    return storedValue;
  }
}

const voiceNoteTable = defineTable({
  name: VoiceNoteModel.table,
  valueSchema: voiceNoteSchema,
  flattenValue: (note) => ({
    ...note,
    harmonicAmplitudes: note.harmonicAmplitudes && JSON.stringify(note.harmonicAmplitudes),
  }),
  nestFields: (fields) => ({
    ...fields,
    harmonicAmplitudes: parseJsonColumn(fields.harmonicAmplitudes),
  }),
});

export async function loadVoiceNote(database: Database): Promise<VoiceNote | null> {
  const [voiceNote] = await voiceNoteTable.fetchValues(database);
  return voiceNote ?? null;
}

/** Replaces the stored note. */
export function saveVoiceNote(database: Database, draft: VoiceNoteDraft): Promise<VoiceNote> {
  return database.write(async () => {
    const voiceNote = { ...draft, id: randomId(), createdAt: new Date().toISOString() };
    await commitChanges(database, [
      ...(await buildDeletions(database, voiceNoteTable.name)),
      {
        type: 'create',
        tableName: voiceNoteTable.name,
        row: voiceNoteTable.encodeValue(voiceNote),
      },
    ]);
    return voiceNote;
  });
}

/**
 * Deletes the note and each session's `baseHz`, which derives from it. The values stay in the
 * file's free pages until `Services.compactDatabase` runs.
 */
export function deleteVoiceData(database: Database): Promise<void> {
  return database.write(async () => {
    const sessionModels = await database
      .get(SessionRecordModel.table)
      .query(Q.where('base_hz', Q.notEq(null)))
      .fetch();
    await commitChanges(database, [
      ...(await buildDeletions(database, voiceNoteTable.name)),
      ...sessionModels.map((model): Change => ({ type: 'update', model, row: { base_hz: null } })),
    ]);
  });
}
