import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { WaveFile } from 'wavefile';

import { createHum, type HumOptions } from '../../dev/signals/createHum';

const SAMPLE_RATE = 44_100;

/** Writes a generated hum as a 16-bit WAV file, the format that Chromium takes as a microphone. */
export function writeHumFile(fileName: string, options: HumOptions) {
  const directory = mkdtempSync(join(tmpdir(), 'meditation-e2e-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  const samples = createHum({ ...options, sampleRate: SAMPLE_RATE });
  const filePath = join(directory, fileName);
  const wave = new WaveFile();
  wave.fromScratch(
    1,
    SAMPLE_RATE,
    '16',
    Int16Array.from(samples, (sample) => sample * 32_767),
  );
  writeFileSync(filePath, wave.toBuffer());
  return filePath;
}
