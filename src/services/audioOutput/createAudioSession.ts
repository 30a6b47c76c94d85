import pLimit from 'p-limit';
import { AudioManager } from 'react-native-audio-api';
import type { AudioFocusType, SessionOptions } from 'react-native-audio-api';

export type AudioUsage = 'playback' | 'recording';

export interface AudioSessionLease {
  /** Takes the audio back after an interruption. Rejects if the system refuses. */
  reactivate(): Promise<void>;
  /** Call it after the context or recorder has stopped. Never rejects. */
  release(): Promise<void>;
}

/** The process has one iOS audio session and one Android audio focus; all audio shares them. */
export interface AudioSession {
  /** Rejects if the system refuses, as it does during a call. */
  acquireLease(usage: AudioUsage, onInterruption: () => void): Promise<AudioSessionLease>;
}

interface LeaseHolder {
  usage: AudioUsage;
  onInterruption: () => void;
}

const IOS_OPTIONS: Record<AudioUsage, SessionOptions> = {
  playback: { iosCategory: 'playback', iosMode: 'default' },
  // `measurement` turns off the gain control and filters that would alter the harmonics.
  // Bluetooth HFP stays off, because it would switch a headset to narrow-band mono.
  recording: {
    iosCategory: 'playAndRecord',
    iosMode: 'measurement',
    iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP'],
  },
};

/** Exclusive focus silences notification sounds, and lets other apps resume afterwards. */
const ANDROID_FOCUS_TYPES: Record<AudioUsage, AudioFocusType> = {
  playback: 'gain',
  recording: 'gainTransientExclusive',
};

export function createAudioSession(): AudioSession {
  const holders = new Set<LeaseHolder>();
  // iOS runs activation on a concurrent queue, where a deactivation could overtake an activation.
  const runSerially = pLimit(1);

  function getActiveUsage(): AudioUsage {
    return [...holders].some(({ usage }) => usage === 'recording') ? 'recording' : 'playback';
  }

  async function activateSession(): Promise<void> {
    const usage = getActiveUsage();
    AudioManager.setAudioSessionOptions(IOS_OPTIONS[usage]);
    // On Android this call is the focus request, and the next one reports its result.
    AudioManager.observeAudioInterruptions(ANDROID_FOCUS_TYPES[usage]);
    await AudioManager.setAudioSessionActivity(true);
  }

  async function deactivateSession(): Promise<void> {
    AudioManager.observeAudioInterruptions(false);
    try {
      await AudioManager.setAudioSessionActivity(false);
    } catch (error) {
      console.warn('Audio session deactivation failed', error);
    }
  }

  async function addHolder(holder: LeaseHolder): Promise<AudioSessionLease> {
    if (holder.usage === 'recording') {
      // The microphone would pick up a bell or preview that is still sounding.
      holders.forEach(({ onInterruption }) => onInterruption());
    }
    holders.add(holder);
    const subscription = AudioManager.addSystemEventListener('interruption', ({ type }) => {
      if (type === 'began') holder.onInterruption();
    });

    async function removeHolder(): Promise<void> {
      if (!holders.delete(holder)) return;
      subscription.remove();
      if (holders.size === 0) await deactivateSession();
      AudioManager.setAudioSessionOptions(IOS_OPTIONS[getActiveUsage()]);
    }

    try {
      await activateSession();
    } catch (error) {
      await removeHolder();
      throw error;
    }
    return {
      reactivate: () => runSerially(activateSession),
      release: () => runSerially(removeHolder),
    };
  }

  return {
    acquireLease: (usage, onInterruption) => runSerially(addHolder, { usage, onInterruption }),
  };
}
