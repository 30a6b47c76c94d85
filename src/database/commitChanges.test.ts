import type { Database } from '@nozbe/watermelondb';

import {
  buildSessionFields,
  fillEveryTable,
  loadEveryTable,
  SAMPLE_TRACK,
} from '../../test/fixtures/sampleRecords';
import {
  createTestDatabase,
  failNextWrite,
  readAllRows,
} from '../../test/support/createTestDatabase';
import { DEFAULT_CUSTOM_SETTINGS } from '../domain/presets';
import { createManualVoiceNote } from '../domain/voiceNote';
import { createBackingTrack, deleteBackingTrack } from './backingTrackRepository';
import { deleteAllRecords } from './deleteAllRecords';
import { updateEntitlement } from './entitlementRepository';
import { createPreset, deletePreset, listPresets, updatePreset } from './presetRepository';
import {
  clearSessionRecords,
  createSessionRecord,
  listSessionRecords,
  updateSessionRecord,
} from './sessionRepository';
import { updateSettings } from './settingsRepository';
import { deleteVoiceData, saveVoiceNote } from './voiceNoteRepository';

async function createFilledDatabase() {
  const { database, filePath } = createTestDatabase();
  await fillEveryTable(database);
  const { presets, sessionRecords, backingTracks } = await loadEveryTable(database);
  const [presetId = '', sessionId = '', trackId = ''] = [presets, sessionRecords, backingTracks]
    .flat()
    .map(({ id }) => id);
  return { database, filePath, presetId, sessionId, trackId };
}

type FilledDatabase = Awaited<ReturnType<typeof createFilledDatabase>>;

const WRITES: Record<string, (database: Database, ids: FilledDatabase) => Promise<unknown>> = {
  updateSettings: (database) => updateSettings(database, { masterVolume: 1 }),
  updateEntitlement: (database) => updateEntitlement(database, { freeCustomUsed: 1 }),
  saveVoiceNote: (database) =>
    saveVoiceNote(database, createManualVoiceNote({ noteName: 'C', octave: 3 })),
  deleteVoiceData,
  createPreset: (database) => createPreset(database, 'Morning', DEFAULT_CUSTOM_SETTINGS),
  updatePreset: (database, { presetId }) => updatePreset(database, presetId, { gong: 1 }),
  deletePreset: (database, { presetId }) => deletePreset(database, presetId),
  createSessionRecord: (database) => createSessionRecord(database, buildSessionFields()),
  updateSessionRecord: (database, { sessionId }) =>
    updateSessionRecord(database, sessionId, { playedSeconds: 1 }),
  clearSessionRecords,
  createBackingTrack: (database) => createBackingTrack(database, SAMPLE_TRACK),
  deleteBackingTrack: (database, { trackId }) => deleteBackingTrack(database, trackId),
  deleteAllRecords,
};

test.each(Object.entries(WRITES))('%s can be retried after a failure', async (_, write) => {
  const filled = await createFilledDatabase();
  const initialRows = readAllRows(filled.filePath);
  failNextWrite(filled.database);
  await expect(write(filled.database, filled)).rejects.toThrow('disk is full');

  await write(filled.database, filled);

  expect(readAllRows(filled.filePath)).not.toEqual(initialRows);
});

test('a later write does not store the values of a failed update', async () => {
  const { database, sessionId } = await createFilledDatabase();
  failNextWrite(database);
  await expect(updateSessionRecord(database, sessionId, { playedSeconds: 1 })).rejects.toThrow();

  await deleteVoiceData(database);

  expect(await listSessionRecords(database)).toMatchObject([{ playedSeconds: 1200 }]);
});

test('a record stays editable after a failed deletion', async () => {
  const { database, presetId } = await createFilledDatabase();
  failNextWrite(database);
  await expect(deletePreset(database, presetId)).rejects.toThrow();

  await updatePreset(database, presetId, { name: 'Night' });

  expect(await listPresets(database)).toMatchObject([{ name: 'Night' }]);
});
