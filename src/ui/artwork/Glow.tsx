import type { ReactElement } from 'react';
import { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { useGradientId } from './useGradientId';

/** Pairs of offset and opacity that approximate a Gaussian falloff. */
const FALLOFF = [
  [0, 0.5],
  [0.28, 0.38],
  [0.55, 0.16],
  [0.75, 0.04],
  [0.87, 0.008],
  [1, 0],
] as const;

interface GlowProps {
  x?: number;
  y?: number;
  radius: number;
  color: string;
}

/** A soft light inside an Svg. Android clips at the view box, so that must contain the glow. */
export function Glow({ x = 0, y = 0, radius, color }: GlowProps): ReactElement {
  const [gradientId, gradientPaint] = useGradientId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          {FALLOFF.map(([offset, opacity]) => (
            <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
          ))}
        </RadialGradient>
      </Defs>
      <Circle cx={x} cy={y} r={radius} fill={gradientPaint} />
    </>
  );
}
