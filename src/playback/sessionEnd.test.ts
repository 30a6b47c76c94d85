import {
  buildSessionRequest,
  createPlaybackHarness,
  NO_RESOURCES,
  PLANNED_SEC,
  setUpPlaybackTests,
  STORED_TRACK,
  type PlaybackHarness,
} from '../../test/support/createPlaybackHarness';
import { flushPromises } from '../../test/support/flushPromises';

setUpPlaybackTests();

/** Longer than the end fade and the end bell. */
const RING_OUT_SEC = 20;

test('publishes finished with the full length while the sound still rings out', async () => {
  const { controller, audioOutput, playSession } = createPlaybackHarness();

  await playSession(PLANNED_SEC);

  expect(controller.getSnapshot()).toMatchObject({ state: 'finished', playedSeconds: 300 });
  expect(audioOutput.getLastStream().getState()).toBe('running');
});

test('finishes on time with every JavaScript timer frozen and no tick', async () => {
  const { controller, audioOutput, playSession } = createPlaybackHarness();
  await playSession(0);

  await audioOutput.advanceClock(PLANNED_SEC - 0.1, { withTicks: false });
  const stateBeforeEnd = controller.getSnapshot()?.state;
  await audioOutput.advanceClock(0.1, { withTicks: false });

  expect([stateBeforeEnd, controller.getSnapshot()?.state]).toEqual(['playing', 'finished']);
});

test('reports no more than the planned length when the end is noticed late', async () => {
  const { controller, audioOutput, playSession } = createPlaybackHarness();
  await playSession(10);

  audioOutput.blockJavaScript(2 * PLANNED_SEC);
  await audioOutput.advanceClock(0.1);

  expect(controller.getSnapshot()).toMatchObject({ state: 'finished', playedSeconds: 300 });
  expect(controller.getElapsedSec()).toBe(PLANNED_SEC);
});

test('finishes on Resume when the planned end fell inside the fade of a pause', async () => {
  const { controller, audioOutput, playSession } = createPlaybackHarness();
  await playSession(PLANNED_SEC - 0.2);
  controller.pauseSession();
  await audioOutput.advanceClock(1);

  controller.resumeSession();
  await flushPromises();

  expect(controller.getSnapshot()).toMatchObject({ state: 'finished', playedSeconds: 300 });
});

test('keeps the foreground service while the end bell rings after Done', async () => {
  const { controller, audioOutput, playSession, getResources } = createPlaybackHarness();
  await playSession(PLANNED_SEC);

  controller.dismissSession();
  await audioOutput.advanceClock(6);

  expect(controller.getSnapshot()).toBeNull();
  expect(await getResources()).toMatchObject({ streamCount: 1, hasNotification: true });
});

test('releases the stream, nodes, track, service and listeners without any tick', async () => {
  const { audioOutput, playSession, getResources } = createPlaybackHarness();
  await playSession(PLANNED_SEC - 1, { backingTrack: STORED_TRACK });

  await audioOutput.advanceClock(RING_OUT_SEC, { withTicks: false });

  expect(await getResources()).toEqual(NO_RESOURCES);
});

describe.each<[string, (harness: PlaybackHarness) => void]>([
  ['an interruption', ({ audioOutput }) => audioOutput.emitInterruption()],
  ['a disconnect', ({ audioOutput }) => audioOutput.emitDisconnect()],
  ['notification Stop', ({ playbackNotification }) => playbackNotification.emitAction('stop')],
  ['notification Pause', ({ playbackNotification }) => playbackNotification.emitAction('pause')],
])('%s while the end bell rings', (_, emitEvent) => {
  test('releases everything and leaves the session finished', async () => {
    const harness = createPlaybackHarness();
    await harness.playSession(PLANNED_SEC + 1);

    emitEvent(harness);
    harness.controller.resumeSession();
    await harness.audioOutput.advanceClock(0.3);

    expect(await harness.getResources()).toEqual(NO_RESOURCES);
    expect(await harness.loadRecords()).toMatchObject([{ state: 'finished', playedSeconds: 300 }]);
  });
});

describe('a new Begin while the end bell rings', () => {
  test('closes the previous stream', async () => {
    const { audioOutput, playSession } = createPlaybackHarness();
    await playSession(PLANNED_SEC + 1);

    await playSession(0.3);

    expect(audioOutput.streams.map((stream) => stream.getState())).toEqual(['closed', 'running']);
  });

  test('takes over the notification without stopping the foreground service', async () => {
    const { playbackNotification, playSession } = createPlaybackHarness();
    await playSession(PLANNED_SEC + 1);
    const hideSpy = jest.spyOn(playbackNotification, 'hide');

    await playSession(RING_OUT_SEC, { plannedMinutes: 10 });

    expect(hideSpy).not.toHaveBeenCalled();
    expect(playbackNotification.getContent()).toMatchObject({ remainingText: '10 min left' });
  });

  test('lets the bell ring out and release when it is refused', async () => {
    const { controller, audioOutput, playSession, getResources } = createPlaybackHarness();
    await playSession(PLANNED_SEC + 1);
    audioOutput.setRefusal('open', true);

    await controller.beginSession(buildSessionRequest());
    await audioOutput.advanceClock(RING_OUT_SEC);

    expect(await getResources()).toEqual(NO_RESOURCES);
  });
});
