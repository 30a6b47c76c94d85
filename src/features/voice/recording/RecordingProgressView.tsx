import Mic from 'lucide-react-native/icons/mic';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../i18n/useFormatters';
import { FittedArtwork } from '../../../ui/artwork/FittedArtwork';
import { NoteArtwork } from '../../../ui/artwork/NoteVisual';
import { SphereText } from '../../../ui/artwork/SphereText';
import { Icon } from '../../../ui/Icon';
import { Chip } from '../../../ui/layout/Chip';
import { Heading } from '../../../ui/layout/Heading';
import { Screen } from '../../../ui/layout/Screen';
import { NOTE_PALETTES } from '../../../ui/palettes';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { CountdownRing, TICKS_PER_SECOND } from './CountdownRing';
import { HUM_SEC, type RecordingProgress } from './createHumListener';
import { LevelMeter } from './LevelMeter';
import { RecordHeader } from './RecordHeader';

export function RecordingProgressView({ progress }: { progress: RecordingProgress }): ReactElement {
  const { t } = useTranslation();
  const { formatNote } = useFormatters();
  const { stage, remainingSec, heardNote, levels } = progress;
  const wholeSecondsLeft = Math.ceil(remainingSec);
  const hummedSec = stage === 'listening' ? HUM_SEC - remainingSec : 0;
  const title = t(`voice.recording.${stage}.title`);
  useAnnouncement(title);

  return (
    <Screen
      palette={heardNote ? NOTE_PALETTES[heardNote.noteName] : undefined}
      header={<RecordHeader />}
    >
      <Heading title={title} subtitle={t(`voice.recording.${stage}.message`)} />
      <View
        accessible
        role="timer"
        aria-label={`${t('voice.recording.timeLeft')}: ${t('common.seconds', { count: wholeSecondsLeft })}`}
        style={styles.countdown}
      >
        <FittedArtwork size={334}>
          <View style={styles.artwork}>
            <NoteArtwork isFaint={stage !== 'listening'} />
          </View>
          <CountdownRing litTickCount={Math.ceil(hummedSec * TICKS_PER_SECOND)} />
          {stage === 'starting' ? (
            <Icon icon={Mic} size={40} tone="accent" />
          ) : (
            <SphereText fontSize={62}>{wholeSecondsLeft}</SphereText>
          )}
        </FittedArtwork>
      </View>
      <LevelMeter levels={levels} />
      <View style={styles.row}>
        <Chip
          label={
            heardNote
              ? t('voice.recording.hearing', { note: formatNote(heardNote) })
              : t('voice.recording.waiting')
          }
        />
      </View>
      <View style={[styles.row, styles.privacy]}>
        <Icon icon={ShieldCheck} size={16} tone="muted" />
        <Text variant="caption" tone="muted" style={styles.privacyText}>
          {t('voice.recording.privacy')}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  countdown: { flexGrow: 1 },
  artwork: { position: 'absolute', width: 290, height: 290 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  privacy: { marginTop: spacing.lg },
  privacyText: { flexShrink: 1 },
});
