import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import History from 'lucide-react-native/icons/history';
import Mic from 'lucide-react-native/icons/mic';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getVoiceCycleSec } from '../../domain/breathing';
import { createVoicePlan } from '../../domain/sessionConfig';
import type { VoiceNote } from '../../domain/voiceNote';
import { useFormatters } from '../../i18n/useFormatters';
import { voiceNoteAtom } from '../../state/voiceNote';
import { NoteLabel } from '../../ui/artwork/NoteLabel';
import { NoteVisual } from '../../ui/artwork/NoteVisual';
import { Button } from '../../ui/controls/Button';
import { ButtonRow } from '../../ui/controls/ButtonRow';
import { IconButton } from '../../ui/controls/IconButton';
import { Icon } from '../../ui/Icon';
import { Heading } from '../../ui/layout/Heading';
import { Screen } from '../../ui/layout/Screen';
import { TabHeader } from '../../ui/layout/TabHeader';
import { spacing } from '../../ui/tokens';
import { useOpenSetup } from '../session/setup/useOpenSetup';

const VISUAL_SIZE = 350;

function StoredNote({ voiceNote }: { voiceNote: VoiceNote }): ReactElement {
  const { t } = useTranslation();
  const { formatNoteWithHz } = useFormatters();
  return (
    <>
      <NoteVisual size={VISUAL_SIZE} hasTightFit>
        <NoteLabel note={voiceNote} visualSize={VISUAL_SIZE} />
      </NoteVisual>
      <Heading
        variant="headline"
        title={formatNoteWithHz(voiceNote)}
        subtitle={t(`voice.source.${voiceNote.source}`, { cycleSec: getVoiceCycleSec(voiceNote) })}
      />
    </>
  );
}

function MissingNote(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <NoteVisual size={VISUAL_SIZE} isFaint hasTightFit>
        <Icon icon={Mic} size={42} tone="accent" />
      </NoteVisual>
      <Heading
        variant="headline"
        title={t('voice.empty.title')}
        subtitle={t('voice.empty.message')}
      />
    </>
  );
}

export function VoiceScreen(): ReactElement {
  const { t } = useTranslation();
  const voiceNote = useAtomValue(voiceNoteAtom);
  const openSetup = useOpenSetup();

  function startSession(): void {
    if (voiceNote) openSetup(createVoicePlan(voiceNote));
  }

  return (
    <Screen
      footer={
        <>
          <ButtonRow>
            <Button
              label={t('voice.record')}
              icon={Mic}
              variant={voiceNote ? 'secondary' : 'primary'}
              onPress={() => router.navigate('/record')}
            />
            <Button
              label={t('voice.pickByHand')}
              icon={CircleDot}
              variant="secondary"
              onPress={() => router.navigate('/pick-note')}
            />
          </ButtonRow>
          <Button
            label={t('voice.startSession')}
            icon={Play}
            isDisabled={!voiceNote}
            onPress={startSession}
          />
        </>
      }
    >
      <TabHeader
        title={t('voice.title')}
        action={
          <IconButton
            icon={History}
            label={t('voice.history')}
            onPress={() => router.navigate('/history')}
          />
        }
      />
      <View style={styles.note}>
        {voiceNote ? <StoredNote voiceNote={voiceNote} /> : <MissingNote />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, paddingBottom: spacing.sm },
});
