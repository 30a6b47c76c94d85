import { atom } from 'jotai';

import type { SessionConfig } from '../domain/sessionConfig';

/** The session that Session setup is editing. Null while that screen is not in the stack. */
export const sessionDraftAtom = atom<SessionConfig | null>(null);

export const updateSessionDraftAtom = atom(null, (_get, set, patch: Partial<SessionConfig>) => {
  set(sessionDraftAtom, (draft) => draft && { ...draft, ...patch });
});
