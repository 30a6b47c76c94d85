import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createHum, type HumOptions } from '../../dev/signals/createHum';
import { encodeWavFrames, encodeWavHeader } from '../../scripts/render/wav';

const SAMPLE_RATE = 44_100;

/** Writes a generated hum as a WAV file that lasts until the end of the test file. */
export function writeHumFile(fileName: string, options: HumOptions) {
  const directory = mkdtempSync(join(tmpdir(), 'meditation-e2e-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  const samples = createHum({ ...options, sampleRate: SAMPLE_RATE });
  const frames = encodeWavFrames({ left: samples, right: samples, sampleRate: SAMPLE_RATE });
  const filePath = join(directory, fileName);
  writeFileSync(filePath, Buffer.concat([encodeWavHeader(SAMPLE_RATE, samples.length), frames]));
  return filePath;
}
