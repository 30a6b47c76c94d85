import { atom } from 'jotai';

import { isTerminalState } from '../domain/sessionRecord';
import { createPreviewPlayer } from '../playback/createPreviewPlayer';
import { createSessionController } from '../playback/createSessionController';
import type { SessionSnapshot } from '../playback/SessionController';
import { servicesAtom } from './services';

export const sessionControllerAtom = atom((get) => createSessionController(get(servicesAtom)));

export const previewPlayerAtom = atom((get) => createPreviewPlayer(get(servicesAtom).audioOutput));

/** The controller's snapshot as of the last time the app was in the foreground. */
export const sessionSnapshotAtom = atom<SessionSnapshot | null>(null);

export const isSessionActiveAtom = atom((get) => {
  const snapshot = get(sessionSnapshotAtom);
  return snapshot !== null && !isTerminalState(snapshot.state);
});
