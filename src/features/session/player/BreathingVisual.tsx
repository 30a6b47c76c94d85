import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { getBreathLevel, type BreathPattern } from '../../../domain/breathing';
import { FittedArtwork } from '../../../ui/artwork/FittedArtwork';
import { NoteArtwork } from '../../../ui/artwork/NoteVisual';
import { useSessionClock } from './useSessionClock';

const EXHALED_SCALE = 0.62;
const EXHALED_OPACITY = 0.35;

interface BreathingVisualProps {
  pattern: BreathPattern;
  /** Undefined when the pattern has no breathing guide. */
  phaseStartSec: number | undefined;
  isPlaying: boolean;
  isStill: boolean;
}

/** The note visual grows on inhale and shrinks on exhale. With Reduce Motion it brightens instead. */
export const BreathingVisual = memo(function BreathingVisual({
  pattern,
  phaseStartSec,
  isPlaying,
  isStill,
}: BreathingVisualProps): ReactElement {
  const clockSec = useSessionClock(isPlaying, phaseStartSec);
  const isMotionReduced = useReducedMotion();
  const breathStyle = useAnimatedStyle(() => {
    const level = getBreathLevel(pattern, clockSec.get());
    return isMotionReduced
      ? { opacity: EXHALED_OPACITY + (1 - EXHALED_OPACITY) * level }
      : { transform: [{ scale: EXHALED_SCALE + (1 - EXHALED_SCALE) * level }] };
  });

  return (
    <FittedArtwork size={400}>
      <Animated.View testID="breathing-visual" style={[StyleSheet.absoluteFill, breathStyle]}>
        <NoteArtwork isStill={isStill} />
      </Animated.View>
    </FittedArtwork>
  );
});
