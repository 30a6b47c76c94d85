import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { Palette } from '../palettes';
import { createRings, NOTE_VIEW_BOX, type Ring } from './ringGeometry';
import { useGradientId } from './useGradientId';

const REVOLUTION_MS = 240_000;
const SWAYS_PER_REVOLUTION = 8;
const SWAY_DEGREES = 1.5;

const ringsByLobeCount = new Map<number, Ring[]>();

function getRings(lobeCount: number): Ring[] {
  const rings = ringsByLobeCount.get(lobeCount) ?? createRings(lobeCount);
  ringsByLobeCount.set(lobeCount, rings);
  return rings;
}

interface RingLayerProps {
  palette: Palette;
  /** 0 draws the even rings, 1 the odd ones. The two layers sway in opposite directions. */
  layerIndex: 0 | 1;
  revolutions: SharedValue<number>;
}

function RingLayer({ palette, layerIndex, revolutions }: RingLayerProps): ReactElement {
  const [gradientId, gradientPaint] = useGradientId();
  const rings = getRings(palette.lobeCount).filter((_, index) => index % 2 === layerIndex);
  const rotationStyle = useAnimatedStyle(() => {
    const sway = Math.sin(Math.PI * (2 * SWAYS_PER_REVOLUTION * revolutions.get() + layerIndex));
    return { transform: [{ rotate: `${360 * revolutions.get() + SWAY_DEGREES * sway}deg` }] };
  });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
      <Svg width="100%" height="100%" viewBox={NOTE_VIEW_BOX}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset={0} stopColor={palette.highlight} />
            <Stop offset={1} stopColor={palette.base} />
          </LinearGradient>
        </Defs>
        {rings.map(({ path, opacity }) => (
          <Path
            key={opacity}
            d={path}
            fill="none"
            stroke={gradientPaint}
            strokeWidth={0.42}
            strokeOpacity={opacity}
          />
        ))}
      </Svg>
    </Animated.View>
  );
}

/** Two static layers of rings that turn slowly while their screen is focused. */
export function Rings({ palette, isStill }: { palette: Palette; isStill: boolean }): ReactElement {
  const revolutions = useSharedValue(0);
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const isTurning = isFocused && !isMotionReduced && !isStill;

  useEffect(() => {
    if (!isTurning) return;
    const timing = { duration: REVOLUTION_MS, easing: Easing.linear };
    revolutions.set(withRepeat(withTiming(revolutions.get() + 1, timing), -1));
    return () => cancelAnimation(revolutions);
  }, [isTurning, revolutions]);

  return (
    <>
      <RingLayer palette={palette} layerIndex={0} revolutions={revolutions} />
      <RingLayer palette={palette} layerIndex={1} revolutions={revolutions} />
    </>
  );
}
