import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Note } from '../../domain/notes';
import { useFormatters } from '../../i18n/useFormatters';
import { colors } from '../tokens';
import { SphereText } from './SphereText';

/** Neither bundled font has ♯. */
function SharpSign({ height }: { height: number }): ReactElement {
  return (
    <View style={{ marginLeft: height / 15, marginBottom: height * 1.1 }}>
      <Svg width={height / 2} height={height} viewBox="0 0 20 40">
        <Path d="M7 3v36M13 1v36" stroke={colors.text} strokeWidth={1.3} />
        <Path d="M2 16l16-5M2 29l16-5" stroke={colors.text} strokeWidth={2.8} />
      </Svg>
    </View>
  );
}

/** The large name of `note`, sized for a NoteVisual of `visualSize`. */
export function NoteLabel({ note, visualSize }: { note: Note; visualSize: number }): ReactElement {
  const name = useFormatters().formatNoteName(note.noteName);
  const letters = name.replace('♯', '');
  const fontSize = visualSize * (letters.length > 1 ? 0.16 : 0.19);
  return (
    <View style={styles.label}>
      <SphereText fontSize={fontSize}>{letters}</SphereText>
      {name !== letters && <SharpSign height={fontSize / 2} />}
      <View style={{ marginLeft: fontSize / 30, marginBottom: fontSize * 0.13 }}>
        <SphereText fontSize={fontSize * 0.46}>{note.octave}</SphereText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ label: { flexDirection: 'row', alignItems: 'flex-end' } });
