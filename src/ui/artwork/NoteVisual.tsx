import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CrossFade } from '../CrossFade';
import { usePalette } from '../PaletteContext';
import { FittedArtwork } from './FittedArtwork';
import { Rings } from './Rings';
import { Sphere } from './Sphere';

interface NoteArtworkProps {
  isFaint?: boolean;
  isStill?: boolean;
}

/** The sphere inside its rings, in the current palette. It fills a square parent. */
export const NoteArtwork = memo(function NoteArtwork({
  isFaint = false,
  isStill = false,
}: NoteArtworkProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={[StyleSheet.absoluteFill, isFaint && styles.faint]}>
      <CrossFade contentKey={palette.base} style={StyleSheet.absoluteFill}>
        <Sphere palette={palette} />
        <Rings palette={palette} isStill={isStill} />
      </CrossFade>
    </View>
  );
});

interface NoteVisualProps {
  /** The largest size. The visual shrinks before any other content does. */
  size: number;
  isFaint?: boolean;
  hasTightFit?: boolean;
  /** Drawn inside the sphere, at the scale of `size`. Hidden from screen readers. */
  children?: ReactNode;
}

export function NoteVisual({
  size,
  isFaint,
  hasTightFit,
  children,
}: NoteVisualProps): ReactElement {
  return (
    <FittedArtwork size={size} hasTightFit={hasTightFit}>
      <NoteArtwork isFaint={isFaint} />
      {children}
    </FittedArtwork>
  );
}

const styles = StyleSheet.create({ faint: { opacity: 0.45 } });
