import { DEFAULT_CUSTOM_SETTINGS } from './presets';
import {
  createCustomPlan,
  createSequencePlan,
  createSessionConfig,
  createVoicePlan,
} from './sessionConfig';
import { DEFAULT_SETTINGS } from './settings';
import { createManualVoiceNote, createRecordedVoiceNote } from './voiceNote';

test('a sequence without a voice note is tuned to A3', () => {
  expect(createSequencePlan('focus', null).sound.baseHz).toBe(216);
});

test('a custom session without a voice note is tuned to A3', () => {
  expect(createCustomPlan(DEFAULT_CUSTOM_SETTINGS, null, null).sound.baseHz).toBe(216);
});

test('a high voice note is transposed down to the base range', () => {
  const voiceNote = createManualVoiceNote({ noteName: 'A', octave: 5 });

  expect(createVoicePlan(voiceNote).sound.baseHz).toBe(216);
});

test("voice mode carries the hum's harmonics into the sound", () => {
  const harmonicAmplitudes = [1, 0.4];
  const voiceNote = createRecordedVoiceNote({ detectedHz: 220, confidence: 1, harmonicAmplitudes });

  expect(createVoicePlan(voiceNote).sound.harmonicAmplitudes).toEqual(harmonicAmplitudes);
});

test("a session starts from the user's defaults", () => {
  const settings = {
    ...DEFAULT_SETTINGS,
    defaultOutput: 'speaker' as const,
    vibrationDefault: true,
    startBellDefault: false,
  };

  expect(createSessionConfig(createSequencePlan('flow', null), settings)).toMatchObject({
    output: 'speaker',
    vibration: true,
    startBell: false,
    endBell: true,
  });
});

test('the sleep sequence starts with the end bell off', () => {
  expect(createSessionConfig(createSequencePlan('sleep', null), DEFAULT_SETTINGS).endBell).toBe(
    false,
  );
});
