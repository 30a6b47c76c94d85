import type { Unsubscribe } from '../Unsubscribe';

/** `terminate` means that the user swiped the app, or the notification, away on Android. */
export type NotificationAction = 'pause' | 'resume' | 'stop' | 'terminate';

/** Texts in the app's language. */
export interface NotificationLabels {
  channel: string;
  pause: string;
  resume: string;
  stop: string;
}

export interface NotificationContent {
  title: string;
  remainingText: string;
  elapsedSec: number;
  durationSec: number;
  isPlaying: boolean;
  labels: NotificationLabels;
}

export interface PlaybackNotification {
  /** Shows or updates the notification. On Android this starts the foreground service. */
  show(content: NotificationContent): Promise<void>;
  /** Removes the notification. On Android this stops the foreground service. */
  hide(): Promise<void>;
  addActionListener(listener: (action: NotificationAction) => void): Unsubscribe;
}
