import { createRings, SPHERE_RADIUS } from '../../src/ui/artwork/ringGeometry';
import { NOTE_PALETTES } from '../../src/ui/palettes';
import { colors } from '../../src/ui/tokens';

// Each layer is SVG markup in the coordinates of the note visual, whose radius is 100.

/** A's palette colours the app before a note exists; the light passes through A♯ and B to D. */
const { A: violet, 'A#': purple, B: rose, D: amber } = NOTE_PALETTES;

/** The app's 22 hairline rings blur together at launcher size, so icons have fewer, wider ones. */
const ICON_RING_COUNT = 7;

/** With A's six lobes, the silhouette resembles a hexagon. */
const LOBE_COUNT = 7;

export function drawBackground(): string {
  return `
    <radialGradient id="background" gradientUnits="userSpaceOnUse" cx="0" cy="20" r="175">
      <stop offset="0" stop-color="${rose.shadow}"/>
      <stop offset="0.4" stop-color="${violet.shadow}" stop-opacity="0.8"/>
      <stop offset="1" stop-color="${violet.shadow}" stop-opacity="0"/>
    </radialGradient>
    <circle r="300" fill="${colors.background}"/>
    <circle r="300" fill="url(#background)"/>`;
}

function drawGlow(): string {
  return `
    <radialGradient id="glow">
      <stop offset="0.45" stop-color="${violet.shadow}" stop-opacity="0.8"/>
      <stop offset="1" stop-color="${violet.shadow}" stop-opacity="0"/>
    </radialGradient>
    <circle r="100" fill="url(#glow)"/>`;
}

function drawRings(): string {
  // The innermost ring would merge with the sphere's rim.
  const paths = createRings(LOBE_COUNT, ICON_RING_COUNT)
    .slice(1)
    .map(({ path, opacity }) => `<path d="${path}" opacity="${Math.min(1, opacity + 0.25)}"/>`);
  return `
    <linearGradient id="rings" x1="0.35" y1="0" x2="0.65" y2="1">
      <stop offset="0" stop-color="${violet.base}"/>
      <stop offset="0.5" stop-color="${rose.highlight}"/>
      <stop offset="1" stop-color="${amber.base}"/>
    </linearGradient>
    <g fill="${rose.base}" fill-opacity="0.075" stroke="url(#rings)" stroke-width="1.7">${paths.join('')}</g>`;
}

function drawSphere(): string {
  return `
    <radialGradient id="sphere" cx="0.5" cy="0" r="1">
      <stop offset="0.14" stop-color="${purple.shadow}"/>
      <stop offset="0.7" stop-color="${rose.base}"/>
      <stop offset="0.88" stop-color="${amber.base}"/>
      <stop offset="1" stop-color="${amber.highlight}"/>
    </radialGradient>
    <radialGradient id="rim">
      <stop offset="0.78" stop-color="${rose.base}" stop-opacity="0"/>
      <stop offset="0.94" stop-color="${rose.base}" stop-opacity="0.25"/>
      <stop offset="1" stop-color="${rose.highlight}" stop-opacity="0.85"/>
    </radialGradient>
    <circle r="${SPHERE_RADIUS}" fill="url(#sphere)"/>
    <circle r="${SPHERE_RADIUS}" fill="url(#rim)"/>`;
}

export function drawNoteVisual(): string {
  return drawGlow() + drawRings() + drawSphere();
}

/** Android keeps only the alpha channel of a themed icon or a notification icon. */
export function drawSilhouette(ringCount: number, strokeWidth: number): string {
  const paths = createRings(LOBE_COUNT, ringCount + 1)
    .slice(1)
    .map(({ path }) => `<path d="${path}"/>`);
  return `
    <circle r="${SPHERE_RADIUS - strokeWidth / 2}" fill="white"/>
    <g fill="none" stroke="white" stroke-width="${strokeWidth}" stroke-linejoin="round">${paths.join('')}</g>`;
}
