import { Platform } from 'react-native';

import { resetAudioLibrary } from '../../../test/fakes/audioLibrary/fakeAudioLibrary';
import { createNativePlaybackNotification } from './createNativePlaybackNotification';

const CONTENT = {
  title: 'Skupienie',
  remainingText: 'Zostało 9 min',
  elapsedSec: 60,
  durationSec: 600,
  isPlaying: true,
  labels: { channel: 'Sesja', pause: 'Wstrzymaj', resume: 'Wznów', stop: 'Zakończ' },
};

const EXPECTED_CONTROLS = new Set(
  Platform.OS === 'android' ? ['play', 'pause', 'stop'] : ['play', 'stop'],
);

function createFixture() {
  return { library: resetAudioLibrary(), notification: createNativePlaybackNotification() };
}

test('sends the session name, the times and the labels', async () => {
  const { library, notification } = createFixture();

  await notification.show(CONTENT);

  expect(library.notification.info).toMatchObject({
    title: 'Skupienie',
    artist: 'Zostało 9 min',
    elapsedTime: 60,
    duration: 600,
    pauseActionTitle: 'Wstrzymaj',
    resumeActionTitle: 'Wznów',
    stopActionTitle: 'Zakończ',
  });
});

test('names the channel in the call that creates it', async () => {
  const { library, notification } = createFixture();

  await notification.show(CONTENT);

  expect(library.notification.channelName).toBe('Sesja');
});

test.each([
  [true, { state: 'playing', speed: 1 }],
  [false, { state: 'paused', speed: 0 }],
])('sends isPlaying %s as both state and speed', async (isPlaying, expected) => {
  const { library, notification } = createFixture();

  await notification.show({ ...CONTENT, isPlaying });

  expect(library.notification.info).toMatchObject(expected);
});

test('offers Stop, and no track or seek control', async () => {
  const { library, notification } = createFixture();

  await notification.show(CONTENT);

  expect(library.notification.controls).toEqual(EXPECTED_CONTROLS);
});

test('offers the same controls in the next session', async () => {
  const { library, notification } = createFixture();
  await notification.show(CONTENT);
  await notification.hide();

  await notification.show(CONTENT);

  expect(library.notification.controls).toEqual(EXPECTED_CONTROLS);
});

test('posts an update with one native call', async () => {
  const { library, notification } = createFixture();
  await notification.show(CONTENT);
  const initialCallCount = library.completedCalls.length;

  await notification.show({ ...CONTENT, elapsedSec: 120 });

  expect(library.completedCalls.slice(initialCallCount)).toEqual(['notification.show']);
});

test('ends hidden when hide follows a slow show', async () => {
  const { library, notification } = createFixture();
  library.slowCalls.add('notification.show');

  await Promise.all([notification.show(CONTENT), notification.hide()]);

  expect(library.notification.info).toBeNull();
});

test('resolves hide before the first show', async () => {
  await expect(createFixture().notification.hide()).resolves.toBeUndefined();
});

test.each([
  ['playbackNotificationPause', 'pause'],
  ['playbackNotificationPlay', 'resume'],
  ['playbackNotificationStop', 'stop'],
  ['playbackNotificationDismissed', 'terminate'],
])('reports %s as %s', (eventName, expectedAction) => {
  const { library, notification } = createFixture();
  const listener = jest.fn();
  notification.addActionListener(listener);

  library.events.broadcastEvent(eventName);

  expect(listener.mock.calls).toEqual([[expectedAction]]);
});

test('removes every native handler with the listener', () => {
  const { library, notification } = createFixture();

  notification.addActionListener(jest.fn())();

  expect(library.events.handlers.size).toBe(0);
});
