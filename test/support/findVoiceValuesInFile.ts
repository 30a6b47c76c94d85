import { readFileSync } from 'node:fs';

import type { VoiceNoteDraft } from '../../src/domain/voiceNote';

const SEARCHED_FIELDS = ['frequencyHz', 'detectedHz', 'confidence', 'harmonicAmplitudes'] as const;

/** SQLite stores a fractional number as a big-endian double. The amplitudes are JSON text. */
function encodeAsStored(value: number | number[] | null) {
  if (typeof value !== 'number') return Buffer.from(JSON.stringify(value));
  const bytes = Buffer.alloc(8);
  bytes.writeDoubleBE(value);
  return bytes;
}

/** Returns the fields of a recorded note whose bytes occur in the database file or its WAL. */
export function findVoiceValuesInFile(filePath: string, voiceNote: VoiceNoteDraft) {
  const fileBytes = Buffer.concat([readFileSync(filePath), readFileSync(`${filePath}-wal`)]);
  return SEARCHED_FIELDS.filter((field) => fileBytes.includes(encodeAsStored(voiceNote[field])));
}
