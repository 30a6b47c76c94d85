import type { BreathingPhase } from '../domain/breathing';
import type { SessionConfig } from '../domain/sessionConfig';
import type { SessionState } from '../domain/sessionRecord';
import type { Output } from '../domain/sound';
import type { NotificationLabels } from '../services/playbackNotification/PlaybackNotification';
import type { Unsubscribe } from '../services/Unsubscribe';

export type PauseReason = 'user' | 'interruption' | 'disconnect';

/** Immutable. A playing session publishes one per second and one per breathing phase. */
export interface SessionSnapshot {
  /** `config.output` follows `setOutput`. */
  config: SessionConfig;
  state: Exclude<SessionState, 'ready'>;
  pauseReason: PauseReason | null;
  /** Whole seconds, never above the planned length. */
  playedSeconds: number;
  phase: BreathingPhase | null;
  /** False without a track, and when the track could not be played. */
  hasBackingTrack: boolean;
}

/** Texts in the app's language. */
export interface SessionTexts {
  displayName: string;
  notificationLabels: NotificationLabels;
  formatRemainingTime: (remainingSec: number) => string;
}

export interface SessionRequest {
  config: SessionConfig;
  masterVolume: number;
  texts: SessionTexts;
}

/** `busy` answers a second Begin while a session is starting or active. */
export type BeginResult =
  'started' | 'busy' | 'limitReached' | 'audioUnavailable' | 'entitlementLoadFailed';

export type SessionEvent =
  'backingTrackFailed' | 'saveFailed' | 'resumeFailed' | 'freeSessionCounted';

/** The session lifecycle. It runs on the audio clock, without React or JavaScript timers. */
export interface SessionController {
  /** Never rejects. Commands given while it is pending apply as soon as the session exists. */
  beginSession: (request: SessionRequest) => Promise<BeginResult>;
  pauseSession: () => void;
  resumeSession: () => void;
  stopSession: () => void;
  /** Clears the snapshot of an ended session. A ringing end bell continues. */
  dismissSession: () => void;
  setOutput: (output: Output) => void;
  setMasterVolume: (volume: number) => void;
  setBackingVolume: (volume: number) => void;
  /** The current value. It is not in the snapshot, so that a slider drag publishes nothing. */
  getBackingVolume: () => number;
  /** Reads the audio clock while playing; otherwise returns the position at which play ended. */
  getElapsedSec: () => number;
  getSnapshot: () => SessionSnapshot | null;
  addSnapshotListener: (listener: () => void) => Unsubscribe;
  addEventListener: (listener: (event: SessionEvent) => void) => Unsubscribe;
}
