import { atom } from 'jotai';

import { saveVoiceNote } from '../database/voiceNoteRepository';
import type { VoiceNote, VoiceNoteDraft } from '../domain/voiceNote';
import { servicesAtom } from './services';

export const voiceNoteAtom = atom<VoiceNote | null>(null);

export const saveVoiceNoteAtom = atom(null, async (get, set, draft: VoiceNoteDraft) => {
  set(voiceNoteAtom, await saveVoiceNote(get(servicesAtom).database, draft));
});
