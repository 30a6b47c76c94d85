import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

/** Returns the style that the UI thread has applied to the Player's visual. */
export function getBreathingVisualStyle() {
  const visual = screen.getByTestId('breathing-visual', { includeHiddenElements: true });
  return getAnimatedStyle(visual) as { opacity?: number; transform?: [{ scale: number }] };
}
