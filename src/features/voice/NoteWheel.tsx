import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { NOTE_NAMES, type Note, type NoteName } from '../../domain/notes';
import { useFormatters } from '../../i18n/useFormatters';
import { NoteLabel } from '../../ui/artwork/NoteLabel';
import { NoteArtwork } from '../../ui/artwork/NoteVisual';
import { NOTE_PALETTES } from '../../ui/palettes';
import { Text } from '../../ui/Text';
import { applyOpacity, colors, opacities, sizes } from '../../ui/tokens';
import { findNoteAtPosition, getNotePosition } from './wheelGeometry';

/** The smallest wheel on which twelve touch targets do not overlap. */
const MIN_WHEEL_SIZE = 244;
const MAX_WHEEL_SIZE = 380;

/** Below Android's touch slop, so that a drag from a note wins over scrolling. */
const DRAG_THRESHOLD = 6;

interface NoteButtonProps {
  noteName: NoteName;
  radius: number;
  isSelected: boolean;
  onSelect: (noteName: NoteName) => void;
}

function NoteButton({ noteName, radius, isSelected, onSelect }: NoteButtonProps): ReactElement {
  const label = useFormatters().formatNoteName(noteName);
  const { highlight, base } = NOTE_PALETTES[noteName];
  const [x, y] = getNotePosition(noteName, radius);
  // A drag that starts on this note must not end as a press on it.
  const [hasDragged, setHasDragged] = useState(false);
  const dragGesture = useMemo(() => {
    const [left, top] = [x - sizes.touchTarget / 2, y - sizes.touchTarget / 2];
    return Gesture.Pan()
      .withTestId(`drag-${noteName}`)
      .runOnJS(true)
      .minDistance(DRAG_THRESHOLD)
      .onBegin(() => setHasDragged(false))
      .onStart(() => setHasDragged(true))
      .onUpdate((event) => onSelect(findNoteAtPosition([left + event.x, top + event.y])));
  }, [noteName, onSelect, x, y]);

  return (
    <GestureDetector gesture={dragGesture}>
      <Pressable
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        onPress={() => (hasDragged ? setHasDragged(false) : onSelect(noteName))}
        style={({ pressed }) => [
          styles.note,
          { left: radius + x, top: radius + y, borderColor: applyOpacity(base, 0.33) },
          isSelected && { backgroundColor: highlight },
          pressed && styles.pressed,
        ]}
      >
        <Text variant="barTitle" style={{ color: isSelected ? colors.textOnAccent : highlight }}>
          {label}
        </Text>
      </Pressable>
    </GestureDetector>
  );
}

interface NoteWheelProps {
  note: Note;
  onSelect: (noteName: NoteName) => void;
}

/** Twelve radio buttons on a circle. Dragging from any of them selects the note under the finger. */
export function NoteWheel({ note, onSelect }: NoteWheelProps): ReactElement {
  const { t } = useTranslation();
  const [size, setSize] = useState(MIN_WHEEL_SIZE);
  const visualSize = size - 2.3 * sizes.touchTarget;
  return (
    <View
      style={styles.slot}
      onLayout={({ nativeEvent: { layout } }) => setSize(Math.min(layout.width, layout.height))}
    >
      <View
        role="radiogroup"
        aria-label={t('voice.pick.note')}
        style={[styles.wheel, { width: size, height: size }]}
      >
        <View aria-hidden style={[styles.visual, { width: visualSize, height: visualSize }]}>
          <NoteArtwork />
          <NoteLabel note={note} visualSize={visualSize} />
        </View>
        {NOTE_NAMES.map((noteName) => (
          <NoteButton
            key={noteName}
            noteName={noteName}
            radius={(size - sizes.touchTarget) / 2}
            isSelected={noteName === note.noteName}
            onSelect={onSelect}
          />
        ))}
      </View>
    </View>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  slot: { ...centered, flexGrow: 1, minHeight: MIN_WHEEL_SIZE, maxHeight: MAX_WHEEL_SIZE },
  wheel: { ...centered, position: 'absolute' },
  visual: { ...centered, pointerEvents: 'none' },
  note: {
    ...centered,
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
  pressed: { opacity: opacities.pressed },
});
