import { MAX_TRACK_BYTES } from '../../domain/backingTrack';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** The smallest size that one decimal does not show as 0. */
const MIN_DISPLAYED_MEGABYTES = 0.1;

export const MAX_TRACK_MEGABYTES = MAX_TRACK_BYTES / BYTES_PER_MEGABYTE;

export function getDisplayedMegabytes(sizeBytes: number): number {
  return Math.max(sizeBytes / BYTES_PER_MEGABYTE, MIN_DISPLAYED_MEGABYTES);
}
