import { memo, type ReactElement } from 'react';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import type { SequenceKey } from '../../domain/sequences';
import { SEQUENCE_PALETTES } from '../palettes';
import { Glow } from './Glow';
import { MOTIF_FACTORIES, MOTIF_HEIGHT, MOTIF_WIDTH } from './sequenceMotifs';
import { useGradientId } from './useGradientId';

const CENTER_X = MOTIF_WIDTH / 2;
const CENTER_Y = MOTIF_HEIGHT / 2;

/** A cover's glow reaches below its motif, and Android clips whatever leaves the view box. */
const COVER_GLOW_RADIUS = 90;
const COVER_HEIGHT = CENTER_Y + COVER_GLOW_RADIUS;
export const COVER_ASPECT_RATIO = MOTIF_WIDTH / COVER_HEIGHT;

interface ArtworkProps {
  sequenceKey: SequenceKey;
}

function Motif({ sequenceKey, stroke }: ArtworkProps & { stroke: string }): ReactElement {
  const { lines, solid } = MOTIF_FACTORIES[sequenceKey]();
  return (
    <>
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
      {solid && <Path d={solid} fill={SEQUENCE_PALETTES[sequenceKey].highlight} />}
    </>
  );
}

/** A sequence's motif, drawn to the edges of a card. */
export const SequenceCover = memo(function SequenceCover({
  sequenceKey,
}: ArtworkProps): ReactElement {
  const { highlight, base } = SEQUENCE_PALETTES[sequenceKey];
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${MOTIF_WIDTH} ${COVER_HEIGHT}`}>
      <Glow x={CENTER_X} y={CENTER_Y} radius={COVER_GLOW_RADIUS} color={base} />
      <Motif sequenceKey={sequenceKey} stroke={highlight} />
    </Svg>
  );
});

/** A sequence's motif whose lines fade out on every side, as large as its parent allows. */
export const SequenceArtwork = memo(function SequenceArtwork({
  sequenceKey,
}: ArtworkProps): ReactElement {
  const { highlight, base } = SEQUENCE_PALETTES[sequenceKey];
  const [gradientId, gradientPaint] = useGradientId();
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${MOTIF_WIDTH} ${MOTIF_HEIGHT}`}>
      <Glow x={CENTER_X} y={CENTER_Y} radius={CENTER_Y} color={base} />
      <Defs>
        <RadialGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          gradientTransform={`scale(1 ${MOTIF_HEIGHT / MOTIF_WIDTH})`}
          cx={CENTER_X}
          cy={CENTER_X}
          r={CENTER_X}
        >
          <Stop offset={0.65} stopColor={highlight} />
          <Stop offset={0.95} stopColor={highlight} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Motif sequenceKey={sequenceKey} stroke={gradientPaint} />
    </Svg>
  );
});
