import { Resvg } from '@resvg/resvg-js';
import { drawBackground, drawNoteVisual, drawSilhouette } from './iconLayers';

/** Android shows 72 dp of a 108 dp layer, and no mask cuts its central 66 dp circle. */
const ADAPTIVE_HALF_WIDTH = 176;

function renderPng(markup: string, sizePx: number, halfWidth: number): Buffer {
  const viewBox = [-halfWidth, -halfWidth, 2 * halfWidth, 2 * halfWidth].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${viewBox}">${markup}</svg>`;
  return new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng();
}

/** Returns each PNG by its file name in assets/. */
export function renderIcons(): Record<string, Buffer> {
  return {
    'icon.png': renderPng(drawBackground() + drawNoteVisual(), 1024, 114),
    'adaptive-icon-background.png': renderPng(drawBackground(), 432, ADAPTIVE_HALF_WIDTH),
    'adaptive-icon-foreground.png': renderPng(drawNoteVisual(), 432, ADAPTIVE_HALF_WIDTH),
    'adaptive-icon-monochrome.png': renderPng(drawSilhouette(3, 5), 432, 216),
    'notification-icon.png': renderPng(drawSilhouette(2, 11), 96, 110),
    'splash-icon.png': renderPng(drawNoteVisual(), 768, 100),
  };
}
