import {
  buildSessionRequest,
  createPlaybackHarness,
  NO_RESOURCES,
  setUpPlaybackTests,
  type PlaybackHarness,
} from '../../test/support/createPlaybackHarness';
import { flushPromises } from '../../test/support/flushPromises';

setUpPlaybackTests();

async function createPausedHarness() {
  const harness = createPlaybackHarness();
  await harness.playSession(20);
  harness.controller.pauseSession();
  await harness.audioOutput.advanceClock(1);
  return harness;
}

describe.each<[string, (harness: PlaybackHarness) => void]>([
  ['interruption', ({ audioOutput }) => audioOutput.emitInterruption()],
  ['disconnect', ({ audioOutput }) => audioOutput.emitDisconnect()],
])('%s', (pauseReason, emitEvent) => {
  test('pauses without waiting for the audio clock', async () => {
    const harness = createPlaybackHarness();
    await harness.playSession(20);

    emitEvent(harness);
    await flushPromises();

    expect(harness.controller.getSnapshot()).toMatchObject({ state: 'paused', pauseReason });
    expect(harness.audioOutput.getLastStream().getState()).toBe('suspended');
  });

  test('keeps the position for Resume', async () => {
    const harness = createPlaybackHarness();
    await harness.playSession(20);
    emitEvent(harness);
    await harness.audioOutput.advanceClock(60);

    harness.controller.resumeSession();
    await harness.audioOutput.advanceClock(5);

    expect(harness.controller.getSnapshot()).toMatchObject({ state: 'playing', playedSeconds: 25 });
  });

  test('during the fade of Pause suspends at once', async () => {
    const harness = createPlaybackHarness();
    await harness.playSession(20);
    harness.controller.pauseSession();

    emitEvent(harness);
    await flushPromises();

    expect(harness.audioOutput.getLastStream().getState()).toBe('suspended');
  });

  test('during the fade of Stop releases everything at once', async () => {
    const harness = createPlaybackHarness();
    await harness.playSession(20);
    harness.controller.stopSession();

    emitEvent(harness);

    expect(await harness.getResources()).toEqual(NO_RESOURCES);
  });

  test('during a pending resume leaves the stream suspended', async () => {
    const harness = await createPausedHarness();
    const settleOperations = harness.audioOutput.deferOperations();
    harness.controller.resumeSession();
    await flushPromises();

    emitEvent(harness);
    await settleOperations();

    expect(harness.controller.getSnapshot()).toMatchObject({ state: 'paused', pauseReason });
    expect(harness.audioOutput.getLastStream().getState()).toBe('suspended');
  });
});

test('later route changes do not resume a session that a disconnect paused', async () => {
  const { controller, audioOutput, playSession } = createPlaybackHarness();
  await playSession(20);
  const resumeSpy = jest.spyOn(audioOutput.getLastStream(), 'resume');

  audioOutput.emitDisconnect();
  await audioOutput.advanceClock(5);
  audioOutput.emitDisconnect();
  controller.setOutput('speaker');
  await audioOutput.advanceClock(5);

  expect(resumeSpy).not.toHaveBeenCalled();
});

describe('Resume', () => {
  test('during the fade of Pause never suspends the stream', async () => {
    const { controller, audioOutput, playSession } = createPlaybackHarness();
    await playSession(20);
    controller.pauseSession();
    await audioOutput.advanceClock(0.1);

    controller.resumeSession();
    await audioOutput.advanceClock(5);

    expect(controller.getSnapshot()).toMatchObject({ state: 'playing', playedSeconds: 25 });
  });

  test('during a pending suspend plays once the suspend is done', async () => {
    const { controller, audioOutput, playSession } = createPlaybackHarness();
    await playSession(20);
    const settleOperations = audioOutput.deferOperations();
    audioOutput.emitInterruption();
    await flushPromises();

    controller.resumeSession();
    await settleOperations();
    await audioOutput.advanceClock(5);

    expect(controller.getSnapshot()).toMatchObject({ state: 'playing', playedSeconds: 25 });
  });

  test('returns to paused and reports a refusal', async () => {
    const { controller, audioOutput, events } = await createPausedHarness();
    audioOutput.setRefusal('resume', true);

    controller.resumeSession();
    await flushPromises();

    expect(controller.getSnapshot()).toMatchObject({ state: 'paused', playedSeconds: 20 });
    expect(events).toEqual(['resumeFailed']);
  });

  test('succeeds after an earlier refusal', async () => {
    const { controller, audioOutput } = await createPausedHarness();
    audioOutput.setRefusal('resume', true);
    controller.resumeSession();
    await flushPromises();
    audioOutput.setRefusal('resume', false);

    controller.resumeSession();
    await audioOutput.advanceClock(5);

    expect(controller.getSnapshot()).toMatchObject({ state: 'playing', playedSeconds: 25 });
  });
});

test('Stop during a pending resume releases everything', async () => {
  const { controller, audioOutput, getResources } = await createPausedHarness();
  const settleOperations = audioOutput.deferOperations();
  controller.resumeSession();
  await flushPromises();

  controller.stopSession();
  await settleOperations();

  expect(await getResources()).toEqual(NO_RESOURCES);
});

describe('during Begin', () => {
  test('Pause leaves the session paused at 0 s', async () => {
    const { controller, audioOutput } = createPlaybackHarness();
    const pendingBegin = controller.beginSession(buildSessionRequest());

    controller.pauseSession();
    await pendingBegin;
    await audioOutput.advanceClock(5);

    expect(controller.getSnapshot()).toMatchObject({ state: 'paused', playedSeconds: 0 });
    expect(audioOutput.getLastStream().context.currentTime).toBe(0);
  });

  test('Stop releases everything and closes the record', async () => {
    const { controller, getResources, loadRecords } = createPlaybackHarness();
    const pendingBegin = controller.beginSession(buildSessionRequest());

    controller.stopSession();
    await pendingBegin;

    expect(await getResources()).toEqual(NO_RESOURCES);
    expect(await loadRecords()).toMatchObject([{ state: 'stopped', playedSeconds: 0 }]);
  });
});
