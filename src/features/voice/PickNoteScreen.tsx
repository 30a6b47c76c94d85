import { useAtomValue } from 'jotai';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DEFAULT_NOTE, getFrequencyHz, OCTAVES } from '../../domain/notes';
import { createManualVoiceNote } from '../../domain/voiceNote';
import { useFormatters } from '../../i18n/useFormatters';
import { usePreview } from '../../state/usePreview';
import { voiceNoteAtom } from '../../state/voiceNote';
import { Button } from '../../ui/controls/Button';
import { ButtonRow } from '../../ui/controls/ButtonRow';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { Heading } from '../../ui/layout/Heading';
import { Screen } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { Section } from '../../ui/layout/Section';
import { NOTE_PALETTES } from '../../ui/palettes';
import { spacing } from '../../ui/tokens';
import { NoteWheel } from './NoteWheel';
import { useSaveVoiceNote } from './useSaveVoiceNote';

const OCTAVE_OPTIONS = OCTAVES.map((octave) => ({ value: octave, label: String(octave) }));

export function PickNoteScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatNoteWithHz } = useFormatters();
  const initialNote = useAtomValue(voiceNoteAtom) ?? DEFAULT_NOTE;
  const [noteName, setNoteName] = useState(initialNote.noteName);
  const [octave, setOctave] = useState(initialNote.octave);
  const { playPreview } = usePreview();
  const saveVoiceNote = useSaveVoiceNote();
  const note = { noteName, octave };

  function previewNote(): void {
    playPreview({ kind: 'note', frequencyHz: getFrequencyHz(note), harmonicAmplitudes: null });
  }

  return (
    <Screen
      palette={NOTE_PALETTES[noteName]}
      header={<ScreenHeader title={t('voice.pick.title')} />}
      footer={
        <ButtonRow>
          <Button
            label={t('voice.pick.preview')}
            icon={Volume2}
            variant="secondary"
            onPress={previewNote}
          />
          <Button
            label={t('common.save')}
            onPress={() => saveVoiceNote(createManualVoiceNote(note))}
          />
        </ButtonRow>
      }
    >
      <View style={styles.note}>
        <NoteWheel note={note} onSelect={setNoteName} />
        <Heading variant="headline" title={formatNoteWithHz(note)} />
      </View>
      <Section title={t('voice.pick.octave')}>
        <SegmentedControl
          label={t('voice.pick.octave')}
          options={OCTAVE_OPTIONS}
          value={octave}
          onChange={setOctave}
        />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
});
