import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getMaxDifference, getPeak, getToneAmplitude, sliceAudio } from '../audio/analysis';
import { RecordingContext } from '../audio/RecordingContext';
import { recordSession } from '../audio/recordSession';
import { getTonalSound, LOWEST_NOTE } from '../audio/sounds';
import { renderOnNativeEngine } from './nativeEngine';
import { createTrackCommands, generateTrackFile, probeTrackDuration } from './trackFiles';

const TONE_HZ = 1500;
const MONO_TONE = `-f lavfi -i aevalsrc=0.5*sin(2*PI*${TONE_HZ}*t):d=3:s=48000`;
const LEFT_TONE = `-f lavfi -i aevalsrc=sin(2*PI*${TONE_HZ}*t)|0:d=3:s=48000`;
const COVER_ART =
  '-f lavfi -i testsrc=s=600x600:d=1:r=1 -map 0 -map 1 -c:v png -disposition:v attached_pic';

const directory = mkdtempSync(path.join(tmpdir(), 'decoder-test-'));
afterAll(() => rmSync(directory, { recursive: true }));

/** The decoder's thread can fall behind on a busy machine, so this takes the best 50 ms. */
function getBestToneAmplitude(samples: Float32Array, sampleRate: number) {
  const blockSize = sampleRate / 20;
  const amplitudes = Array.from({ length: samples.length / blockSize }, (_, index) =>
    getToneAmplitude(
      samples.subarray(index * blockSize, (index + 1) * blockSize),
      sampleRate,
      TONE_HZ,
    ),
  );
  return Math.max(...amplitudes);
}

describe.each([
  ['constant.mp3', '-ar 44100 -ac 2 -b:a 192k'],
  ['variable.mp3', '-ar 48000 -ac 2 -q:a 4'],
  ['variable without a header.mp3', '-ar 44100 -q:a 4 -write_xing 0'],
  ['cover art.mp3', `${COVER_ART} -ar 44100 -ac 2 -id3v2_version 3 -metadata title=Łąka`],
  ['SONG.MP3', '-ar 22050 -f mp3'],
  ['Łąka o świcie #2 (100%).wav', '-ar 44100 -ac 2 -c:a pcm_s16le'],
  ['16-bit mono 8 kHz.wav', '-ar 8000 -c:a pcm_s16le'],
  ['24-bit stereo 96 kHz.wav', '-ar 96000 -ac 2 -c:a pcm_s24le'],
  ['24-bit mono 48 kHz.wav', '-ar 48000 -c:a pcm_s24le'],
  ['float stereo 32 kHz.wav', '-ar 32000 -ac 2 -c:a pcm_f32le'],
  ['float mono 44.1 kHz.wav', '-ar 44100 -c:a pcm_f32le'],
])('%s', (fileName, encoding) => {
  const filePath = path.join(directory, fileName);
  beforeAll(() => generateTrackFile(filePath, `${MONO_TONE} ${encoding}`));

  test('reports its duration', async () => {
    expect(await probeTrackDuration(filePath)).toBeCloseTo(3, 0);
  });

  test('streams at its own pitch in both channels', async () => {
    const context = new RecordingContext();
    context.advanceTime(0.8);

    const { left, right, sampleRate } = await renderOnNativeEngine(
      context,
      createTrackCommands(filePath),
    );

    expect(getBestToneAmplitude(left, sampleRate)).toBeGreaterThan(0.3);
    expect(getBestToneAmplitude(right, sampleRate)).toBeGreaterThan(0.3);
  });
});

test.each([
  ['empty.mp3', ''],
  ['corrupt.mp3', 'This is not audio. '.repeat(5000)],
  ['only a tag.mp3', 'ID3\x03\0\0\0\0\x10\0'],
  ['empty.wav', ''],
  ['corrupt.wav', 'RIFF\x24\0\0\0WAVEjunk'],
])('refuses %s without a crash', async (fileName, content) => {
  const filePath = path.join(directory, fileName);
  writeFileSync(filePath, content);

  expect(await probeTrackDuration(filePath)).toBeNull();
});

test('refuses a missing file without a crash', async () => {
  expect(await probeTrackDuration(path.join(directory, 'missing.mp3'))).toBeNull();
});

test('opens an mp3 that was cut off', async () => {
  const filePath = path.join(directory, 'truncated.mp3');
  generateTrackFile(filePath, MONO_TONE);
  writeFileSync(filePath, readFileSync(filePath).subarray(0, 10_000));

  expect(await probeTrackDuration(filePath)).toBeGreaterThan(0);
});

test('mixes a streamed full-scale stereo file down to mono in Speaker mode', async () => {
  const filePath = path.join(directory, 'left only.wav');
  generateTrackFile(filePath, LEFT_TONE);
  const { graph, playUntil } = recordSession(getTonalSound(LOWEST_NOTE), { output: 'speaker' });
  const commands = createTrackCommands(filePath, graph.backingTrackInput);

  const { left, right, sampleRate } = sliceAudio(
    await renderOnNativeEngine(playUntil(5), commands),
    4,
  );

  expect(getBestToneAmplitude(right, sampleRate)).toBeGreaterThan(0.2);
  expect(getMaxDifference(left, right)).toBe(0);
  expect(getPeak(left)).toBeLessThan(1);
});
