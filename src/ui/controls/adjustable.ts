import { Platform, type AccessibilityProps } from 'react-native';

import { clampNumber } from '../../domain/math';

export interface ValueRange {
  min: number;
  max: number;
  step: number;
}

export interface AdjustableProps {
  /** Spoken by a screen reader. */
  label: string;
  value: number;
  /** The value as it is spoken, with its unit. Defaults to the number. */
  valueText?: string;
  range: ValueRange;
  onChange: (value: number) => void;
}

/** Android needs these declared. iOS does not, and would read their English names aloud. */
const ADJUST_ACTIONS =
  Platform.OS === 'android' ? [{ name: 'increment' }, { name: 'decrement' }] : undefined;

/** Returns `value` moved by `stepCount` steps and limited to `range`. */
export function stepValue(value: number, stepCount: number, range: ValueRange): number {
  return clampNumber(value + stepCount * range.step, range.min, range.max);
}

/** Returns the props that let a screen reader read a value and change it by swiping. */
export function getAdjustableProps(
  { label, value, valueText, range, onChange }: AdjustableProps,
  stepsPerSwipe = 1,
): AccessibilityProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    // The native props hold integers; `aria-valuetext` is what is spoken.
    'aria-valuemin': Math.floor(range.min),
    'aria-valuemax': Math.ceil(range.max),
    'aria-valuenow': Math.round(value),
    'aria-valuetext': valueText ?? String(value),
    accessibilityActions: ADJUST_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => {
      const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
      onChange(stepValue(value, direction * stepsPerSwipe, range));
    },
  };
}
