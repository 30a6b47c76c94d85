import { createRange } from '../../domain/math';

export type Point = readonly [x: number, y: number];

/** Returns an SVG polyline path through `getPoint(progress)` for progress from 0 to 1. */
export function tracePath(segmentCount: number, getPoint: (progress: number) => Point): string {
  const points = createRange(segmentCount + 1).map((index) => {
    const [x, y] = getPoint(index / segmentCount);
    return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
  });
  return `M${points.join('L')}`;
}

/** `angle` is in radians, clockwise from the top. */
export function getPolarPoint(radius: number, angle: number): Point {
  return [radius * Math.sin(angle), -radius * Math.cos(angle)];
}
