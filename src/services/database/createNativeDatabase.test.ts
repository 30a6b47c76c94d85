import Sqlite from 'better-sqlite3';

import { fillEveryTable, SAMPLE_VOICE_NOTE } from '../../../test/fixtures/sampleRecords';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { findVoiceValuesInFile } from '../../../test/support/findVoiceValuesInFile';
import { deleteVoiceData } from '../../database/voiceNoteRepository';
import { createNativeDatabase } from './createNativeDatabase';

/** The phones' drivers run a raw query that returns no columns. The Node driver refuses it. */
function openWithPhoneRawQueries(filePath: string) {
  const nativeDatabase = createNativeDatabase(filePath);
  const connection = new Sqlite(filePath, { timeout: 0 });
  jest
    .spyOn(nativeDatabase.database.adapter.underlyingAdapter, 'unsafeQueryRaw')
    .mockImplementation((query, callback) => {
      const statement = connection.prepare(String(query.description.sql?.sql));
      if (!statement.reader) statement.run();
      callback({ value: statement.reader ? statement.all() : [] });
    });
  return nativeDatabase;
}

test('compaction removes deleted values from the file and its WAL', async () => {
  const { database, filePath } = createTestDatabase();
  await fillEveryTable(database);
  await deleteVoiceData(database);

  await openWithPhoneRawQueries(filePath).compactDatabase();

  expect(findVoiceValuesInFile(filePath, SAMPLE_VOICE_NOTE)).toEqual([]);
});

test('compaction rejects when a reader blocks the checkpoint', async () => {
  const { database, filePath } = createTestDatabase();
  await fillEveryTable(database);
  const reader = new Sqlite(filePath).exec('BEGIN; SELECT * FROM voice_notes');

  const compaction = openWithPhoneRawQueries(filePath).compactDatabase();

  await expect(compaction).rejects.toThrow('was blocked by another connection');
  reader.close();
});
