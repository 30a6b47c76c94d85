import { atom } from 'jotai';

import { deleteAllRecords } from '../../database/deleteAllRecords';
import { deleteVoiceData } from '../../database/voiceNoteRepository';
import { loadAppStateAtom } from '../../state/appStatus';
import { servicesAtom } from '../../state/services';
import { voiceNoteAtom } from '../../state/voiceNote';

/**
 * `incomplete` means that the rows are deleted but their bytes or the track files may remain. An
 * erasure that rejects has deleted nothing.
 */
export type ErasureOutcome = 'done' | 'incomplete';

/** Runs every step in order, also after one has failed. */
async function runCleanupSteps(steps: (() => Promise<void>)[]): Promise<ErasureOutcome> {
  let outcome: ErasureOutcome = 'done';
  for (const runStep of steps) {
    try {
      await runStep();
    } catch (error) {
      console.warn('A cleanup step failed after the rows were deleted', error);
      outcome = 'incomplete';
    }
  }
  return outcome;
}

export const deleteVoiceDataAtom = atom(null, async (get, set) => {
  const { database, compactDatabase } = get(servicesAtom);
  await deleteVoiceData(database);
  set(voiceNoteAtom, null);
  return runCleanupSteps([compactDatabase]);
});

export const resetAppAtom = atom(null, async (get, set) => {
  const { database, compactDatabase, trackStorage } = get(servicesAtom);
  await deleteAllRecords(database);
  // The files go first, which frees the disk space that compaction needs.
  return runCleanupSteps([
    () => trackStorage.deleteAllFiles(),
    compactDatabase,
    () => set(loadAppStateAtom),
  ]);
});
