import { NOTE_PALETTES } from './palettes';
import { applyOpacity, colors, opacities } from './tokens';

const MIN_CONTRAST = 4.5;

function parseColor(color: string) {
  const [red = 0, green = 0, blue = 0, alpha = 1] = (color.match(/\w\w/g) ?? []).map(
    (pair) => parseInt(pair, 16) / 255,
  );
  return { channels: [red, green, blue], alpha };
}

/** Returns the WCAG relative luminance of `layers` painted in order. */
function getLuminance(layers: string[]) {
  const channels = layers
    .map(parseColor)
    .reduce(
      (below, { channels, alpha }) =>
        below.map((value, index) => value + alpha * ((channels[index] ?? 0) - value)),
      [0, 0, 0],
    );
  const [red = 0, green = 0, blue = 0] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground: string, backgroundLayers: string[]) {
  const luminances = [getLuminance([foreground]), getLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(NOTE_PALETTES))(
  'palette %s',
  (_noteName, { highlight, base, shadow }) => {
    const brightestBackdrop = [colors.background, applyOpacity(shadow, opacities.backdrop)];
    const card = [...brightestBackdrop, colors.surface];
    const selectedOption = [...card, applyOpacity(base, opacities.selection)];

    test.each([
      ['text on a card', colors.text, card],
      ['muted text on a card', colors.textMuted, card],
      ['accent text on a card', highlight, card],
      ['destructive text on a card', colors.destructive, card],
      ['text on a selected option', colors.text, selectedOption],
      ['text on a filled button', colors.textOnAccent, [highlight]],
      ['text on the sphere or a cover', colors.text, [shadow]],
      ['a selected tab', highlight, [colors.tabBar]],
    ])('%s has enough contrast', (_description, foreground, backgroundLayers) => {
      expect(getContrast(foreground, backgroundLayers)).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });
  },
);

test.each([
  ['muted text on a sheet', colors.textMuted, [colors.raised, colors.surface]],
  ['text on a destructive button', colors.textOnAccent, [colors.destructive]],
  ['the label of a disabled button', colors.textDisabled, [colors.background, colors.surface]],
])('%s has enough contrast', (_description, foreground, backgroundLayers) => {
  expect(getContrast(foreground, backgroundLayers)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});
