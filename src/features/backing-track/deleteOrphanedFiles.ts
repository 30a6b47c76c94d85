import { listBackingTrackFileNames } from '../../database/backingTrackRepository';
import type { Services } from '../../services/Services';

/** Deletes each track file that has no record. It must not overlap an import. */
export async function deleteOrphanedFiles({
  database,
  trackStorage,
}: Pick<Services, 'database' | 'trackStorage'>): Promise<void> {
  const fileNames = await trackStorage.listFileNames();
  const recordedFileNames = await listBackingTrackFileNames(database);
  for (const fileName of fileNames) {
    if (!recordedFileNames.includes(fileName)) await trackStorage.deleteFile(fileName);
  }
}
