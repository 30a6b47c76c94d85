import { createRange } from '../../domain/math';
import type { SequenceKey } from '../../domain/sequences';
import { getPolarPoint, tracePath } from './svgPath';

export const MOTIF_WIDTH = 170;
export const MOTIF_HEIGHT = 130;

const CENTER_X = MOTIF_WIDTH / 2;

export interface Motif {
  lines: { path: string; opacity: number }[];
  /** Path of the one filled shape, if the motif has one. */
  solid?: string;
}

function traceEllipse(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0`;
}

/** Traces `getY` across the whole width, for a horizontal position from 0 to 1. */
function traceContour(getY: (position: number) => number): string {
  return tracePath(64, (position) => [position * MOTIF_WIDTH, getY(position)]);
}

function getBellHeight(position: number, center: number, width: number): number {
  return Math.exp(-(((position - center) / width) ** 2));
}

function traceHeart(scale: number): string {
  return tracePath(96, (progress) => {
    const angle = 2 * Math.PI * progress;
    const height =
      13 * Math.cos(angle) -
      5 * Math.cos(2 * angle) -
      2 * Math.cos(3 * angle) -
      Math.cos(4 * angle);
    return [CENTER_X + 16 * scale * Math.sin(angle) ** 3, 60 - scale * height];
  });
}

function traceRay(index: number): string {
  const tipRadius = index % 4 === 0 ? 60 : index % 2 === 0 ? 48 : 38;
  return tracePath(1, (progress) => {
    const [x, y] = getPolarPoint(23 + progress * (tipRadius - 23), (index * Math.PI) / 36);
    return [CENTER_X + x, 66 + y];
  });
}

/** Returns `count` lines whose opacity runs evenly from `firstOpacity` to `lastOpacity`. */
function createLines(
  count: number,
  [firstOpacity, lastOpacity]: [number, number],
  traceLine: (index: number) => string,
): Motif['lines'] {
  return createRange(count).map((index) => ({
    path: traceLine(index),
    opacity: firstOpacity + ((lastOpacity - firstOpacity) * index) / (count - 1),
  }));
}

/** Each motif is computed on demand, so that none of them delays the launch. */
export const MOTIF_FACTORIES: Record<SequenceKey, () => Motif> = {
  sleep: () => ({
    lines: createLines(11, [0.6, 0.1], (index) =>
      traceContour((x) => 86 + 3.9 * index + 4 * Math.sin(7 * x + 0.45 * index)),
    ),
    solid: 'M92 26a24 24 0 1 0 15 35a20 20 0 0 1-15-35z',
  }),
  focus: () => ({
    lines: createLines(13, [0.9, 0.14], (index) => traceEllipse(CENTER_X, 66, 6 * 1.215 ** index)),
    solid: traceEllipse(CENTER_X, 66, 3.5),
  }),
  deepMeditation: () => ({
    lines: createLines(15, [0.3, 0.93], (index) =>
      traceEllipse(CENTER_X, 42 + 4.6 * index, 66 * 0.86 ** index, 20 * 0.86 ** index),
    ),
  }),
  grounding: () => ({
    lines: createLines(16, [0.8, 0.12], (index) =>
      traceContour(
        (x) =>
          84 +
          3 * index -
          (50 - 3 * index) * getBellHeight(x, 0.38, 0.17) -
          (22 - 1.3 * index) * getBellHeight(x, 0.76, 0.13),
      ),
    ),
    solid: traceEllipse(122, 36, 10),
  }),
  thirdEye: () => ({
    lines: [
      ...createLines(
        10,
        [0.8, 0.12],
        (index) => `M18 64Q85 ${24 - 8 * index} 152 64Q85 ${104 + 8 * index} 18 64`,
      ),
      { path: traceEllipse(CENTER_X, 64, 15), opacity: 0.9 },
    ],
    solid: traceEllipse(CENTER_X, 64, 7),
  }),
  lightActivation: () => ({
    lines: [{ path: createRange(72).map(traceRay).join(''), opacity: 0.65 }],
    solid: traceEllipse(CENTER_X, 66, 16),
  }),
  flow: () => ({
    lines: createLines(20, [0.3, 0.78], (index) =>
      traceContour(
        (x) =>
          66 +
          22 * Math.sin(5.5 * x + 0.6) +
          3.1 * (index - 9.5) * Math.cos(4.2 * x + 0.03 * index),
      ),
    ),
  }),
  heartHarmony: () => ({
    lines: createLines(12, [0.9, 0.13], (index) => traceHeart(0.6 + 0.25 * index)),
  }),
};
