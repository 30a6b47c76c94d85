import {
  buildSessionRequest,
  createPlaybackHarness,
  NO_RESOURCES,
  PLANNED_SEC,
  setUpPlaybackTests,
} from '../../test/support/createPlaybackHarness';

setUpPlaybackTests();

describe('Begin', () => {
  test('publishes a playing snapshot at the start of an inhale', async () => {
    const { controller } = createPlaybackHarness();

    await controller.beginSession(buildSessionRequest());

    expect(controller.getSnapshot()).toMatchObject({
      state: 'playing',
      playedSeconds: 0,
      phase: { name: 'inhale', startSec: 0 },
    });
  });

  test('starts one session on a double tap', async () => {
    const { controller, audioOutput } = createPlaybackHarness();
    const request = buildSessionRequest();

    const results = await Promise.all([
      controller.beginSession(request),
      controller.beginSession(request),
    ]);

    expect(results).toEqual(['started', 'busy']);
    expect(audioOutput.streams).toHaveLength(1);
  });

  test('is refused while a session is paused', async () => {
    const { controller, playSession } = createPlaybackHarness();
    await playSession(5);
    controller.pauseSession();

    expect(await controller.beginSession(buildSessionRequest())).toBe('busy');
  });

  test('leaves no record when the system refuses audio', async () => {
    const { controller, audioOutput, loadRecords } = createPlaybackHarness();
    audioOutput.setRefusal('open', true);

    expect(await controller.beginSession(buildSessionRequest())).toBe('audioUnavailable');
    expect(await loadRecords()).toEqual([]);
  });

  test('succeeds after an earlier refusal', async () => {
    const { controller, audioOutput } = createPlaybackHarness();
    audioOutput.setRefusal('open', true);
    await controller.beginSession(buildSessionRequest());
    audioOutput.setRefusal('open', false);

    expect(await controller.beginSession(buildSessionRequest())).toBe('started');
  });

  test('closes the stream when the graph cannot be built', async () => {
    const { controller, audioOutput } = createPlaybackHarness();
    const stream = await audioOutput.openStream();
    jest.spyOn(audioOutput, 'openStream').mockResolvedValue(stream);
    jest.spyOn(stream.context, 'createGain').mockImplementation(() => {
      throw new Error('out of memory');
    });

    expect(await controller.beginSession(buildSessionRequest())).toBe('audioUnavailable');
    expect(audioOutput.getOpenStreamCount()).toBe(0);
  });
});

describe('snapshots', () => {
  test('are published once per second and once per phase that starts between seconds', async () => {
    const { controller, audioOutput, playSession } = createPlaybackHarness();
    const breath = { inhale: 3.5, hold1: 0, exhale: 6.5, hold2: 0 };
    await playSession(0, { sound: { ...buildSessionRequest().config.sound, breath } });
    const listener = jest.fn();
    controller.addSnapshotListener(listener);

    await audioOutput.advanceClock(20);

    expect(listener).toHaveBeenCalledTimes(20 + 2);
  });

  test('are not published for a volume change', async () => {
    const { controller, playSession } = createPlaybackHarness();
    await playSession(5);
    const snapshot = controller.getSnapshot();

    controller.setMasterVolume(20);
    controller.setBackingVolume(20);

    expect(controller.getSnapshot()).toBe(snapshot);
  });

  test('cannot be dismissed while the session plays', async () => {
    const { controller, playSession } = createPlaybackHarness();
    await playSession(5);

    controller.dismissSession();

    expect(controller.getSnapshot()?.state).toBe('playing');
  });
});

test('getBackingVolume returns the last value that was set', async () => {
  const { controller, playSession } = createPlaybackHarness();
  await playSession(1);

  controller.setBackingVolume(20);

  expect(controller.getBackingVolume()).toBe(20);
});

describe('Pause', () => {
  test('excludes paused time from played time', async () => {
    const { controller, audioOutput, playSession } = createPlaybackHarness();
    await playSession(20);

    controller.pauseSession();
    await audioOutput.advanceClock(100);
    controller.resumeSession();
    await audioOutput.advanceClock(10);

    expect(controller.getSnapshot()).toMatchObject({ state: 'playing', playedSeconds: 30 });
  });

  test('suspends the stream within 0.3 s', async () => {
    const { controller, audioOutput, playSession } = createPlaybackHarness();
    await playSession(20);

    controller.pauseSession();
    await audioOutput.advanceClock(0.3);

    expect(audioOutput.getLastStream().getState()).toBe('suspended');
  });
});

describe('Stop', () => {
  test('releases everything within 0.3 s', async () => {
    const { controller, audioOutput, playSession, getResources } = createPlaybackHarness();
    await playSession(20);

    controller.stopSession();
    await audioOutput.advanceClock(0.3);

    expect(await getResources()).toEqual(NO_RESOURCES);
  });

  test('releases everything at once while paused', async () => {
    const { controller, audioOutput, playSession, getResources } = createPlaybackHarness();
    await playSession(20);
    controller.pauseSession();
    await audioOutput.advanceClock(1);

    controller.stopSession();

    expect(await getResources()).toEqual(NO_RESOURCES);
  });

  test('has one effect on a double tap', async () => {
    const { controller, audioOutput, playSession } = createPlaybackHarness();
    await playSession(20);
    controller.stopSession();
    await audioOutput.advanceClock(0.1);
    const { calls } = audioOutput.getLastStream().context;
    const [snapshot, callCount] = [controller.getSnapshot(), calls.length];

    controller.stopSession();

    expect(controller.getSnapshot()).toBe(snapshot);
    expect(calls).toHaveLength(callCount);
  });

  test('wins over a planned end that falls inside its fade', async () => {
    const { controller, audioOutput, playSession } = createPlaybackHarness();
    await playSession(PLANNED_SEC - 0.2);

    controller.stopSession();
    await audioOutput.advanceClock(1);

    expect(controller.getSnapshot()).toMatchObject({ state: 'stopped', playedSeconds: 299 });
  });

  test('loses to a planned end whose callback is still undelivered', async () => {
    const { controller, audioOutput, playSession } = createPlaybackHarness();
    await playSession(PLANNED_SEC - 1);
    audioOutput.blockJavaScript(2);

    controller.stopSession();

    expect(controller.getSnapshot()).toMatchObject({ state: 'finished', playedSeconds: 300 });
  });
});
