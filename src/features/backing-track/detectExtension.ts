import type { TrackExtension } from './trackNames';

export const SIGNATURE_BYTE_COUNT = 12;

/** Patterns over the first bytes, each read as one character. */
const SIGNATURES: [TrackExtension, RegExp][] = [
  ['wav', /^RIFF[^]{4}WAVE/],
  ['ogg', /^OggS/],
  ['m4a', /^[^]{4}ftyp/],
  // An ID3 tag, or the frame sync of MPEG 1, 2 or 2.5 Layer III.
  ['mp3', /^(ID3|\xFF[\xFA\xFB\xF2\xF3\xE2\xE3])/],
];

/**
 * Returns the extension of the format that `header` starts with, or null for an unknown one. A
 * decoder cannot settle this: the mp3 decoder opens a quiet wav file and misreads its samples.
 */
export function detectExtension(header: Uint8Array): TrackExtension | null {
  const text = String.fromCharCode(...header);
  return SIGNATURES.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}
