import { getBreathingPhase } from '../domain/breathing';
import { getPlannedSec } from '../domain/sessionConfig';
import { isTerminalState } from '../domain/sessionRecord';
import type { AudioStream } from '../services/audioOutput/AudioOutput';
import type { Services } from '../services/Services';
import { createBreathingPulses } from './createBreathingPulses';
import type { ControlValues } from './createGraphControls';
import { createRecordWriter } from './createRecordWriter';
import { createSessionAudio } from './createSessionAudio';
import { getNextStatus, PLAYING_STATUS, type SessionCommand } from './getNextStatus';
import type { SessionEvent, SessionRequest, SessionSnapshot } from './SessionController';

export interface SessionOptions {
  services: Pick<Services, 'backingTrackPlayer' | 'database' | 'trackStorage' | 'vibrator'>;
  request: SessionRequest;
  stream: AudioStream;
  usesFreeSession: boolean;
  /** The snapshot with a terminal state is the last. */
  onSnapshot: (snapshot: SessionSnapshot) => void;
  onEvent: (event: SessionEvent) => void;
  /** The sound has ended, which is later than the terminal state by a fade or the end bell. */
  onRelease: () => void;
}

/** One session, from its first sound until its stream is released. */
export interface Session {
  /** Publishes the first snapshot and creates the record. */
  startSession: () => void;
  dispatchCommand: (command: SessionCommand) => void;
  updateControls: (values: Partial<ControlValues>) => void;
  getBackingVolume: () => number;
  getElapsedSec: () => number;
  flushRecord: () => Promise<void>;
}

/** After these the system may have frozen the audio clock, so a fade might never end. */
const IMMEDIATE_COMMANDS: readonly SessionCommand[] = ['interruption', 'disconnect', 'terminate'];

function isSameSnapshot(previous: SessionSnapshot, next: SessionSnapshot): boolean {
  return (
    previous.config === next.config &&
    previous.state === next.state &&
    previous.pauseReason === next.pauseReason &&
    previous.playedSeconds === next.playedSeconds &&
    previous.phase?.startSec === next.phase?.startSec &&
    previous.hasBackingTrack === next.hasBackingTrack
  );
}

export function createSession(options: SessionOptions): Session {
  const { services, request, stream, usesFreeSession, onEvent } = options;
  let { config } = request;
  let status = PLAYING_STATUS;
  let playedSec = 0;
  let hasBackingTrack = config.backingTrack !== null;
  let snapshot: SessionSnapshot | null = null;
  let controlValues: ControlValues = {
    masterVolume: request.masterVolume,
    backingVolume: config.backingVolume,
    output: config.output,
  };

  const { database } = services;
  const recordWriter = createRecordWriter({ database, request, usesFreeSession, onEvent });
  const playDuePulses = createBreathingPulses(services.vibrator);
  const audio = createSessionAudio({
    services,
    stream,
    request,
    getControlValues: () => controlValues,
    onProgress: handleProgress,
    onResumeRefused: () => {
      dispatchCommand('interruption');
      onEvent('resumeFailed');
    },
    onBackingTrackFailure: () => {
      hasBackingTrack = false;
      publishSnapshot();
      onEvent('backingTrackFailed');
    },
    onClose: () => {
      void recordWriter.flushProgress();
      options.onRelease();
    },
  });
  stream.addInterruptionListener(() => dispatchCommand('interruption'));
  stream.addDisconnectListener(() => dispatchCommand('disconnect'));

  function readClock(): void {
    if (status.state !== 'playing') return;
    playedSec = audio.getElapsedSec();
    if (playedSec === getPlannedSec(config)) status = getNextStatus(status, 'finish');
  }

  function handleProgress(): void {
    readClock();
    if (config.vibration && status.state === 'playing') {
      playDuePulses(getBreathingPhase(config.sound.breath, playedSec), playedSec);
    }
    publishSnapshot();
  }

  function dispatchCommand(command: SessionCommand): void {
    // A command that arrives after the planned end, but before its callback, loses to `finish`.
    readClock();
    const isStopWhilePaused = command === 'stop' && status.state === 'paused';
    const isImmediate = IMMEDIATE_COMMANDS.includes(command) || isStopWhilePaused;
    // At 0 s nothing has sounded yet, and a fade would let the start bell through.
    const silenceMode = isImmediate || playedSec === 0 ? 'immediate' : 'fade';
    status = getNextStatus(status, command);

    if (command === 'resume') audio.resumeAudio();
    else if (isTerminalState(status.state)) audio.closeAudio(silenceMode);
    else audio.suspendAudio(silenceMode);
    publishSnapshot();
  }

  function updateControls(values: Partial<ControlValues>): void {
    controlValues = { ...controlValues, ...values };
    if (controlValues.output === config.output) return;
    config = { ...config, output: controlValues.output };
    publishSnapshot();
  }

  function publishSnapshot(): void {
    if (snapshot && isTerminalState(snapshot.state)) return;
    const playedSeconds = Math.floor(playedSec);
    const phase = getBreathingPhase(config.sound.breath, playedSec);
    const nextSnapshot = { config, ...status, playedSeconds, phase, hasBackingTrack };
    if (snapshot && isSameSnapshot(snapshot, nextSnapshot)) return;
    snapshot = nextSnapshot;

    recordWriter.updateProgress({
      state: status.state,
      playedSeconds,
      output: config.output,
      backingTrackId: hasBackingTrack ? (config.backingTrack?.id ?? null) : null,
      backingVolume: controlValues.backingVolume,
    });
    options.onSnapshot(snapshot);
  }

  return {
    startSession: handleProgress,
    dispatchCommand,
    updateControls,
    getBackingVolume: () => controlValues.backingVolume,
    getElapsedSec: () => (status.state === 'playing' ? audio.getElapsedSec() : playedSec),
    flushRecord: recordWriter.flushProgress,
  };
}
