import { resetAudioLibrary } from '../../test/fakes/audioLibrary/fakeAudioLibrary';
import { installFakeIapModule } from '../../test/fakes/installFakeIapModule';
import { createTestDatabase } from '../../test/support/createTestDatabase';
import { flushPromises } from '../../test/support/flushPromises';
import { listSessionRecords } from '../database/sessionRepository';
import { loadSettings } from '../database/settingsRepository';
import { createSequencePlan, createSessionConfig } from '../domain/sessionConfig';
import { createSessionController } from '../playback/createSessionController';
import { createNativeServices } from './createNativeServices';
import { createNativeDatabase } from './database/createNativeDatabase';

// On Node, the native database's name is a path in the working directory.
jest.mock('./database/createNativeDatabase');

const TEXTS = {
  displayName: 'Focus',
  notificationLabels: { channel: 'Session', pause: 'Pause', resume: 'Resume', stop: 'Stop' },
  formatRemainingTime: (remainingSec: number) => `${Math.ceil(remainingSec / 60)} min left`,
};

function launchApp() {
  jest.mocked(createNativeDatabase).mockReturnValue(createTestDatabase());
  return {
    library: resetAudioLibrary(),
    store: installFakeIapModule(),
    services: createNativeServices(),
  };
}

async function beginSession() {
  const { library, services } = launchApp();
  const controller = createSessionController(services);
  const settings = await loadSettings(services.database);
  const config = createSessionConfig(createSequencePlan('focus', null), settings);
  await controller.beginSession({ config, masterVolume: 70, texts: TEXTS });

  async function playAudio(durationSec: number) {
    library.getLastContext().renderAudio(durationSec);
    await library.waitUntilIdle();
  }

  await playAudio(3.5);
  return { library, services, controller, playAudio };
}

// As on a locked Android phone, no JavaScript timer fires.
beforeAll(() => jest.useFakeTimers());

test('touches neither the store, the microphone nor the audio session at launch', async () => {
  const { library, store } = launchApp();

  await flushPromises();

  expect(store.nativeMethods.initConnection).not.toHaveBeenCalled();
  expect(library).toMatchObject({
    contexts: [],
    recorders: [],
    completedCalls: [],
    focusType: null,
  });
});

describe.each(['playbackNotificationStop', 'playbackNotificationDismissed'])('%s', (eventName) => {
  async function stopSession() {
    const session = await beginSession();
    session.library.events.broadcastEvent(eventName);
    await session.playAudio(1);
    return session;
  }

  test('stores the session as stopped', async () => {
    const { services } = await stopSession();

    expect(await listSessionRecords(services.database)).toMatchObject([
      { state: 'stopped', playedSeconds: 3 },
    ]);
  });

  test('releases the context, the focus, the notification and every handler', async () => {
    const { library } = await stopSession();

    expect(library).toMatchObject({
      contexts: [{ state: 'closed' }],
      focusType: null,
      isSessionActive: false,
      notification: { info: null },
    });
    expect(library.events.handlers.size).toBe(0);
  });
});

test('suspends the context when headphones disconnect', async () => {
  const { library } = await beginSession();

  library.events.broadcastEvent('routeChange', { reason: 'OldDeviceUnavailable' });
  await library.waitUntilIdle();

  expect(library.getLastContext().state).toBe('suspended');
  expect(library.notification.info).toMatchObject({ state: 'paused' });
});

test('continues from the notification after an interruption', async () => {
  const { library, controller, playAudio } = await beginSession();
  library.emitInterruption('began');
  await library.waitUntilIdle();

  library.events.broadcastEvent('playbackNotificationPlay');
  await library.waitUntilIdle();
  await playAudio(2);

  expect(controller.getSnapshot()).toMatchObject({ state: 'playing', playedSeconds: 5 });
});

test('pauses a session when the microphone starts', async () => {
  const { services, controller } = await beginSession();

  await services.microphone.startCapture({
    onSamples: jest.fn(),
    onInterruption: jest.fn(),
    onError: jest.fn(),
  });

  expect(controller.getSnapshot()).toMatchObject({ state: 'paused' });
});
