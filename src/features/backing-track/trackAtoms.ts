import { atom } from 'jotai';

import { deleteBackingTrack, listBackingTracks } from '../../database/backingTrackRepository';
import type { BackingTrack } from '../../domain/backingTrack';
import type { PickedFile } from '../../services/trackStorage/TrackStorage';
import { servicesAtom } from '../../state/services';
import { sessionDraftAtom, updateSessionDraftAtom } from '../../state/sessionDraft';
import { deleteOrphanedFiles } from './deleteOrphanedFiles';
import { importTrack, type ImportFailure } from './importTrack';

export type ImportState =
  | { status: 'idle' | 'picking' }
  | { status: 'copying'; pickedName: string }
  | { status: 'failed'; failure: ImportFailure | 'pickerFailed' };

export const trackListAtom = atom<BackingTrack[] | 'loading' | 'failed'>('loading');

/** Outlives the screen, because a copy continues after the user leaves it. */
export const importStateAtom = atom<ImportState>({ status: 'idle' });

export const isImportingAtom = atom((get) =>
  ['picking', 'copying'].includes(get(importStateAtom).status),
);

export const loadTracksAtom = atom(null, async (get, set) => {
  try {
    set(trackListAtom, await listBackingTracks(get(servicesAtom).database));
  } catch (error) {
    console.warn('Loading the backing tracks failed', error);
    set(trackListAtom, 'failed');
  }
});

/** Discards what the next visit must not show: a dismissed failure, or a list that was reset. */
export const resetTrackScreenAtom = atom(null, (get, set) => {
  set(trackListAtom, 'loading');
  if (!get(isImportingAtom)) set(importStateAtom, { status: 'idle' });
});

/** Never rejects: a file that survives is found again at the next launch. */
export const cleanUpTrackFilesAtom = atom(null, (get) =>
  deleteOrphanedFiles(get(servicesAtom)).catch((error: unknown) => {
    console.warn('Deleting the orphaned track files failed', error);
  }),
);

const importPickedFileAtom = atom(null, async (get, set, pickedFile: PickedFile) => {
  const services = get(servicesAtom);
  const initialSound = get(sessionDraftAtom)?.sound;
  set(importStateAtom, { status: 'copying', pickedName: pickedFile.name });

  const result = await importTrack(services, pickedFile);
  await services.trackStorage.releasePickedFile(pickedFile).catch((error: unknown) => {
    console.warn("Deleting the picker's temporary copy failed", error);
  });

  if ('failure' in result) {
    await set(cleanUpTrackFilesAtom);
    set(importStateAtom, { status: 'failed', failure: result.failure });
  } else {
    await set(loadTracksAtom);
    // The user may have opened the setup of another session during the copy.
    if (get(sessionDraftAtom)?.sound === initialSound)
      set(updateSessionDraftAtom, { backingTrack: result.track });
    set(importStateAtom, { status: 'idle' });
  }
});

/** Shows the picker, imports the file and selects it. Does nothing during another import. */
export const addTrackAtom = atom(null, async (get, set) => {
  if (get(isImportingAtom)) return;
  set(importStateAtom, { status: 'picking' });

  let pickedFile: PickedFile | null;
  try {
    pickedFile = await get(servicesAtom).trackStorage.pickFile();
  } catch (error) {
    console.warn('Picking a file failed', error);
    set(importStateAtom, { status: 'failed', failure: 'pickerFailed' });
    return;
  }
  if (pickedFile) await set(importPickedFileAtom, pickedFile);
  else set(importStateAtom, { status: 'idle' });
});

/** Deletes the record first, so that no failure leaves a listed track without its file. */
export const deleteTrackAtom = atom(null, async (get, set, track: BackingTrack) => {
  const { database, trackStorage } = get(servicesAtom);
  try {
    await deleteBackingTrack(database, track.id);
  } catch (error) {
    console.warn(`Deleting the record of track ${track.id} failed`, error);
    return 'recordKept';
  }

  if (get(sessionDraftAtom)?.backingTrack?.id === track.id) {
    set(updateSessionDraftAtom, { backingTrack: null });
  }
  await set(loadTracksAtom);

  try {
    await trackStorage.deleteFile(track.fileName);
    return 'deleted';
  } catch (error) {
    console.warn(`Deleting the file ${track.fileName} failed`, error);
    return 'fileKept';
  }
});
