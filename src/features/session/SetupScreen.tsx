import { Redirect } from 'expo-router';
import { useAtom, useAtomValue } from 'jotai';
import { useEffect, type ReactElement } from 'react';

import { isSessionActiveAtom } from '../../state/playback';
import { sessionDraftAtom } from '../../state/sessionDraft';
import { RedirectHome } from './RedirectHome';
import { SetupForm } from './setup/SetupForm';

export function SetupScreen(): ReactElement {
  const [draft, setDraft] = useAtom(sessionDraftAtom);
  const isSessionActive = useAtomValue(isSessionActiveAtom);
  useEffect(() => () => setDraft(null), [setDraft]);

  if (isSessionActive) return <Redirect href="/player" />;
  return draft ? <SetupForm draft={draft} /> : <RedirectHome />;
}
