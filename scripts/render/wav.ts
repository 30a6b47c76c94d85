import { clampNumber } from '../../src/domain/math';
import type { StereoAudio } from '../../test/audio/StereoAudio';

const CHANNEL_COUNT = 2;
/** 16 bits would add audible distortion to a decaying bowl, unless it were dithered. */
const BYTES_PER_SAMPLE = 3;
const BYTES_PER_FRAME = CHANNEL_COUNT * BYTES_PER_SAMPLE;
const FULL_SCALE = 2 ** (8 * BYTES_PER_SAMPLE - 1) - 1;
const HEADER_BYTE_COUNT = 44;
const PCM_FORMAT = 1;

/** Returns the header of a 24-bit stereo WAV file. The frames can then be streamed after it. */
export function encodeWavHeader(sampleRate: number, frameCount: number): Buffer {
  const dataByteCount = frameCount * BYTES_PER_FRAME;
  const header = Buffer.alloc(HEADER_BYTE_COUNT);
  header.write('RIFF', 0);
  header.writeUInt32LE(HEADER_BYTE_COUNT - 8 + dataByteCount, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(PCM_FORMAT, 20);
  header.writeUInt16LE(CHANNEL_COUNT, 22);
  header.writeUInt32LE(sampleRate, 24);
  header.writeUInt32LE(sampleRate * BYTES_PER_FRAME, 28);
  header.writeUInt16LE(BYTES_PER_FRAME, 32);
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataByteCount, 40);
  return header;
}

export function encodeWavFrames({ left, right }: StereoAudio): Buffer {
  const bytes = Buffer.alloc(left.length * BYTES_PER_FRAME);
  [left, right].forEach((samples, channelIndex) => {
    for (let index = 0; index < samples.length; index++) {
      const value = Math.round(clampNumber(samples[index] ?? 0, -1, 1) * FULL_SCALE);
      const offset = index * BYTES_PER_FRAME + channelIndex * BYTES_PER_SAMPLE;
      bytes.writeIntLE(value, offset, BYTES_PER_SAMPLE);
    }
  });
  return bytes;
}
