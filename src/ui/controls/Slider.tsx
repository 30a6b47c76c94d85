import NativeSlider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { usePalette } from '../PaletteContext';
import { colors, sizes } from '../tokens';
import { getAdjustableProps, type AdjustableProps } from './adjustable';

/** A screen reader crosses any range in about this many swipes. */
const SWIPE_COUNT = 20;

/** On iOS only the thumb can be dragged, so it has to be large enough to grab. */
const THUMB_SIZE = Platform.OS === 'ios' ? 28 : 20;

export interface SliderProps extends AdjustableProps {
  /** Receives the final value of a drag or a screen reader adjustment. */
  onCommit?: (value: number) => void;
}

export function Slider(props: SliderProps): ReactElement {
  const { value, range, onChange, onCommit } = props;
  const { highlight } = usePalette();
  // Echoing values to the native slider during a drag moves its thumb back to stale positions.
  const [dragStartValue, setDragStartValue] = useState<number | null>(null);
  const stepsPerSwipe = Math.ceil((range.max - range.min) / range.step / SWIPE_COUNT);

  function commitValue(finalValue: number): void {
    setDragStartValue(null);
    onChange(finalValue);
    onCommit?.(finalValue);
  }

  return (
    <View {...getAdjustableProps({ ...props, onChange: commitValue }, stepsPerSwipe)}>
      <View aria-hidden>
        <NativeSlider
          aria-hidden
          style={styles.slider}
          value={dragStartValue ?? value}
          minimumValue={range.min}
          maximumValue={range.max}
          step={range.step}
          tapToSeek
          minimumTrackTintColor={highlight}
          maximumTrackTintColor={colors.track}
          thumbTintColor={colors.thumb}
          thumbSize={THUMB_SIZE}
          onSlidingStart={() => setDragStartValue(value)}
          onValueChange={onChange}
          onSlidingComplete={commitValue}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: sizes.touchTarget } });
