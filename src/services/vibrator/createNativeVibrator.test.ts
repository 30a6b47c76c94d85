import { NativeModules, Platform } from 'react-native';

import { createNativeVibrator } from './createNativeVibrator';

// The preset replaces React Native's pattern scheduling, which is part of the behaviour.
jest.unmock('react-native/Libraries/Vibration/Vibration');

const nativeVibration = {
  vibrate: jest.fn(),
  vibrateByPattern: jest.fn<undefined, [patternMs: number[], repeatIndex: number]>(),
};
NativeModules.Vibration = nativeVibration;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

if (Platform.OS === 'android') {
  describe.each([1, 2] as const)('%i pulses', (pulseCount) => {
    function playPattern() {
      createNativeVibrator().playPulses(pulseCount);
      const [patternMs = [], repeatIndex] = nativeVibration.vibrateByPattern.mock.lastCall ?? [];
      return { patternMs, repeatIndex };
    }

    test('are one native pattern, which needs no JavaScript timer', () => {
      const vibrationsMs = playPattern().patternMs.filter((_, index) => index % 2 === 1);

      expect(vibrationsMs).toHaveLength(pulseCount);
    });

    test('do not repeat', () => {
      expect(playPattern().repeatIndex).toBe(-1);
    });

    test('last too long to count as touch feedback', () => {
      const totalMs = playPattern().patternMs.reduce((sum, durationMs) => sum + durationMs);

      expect(totalMs).toBeGreaterThan(1000);
    });
  });
} else {
  test.each([1, 2] as const)('plays %i system pulses', (pulseCount) => {
    createNativeVibrator().playPulses(pulseCount);
    jest.runAllTimers();

    expect(nativeVibration.vibrate).toHaveBeenCalledTimes(pulseCount);
  });

  test('starts the second pulse only after the first has ended', () => {
    createNativeVibrator().playPulses(2);
    jest.advanceTimersByTime(500);

    expect(nativeVibration.vibrate).toHaveBeenCalledTimes(1);
  });
}
