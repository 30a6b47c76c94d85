import { createEmitter } from '../../src/playback/createEmitter';
import type {
  NotificationAction,
  NotificationContent,
  PlaybackNotification,
} from '../../src/services/playbackNotification/PlaybackNotification';

export interface FakePlaybackNotification extends PlaybackNotification {
  /** The argument of every `show` call, in order. */
  readonly shownContents: NotificationContent[];
  /** Null while hidden, which on Android means that no foreground service runs. */
  getContent(): NotificationContent | null;
  /** Presses a button. Throws while the notification is hidden. */
  emitAction(action: NotificationAction): void;
  getListenerCount(): number;
}

export function createFakePlaybackNotification(): FakePlaybackNotification {
  const actionEmitter = createEmitter<NotificationAction>();
  const shownContents: NotificationContent[] = [];
  let visibleContent: NotificationContent | null = null;

  return {
    shownContents,
    show(content) {
      shownContents.push(content);
      visibleContent = content;
      return Promise.resolve();
    },
    hide() {
      visibleContent = null;
      return Promise.resolve();
    },
    addActionListener: actionEmitter.addListener,
    getContent: () => visibleContent,
    emitAction(action) {
      if (!visibleContent) throw new Error(`Action "${action}" needs a visible notification`);
      actionEmitter.emitValue(action);
    },
    getListenerCount: actionEmitter.getListenerCount,
  };
}
