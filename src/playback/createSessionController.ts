import { isTerminalState } from '../domain/sessionRecord';
import type { Services } from '../services/Services';
import { closeStream } from './closeStream';
import { createEmitter } from './createEmitter';
import type { ControlValues } from './createGraphControls';
import { createNotificationPresenter } from './createNotificationPresenter';
import { createSession, type Session } from './createSession';
import type { SessionCommand } from './getNextStatus';
import { prepareSession, type SessionResources } from './prepareSession';
import type {
  BeginResult,
  SessionController,
  SessionEvent,
  SessionRequest,
  SessionSnapshot,
} from './SessionController';

export type SessionServices = Pick<
  Services,
  | 'audioOutput'
  | 'backingTrackPlayer'
  | 'database'
  | 'playbackNotification'
  | 'trackStorage'
  | 'vibrator'
>;

type SessionAction = (session: Session) => void;

export function createSessionController(services: SessionServices): SessionController {
  const snapshotEmitter = createEmitter();
  const eventEmitter = createEmitter<SessionEvent>();
  const presenter = createNotificationPresenter(services.playbackNotification, dispatchCommand);
  let currentSession: Session | null = null;
  let snapshot: SessionSnapshot | null = null;
  /** Not null while Begin is pending. */
  let queuedActions: SessionAction[] | null = null;

  function isSessionActive(): boolean {
    return snapshot !== null && !isTerminalState(snapshot.state);
  }

  function setSnapshot(nextSnapshot: SessionSnapshot | null): void {
    snapshot = nextSnapshot;
    snapshotEmitter.emitValue();
  }

  function runAction(action: SessionAction): void {
    queuedActions?.push(action);
    if (currentSession) action(currentSession);
  }

  function dispatchCommand(command: SessionCommand): void {
    runAction((session) => session.dispatchCommand(command));
  }

  function updateControls(values: Partial<ControlValues>): void {
    runAction((session) => session.updateControls(values));
  }

  function connectSession(request: SessionRequest, resources: SessionResources): Session {
    const session = createSession({
      ...resources,
      services,
      request,
      onEvent: eventEmitter.emitValue,
      onSnapshot: (nextSnapshot) => {
        presenter.updateNotification(nextSnapshot, request.texts);
        setSnapshot(nextSnapshot);
      },
      onRelease: () => {
        // A replaced session fades out after its successor has taken over the notification.
        if (session === currentSession) presenter.hideNotification();
        // The session holds the voice's frequency and harmonics, which the user may delete next.
        void session.flushRecord().then(() => {
          if (session === currentSession) currentSession = null;
        });
      },
    });
    return session;
  }

  async function openSession(request: SessionRequest): Promise<BeginResult> {
    // The previous session's last write can use up the last free session.
    await currentSession?.flushRecord();
    const resources = await prepareSession(services, request.config.mode);
    if (typeof resources === 'string') return resources;

    const previousSession = currentSession;
    try {
      currentSession = connectSession(request, resources);
    } catch (error) {
      console.warn('Building the session graph failed.', error);
      await closeStream(resources.stream);
      return 'audioUnavailable';
    }
    previousSession?.dispatchCommand('stop');
    currentSession.startSession();
    for (const action of queuedActions?.splice(0) ?? []) action(currentSession);
    return 'started';
  }

  async function beginSession(request: SessionRequest): Promise<BeginResult> {
    if (queuedActions || isSessionActive()) return 'busy';
    queuedActions = [];
    try {
      return await openSession(request);
    } finally {
      queuedActions = null;
    }
  }

  return {
    beginSession,
    pauseSession: () => dispatchCommand('pause'),
    resumeSession: () => dispatchCommand('resume'),
    stopSession: () => dispatchCommand('stop'),
    dismissSession: () => {
      if (snapshot && !isSessionActive()) setSnapshot(null);
    },
    setOutput: (output) => updateControls({ output }),
    setMasterVolume: (masterVolume) => updateControls({ masterVolume }),
    setBackingVolume: (backingVolume) => updateControls({ backingVolume }),
    getBackingVolume: () => currentSession?.getBackingVolume() ?? 0,
    getElapsedSec: () => currentSession?.getElapsedSec() ?? snapshot?.playedSeconds ?? 0,
    getSnapshot: () => snapshot,
    addSnapshotListener: snapshotEmitter.addListener,
    addEventListener: eventEmitter.addListener,
  };
}
