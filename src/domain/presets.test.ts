import { customSettingsSchema, DEFAULT_CUSTOM_SETTINGS, presetNameSchema } from './presets';

test('a name is trimmed', () => {
  expect(presetNameSchema.parse('  Łąka o świcie \n')).toBe('Łąka o świcie');
});

test.each(['a', '瞑想', '🌙'.repeat(40), 'e\u0328'.repeat(40)])('"%s" is a valid name', (name) => {
  expect(presetNameSchema.safeParse(name).success).toBe(true);
});

test.each(['', '   ', 'a'.repeat(41)])('"%s" is an invalid name', (name) => {
  expect(presetNameSchema.safeParse(name).success).toBe(false);
});

test.each([
  { bowls: 101 },
  { gong: -1 },
  { noiseLevel: 0.5 },
  { binauralBeatHz: 0.5 },
  { binauralBeatHz: 31 },
])('%j is out of range', (patch) => {
  expect(customSettingsSchema.safeParse({ ...DEFAULT_CUSTOM_SETTINGS, ...patch }).success).toBe(
    false,
  );
});
