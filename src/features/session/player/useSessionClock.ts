import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { sessionControllerAtom } from '../../../state/playback';

/** Longer than any breathing phase, so the clock never stops before it is synchronised again. */
const FREE_RUN_SEC = 30;

/**
 * Returns the session time as a value that advances on the UI thread. It is set from the audio
 * clock whenever `phaseStartSec` changes and when the app returns to the foreground.
 */
export function useSessionClock(
  isPlaying: boolean,
  phaseStartSec: number | undefined,
): SharedValue<number> {
  const controller = useAtomValue(sessionControllerAtom);
  const clockSec = useSharedValue(controller.getElapsedSec());

  useEffect(() => {
    if (!isPlaying || phaseStartSec === undefined) return;

    function synchronizeClock(): void {
      const elapsedSec = controller.getElapsedSec();
      clockSec.set(elapsedSec);
      clockSec.set(
        withTiming(elapsedSec + FREE_RUN_SEC, {
          duration: FREE_RUN_SEC * 1000,
          easing: Easing.linear,
          // With Reduce Motion this clock still drives the visual's brightness.
          reduceMotion: ReduceMotion.Never,
        }),
      );
    }

    synchronizeClock();
    const subscription = AppState.addEventListener('change', synchronizeClock);
    return () => {
      subscription.remove();
      cancelAnimation(clockSec);
    };
  }, [clockSec, controller, isPlaying, phaseStartSec]);

  return clockSec;
}
