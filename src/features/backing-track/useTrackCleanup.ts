import { useStore } from 'jotai';
import { useEffect } from 'react';

import { cleanUpTrackFilesAtom, isImportingAtom } from './trackAtoms';

/** Deletes a partial copy that process death left behind. */
export function useTrackCleanup(): void {
  const store = useStore();
  useEffect(() => {
    // Android can remount the root during an import, whose file has no record yet.
    if (!store.get(isImportingAtom)) void store.set(cleanUpTrackFilesAtom);
  }, [store]);
}
