import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { usePalette } from '../PaletteContext';
import { colors, durationsMs } from '../tokens';
import { PressableRow } from './PressableRow';
import type { RowProps } from './Row';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<RowProps, 'icon' | 'title' | 'detail'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch's touch target. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { base } = usePalette();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durationsMs.control }) },
    ],
  }));
  return (
    <PressableRow {...rowProps} role="switch" isChecked={value} onPress={() => onChange(!value)}>
      <View style={[styles.track, { backgroundColor: value ? base : colors.inactive }]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, height: 28, padding: 3, borderRadius: 14 },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.thumb },
});
