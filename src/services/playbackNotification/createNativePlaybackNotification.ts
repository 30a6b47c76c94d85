import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { PlaybackNotificationManager } from 'react-native-audio-api';
import type {
  PlaybackControlName,
  PlaybackNotificationEventName,
  PlaybackNotificationInfo,
} from 'react-native-audio-api';

import type {
  NotificationAction,
  NotificationContent,
  PlaybackNotification,
} from './PlaybackNotification';

/** The Android options that patches/ adds. */
interface LocalizedNotificationInfo extends PlaybackNotificationInfo {
  channelName: string;
  pauseActionTitle: string;
  resumeActionTitle: string;
  stopActionTitle: string;
}

type ControlStates = readonly (readonly [control: PlaybackControlName, isEnabled: boolean])[];

/** Every control starts disabled, and is disabled again by `hide`. */
const ANDROID_CONTROLS: ControlStates = [
  ['stop', true],
  ['pause', true],
  ['play', true],
];

/** Every control but Stop starts enabled. The lock screen shows Stop only in place of Pause. */
const IOS_CONTROLS: ControlStates = [
  ['stop', true],
  ['pause', false],
  ['nextTrack', false],
  ['previousTrack', false],
  ['skipForward', false],
  ['skipBackward', false],
  ['seekTo', false],
];

const EVENT_ACTIONS: readonly (readonly [PlaybackNotificationEventName, NotificationAction])[] = [
  ['playbackNotificationPause', 'pause'],
  ['playbackNotificationPlay', 'resume'],
  ['playbackNotificationStop', 'stop'],
  // patches/ also emits this event when the app's task is removed.
  ['playbackNotificationDismissed', 'terminate'],
];

function createNotificationInfo(content: NotificationContent): LocalizedNotificationInfo {
  return {
    title: content.title,
    artist: content.remainingText,
    duration: content.durationSec,
    elapsedTime: content.elapsedSec,
    // Android reads `state`, and iOS reads only `speed`.
    state: content.isPlaying ? 'playing' : 'paused',
    speed: content.isPlaying ? 1 : 0,
    androidSmallIcon: 'notification_icon',
    channelName: content.labels.channel,
    pauseActionTitle: content.labels.pause,
    resumeActionTitle: content.labels.resume,
    stopActionTitle: content.labels.stop,
  };
}

async function configureControls(): Promise<void> {
  const controls = Platform.OS === 'android' ? ANDROID_CONTROLS : IOS_CONTROLS;
  for (const [control, isEnabled] of controls) {
    await PlaybackNotificationManager.enableControl(control, isEnabled);
  }
}

/** Needs no permission: Android 13 exempts media sessions from POST_NOTIFICATIONS. */
export function createNativePlaybackNotification(): PlaybackNotification {
  // iOS runs these calls on a concurrent queue, where an update could overtake `hide`.
  const runSerially = pLimit(1);
  let isShown = false;

  async function showNotification(content: NotificationContent): Promise<void> {
    // The content goes first, because enableControl would post an empty, unlocalized notification.
    await PlaybackNotificationManager.show(createNotificationInfo(content));
    if (isShown) return;
    isShown = true;
    await configureControls();
  }

  async function hideNotification(): Promise<void> {
    // iOS rejects hiding a notification that was never shown.
    if (!isShown) return;
    isShown = false;
    await PlaybackNotificationManager.hide();
  }

  return {
    show: (content) => runSerially(showNotification, content),
    hide: () => runSerially(hideNotification),
    addActionListener(listener) {
      const subscriptions = EVENT_ACTIONS.map(([eventName, action]) =>
        PlaybackNotificationManager.addEventListener(eventName, () => listener(action)),
      );
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
