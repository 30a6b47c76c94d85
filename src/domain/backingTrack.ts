import { z } from 'zod';

export const MAX_TRACK_BYTES = 200 * 1024 * 1024;

export const backingTrackSchema = z.object({
  id: z.string(),
  displayName: z.string().min(1),
  /** Name inside the track directory. The directory's path changes when iOS updates the app. */
  fileName: z.string().min(1),
  mimeType: z.string(),
  durationSec: z.number().positive(),
  sizeBytes: z.int().positive(),
  addedAt: z.iso.datetime(),
});

export type BackingTrack = z.infer<typeof backingTrackSchema>;
