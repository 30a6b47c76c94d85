import { getPlannedSec } from '../domain/sessionConfig';
import type {
  NotificationAction,
  NotificationContent,
  PlaybackNotification,
} from '../services/playbackNotification/PlaybackNotification';
import type { Unsubscribe } from '../services/Unsubscribe';
import { createCoalescedTask } from './createCoalescedTask';
import type { SessionSnapshot, SessionTexts } from './SessionController';

export interface NotificationPresenter {
  /** Accepts every snapshot, and sends only a new state or a new remaining-time text. */
  updateNotification: (snapshot: SessionSnapshot, texts: SessionTexts) => void;
  hideNotification: () => void;
}

/** One presenter serves all sessions, so that a late `hide` cannot remove the next one's. */
export function createNotificationPresenter(
  notification: PlaybackNotification,
  onAction: (action: NotificationAction) => void,
): NotificationPresenter {
  let content: NotificationContent | null = null;
  let lastState: SessionSnapshot['state'] | null = null;
  let removeActionListener: Unsubscribe | null = null;

  const sendContent = createCoalescedTask(async () => {
    try {
      await (content ? notification.show(content) : notification.hide());
    } catch (error) {
      console.warn(`PlaybackNotification.${content ? 'show' : 'hide'}() failed.`, error);
    }
  });

  function updateNotification(snapshot: SessionSnapshot, texts: SessionTexts): void {
    const { config, state, playedSeconds } = snapshot;
    const durationSec = getPlannedSec(config);
    const remainingText = texts.formatRemainingTime(durationSec - playedSeconds);
    const isUnchanged = state === lastState && remainingText === content?.remainingText;
    lastState = state;
    // A stopped session's notification is hidden as soon as its fade ends.
    if (isUnchanged || state === 'stopped') return;

    content = {
      title: texts.displayName,
      remainingText,
      elapsedSec: playedSeconds,
      durationSec,
      isPlaying: state !== 'paused',
      labels: texts.notificationLabels,
    };
    removeActionListener ??= notification.addActionListener(onAction);
    void sendContent();
  }

  function hideNotification(): void {
    content = null;
    removeActionListener?.();
    removeActionListener = null;
    void sendContent();
  }

  return { updateNotification, hideNotification };
}
