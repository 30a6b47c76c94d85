import type { LucideIcon } from 'lucide-react-native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { sizes } from './tokens';
import { useToneColor, type Tone } from './useToneColor';

const FILLED_ICONS: LucideIcon[] = [Play, Pause, Square];

interface IconProps {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
}

export function Icon({
  icon: Glyph,
  size = sizes.icon,
  tone = 'default',
}: IconProps): ReactElement {
  const color = useToneColor(tone);
  const fill = FILLED_ICONS.includes(Glyph) ? color : 'none';
  return (
    <View aria-hidden>
      <Glyph size={size} color={color} fill={fill} strokeWidth={1.6} />
    </View>
  );
}
