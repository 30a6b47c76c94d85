import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Command } from 'commander';

import { DEFAULT_CUSTOM_SETTINGS } from '../../src/domain/presets';
import { parseRenderArguments } from './parseRenderArguments';

const directory = mkdtempSync(path.join(tmpdir(), 'render-test-'));
afterAll(() => rmSync(directory, { recursive: true }));

function parseArguments(text: string, ...extraArguments: string[]) {
  const command = new Command().exitOverride().configureOutput({ writeErr: jest.fn() });
  return parseRenderArguments([...text.split(' '), ...extraArguments], command);
}

function writePreset(content: unknown) {
  const filePath = path.join(directory, 'preset.json');
  writeFileSync(filePath, JSON.stringify(content));
  return filePath;
}

test('reads a sequence, its note, length and output', () => {
  const request = parseArguments(
    '--engine web --sequence focus --note F#3 --minutes 5 --output speaker --file out.wav',
  );

  expect(request).toMatchObject({
    engine: 'web',
    durationSec: 300,
    output: 'speaker',
    filePath: 'out.wav',
  });
  expect(request.sound.baseHz).toBeCloseTo(181.63);
});

test('defaults to the suggested length, without bells', () => {
  expect(parseArguments('--voice --file out.wav')).toMatchObject({
    durationSec: 1200,
    startBell: false,
    endBell: false,
  });
});

test('reads a preset file', () => {
  const presetPath = writePreset({ ...DEFAULT_CUSTOM_SETTINGS, gong: 77 });

  expect(parseArguments('--file out.wav --preset', presetPath).sound.gong).toBe(77);
});

test('names the invalid field of a preset file', () => {
  const presetPath = writePreset({ ...DEFAULT_CUSTOM_SETTINGS, gong: 101 });

  expect(() => parseArguments('--file out.wav --preset', presetPath)).toThrow(/at gong/);
});

test.each([
  ['--file out.wav', /one of --sequence, --voice and --preset/],
  ['--voice', /--file/],
  ['--voice --sequence focus --file out.wav', /cannot be used with/],
  ['--sequence nap --file out.wav', /Allowed choices are sleep/],
  ['--voice --note H9 --file out.wav', /from C2 to B5/],
  ['--voice --minutes 91 --file out.wav', /from 0.25 to 90/],
  ['--voice --minutes five --file out.wav', /from 0.25 to 90/],
  ['--voice --seed 1.5 --file out.wav', /integer/],
  ['--preset missing.json --file out.wav', /no such file/],
])('refuses %s', (text, expectedMessage) => {
  expect(() => parseArguments(text)).toThrow(expectedMessage);
});
