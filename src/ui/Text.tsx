import { use, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { FontScaleContext } from './FontScaleContext';
import { getTextStyle, type TextVariant } from './typography';
import { useToneColor, type Tone } from './useToneColor';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
}

/** Applies the system font scale itself, so that each variant's limit also bounds its line height. */
export function Text({
  variant = 'body',
  tone = 'default',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const typeStyle = getTextStyle(variant, use(FontScaleContext));
  const color = useToneColor(tone);
  return (
    <NativeText
      {...props}
      allowFontScaling={false}
      style={[typeStyle, { color, textAlign: align }, style]}
    />
  );
}
