import { loadEntitlement, updateEntitlement } from '../database/entitlementRepository';
import {
  buildSessionRequest,
  createPlaybackHarness,
  CUSTOM_PLAN,
  relaunchHarness,
  setUpPlaybackTests,
  type PlaybackHarness,
} from '../../test/support/createPlaybackHarness';
import { failNextRead, failNextWrite } from '../../test/support/createTestDatabase';
import { flushPromises } from '../../test/support/flushPromises';

setUpPlaybackTests();

async function loadFreeCustomUsed({ database }: PlaybackHarness) {
  await flushPromises();
  return (await loadEntitlement(database)).freeCustomUsed;
}

describe('the record', () => {
  test('describes the session from Begin', async () => {
    const { playSession, loadRecords } = createPlaybackHarness();

    await playSession(0);

    expect(await loadRecords()).toMatchObject([
      {
        mode: 'sequence',
        sequenceKey: 'focus',
        displayName: 'Focus',
        baseHz: 216,
        plannedMinutes: 5,
        state: 'playing',
        startedAt: '2026-03-01T20:00:00.000Z',
        endedAt: null,
      },
    ]);
  });

  test('is written once every 10 s', async () => {
    const { database, audioOutput, playSession, loadRecords } = createPlaybackHarness();
    await playSession(0);
    const batchSpy = jest.spyOn(database.adapter, 'batch');

    await audioOutput.advanceClock(39);

    expect(batchSpy).toHaveBeenCalledTimes(3);
    expect(await loadRecords()).toMatchObject([{ playedSeconds: 30 }]);
  });

  test('is written on Pause', async () => {
    const { controller, playSession, loadRecords } = createPlaybackHarness();
    await playSession(17);

    controller.pauseSession();

    expect(await loadRecords()).toMatchObject([{ state: 'paused', playedSeconds: 17 }]);
  });

  test('holds the final position, settings and time after Stop', async () => {
    const { controller, playSession, loadRecords } = createPlaybackHarness();
    await playSession(17);
    controller.setOutput('speaker');
    controller.setBackingVolume(15);
    jest.setSystemTime(new Date('2026-03-01T20:00:17.000Z'));

    controller.stopSession();

    expect(await loadRecords()).toMatchObject([
      {
        state: 'stopped',
        playedSeconds: 17,
        output: 'speaker',
        backingVolume: 15,
        endedAt: '2026-03-01T20:00:17.000Z',
      },
    ]);
  });
});

describe('a failed write', () => {
  test('is reported, and the next save stores the progress', async () => {
    const { database, audioOutput, playSession, loadRecords, events } = createPlaybackHarness();
    await playSession(15);
    failNextWrite(database);

    await audioOutput.advanceClock(15);

    expect(events).toEqual(['saveFailed']);
    expect(await loadRecords()).toMatchObject([{ state: 'playing', playedSeconds: 30 }]);
  });

  test('at Begin lets the session play, and the next save creates the record', async () => {
    const { database, playSession, loadRecords } = createPlaybackHarness();
    failNextWrite(database);

    await playSession(10);

    expect(await loadRecords()).toMatchObject([{ state: 'playing', playedSeconds: 10 }]);
  });

  test('is reported once while the disk stays full', async () => {
    const { database, playSession, events } = createPlaybackHarness();
    jest.spyOn(database.adapter, 'batch').mockRejectedValue(new Error('disk is full'));

    await playSession(50);

    expect(events).toEqual(['saveFailed']);
  });

  test('of the final state is retried when the sound ends', async () => {
    const { controller, database, audioOutput, playSession, loadRecords } = createPlaybackHarness();
    await playSession(17);
    failNextWrite(database);

    controller.stopSession();
    await audioOutput.advanceClock(0.3);

    expect(await loadRecords()).toMatchObject([{ state: 'stopped', playedSeconds: 17 }]);
  });
});

describe('free custom sessions', () => {
  test('are counted once, from 60 s', async () => {
    const harness = createPlaybackHarness();

    await harness.playSession(60, CUSTOM_PLAN);
    const usedAtThreshold = await loadFreeCustomUsed(harness);
    await harness.audioOutput.advanceClock(70);

    expect([usedAtThreshold, await loadFreeCustomUsed(harness)]).toEqual([1, 1]);
    expect(harness.events).toEqual(['freeSessionCounted']);
  });

  test('exclude paused time', async () => {
    const harness = createPlaybackHarness();
    await harness.playSession(59, CUSTOM_PLAN);

    harness.controller.pauseSession();
    await harness.audioOutput.advanceClock(120);
    harness.controller.stopSession();

    expect(await loadFreeCustomUsed(harness)).toBe(0);
  });

  test('are counted by the next save after a failed write at 60 s', async () => {
    const harness = createPlaybackHarness();
    await harness.playSession(59, CUSTOM_PLAN);
    failNextWrite(harness.database);

    await harness.audioOutput.advanceClock(11);

    expect(await loadFreeCustomUsed(harness)).toBe(1);
  });

  test('are not counted with Plus', async () => {
    const harness = createPlaybackHarness();
    await updateEntitlement(harness.database, { plusOwned: true });

    await harness.playSession(70, CUSTOM_PLAN);

    expect(await loadFreeCustomUsed(harness)).toBe(0);
  });

  test('are not used up by a sequence', async () => {
    const harness = createPlaybackHarness();

    await harness.playSession(70);

    expect(await loadFreeCustomUsed(harness)).toBe(0);
  });

  test.each([
    { plusOwned: false, plan: CUSTOM_PLAN, result: 'limitReached' },
    { plusOwned: true, plan: CUSTOM_PLAN, result: 'started' },
    { plusOwned: false, plan: { mode: 'sequence' as const }, result: 'started' },
  ])('at the limit, $plan.mode with Plus $plusOwned gives $result', async (testCase) => {
    const { controller, database } = createPlaybackHarness();
    await updateEntitlement(database, { freeCustomUsed: 3, plusOwned: testCase.plusOwned });

    expect(await controller.beginSession(buildSessionRequest(testCase.plan))).toBe(testCase.result);
  });

  test('are limited by a count that the previous session has yet to write', async () => {
    const { controller, database, audioOutput, playSession } = createPlaybackHarness();
    await updateEntitlement(database, { freeCustomUsed: 2 });
    await playSession(59, CUSTOM_PLAN);
    audioOutput.blockJavaScript(2);
    controller.stopSession();

    expect(await controller.beginSession(buildSessionRequest(CUSTOM_PLAN))).toBe('limitReached');
  });

  test('do not begin when the counter cannot be read', async () => {
    const { controller, database } = createPlaybackHarness();
    failNextRead(database);

    expect(await controller.beginSession(buildSessionRequest(CUSTOM_PLAN))).toBe(
      'entitlementLoadFailed',
    );
  });
});

test.each([
  { playedSec: 59, playedSeconds: 50, freeCustomUsed: 0 },
  { playedSec: 61, playedSeconds: 60, freeCustomUsed: 1 },
])(
  'process death at $playedSec s of a free session leaves $freeCustomUsed used',
  async ({ playedSec, playedSeconds, freeCustomUsed }) => {
    const harness = createPlaybackHarness();
    await harness.playSession(playedSec, CUSTOM_PLAN);

    const relaunchedHarness = await relaunchHarness(harness);

    expect(await loadFreeCustomUsed(relaunchedHarness)).toBe(freeCustomUsed);
    expect(await relaunchedHarness.loadRecords()).toMatchObject([
      { state: 'stopped', playedSeconds, countedAsFree: freeCustomUsed === 1 },
    ]);
  },
);
