import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

const MIN_HEIGHT = 96;

interface FittedArtworkProps {
  /** Side of the square that the children are drawn in, and the largest size shown. */
  size: number;
  /** Takes no more height than `size`. Otherwise it takes all free height and centres in it. */
  hasTightFit?: boolean;
  children: ReactNode;
}

/** Scales artwork down to the height that the screen's other content leaves, without redrawing it. */
export function FittedArtwork({
  size,
  hasTightFit = false,
  children,
}: FittedArtworkProps): ReactElement {
  const [scale, setScale] = useState<number | null>(null);

  function fitToLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setScale(Math.min(size, layout.width, layout.height) / size);
  }

  const fitStyle = scale === null ? styles.unmeasured : { transform: [{ scale }] };
  return (
    <View
      aria-hidden
      onLayout={fitToLayout}
      style={[styles.slot, hasTightFit && { maxHeight: size }]}
    >
      <View style={[styles.artwork, { width: size, height: size }, fitStyle]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: {
    flexGrow: 1,
    minHeight: MIN_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  artwork: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  unmeasured: { opacity: 0 },
});
