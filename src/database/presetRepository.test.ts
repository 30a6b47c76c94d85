import fc from 'fast-check';
import { ZodError } from 'zod';

import { buildSessionFields } from '../../test/fixtures/sampleRecords';
import { createTestDatabase } from '../../test/support/createTestDatabase';
import { DEFAULT_CUSTOM_SETTINGS, presetNameSchema } from '../domain/presets';
import { MOODS, NOISE_TYPES, TIMBRES } from '../domain/sound';
import { createPreset, deletePreset, listPresets, updatePreset } from './presetRepository';
import { createSessionRecord, listSessionRecords } from './sessionRepository';

const level = fc.integer({ min: 0, max: 100 });
const phaseSec = fc.integer({ min: 0, max: 24 }).map((halfSeconds) => halfSeconds / 2);
const customSettings = fc.record({
  mood: fc.constantFrom(...MOODS),
  timbre: fc.constantFrom(...TIMBRES),
  noise: fc.constantFrom(...NOISE_TYPES),
  noiseLevel: level,
  justTuning: fc.boolean(),
  bowls: level,
  gong: level,
  voiceResonance: level,
  binauralBeatHz: fc.double({ min: 1, max: 30, noNaN: true }),
  breath: fc.record({ inhale: phaseSec, hold1: phaseSec, exhale: phaseSec, hold2: phaseSec }),
});
const presetName = fc
  .oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom(`"'); --`, '007', 'null', '100% ?'))
  .filter((name) => presetNameSchema.safeParse(name).success);

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-03-01T20:00:00Z') }));

test('reads back any valid preset unchanged', async () => {
  const { database } = createTestDatabase();

  await fc.assert(
    fc.asyncProperty(presetName, customSettings, async (name, settings) => {
      const preset = await createPreset(database, name, settings);

      expect(preset).toMatchObject(settings);
      expect(await listPresets(database)).toContainEqual(preset);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('trims the name', async () => {
  const { database } = createTestDatabase();

  await createPreset(database, '  Evening ', DEFAULT_CUSTOM_SETTINGS);

  expect(await listPresets(database)).toMatchObject([{ name: 'Evening' }]);
});

test.each([' ', 'x'.repeat(41)])('rejects the name "%s"', async (name) => {
  const { database } = createTestDatabase();

  await expect(createPreset(database, name, DEFAULT_CUSTOM_SETTINGS)).rejects.toThrow(ZodError);
});

test('lists the newest preset first', async () => {
  const { database } = createTestDatabase();
  await createPreset(database, 'First', DEFAULT_CUSTOM_SETTINGS);
  jest.advanceTimersByTime(1000);
  await createPreset(database, 'Second', DEFAULT_CUSTOM_SETTINGS);

  expect(await listPresets(database)).toMatchObject([{ name: 'Second' }, { name: 'First' }]);
});

test('an update changes only the patched fields and updatedAt', async () => {
  const { database } = createTestDatabase();
  const preset = await createPreset(database, 'Evening', DEFAULT_CUSTOM_SETTINGS);
  jest.advanceTimersByTime(1000);

  await updatePreset(database, preset.id, { name: 'Night' });

  expect(await listPresets(database)).toEqual([
    { ...preset, name: 'Night', updatedAt: '2026-03-01T20:00:01.000Z' },
  ]);
});

test('rejects an update of a deleted preset', async () => {
  const { database } = createTestDatabase();
  const { id } = await createPreset(database, 'Evening', DEFAULT_CUSTOM_SETTINGS);
  await deletePreset(database, id);

  await expect(updatePreset(database, id, { gong: 1 })).rejects.toThrow(`id "${id}"`);
});

test('deletes only the given preset', async () => {
  const { database } = createTestDatabase();
  const deletedPreset = await createPreset(database, 'Evening', DEFAULT_CUSTOM_SETTINGS);
  const otherPreset = await createPreset(database, 'Evening', DEFAULT_CUSTOM_SETTINGS);

  await deletePreset(database, deletedPreset.id);

  expect(await listPresets(database)).toEqual([otherPreset]);
});

test('deleting a preset leaves its session records unchanged', async () => {
  const { database } = createTestDatabase();
  const { id } = await createPreset(database, 'Evening', DEFAULT_CUSTOM_SETTINGS);
  const record = await createSessionRecord(database, buildSessionFields({ presetId: id }));

  await deletePreset(database, id);

  expect(await listSessionRecords(database)).toEqual([record]);
});
