import { Redirect } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { isTerminalState } from '../../domain/sessionRecord';
import { sessionSnapshotAtom } from '../../state/playback';
import { Player } from './player/Player';
import { RedirectHome } from './RedirectHome';

export function PlayerScreen(): ReactElement {
  const session = useAtomValue(sessionSnapshotAtom);
  if (!session) return <RedirectHome />;
  return isTerminalState(session.state) ? (
    <Redirect href="/summary" />
  ) : (
    <Player session={session} />
  );
}
