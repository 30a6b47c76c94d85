import { isTerminalState } from '../domain/sessionRecord';
import type { SessionSnapshot } from './SessionController';

export type SessionStatus = Pick<SessionSnapshot, 'state' | 'pauseReason'>;

/** `finish` comes from the audio clock, and `terminate` from swiping the app away. */
export type SessionCommand =
  'pause' | 'resume' | 'stop' | 'finish' | 'terminate' | 'interruption' | 'disconnect';

export const PLAYING_STATUS: SessionStatus = { state: 'playing', pauseReason: null };

/** Returns `status` itself when `command` has no effect on it. */
export function getNextStatus(status: SessionStatus, command: SessionCommand): SessionStatus {
  if (isTerminalState(status.state)) return status;
  const isPlaying = status.state === 'playing';

  switch (command) {
    case 'pause':
      return isPlaying ? { state: 'paused', pauseReason: 'user' } : status;
    case 'interruption':
      return isPlaying ? { state: 'paused', pauseReason: 'interruption' } : status;
    case 'disconnect':
      // It replaces an earlier reason, because Resume would now play through the speaker.
      return status.pauseReason === 'disconnect'
        ? status
        : { state: 'paused', pauseReason: 'disconnect' };
    case 'resume':
      return isPlaying ? status : PLAYING_STATUS;
    case 'finish':
      return isPlaying ? { state: 'finished', pauseReason: null } : status;
    case 'stop':
    case 'terminate':
      return { state: 'stopped', pauseReason: null };
  }
}
