import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { flushPromises } from '../../../test/support/flushPromises';
import { createNativeKeepAwake } from './createNativeKeepAwake';

jest.mock('expo-keep-awake');

/** Follows ExpoKeepAwakeManager.kt, which is stricter than the iOS module. */
function createFixture() {
  const tags = new Set<string | undefined>();
  const activity = { exists: true, keepsDisplayOn: false };
  jest.mocked(activateKeepAwakeAsync).mockImplementation((tag) => {
    if (tags.size === 0) activity.keepsDisplayOn = true;
    tags.add(tag);
    return Promise.resolve();
  });
  jest.mocked(deactivateKeepAwake).mockImplementation((tag) => {
    if (!activity.exists) return Promise.reject(new Error('The activity is no longer available'));
    if (tags.delete(tag) && tags.size === 0) activity.keepsDisplayOn = false;
    return Promise.resolve();
  });
  return { activity, keepAwake: createNativeKeepAwake() };
}

test('keeps the display on while a lock is held', () => {
  const { activity, keepAwake } = createFixture();

  keepAwake.acquireLock();

  expect(activity.keepsDisplayOn).toBe(true);
});

test('lets the display sleep after the release', () => {
  const { activity, keepAwake } = createFixture();

  keepAwake.acquireLock()();

  expect(activity.keepsDisplayOn).toBe(false);
});

test('keeps another lock when one is released twice', () => {
  const { activity, keepAwake } = createFixture();
  keepAwake.acquireLock();
  const releaseLock = keepAwake.acquireLock();

  releaseLock();
  releaseLock();

  expect(activity.keepsDisplayOn).toBe(true);
});

test('works in a new activity after a release that had no activity', async () => {
  const { activity, keepAwake } = createFixture();
  jest.spyOn(console, 'warn').mockImplementationOnce(jest.fn());
  const releaseLock = keepAwake.acquireLock();
  activity.exists = false;
  releaseLock();
  await flushPromises();
  Object.assign(activity, { exists: true, keepsDisplayOn: false });

  keepAwake.acquireLock();

  expect(activity.keepsDisplayOn).toBe(true);
});
