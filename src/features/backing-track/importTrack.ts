import randomId from '@nozbe/watermelondb/utils/common/randomId';

import { createBackingTrack, listBackingTracks } from '../../database/backingTrackRepository';
import { MAX_TRACK_BYTES, type BackingTrack } from '../../domain/backingTrack';
import type { Services } from '../../services/Services';
import {
  DiskFullError,
  type PickedFile,
  type TrackStorage,
} from '../../services/trackStorage/TrackStorage';
import { detectExtension, SIGNATURE_BYTE_COUNT } from './detectExtension';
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

/** Renames a mislabelled copy, and resolves with the extension that matches its content. */
async function correctExtension(
  trackStorage: TrackStorage,
  fileId: string,
  declaredExtension: TrackExtension,
): Promise<TrackExtension> {
  const fileName = `${fileId}.${declaredExtension}`;
  const header = await trackStorage.readHeader(fileName, SIGNATURE_BYTE_COUNT);
  const extension = detectExtension(header) ?? declaredExtension;
  if (extension !== declaredExtension)
    await trackStorage.renameFile(fileName, `${fileId}.${extension}`);
  return extension;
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
  const extension = await correctExtension(trackStorage, fileId, name.extension);
  const fileName = `${fileId}.${extension}`;
  const durationSec = await trackStorage.probeDuration(fileName).catch((error: unknown) => {
    throw new ImportError('corrupt', error);
  });

  const existingTitles = (await listBackingTracks(database)).map((track) => track.displayName);
  return createBackingTrack(database, {
    displayName: getUniqueTitle(name.title, existingTitles),
    fileName,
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
