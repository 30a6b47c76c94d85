import {
  buildSessionFields,
  fillEveryTable,
  loadEveryTable,
  SAMPLE_VOICE_NOTE,
} from '../../test/fixtures/sampleRecords';
import { createTestDatabase, executeSql, readAllRows } from '../../test/support/createTestDatabase';
import { findVoiceValuesInFile } from '../../test/support/findVoiceValuesInFile';
import { createManualVoiceNote, createRecordedVoiceNote } from '../domain/voiceNote';
import { clearSessionRecords, createSessionRecord } from './sessionRepository';
import { deleteVoiceData, loadVoiceNote, saveVoiceNote } from './voiceNoteRepository';

const MANUAL_NOTE = createManualVoiceNote({ noteName: 'C', octave: 3 });
const LATER_NOTE = createRecordedVoiceNote({
  detectedHz: 183.6219,
  confidence: 0.8113,
  harmonicAmplitudes: [1, 0.7301],
});

test.each([SAMPLE_VOICE_NOTE, MANUAL_NOTE])('reads back a $source note', async (draft) => {
  const { database } = createTestDatabase();

  const voiceNote = await saveVoiceNote(database, draft);

  expect(await loadVoiceNote(database)).toEqual({ ...voiceNote, ...draft });
});

test('replaces the previous note', async () => {
  const { database, filePath } = createTestDatabase();
  await saveVoiceNote(database, SAMPLE_VOICE_NOTE);

  await saveVoiceNote(database, MANUAL_NOTE);

  expect(readAllRows(filePath)).toMatchObject([{ source: 'manual' }]);
});

describe('deleteVoiceData', () => {
  test('removes the note and each baseHz, and nothing else', async () => {
    const { database } = createTestDatabase();
    await fillEveryTable(database);
    const before = await loadEveryTable(database);

    await deleteVoiceData(database);

    expect(await loadEveryTable(database)).toEqual({
      ...before,
      voiceNote: null,
      sessionRecords: before.sessionRecords.map((record) => ({ ...record, baseHz: null })),
    });
  });

  test('also clears the baseHz of an invalid session record', async () => {
    const { database, filePath } = createTestDatabase();
    await createSessionRecord(database, buildSessionFields());
    executeSql(filePath, "UPDATE session_records SET mode = 'unknown'");

    await deleteVoiceData(database);

    expect(readAllRows(filePath)).toMatchObject([{ base_hz: null }]);
  });

  test('alone, leaves the values in the file', async () => {
    const { database, filePath } = createTestDatabase();
    await fillEveryTable(database);

    await deleteVoiceData(database);

    expect(findVoiceValuesInFile(filePath, SAMPLE_VOICE_NOTE)).toEqual([
      'frequencyHz',
      'detectedHz',
      'confidence',
      'harmonicAmplitudes',
    ]);
  });

  test('with compaction, removes current and replaced notes from the file and its WAL', async () => {
    const { database, filePath, compactDatabase } = createTestDatabase();
    await fillEveryTable(database);
    await clearSessionRecords(database);
    await saveVoiceNote(database, LATER_NOTE);
    await createSessionRecord(database, buildSessionFields({ baseHz: LATER_NOTE.frequencyHz }));

    await deleteVoiceData(database);
    await compactDatabase();

    expect(findVoiceValuesInFile(filePath, SAMPLE_VOICE_NOTE)).toEqual([]);
    expect(findVoiceValuesInFile(filePath, LATER_NOTE)).toEqual([]);
  });
});
