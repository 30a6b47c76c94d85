import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useGradientId } from './useGradientId';

interface VerticalGradientProps {
  topColor: string;
  topOpacity?: number;
  bottomColor: string;
  /** Positions the gradient, which is absolute and ignores touches. */
  style: StyleProp<ViewStyle>;
}

export function VerticalGradient({
  topColor,
  topOpacity = 1,
  bottomColor,
  style,
}: VerticalGradientProps): ReactElement {
  const [gradientId, gradientPaint] = useGradientId();
  return (
    <View aria-hidden style={[styles.gradient, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={topColor} stopOpacity={topOpacity} />
            <Stop offset={1} stopColor={bottomColor} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={gradientPaint} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ gradient: { position: 'absolute', pointerEvents: 'none' } });
