import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useGradientId } from '../../../ui/artwork/useGradientId';
import { usePalette } from '../../../ui/PaletteContext';

const BAR_PITCH = 6.5;
const BAR_WIDTH = 3;
const HEIGHT = 44;

/** One bar for each of `levels`, from 0 to 1. Older bars are fainter. */
export function LevelMeter({ levels }: { levels: readonly number[] }): ReactElement {
  const { highlight } = usePalette();
  const [gradientId, gradientPaint] = useGradientId();
  const width = levels.length * BAR_PITCH;
  const bars = levels.map((level, index) => {
    const length = 1 + Math.round(level * (HEIGHT - BAR_WIDTH - 1));
    return `M${(index + 0.5) * BAR_PITCH} ${(HEIGHT - length) / 2}v${length}`;
  });
  return (
    <View aria-hidden style={styles.meter}>
      <Svg width={width} height={HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} gradientUnits="userSpaceOnUse" x1={0} x2={width}>
            <Stop offset={0} stopColor={highlight} stopOpacity={0.2} />
            <Stop offset={1} stopColor={highlight} />
          </LinearGradient>
        </Defs>
        <Path
          d={bars.join('')}
          stroke={gradientPaint}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ meter: { alignSelf: 'center' } });
