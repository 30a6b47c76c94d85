import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createRange } from '../../../domain/math';
import { NOTE_VIEW_BOX } from '../../../ui/artwork/ringGeometry';
import { getPolarPoint, tracePath } from '../../../ui/artwork/svgPath';
import { usePalette } from '../../../ui/PaletteContext';
import { colors } from '../../../ui/tokens';
import { HUM_SEC } from './createHumListener';

export const TICKS_PER_SECOND = 8;

const TICK_COUNT = HUM_SEC * TICKS_PER_SECOND;

const TICK_PATHS = createRange(TICK_COUNT).map((index) => {
  const length = index % TICKS_PER_SECOND === 0 ? 7 : 4;
  const angle = (2 * Math.PI * index) / TICK_COUNT;
  return tracePath(1, (progress) => getPolarPoint(99 - progress * length, angle));
});

/** A dial with a long tick for each second of the hum. */
export const CountdownRing = memo(function CountdownRing({
  litTickCount,
}: {
  litTickCount: number;
}): ReactElement {
  const { highlight } = usePalette();
  return (
    <Svg style={StyleSheet.absoluteFill} width="100%" height="100%" viewBox={NOTE_VIEW_BOX}>
      <Path d={TICK_PATHS.join('')} stroke={colors.track} strokeLinecap="round" />
      <Path
        d={TICK_PATHS.slice(0, litTickCount).join('')}
        stroke={highlight}
        strokeLinecap="round"
      />
    </Svg>
  );
});
