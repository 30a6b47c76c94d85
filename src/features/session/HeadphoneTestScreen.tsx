import { useFocusEffect } from 'expo-router';
import { useAtom, useAtomValue, useSetAtom } from 'jotai';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Speaker from 'lucide-react-native/icons/speaker';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DEFAULT_NOTE, getBaseNote, getFrequencyHz } from '../../domain/notes';
import { sessionDraftAtom } from '../../state/sessionDraft';
import { updateSettingsAtom } from '../../state/settings';
import { useAsyncAction } from '../../state/useAsyncAction';
import { usePreview } from '../../state/usePreview';
import { voiceNoteAtom } from '../../state/voiceNote';
import { NoteVisual } from '../../ui/artwork/NoteVisual';
import { SphereText } from '../../ui/artwork/SphereText';
import { Button } from '../../ui/controls/Button';
import { Heading } from '../../ui/layout/Heading';
import { Screen } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useGoBack } from '../../ui/useGoBack';
import { getSessionPalette } from './getSessionPalette';

const CHANNELS = ['left', 'right'] as const;

export function HeadphoneTestScreen(): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useAtom(sessionDraftAtom);
  const updateSettings = useSetAtom(updateSettingsAtom);
  const frequencyHz = getFrequencyHz(getBaseNote(useAtomValue(voiceNoteAtom) ?? DEFAULT_NOTE));
  const { previewState, playPreview } = usePreview();
  const goBack = useGoBack();
  const step = CHANNELS.find((channel) => channel === previewState) ?? 'idle';
  const title = t(`session.headphoneTest.${step}.title`);
  useAnnouncement(title);

  const playTones = useCallback(
    () => playPreview({ kind: 'headphoneTest', frequencyHz }),
    [frequencyHz, playPreview],
  );
  useFocusEffect(playTones);

  const [confirmBothEars] = useAsyncAction(async () => {
    await updateSettings({ headphoneTestPassedAt: new Date().toISOString() });
    goBack();
  });

  // From Session setup the choice applies to that session; from Settings it becomes the default.
  const [switchToSpeaker] = useAsyncAction(async () => {
    await updateSettings(
      draft
        ? { headphoneTestPassedAt: null }
        : { headphoneTestPassedAt: null, defaultOutput: 'speaker' },
    );
    if (draft) setDraft({ ...draft, output: 'speaker' });
    goBack();
  });

  return (
    <Screen
      palette={draft ? getSessionPalette(draft) : undefined}
      header={<ScreenHeader title={t('session.headphoneTest.title')} />}
      footer={
        <>
          <Button label={t('session.headphoneTest.heardBoth')} onPress={confirmBothEars} />
          <Button
            label={t('session.useSpeaker')}
            icon={Speaker}
            variant="secondary"
            onPress={switchToSpeaker}
          />
        </>
      }
    >
      <Heading title={title} subtitle={t(`session.headphoneTest.${step}.message`)} />
      <View style={styles.ears}>
        {CHANNELS.map((channel) => (
          <View key={channel} style={[styles.ear, channel !== step && styles.silentEar]}>
            <NoteVisual size={220} isFaint={channel !== step}>
              <SphereText fontSize={42}>
                {t(`session.headphoneTest.initials.${channel}`)}
              </SphereText>
            </NoteVisual>
          </View>
        ))}
      </View>
      <Button
        label={t('session.headphoneTest.playAgain')}
        icon={RotateCcw}
        variant="text"
        onPress={playTones}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  ears: { flexGrow: 1, flexDirection: 'row' },
  ear: { flex: 1 },
  silentEar: { transform: [{ scale: 0.8 }] },
});
