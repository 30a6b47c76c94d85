import { Platform, Vibration } from 'react-native';

import type { Vibrator } from './Vibrator';

type PulsePatterns = Record<1 | 2, number[]>;

const ANDROID_PULSE_MS = 70;
const ANDROID_GAP_MS = 130;
/**
 * Android 13+ treats a pattern of up to 1 s as touch feedback, which many users turn off. A
 * trailing pause makes it longer than that.
 */
const ANDROID_TRAILING_PAUSE_MS = 1000;

/** Alternating pause and vibration durations. */
const ANDROID_PATTERNS_MS: PulsePatterns = {
  1: [0, ANDROID_PULSE_MS, ANDROID_TRAILING_PAUSE_MS],
  2: [0, ANDROID_PULSE_MS, ANDROID_GAP_MS, ANDROID_PULSE_MS, ANDROID_TRAILING_PAUSE_MS],
};

/**
 * The delay before each pulse. An iOS pulse always lasts about 400 ms, so a shorter delay would
 * merge the two. React Native uses a timer for it, and iOS runs timers during background audio.
 */
const IOS_PATTERNS_MS: PulsePatterns = { 1: [0], 2: [0, 600] };

export function createNativeVibrator(): Vibrator {
  const patterns = Platform.OS === 'android' ? ANDROID_PATTERNS_MS : IOS_PATTERNS_MS;
  return { playPulses: (pulseCount) => Vibration.vibrate(patterns[pulseCount]) };
}
