import { resetAudioLibrary } from '../../../test/fakes/audioLibrary/fakeAudioLibrary';
import { flushPromises } from '../../../test/support/flushPromises';
import { createAudioSession } from './createAudioSession';
import { createNativeAudioOutput } from './createNativeAudioOutput';

function createFixture() {
  return { library: resetAudioLibrary(), output: createNativeAudioOutput(createAudioSession()) };
}

async function openStream() {
  const { library, output } = createFixture();
  return { library, output, stream: await output.openStream() };
}

// The library logs every session error.
beforeAll(() => jest.spyOn(console, 'log').mockImplementation());

describe('openStream', () => {
  test('activates the session, then starts the context', async () => {
    const { library } = await openStream();

    expect(library.completedCalls).toEqual(['session.activate', 'context.resume']);
  });

  test.each(['session.activate', 'context.resume'])(
    'rejects and holds nothing when %s fails',
    async (callName) => {
      const { library, output } = createFixture();
      library.failingCalls.add(callName);

      await expect(output.openStream()).rejects.toThrow();

      expect(library).toMatchObject({ focusType: null, isSessionActive: false });
      expect(library.contexts.filter(({ state }) => state !== 'closed')).toEqual([]);
      expect(library.events.handlers.size).toBe(0);
    },
  );

  test('rejects when an interruption begins before the stream is open', async () => {
    const { library, output } = createFixture();

    const streamPromise = output.openStream();
    await flushPromises();
    library.emitInterruption('began');

    await expect(streamPromise).rejects.toThrow('interrupted');
  });

  test('creates gains with an explicit channel count', async () => {
    const { library, stream } = await openStream();

    stream.context.createGain({ channelCount: 1, gain: 0.5 });

    expect(library.getLastContext().gains[0]?.options).toEqual({
      channelCount: 1,
      channelCountMode: 'explicit',
      gain: 0.5,
    });
  });
});

describe('suspend and resume', () => {
  test('keeps the audio focus while suspended', async () => {
    const { library, stream } = await openStream();

    await stream.suspend();

    expect(library.getLastContext().state).toBe('suspended');
    expect(library.focusType).toBe('gain');
  });

  test('requests the audio again before restarting the clock', async () => {
    const { library, stream } = await openStream();
    await stream.suspend();

    await stream.resume();

    expect(library.completedCalls.slice(-2)).toEqual(['session.activate', 'context.resume']);
  });

  test('stays suspended when the system refuses to resume', async () => {
    const { library, stream } = await openStream();
    await stream.suspend();
    library.failingCalls.add('session.activate');

    await expect(stream.resume()).rejects.toThrow();

    expect(library.getLastContext().state).toBe('suspended');
  });

  test('ends suspended when suspend follows a slow resume', async () => {
    const { library, stream } = await openStream();
    await stream.suspend();
    library.slowCalls.add('context.resume');

    await Promise.all([stream.resume(), stream.suspend()]);

    expect(library.getLastContext().state).toBe('suspended');
  });

  test('does not take the audio focus after close', async () => {
    const { library, stream } = await openStream();
    await stream.close();

    await stream.resume();

    expect(library.focusType).toBeNull();
  });
});

describe('system events', () => {
  test.each([
    ['began', 1],
    ['ended', 0],
  ] as const)('reports an interruption that %s %i times', async (type, expectedCount) => {
    const { library, stream } = await openStream();
    const listener = jest.fn();
    stream.addInterruptionListener(listener);

    library.emitInterruption(type);

    expect(listener).toHaveBeenCalledTimes(expectedCount);
  });

  test.each([
    ['OldDeviceUnavailable', 1],
    ['NewDeviceAvailable', 0],
    ['CategoryChange', 0],
  ])('reports the route change %s as %i disconnects', async (reason, expectedCount) => {
    const { library, stream } = await openStream();
    const listener = jest.fn();
    stream.addDisconnectListener(listener);

    library.events.broadcastEvent('routeChange', { reason });

    expect(listener).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('close', () => {
  test('closes the context once, then deactivates the session', async () => {
    const { library, stream } = await openStream();

    await Promise.all([stream.close(), stream.close()]);

    expect(library.completedCalls.slice(2)).toEqual(['context.close', 'session.deactivate']);
  });

  test('removes every native handler', async () => {
    const { library, stream } = await openStream();
    stream.scheduleCallback(60, jest.fn());

    await stream.close();

    expect(library.events.handlers.size).toBe(0);
  });

  test('releases the focus only with the last of two streams', async () => {
    const { library, output, stream } = await openStream();
    const secondStream = await output.openStream();

    await stream.close();
    expect(library.focusType).toBe('gain');

    await secondStream.close();
    expect(library.focusType).toBeNull();
  });
});
