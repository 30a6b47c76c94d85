import { memo, type ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { SequenceKey } from '../../domain/sequences';
import { SEQUENCE_PALETTES } from '../palettes';
import { Glow } from './Glow';
import { MOTIF_FACTORIES, MOTIF_HEIGHT, MOTIF_WIDTH } from './sequenceMotifs';
import { useGradientId } from './useGradientId';

interface SequenceArtworkProps {
  sequenceKey: SequenceKey;
  /** Fades the lines out at both sides, for artwork that no card's edge cuts off. */
  hasSoftEdges?: boolean;
}

/** A sequence's motif over its glow, as large as its parent allows. */
export const SequenceArtwork = memo(function SequenceArtwork({
  sequenceKey,
  hasSoftEdges = false,
}: SequenceArtworkProps): ReactElement {
  const { highlight, base } = SEQUENCE_PALETTES[sequenceKey];
  const { lines, solid } = MOTIF_FACTORIES[sequenceKey]();
  const [gradientId, gradientPaint] = useGradientId();
  const stroke = hasSoftEdges ? gradientPaint : highlight;
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${MOTIF_WIDTH} ${MOTIF_HEIGHT}`}>
      <Glow x={MOTIF_WIDTH / 2} y={MOTIF_HEIGHT / 2} radius={MOTIF_HEIGHT / 2} color={base} />
      <Defs>
        <LinearGradient id={gradientId} gradientUnits="userSpaceOnUse" x1={0} x2={MOTIF_WIDTH}>
          <Stop offset={0} stopColor={highlight} stopOpacity={0} />
          <Stop offset={0.2} stopColor={highlight} />
          <Stop offset={0.8} stopColor={highlight} />
          <Stop offset={1} stopColor={highlight} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {lines.map(({ path, opacity }, index) => (
        <Path
          key={index}
          d={path}
          fill="none"
          stroke={stroke}
          strokeWidth={0.7}
          strokeOpacity={opacity}
        />
      ))}
      {solid && <Path d={solid} fill={highlight} />}
    </Svg>
  );
});
