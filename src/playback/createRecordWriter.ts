import type { Database } from '@nozbe/watermelondb';

import {
  countFreeSession,
  createSessionRecord,
  updateSessionRecord,
} from '../database/sessionRepository';
import { FREE_SESSION_THRESHOLD_SEC } from '../domain/entitlement';
import { isTerminalState, type SessionRecord } from '../domain/sessionRecord';
import { createCoalescedTask } from './createCoalescedTask';
import type { SessionEvent, SessionRequest } from './SessionController';

/** Played time between two saves. It divides FREE_SESSION_THRESHOLD_SEC. */
const SAVE_INTERVAL_SEC = 10;

export type SessionProgress = Pick<
  SessionRecord,
  'state' | 'playedSeconds' | 'output' | 'backingTrackId' | 'backingVolume'
>;

export interface RecordWriter {
  /** Accepts every update, and writes on a change of state and once per SAVE_INTERVAL_SEC. */
  updateProgress: (progress: SessionProgress) => void;
  /** Waits for the pending write, and retries a failed one. Never rejects. */
  flushProgress: () => Promise<void>;
}

export interface RecordWriterOptions {
  database: Database;
  request: SessionRequest;
  usesFreeSession: boolean;
  onEvent: (event: SessionEvent) => void;
}

function getIntervalIndex({ playedSeconds }: SessionProgress): number {
  return Math.floor(playedSeconds / SAVE_INTERVAL_SEC);
}

/** Writes one session's record. The first successful write creates it. */
export function createRecordWriter(options: RecordWriterOptions): RecordWriter {
  const { database, request, usesFreeSession, onEvent } = options;
  const startedAt = new Date().toISOString();
  let recordId: string | null = null;
  let isCounted = false;
  let lastProgress: SessionProgress | null = null;
  let unsavedProgress: SessionProgress | null = null;
  let endedAt: string | null = null;
  let failedState: SessionProgress['state'] | null = null;

  async function insertRecord(progress: SessionProgress): Promise<string> {
    const { config, texts } = request;
    const record = await createSessionRecord(database, {
      ...progress,
      mode: config.mode,
      sequenceKey: config.sequenceKey,
      presetId: config.preset?.id ?? null,
      displayName: texts.displayName,
      baseHz: config.sound.baseHz,
      plannedMinutes: config.plannedMinutes,
      vibration: config.vibration,
      startBell: config.startBell,
      endBell: config.endBell,
      countedAsFree: false,
      startedAt,
      endedAt,
    });
    return record.id;
  }

  async function writeRecord(progress: SessionProgress): Promise<void> {
    if (recordId === null) recordId = await insertRecord(progress);
    else await updateSessionRecord(database, recordId, { ...progress, endedAt });

    if (usesFreeSession && !isCounted && progress.playedSeconds >= FREE_SESSION_THRESHOLD_SEC) {
      await countFreeSession(database, recordId, progress.playedSeconds);
      isCounted = true;
      onEvent('freeSessionCounted');
    }
  }

  const flushProgress = createCoalescedTask(async () => {
    const progress = unsavedProgress;
    if (!progress) return;
    try {
      await writeRecord(progress);
      if (unsavedProgress === progress) unsavedProgress = null;
      failedState = null;
    } catch (error) {
      console.warn(`Saving the session at playedSeconds ${progress.playedSeconds} failed.`, error);
      // A full disk must not produce a message every SAVE_INTERVAL_SEC.
      if (failedState !== progress.state) onEvent('saveFailed');
      failedState = progress.state;
    }
  });

  function updateProgress(progress: SessionProgress): void {
    const isSaveDue =
      progress.state !== lastProgress?.state ||
      getIntervalIndex(progress) !== getIntervalIndex(lastProgress);
    lastProgress = progress;
    if (!isSaveDue) return;
    if (isTerminalState(progress.state)) endedAt = new Date().toISOString();
    unsavedProgress = progress;
    void flushProgress();
  }

  return { updateProgress, flushProgress };
}
