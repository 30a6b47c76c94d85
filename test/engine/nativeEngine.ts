import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

import type { Recording } from '../audio/Recording';
import { type AudioListener, collectAudio, type StereoAudio } from '../audio/StereoAudio';
import { HARNESS_PATH } from './buildHarness';
import { createReplayScript, type TimedCommand } from './createReplayScript';

const BYTES_PER_FRAME = 2 * Float32Array.BYTES_PER_ELEMENT;

/** The answer to a `measure` or a `probe` command. */
export interface HarnessReport {
  cpuMs?: number;
  peakMemoryBytes?: number;
  durationSec?: number | null;
}

export interface ReplayOptions {
  extraCommands?: TimedCommand[];
  /** Without it, the audio is discarded. */
  onAudio?: AudioListener;
}

function deinterleaveFrames(bytes: Buffer, sampleRate: number): StereoAudio {
  const samples = new Float32Array(new Uint8Array(bytes).buffer);
  const [left, right] = [
    new Float32Array(samples.length / 2),
    new Float32Array(samples.length / 2),
  ];
  for (let index = 0; index < left.length; index++) {
    left[index] = samples[2 * index] ?? 0;
    right[index] = samples[2 * index + 1] ?? 0;
  }
  return { sampleRate, left, right };
}

/** Replays `recording` on the phone's engine. Rejects if the engine's process crashes. */
export async function replayOnNativeEngine(
  recording: Recording,
  { extraCommands = [], onAudio }: ReplayOptions,
): Promise<HarnessReport[]> {
  const { sampleRate } = recording;
  const script = createReplayScript(recording, [
    { timeSec: 0, command: ['setWriting', onAudio ? 1 : 0] },
    ...extraCommands,
  ]);
  const harness = spawn(HARNESS_PATH, [String(sampleRate)]);

  async function readAudio() {
    let remainingByteCount = Math.round(recording.currentTime * sampleRate) * BYTES_PER_FRAME;
    let bytes = Buffer.alloc(0);
    for await (const chunk of harness.stdout) {
      bytes = Buffer.concat([bytes, chunk as Buffer]);
      const wholeByteCount = bytes.length - (bytes.length % BYTES_PER_FRAME);
      const frames = bytes.subarray(0, Math.min(wholeByteCount, remainingByteCount));
      await onAudio?.(deinterleaveFrames(frames, sampleRate));
      remainingByteCount -= frames.length;
      bytes = bytes.subarray(wholeByteCount);
    }
  }

  async function readReports() {
    const [stderr] = await Promise.all([text(harness.stderr), once(harness, 'close')]);
    if (harness.exitCode !== 0) {
      throw new Error(
        `The engine exited with ${harness.signalCode ?? harness.exitCode}: ${stderr}`,
      );
    }
    const lines = stderr.split('\n').filter((line) => line.startsWith('{'));
    return lines.map((line) => JSON.parse(line) as HarnessReport);
  }

  const [reports] = await Promise.all([
    readReports(),
    readAudio(),
    pipeline([script], harness.stdin),
  ]);
  return reports;
}

/** Renders `recording` from time 0 to its current time on the phone's engine. */
export function renderOnNativeEngine(
  recording: Recording,
  extraCommands: TimedCommand[] = [],
): Promise<StereoAudio> {
  return collectAudio(recording, (onAudio) =>
    replayOnNativeEngine(recording, { extraCommands, onAudio }),
  );
}
