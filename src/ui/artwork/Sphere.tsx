import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import type { Palette } from '../palettes';
import { colors } from '../tokens';
import { Glow } from './Glow';
import { SPHERE_RADIUS } from './ringGeometry';
import { useGradientId } from './useGradientId';

/** The lit sphere and its glow. The glow is wider than the rings, so the Svg overhangs its parent. */
export function Sphere({ palette }: { palette: Palette }): ReactElement {
  const [gradientId, gradientPaint] = useGradientId();
  return (
    <View style={styles.overhang}>
      <Svg width="100%" height="100%" viewBox="-115 -115 230 230">
        <Glow radius={115} color={palette.base} />
        <Defs>
          <RadialGradient id={gradientId} cx="50%" cy="44%" fx="50%" fy="44%" r="56%">
            <Stop offset={0} stopColor={colors.sphereCore} />
            <Stop offset={0.55} stopColor={palette.shadow} />
            <Stop offset={0.88} stopColor={palette.base} />
            <Stop offset={1} stopColor={palette.highlight} />
          </RadialGradient>
        </Defs>
        <Circle
          r={SPHERE_RADIUS}
          fill={gradientPaint}
          stroke={palette.highlight}
          strokeWidth={0.5}
          strokeOpacity={0.8}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overhang: { position: 'absolute', top: '-7.5%', left: '-7.5%', width: '115%', height: '115%' },
});
