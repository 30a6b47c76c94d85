import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DEFAULT_NOTE } from '../../domain/notes';
import { SEQUENCE_KEYS } from '../../domain/sequences';
import { createSequencePlan } from '../../domain/sessionConfig';
import { useFormatters } from '../../i18n/useFormatters';
import { voiceNoteAtom } from '../../state/voiceNote';
import { Screen } from '../../ui/layout/Screen';
import { TabHeader } from '../../ui/layout/TabHeader';
import { spacing } from '../../ui/tokens';
import { useOpenSetup } from '../session/setup/useOpenSetup';
import { SequenceCard } from './SequenceCard';

export function SequencesScreen(): ReactElement {
  const { t } = useTranslation();
  const voiceNote = useAtomValue(voiceNoteAtom);
  const note = useFormatters().formatNote(voiceNote ?? DEFAULT_NOTE);
  const openSetup = useOpenSetup();
  return (
    <Screen>
      <TabHeader
        title={t('sequences.title')}
        subtitle={t(voiceNote ? 'sequences.subtitle' : 'sequences.subtitleWithoutNote', { note })}
      />
      <View style={styles.grid}>
        {SEQUENCE_KEYS.map((sequenceKey) => (
          <SequenceCard
            key={sequenceKey}
            sequenceKey={sequenceKey}
            onPress={() => openSetup(createSequencePlan(sequenceKey, voiceNote))}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginTop: spacing.xs },
});
