import { resetAudioLibrary } from '../../../test/fakes/audioLibrary/fakeAudioLibrary';
import { createAudioSession } from './createAudioSession';

function createFixture() {
  return { library: resetAudioLibrary(), session: createAudioSession() };
}

afterEach(() => jest.restoreAllMocks());

test('activates the playback category with permanent focus', async () => {
  const { library, session } = createFixture();

  await session.acquireLease('playback', jest.fn());

  expect(library).toMatchObject({
    session: { category: 'playback', mode: 'default', options: [] },
    focusType: 'gain',
    isSessionActive: true,
  });
});

test('records unprocessed input without Bluetooth HFP', async () => {
  const { library, session } = createFixture();

  await session.acquireLease('recording', jest.fn());

  expect(library.session).toEqual({
    category: 'playAndRecord',
    mode: 'measurement',
    options: ['defaultToSpeaker', 'allowBluetoothA2DP'],
  });
});

test('restores the playback category when recording ends under a playback lease', async () => {
  const { library, session } = createFixture();
  const recordingLease = await session.acquireLease('recording', jest.fn());
  await session.acquireLease('playback', jest.fn());

  await recordingLease.release();

  expect(library).toMatchObject({ session: { category: 'playback' }, isSessionActive: true });
});

test('keeps the recording category when playback starts during recording', async () => {
  const { library, session } = createFixture();
  await session.acquireLease('recording', jest.fn());

  await session.acquireLease('playback', jest.fn());

  expect(library.session.category).toBe('playAndRecord');
});

test('interrupts playback when recording starts', async () => {
  const { session } = createFixture();
  const onInterruption = jest.fn();
  await session.acquireLease('playback', onInterruption);

  await session.acquireLease('recording', jest.fn());

  expect(onInterruption).toHaveBeenCalledTimes(1);
});

test('stays active when a lease is acquired during a slow deactivation', async () => {
  const { library, session } = createFixture();
  const lease = await session.acquireLease('playback', jest.fn());
  library.slowCalls.add('session.deactivate');

  await Promise.all([lease.release(), session.acquireLease('playback', jest.fn())]);

  expect(library).toMatchObject({ focusType: 'gain', isSessionActive: true });
});

test('resolves release when the deactivation fails', async () => {
  const { library, session } = createFixture();
  const lease = await session.acquireLease('playback', jest.fn());
  jest.spyOn(console, 'log').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
  library.failingCalls.add('session.deactivate');

  await expect(lease.release()).resolves.toBeUndefined();
});
