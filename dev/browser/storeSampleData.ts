import type { Database } from '@nozbe/watermelondb';
import { addSeconds, subHours } from 'date-fns';

import { createBackingTrack } from '../../src/database/backingTrackRepository';
import { deleteAllRecords } from '../../src/database/deleteAllRecords';
import { updateEntitlement } from '../../src/database/entitlementRepository';
import { createPreset } from '../../src/database/presetRepository';
import { createSessionRecord } from '../../src/database/sessionRepository';
import { updateSettings } from '../../src/database/settingsRepository';
import { saveVoiceNote } from '../../src/database/voiceNoteRepository';
import { DEFAULT_CUSTOM_SETTINGS } from '../../src/domain/presets';
import type { SequenceKey } from '../../src/domain/sequences';
import type { Language } from '../../src/domain/settings';
import { createRecordedVoiceNote } from '../../src/domain/voiceNote';
import { FAKE_AUDIO_FILE, type FakeTrackStorage } from '../fakes/createFakeTrackStorage';
import type { PreviewOptions } from './previewOptions';

const VOICE_NOTE = createRecordedVoiceNote({
  detectedHz: 154.1,
  confidence: 0.92,
  harmonicAmplitudes: [1, 0.5, 0.3, 0.12, 0.08, 0.04],
});

const NAMES = {
  en: {
    firstPreset: 'Evening',
    secondPreset: 'Before work',
    tracks: ['Rain on the lake', 'Slow piano'],
  },
  pl: {
    firstPreset: 'Wieczór',
    secondPreset: 'Przed pracą',
    tracks: ['Deszcz nad jeziorem', 'Łąka o świcie'],
  },
};

const SESSIONS: [hoursAgo: number, sequenceKey: SequenceKey | null, minutes: number][] = [
  [1, null, 20],
  [25, 'heartHarmony', 15],
  [47, 'sleep', 45],
  [73, 'focus', 25],
  [121, 'flow', 30],
  [145, null, 20],
  [170, 'grounding', 15],
];

async function storeSessions(database: Database): Promise<void> {
  for (const [hoursAgo, sequenceKey, minutes] of SESSIONS) {
    const startedAt = subHours(new Date(), hoursAgo);
    await createSessionRecord(database, {
      mode: sequenceKey ? 'sequence' : 'voice',
      sequenceKey,
      presetId: null,
      displayName: sequenceKey ?? 'voice',
      baseHz: VOICE_NOTE.frequencyHz,
      plannedMinutes: minutes,
      playedSeconds: minutes * 60,
      output: 'headphones',
      vibration: false,
      startBell: true,
      endBell: true,
      backingTrackId: null,
      backingVolume: 50,
      state: 'finished',
      countedAsFree: false,
      startedAt: startedAt.toISOString(),
      endedAt: addSeconds(startedAt, minutes * 60).toISOString(),
    });
  }
}

async function storeTracks(
  database: Database,
  trackStorage: FakeTrackStorage,
  language: Language,
): Promise<void> {
  for (const [index, displayName] of NAMES[language].tracks.entries()) {
    const fileName = `sample${index}.mp3`;
    trackStorage.files.set(fileName, FAKE_AUDIO_FILE);
    await createBackingTrack(database, {
      displayName,
      fileName,
      mimeType: 'audio/mpeg',
      durationSec: 245 + 380 * index,
      sizeBytes: 5_900_000 + 9_100_000 * index,
    });
  }
}

/** Applies the `data` and `language` preview options. */
export async function storeSampleData(
  database: Database,
  trackStorage: FakeTrackStorage,
  { data, language }: PreviewOptions,
): Promise<void> {
  if (data) await deleteAllRecords(database);
  if (language) await updateSettings(database, { language });
  if (!data || data === 'firstLaunch') return;
  await updateSettings(database, { safetyAcknowledged: true });
  if (data === 'empty') return;

  const names = NAMES[language ?? 'en'];
  await createPreset(database, names.secondPreset, {
    ...DEFAULT_CUSTOM_SETTINGS,
    mood: 'uplifting',
    breath: { inhale: 4, hold1: 0, exhale: 4, hold2: 0 },
  });
  await saveVoiceNote(database, VOICE_NOTE);
  await storeSessions(database);
  await createPreset(database, names.firstPreset, {
    ...DEFAULT_CUSTOM_SETTINGS,
    mood: 'deep',
    noise: 'brown',
  });
  await updateEntitlement(database, {
    freeCustomUsed: data === 'noFreeSessions' ? 3 : 1,
    plusOwned: data === 'plus',
  });
  if (data === 'plus') await storeTracks(database, trackStorage, language ?? 'en');
}
