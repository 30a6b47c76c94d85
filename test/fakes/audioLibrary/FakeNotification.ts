import { Platform } from 'react-native';

const isIos = Platform.OS === 'ios';

const INITIAL_CONTROLS = isIos
  ? ['play', 'pause', 'nextTrack', 'previousTrack', 'skipForward', 'skipBackward', 'seekTo']
  : [];

export interface NotificationOptions extends Record<string, unknown> {
  control?: string;
  enabled?: boolean;
}

/** PlaybackNotification.kt and PlaybackNotification.mm. */
export class FakeNotification {
  /** Null while hidden. */
  info: Record<string, unknown> | null = null;
  /** Android creates the channel when the notification appears. */
  channelName: unknown = null;
  controls = new Set(INITIAL_CONTROLS);
  private wasCreated = false;

  show({ control, enabled, ...info }: NotificationOptions) {
    if (!this.info) this.channelName = info.channelName ?? 'Media Playback';
    this.info = { ...this.info, ...info };
    this.wasCreated = true;
    if (control && enabled) this.controls.add(control);
    if (control && !enabled) this.controls.delete(control);
    return { success: true };
  }

  hide() {
    if (isIos && !this.wasCreated) return { success: false, error: 'Failed to hide notification' };
    if (!isIos) this.controls.clear();
    this.info = null;
    return { success: true };
  }
}
