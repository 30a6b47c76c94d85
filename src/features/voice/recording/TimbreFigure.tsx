import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../../ui/PaletteContext';

const BAR_WIDTH = 4;
const HEIGHT = 32;

/** One bar for each harmonic, fundamental first. The square root keeps faint harmonics visible. */
export function TimbreFigure({ amplitudes }: { amplitudes: readonly number[] }): ReactElement {
  const { highlight } = usePalette();
  return (
    <View aria-hidden style={styles.figure}>
      {amplitudes.map((amplitude, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: Math.max(BAR_WIDTH, HEIGHT * Math.sqrt(amplitude)),
              backgroundColor: highlight,
              opacity: 1 - index * 0.055,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { height: HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 },
});
