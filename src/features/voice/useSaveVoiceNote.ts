import { useSetAtom } from 'jotai';

import type { VoiceNoteDraft } from '../../domain/voiceNote';
import { useAsyncAction } from '../../state/useAsyncAction';
import { saveVoiceNoteAtom } from '../../state/voiceNote';
import { useGoBack } from '../../ui/useGoBack';

/** Returns a function that stores a note and closes the screen. A failed save keeps it open. */
export function useSaveVoiceNote(): (draft: VoiceNoteDraft) => void {
  const saveVoiceNote = useSetAtom(saveVoiceNoteAtom);
  const goBack = useGoBack();
  const [saveAndClose] = useAsyncAction(async (draft: VoiceNoteDraft) => {
    await saveVoiceNote(draft);
    goBack();
  });
  return saveAndClose;
}
