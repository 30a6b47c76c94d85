import { createFakeTrackStorage, FAKE_AUDIO_FILE } from '../../dev/fakes/createFakeTrackStorage';
import { closeOpenSessionRecords, listSessionRecords } from '../../src/database/sessionRepository';
import { DEFAULT_CUSTOM_SETTINGS } from '../../src/domain/presets';
import {
  createCustomPlan,
  createSequencePlan,
  createSessionConfig,
  type SessionConfig,
} from '../../src/domain/sessionConfig';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { createSessionController } from '../../src/playback/createSessionController';
import type { SessionEvent, SessionRequest } from '../../src/playback/SessionController';
import { createFakeAudioOutput } from '../fakes/createFakeAudioOutput';
import { createFakeBackingTrackPlayer } from '../fakes/createFakeBackingTrackPlayer';
import { createFakePlaybackNotification } from '../fakes/createFakePlaybackNotification';
import { createFakeVibrator } from '../fakes/createFakeVibrator';
import { SAMPLE_TRACK } from '../fixtures/sampleRecords';
import { createTestDatabase } from './createTestDatabase';
import { flushPromises } from './flushPromises';

/** High enough for the bell and the fake track, and quick to render. */
const SAMPLE_RATE_HZ = 8000;

export const PLANNED_SEC = 300;
export const CUSTOM_PLAN = {
  ...createCustomPlan(DEFAULT_CUSTOM_SETTINGS, null, null),
  plannedMinutes: PLANNED_SEC / 60,
};
export const STORED_TRACK = { ...SAMPLE_TRACK, id: 'track', addedAt: '2026-03-01T20:00:00.000Z' };

export const NO_RESOURCES = {
  streamCount: 0,
  listenerCount: 0,
  nodeCount: 0,
  trackCount: 0,
  hasNotification: false,
};

export type PlaybackHarness = ReturnType<typeof createPlaybackHarness>;

/** Defaults to 5 minutes of Focus on A3 (4-4-4-4 breathing, no strikes), with both bells. */
export function buildSessionRequest(overrides: Partial<SessionConfig> = {}): SessionRequest {
  const config = createSessionConfig(createSequencePlan('focus', null), DEFAULT_SETTINGS);
  return {
    config: { ...config, plannedMinutes: PLANNED_SEC / 60, ...overrides },
    masterVolume: 70,
    texts: {
      displayName: 'Focus',
      notificationLabels: { channel: 'Sessions', pause: 'Pause', resume: 'Resume', stop: 'Stop' },
      formatRemainingTime: (remainingSec) => `${Math.ceil(remainingSec / 60)} min left`,
    },
  };
}

/** Runs the real controller and graph on real SQLite, with fake devices. */
export function createPlaybackHarness(databasePath?: string) {
  const { database, filePath } = createTestDatabase(databasePath);
  const services = {
    database,
    audioOutput: createFakeAudioOutput(SAMPLE_RATE_HZ),
    backingTrackPlayer: createFakeBackingTrackPlayer(),
    playbackNotification: createFakePlaybackNotification(),
    trackStorage: createFakeTrackStorage(),
    vibrator: createFakeVibrator(),
  };
  const { audioOutput, backingTrackPlayer, playbackNotification } = services;
  services.trackStorage.files.set(STORED_TRACK.fileName, FAKE_AUDIO_FILE);
  const controller = createSessionController(services);
  const events: SessionEvent[] = [];
  controller.addEventListener((event) => events.push(event));

  return {
    ...services,
    controller,
    events,
    filePath,

    /** Begins a session and plays it one tick past `durationSec`, since it starts with a latency. */
    playSession: async (durationSec: number, overrides?: Partial<SessionConfig>) => {
      expect(await controller.beginSession(buildSessionRequest(overrides))).toBe('started');
      await audioOutput.advanceClock(durationSec + 0.1);
    },

    loadRecords: async () => {
      await flushPromises();
      return listSessionRecords(database);
    },

    getResources: async () => {
      await flushPromises();
      const nodeCounts = audioOutput.streams.map(({ context }) => context.getLiveNodeCount());
      return {
        streamCount: audioOutput.getOpenStreamCount(),
        listenerCount: audioOutput.getListenerCount() + playbackNotification.getListenerCount(),
        nodeCount: nodeCounts.reduce((sum, count) => sum + count, 0),
        trackCount: backingTrackPlayer.getPlayingUris().length,
        hasNotification: playbackNotification.getContent() !== null,
      };
    },
  };
}

/** Abandons `harness` as process death would, and launches again on its database file. */
export async function relaunchHarness(harness: PlaybackHarness) {
  await flushPromises();
  const nextHarness = createPlaybackHarness(harness.filePath);
  await closeOpenSessionRecords(nextHarness.database);
  return nextHarness;
}

/** Freezes every JavaScript timer, as on a locked Android phone, and silences expected warnings. */
export function setUpPlaybackTests() {
  beforeEach(() => {
    jest.useFakeTimers({ now: new Date('2026-03-01T20:00:00.000Z') });
    jest.spyOn(console, 'warn').mockImplementation();
  });
  afterEach(() => {
    jest.restoreAllMocks();
    jest.useRealTimers();
  });
}
