import { createTestDatabase, executeSql } from '../../test/support/createTestDatabase';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { loadSettings, updateSettings } from './settingsRepository';

test('returns the defaults on a fresh install', async () => {
  const { database } = createTestDatabase();

  expect(await loadSettings(database)).toEqual(DEFAULT_SETTINGS);
});

test('keeps an update across a relaunch', async () => {
  const { database, filePath } = createTestDatabase();
  const patch = { language: 'pl', headphoneTestPassedAt: '2026-03-01T20:00:00.000Z' } as const;

  await updateSettings(database, patch);

  const relaunched = createTestDatabase(filePath);
  expect(await loadSettings(relaunched.database)).toEqual({ ...DEFAULT_SETTINGS, ...patch });
});

test('applies both of two concurrent updates', async () => {
  const { database } = createTestDatabase();

  await Promise.all([
    updateSettings(database, { language: 'pl' }),
    updateSettings(database, { masterVolume: 10 }),
  ]);

  expect(await loadSettings(database)).toMatchObject({ language: 'pl', masterVolume: 10 });
});

describe.each([
  ['default_output', "'radio'"],
  ['end_bell_default', "'yes'"],
  ['start_bell_default', 'NULL'],
  ['master_volume', "'loud'"],
  ['master_volume', '400'],
  ['headphone_test_passed_at', '1e300'],
])('with %s = %s', (columnName, sqlValue) => {
  async function createCorruptSettings() {
    const { database, filePath } = createTestDatabase();
    await updateSettings(database, { language: 'pl' });
    executeSql(filePath, `UPDATE settings SET ${columnName} = ${sqlValue}`);
    return createTestDatabase(filePath).database;
  }

  test('falls back to the default of that field only', async () => {
    const database = await createCorruptSettings();

    expect(await loadSettings(database)).toEqual({ ...DEFAULT_SETTINGS, language: 'pl' });
  });

  test('keeps the default when another field is updated', async () => {
    const database = await createCorruptSettings();

    await updateSettings(database, { language: 'en' });

    expect(await loadSettings(database)).toEqual({ ...DEFAULT_SETTINGS, language: 'en' });
  });
});
