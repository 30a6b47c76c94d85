import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { CrossFade } from '../CrossFade';
import { usePalette } from '../PaletteContext';
import { opacities } from '../tokens';
import { useGradientId } from './useGradientId';

function BackdropGradient({ color }: { color: string }): ReactElement {
  const [gradientId, gradientPaint] = useGradientId();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
      <Defs>
        <RadialGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          cx={50}
          cy={-16}
          fx={50}
          fy={-16}
          r={116}
        >
          <Stop offset={0.14} stopColor={color} stopOpacity={opacities.backdrop} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={100} height={100} fill={gradientPaint} />
    </Svg>
  );
}

/** The palette's light at the top of a screen. */
export const Backdrop = memo(function Backdrop(): ReactElement {
  const { shadow } = usePalette();
  return (
    <View aria-hidden style={styles.backdrop}>
      <CrossFade contentKey={shadow} style={StyleSheet.absoluteFill}>
        <BackdropGradient color={shadow} />
      </CrossFade>
    </View>
  );
});

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: '50%',
    pointerEvents: 'none',
  },
});
