import randomId from '@nozbe/watermelondb/utils/common/randomId';

import { createBackingTrack, listBackingTracks } from '../../database/backingTrackRepository';
import { MAX_TRACK_BYTES, type BackingTrack } from '../../domain/backingTrack';
import type { Services } from '../../services/Services';
import {
  DiskFullError,
  type PickedFile,
  type TrackStorage,
} from '../../services/trackStorage/TrackStorage';
import {
  getUniqueTitle,
  MIME_TYPE_BY_EXTENSION,
  parseTrackName,
  type TrackExtension,
} from './trackNames';

export type ImportFailure =
  'unsupported' | 'tooLarge' | 'empty' | 'corrupt' | 'unreadable' | 'diskFull' | 'saveFailed';

export type ImportResult = { track: BackingTrack } | { failure: ImportFailure };

type ImportServices = Pick<Services, 'database' | 'trackStorage'>;

interface ProbedFile {
  extension: TrackExtension;
  durationSec: number;
}

class ImportError extends Error {
  constructor(
    readonly failure: ImportFailure,
    cause?: unknown,
  ) {
    super(`Track import failed: ${failure}`, { cause });
  }
}

/** Resolves with the size of the copy. The picker's size is checked first, but not trusted. */
async function copyWithinLimit(
  trackStorage: TrackStorage,
  source: PickedFile,
  fileName: string,
): Promise<number> {
  if ((source.sizeBytes ?? 0) > MAX_TRACK_BYTES) throw new ImportError('tooLarge');
  const sizeBytes = await trackStorage.copyFile(source, fileName).catch((error: unknown) => {
    throw new ImportError(error instanceof DiskFullError ? 'diskFull' : 'unreadable', error);
  });
  if (sizeBytes > MAX_TRACK_BYTES) throw new ImportError('tooLarge');
  // An Android provider that streams from the cloud can yield an empty copy of a non-empty file.
  if (sizeBytes === 0) throw new ImportError(source.sizeBytes ? 'unreadable' : 'empty');
  return sizeBytes;
}

/** The extension selects the decoder, so a mislabelled file is renamed for the other decoder. */
async function probeWithEitherDecoder(
  trackStorage: TrackStorage,
  fileId: string,
  extension: TrackExtension,
): Promise<ProbedFile> {
  const fileName = `${fileId}.${extension}`;
  const durationSec = await trackStorage.probeDuration(fileName).catch(() => null);
  if (durationSec !== null) return { extension, durationSec };

  const otherExtension = extension === 'm4a' ? 'mp3' : 'm4a';
  const otherFileName = `${fileId}.${otherExtension}`;
  await trackStorage.renameFile(fileName, otherFileName);
  try {
    return {
      extension: otherExtension,
      durationSec: await trackStorage.probeDuration(otherFileName),
    };
  } catch (error) {
    throw new ImportError('corrupt', error);
  }
}

async function storeTrack(
  { database, trackStorage }: ImportServices,
  source: PickedFile,
): Promise<BackingTrack> {
  const name = parseTrackName(source.name);
  if (!name) throw new ImportError('unsupported');

  // The user's name never becomes a path: it may repeat, and the player does not decode URIs.
  const fileId = randomId();
  const sizeBytes = await copyWithinLimit(trackStorage, source, `${fileId}.${name.extension}`);
  const { extension, durationSec } = await probeWithEitherDecoder(
    trackStorage,
    fileId,
    name.extension,
  );

  const existingTitles = (await listBackingTracks(database)).map((track) => track.displayName);
  return createBackingTrack(database, {
    displayName: getUniqueTitle(name.title, existingTitles),
    fileName: `${fileId}.${extension}`,
    mimeType: MIME_TYPE_BY_EXTENSION[extension],
    durationSec,
    sizeBytes,
  });
}

/**
 * Copies and validates `source`, and writes its record last. A failure can therefore leave a file
 * but never a record; the caller removes that file with `deleteOrphanedFiles`.
 */
export async function importTrack(
  services: ImportServices,
  source: PickedFile,
): Promise<ImportResult> {
  try {
    return { track: await storeTrack(services, source) };
  } catch (error) {
    if (error instanceof ImportError) return { failure: error.failure };
    console.warn('Storing the track failed', error);
    return { failure: 'saveFailed' };
  }
}
