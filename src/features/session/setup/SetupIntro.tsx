import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BREATH_PHASE_NAMES, hasBreathingGuide } from '../../../domain/breathing';
import type { SessionConfig } from '../../../domain/sessionConfig';
import { useFormatters } from '../../../i18n/useFormatters';
import { voiceNoteAtom } from '../../../state/voiceNote';
import { NoteLabel } from '../../../ui/artwork/NoteLabel';
import { NoteVisual } from '../../../ui/artwork/NoteVisual';
import { SequenceArtwork } from '../../../ui/artwork/SequenceArtwork';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { useSessionName } from '../useSessionName';

const VISUAL_SIZE = 240;

function useDescription({ mode, sequenceKey }: SessionConfig): string {
  const { t } = useTranslation();
  if (sequenceKey) return t(`sequences.items.${sequenceKey}.description`);
  return t(
    mode === 'voice' ? 'session.setup.descriptions.voice' : 'session.setup.descriptions.custom',
  );
}

/** "In for 4 s, hold 2 s, out for 8 s" */
function useBreathInWords({ sound: { breath } }: SessionConfig): string {
  const { t } = useTranslation();
  if (!hasBreathingGuide(breath)) return t('session.noBreathingGuide');
  return BREATH_PHASE_NAMES.filter((name) => breath[name] > 0)
    .map((name) => t(`session.breathSteps.${name}`, { value: breath[name] }))
    .join(', ');
}

/** Names the base note, and says why when it is not the user's own. */
function useTuning({ baseNote, output, sound }: SessionConfig): string {
  const { t } = useTranslation();
  const { formatNote } = useFormatters();
  const voiceNote = useAtomValue(voiceNoteAtom);
  const note = formatNote(baseNote);
  const beat =
    output === 'speaker'
      ? t('session.setup.noBeat')
      : t('session.setup.beat', { value: sound.binauralBeatHz });
  if (!voiceNote) return `${t('session.setup.defaultNote', { note })} · ${beat}`;
  if (voiceNote.octave === baseNote.octave)
    return `${t('session.setup.ownNote', { note })} · ${beat}`;
  return `${t('session.setup.transposedNote', { note, voiceNote: formatNote(voiceNote) })} · ${beat}`;
}

/** The artwork, the name and the description of the session. */
export function SetupIntro({ draft }: { draft: SessionConfig }): ReactElement {
  const name = useSessionName(draft);
  const description = useDescription(draft);
  const breathInWords = useBreathInWords(draft);
  const tuning = useTuning(draft);
  return (
    <View style={styles.intro}>
      <View style={styles.hero}>
        {draft.sequenceKey ? (
          <View aria-hidden style={styles.artwork}>
            <SequenceArtwork sequenceKey={draft.sequenceKey} />
          </View>
        ) : (
          <View style={styles.visual}>
            <NoteVisual size={VISUAL_SIZE}>
              <NoteLabel note={draft.baseNote} visualSize={VISUAL_SIZE} />
            </NoteVisual>
          </View>
        )}
        <View style={styles.header}>
          <ScreenHeader />
        </View>
      </View>
      <Text role="heading" variant="compactTitle">
        {name}
      </Text>
      <Text>{description}</Text>
      <View style={styles.details}>
        <Text variant="caption" tone="muted">
          {breathInWords}
        </Text>
        <Text variant="caption" tone="muted">
          {tuning}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { flexGrow: 1 },
  hero: { flexGrow: 1, minHeight: 124, marginBottom: spacing.xs },
  // A motif fades out before its edges, which may therefore lie under the status bar and the name.
  artwork: { position: 'absolute', top: -spacing.lg, bottom: -spacing.xxl, left: 0, right: 0 },
  visual: { flexGrow: 1, marginBottom: -spacing.xl },
  header: { position: 'absolute', top: 0, left: 0, right: 0 },
  details: { marginTop: spacing.xs },
});
