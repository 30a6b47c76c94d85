import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { FadeIn, FadeOut, LayoutAnimationConfig } from 'react-native-reanimated';

import { durationsMs } from './tokens';

const FADE_IN = FadeIn.duration(durationsMs.crossFade);
const FADE_OUT = FadeOut.duration(durationsMs.crossFade);

interface CrossFadeProps {
  /** The children cross-fade when this changes. */
  contentKey: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function CrossFade({ contentKey, style, children }: CrossFadeProps): ReactElement {
  return (
    <LayoutAnimationConfig skipEntering>
      <Animated.View key={contentKey} entering={FADE_IN} exiting={FADE_OUT} style={style}>
        {children}
      </Animated.View>
    </LayoutAnimationConfig>
  );
}
