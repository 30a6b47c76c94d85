import type { TextStyle } from 'react-native';

import type { FontFamily } from './fonts';

interface TypeStyle extends TextStyle {
  fontFamily: FontFamily;
  fontSize: number;
  lineHeight: number;
  /** Upper bound on the system font scale. Large styles grow less, so that words fit 320 dp. */
  maxScale: number;
}

const TYPE_STYLES = {
  title: {
    fontFamily: 'Fraunces_300Light',
    fontSize: 34,
    lineHeight: 42,
    letterSpacing: -0.4,
    maxScale: 1.25,
  },
  compactTitle: {
    fontFamily: 'Fraunces_300Light',
    fontSize: 29,
    lineHeight: 38,
    letterSpacing: -0.4,
    maxScale: 1.4,
  },
  figure: { fontFamily: 'Fraunces_300Light', fontSize: 26, lineHeight: 32, maxScale: 1.5 },
  headline: { fontFamily: 'Fraunces_400Regular', fontSize: 24, lineHeight: 30, maxScale: 1.5 },
  cardTitle: { fontFamily: 'Fraunces_400Regular', fontSize: 17, lineHeight: 22, maxScale: 2 },
  button: { fontFamily: 'Figtree_600SemiBold', fontSize: 17, lineHeight: 22, maxScale: 1.75 },
  body: { fontFamily: 'Figtree_400Regular', fontSize: 16, lineHeight: 22, maxScale: 2 },
  bodyMedium: { fontFamily: 'Figtree_500Medium', fontSize: 16, lineHeight: 22, maxScale: 2 },
  barTitle: { fontFamily: 'Figtree_500Medium', fontSize: 16, lineHeight: 22, maxScale: 1.5 },
  option: { fontFamily: 'Figtree_500Medium', fontSize: 15, lineHeight: 20, maxScale: 2 },
  timer: {
    fontFamily: 'Figtree_400Regular',
    fontSize: 18,
    lineHeight: 24,
    fontVariant: ['tabular-nums'],
    maxScale: 2,
  },
  caption: { fontFamily: 'Figtree_400Regular', fontSize: 13, lineHeight: 18, maxScale: 2 },
  captionMedium: { fontFamily: 'Figtree_500Medium', fontSize: 13, lineHeight: 18, maxScale: 2 },
  label: {
    fontFamily: 'Figtree_600SemiBold',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.3,
    textTransform: 'uppercase',
    maxScale: 2,
  },
  tab: { fontFamily: 'Figtree_500Medium', fontSize: 11, lineHeight: 14, maxScale: 1.25 },
} satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof TYPE_STYLES;

/** Returns the style of `variant` with its size and line height scaled by `fontScale`. */
export function getTextStyle(variant: TextVariant, fontScale: number): TextStyle {
  const { maxScale, fontSize, lineHeight, ...style }: TypeStyle = TYPE_STYLES[variant];
  const scale = Math.min(fontScale, maxScale);
  return { ...style, fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}
