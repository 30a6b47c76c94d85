import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getPeak } from '../audio/analysis';
import { RecordingContext } from '../audio/RecordingContext';
import { renderOnNativeEngine } from './nativeEngine';
import { createTrackCommands, probeTrackDuration } from './trackFiles';

const directory = mkdtempSync(path.join(tmpdir(), 'render-test-'));
afterAll(() => rmSync(directory, { recursive: true }));

describe.each(['native', 'web'])('npm run render on the %s engine', (engine) => {
  const filePath = path.join(directory, `${engine}.wav`);

  beforeAll(() => {
    const flags = `--engine ${engine} --sequence focus --note F#3 --minutes 0.25 --start-bell`;
    execFileSync('npm', ['run', 'render', '--', ...flags.split(' '), '--file', filePath], {
      stdio: 'pipe',
    });
  });

  test('writes the session and its end fade', async () => {
    expect(await probeTrackDuration(filePath)).toBeCloseTo(20, 0);
  });

  test('writes samples that a decoder reads at the level of the start bell', async () => {
    const context = new RecordingContext();
    context.advanceTime(1);

    const { left } = await renderOnNativeEngine(context, createTrackCommands(filePath));

    expect(getPeak(left)).toBeGreaterThan(0.05);
    expect(getPeak(left)).toBeLessThan(0.25);
  });
});
