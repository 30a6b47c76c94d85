import { Linking, PermissionsAndroid, Platform } from 'react-native';

import { resetAudioLibrary } from '../../../test/fakes/audioLibrary/fakeAudioLibrary';
import { createAudioSession } from '../audioOutput/createAudioSession';
import { createNativeAudioOutput } from '../audioOutput/createNativeAudioOutput';
import { createNativeMicrophone } from './createNativeMicrophone';

function createFixture() {
  const library = resetAudioLibrary();
  const session = createAudioSession();
  return {
    library,
    output: createNativeAudioOutput(session),
    microphone: createNativeMicrophone(session),
    listeners: { onSamples: jest.fn(), onInterruption: jest.fn(), onError: jest.fn() },
  };
}

async function startCapture() {
  const fixture = createFixture();
  const capture = await fixture.microphone.startCapture(fixture.listeners);
  return { ...fixture, capture, recorder: fixture.library.getLastRecorder() };
}

describe('permission', () => {
  test.each([
    ['Granted', true],
    ['Denied', false],
    ['Undetermined', false],
  ])('checks the status %s without a prompt', async (status, expected) => {
    const { library, microphone } = createFixture();
    library.recordingPermission = status;

    await expect(microphone.hasPermission()).resolves.toBe(expected);
    expect(library.completedCalls).toEqual([]);
  });

  if (Platform.OS === 'android') {
    test.each([
      ['granted', 'granted'],
      ['denied', 'denied'],
      ['never_ask_again', 'blocked'],
    ] as const)('maps the answer %s to %s', async (answer, expected) => {
      const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(answer);

      await expect(createFixture().microphone.requestPermission()).resolves.toBe(expected);
      expect(request).toHaveBeenLastCalledWith(PermissionsAndroid.PERMISSIONS.RECORD_AUDIO);
    });
  } else {
    test.each([
      ['Granted', 'granted'],
      ['Denied', 'blocked'],
    ])('maps the answer %s to %s', async (answer, expected) => {
      const { library, microphone } = createFixture();
      library.recordingPermission = answer;

      await expect(microphone.requestPermission()).resolves.toBe(expected);
    });
  }

  test("opens the app's page of the system settings", async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings');

    await createFixture().microphone.openSystemSettings();

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('startCapture', () => {
  test('requests mono audio at 44.1 kHz', async () => {
    const { recorder } = await startCapture();

    expect(recorder.callbackOptions).toMatchObject({ sampleRate: 44_100, channelCount: 1 });
  });

  test('delivers the samples of each chunk', async () => {
    const { recorder, listeners } = await startCapture();
    const samples = Float32Array.of(0.25, -0.5);

    recorder.emitSamples(samples);

    expect(listeners.onSamples.mock.calls).toEqual([[samples]]);
  });

  test('reports an interruption', async () => {
    const { library, listeners } = await startCapture();

    library.emitInterruption('began');

    expect(listeners.onInterruption).toHaveBeenCalledTimes(1);
  });

  test('reports a failure after the start', async () => {
    const { recorder, listeners } = await startCapture();

    recorder.emitError('ErrorTimeout');

    expect(listeners.onError).toHaveBeenCalledWith(new Error('ErrorTimeout'));
  });

  test('rejects and holds nothing when start resolves with an error status', async () => {
    const { library, microphone, listeners } = createFixture();
    library.hasInputDevice = false;

    await expect(microphone.startCapture(listeners)).rejects.toThrow('No input device');

    expect(library).toMatchObject({ session: { category: 'playback' }, isSessionActive: false });
    expect(library.events.handlers.size).toBe(0);
  });

  test('waits for the previous capture to stop', async () => {
    const { library, microphone, capture, listeners } = await startCapture();
    library.slowCalls.add('recorder.stop');

    await Promise.all([capture.stop(), microphone.startCapture(listeners)]);

    expect(library.recorders.map(({ isRunning }) => isRunning)).toEqual([false, true]);
  });

  test('keeps recording when an output stream finishes closing', async () => {
    const { library, microphone, output, listeners } = createFixture();
    const stream = await output.openStream();
    library.slowCalls.add('context.close');

    await Promise.all([stream.close(), microphone.startCapture(listeners)]);

    expect(library.getLastRecorder().isRunning).toBe(true);
    expect(library.session.category).toBe('playAndRecord');
  });
});

describe('stop', () => {
  test('stops the recorder once, then deactivates the session', async () => {
    const { library, capture } = await startCapture();

    await Promise.all([capture.stop(), capture.stop()]);

    expect(library.completedCalls.slice(2)).toEqual(['recorder.stop', 'session.deactivate']);
  });

  test('restores the playback category', async () => {
    const { library, capture } = await startCapture();

    await capture.stop();

    expect(library.session).toEqual({ category: 'playback', mode: 'default', options: [] });
  });

  test('drops the samples that the recorder flushes', async () => {
    const { capture, listeners } = await startCapture();

    await capture.stop();

    expect(listeners.onSamples).not.toHaveBeenCalled();
  });

  test('removes every native handler', async () => {
    const { library, capture } = await startCapture();

    await capture.stop();

    expect(library.events.handlers.size).toBe(0);
  });

  test('releases the session after the recorder has stopped by itself', async () => {
    const { library, capture, recorder } = await startCapture();
    jest.spyOn(console, 'warn').mockImplementationOnce(jest.fn());
    recorder.isRunning = false;

    await capture.stop();

    expect(library.isSessionActive).toBe(false);
  });
});
