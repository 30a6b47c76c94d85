import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createRecordedVoiceNote, type HumAnalysis } from '../../../domain/voiceNote';
import { useFormatters } from '../../../i18n/useFormatters';
import { usePreview } from '../../../state/usePreview';
import { NoteLabel } from '../../../ui/artwork/NoteLabel';
import { NoteVisual } from '../../../ui/artwork/NoteVisual';
import { Button } from '../../../ui/controls/Button';
import { IconButton } from '../../../ui/controls/IconButton';
import { RowCard } from '../../../ui/layout/Card';
import { Heading } from '../../../ui/layout/Heading';
import { Screen } from '../../../ui/layout/Screen';
import { Statistics } from '../../../ui/layout/Statistics';
import { NOTE_PALETTES } from '../../../ui/palettes';
import { Row } from '../../../ui/rows/Row';
import { spacing } from '../../../ui/tokens';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { useSaveVoiceNote } from '../useSaveVoiceNote';
import { RecordHeader } from './RecordHeader';
import { TimbreFigure } from './TimbreFigure';

const VISUAL_SIZE = 330;

interface RecordingResultViewProps {
  analysis: HumAnalysis;
  onRetry: () => void;
}

export function RecordingResultView({ analysis, onRetry }: RecordingResultViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatHz, formatNoteWithHz, formatNote } = useFormatters();
  const { previewState, playPreview, stopPreview } = usePreview();
  const saveVoiceNote = useSaveVoiceNote();
  const voiceNote = createRecordedVoiceNote(analysis);
  const { frequencyHz, harmonicAmplitudes } = voiceNote;
  useAnnouncement(`${t('voice.result.title')}: ${formatNoteWithHz(voiceNote)}`);

  return (
    <Screen
      palette={NOTE_PALETTES[voiceNote.noteName]}
      header={<RecordHeader />}
      footer={
        <View style={{ gap: spacing.xs }}>
          <Button label={t('voice.result.use')} onPress={() => saveVoiceNote(voiceNote)} />
          <Button label={t('common.retry')} icon={RotateCcw} variant="text" onPress={onRetry} />
        </View>
      }
    >
      <Heading
        title={t('voice.result.title')}
        subtitle={t('voice.result.hummed', { frequency: formatHz(analysis.detectedHz) })}
      />
      <NoteVisual size={VISUAL_SIZE}>
        <NoteLabel note={voiceNote} visualSize={VISUAL_SIZE} />
      </NoteVisual>
      <RowCard>
        <Statistics
          entries={[
            {
              value: formatHz(frequencyHz),
              label: t('voice.result.tuning', { note: formatNote(voiceNote) }),
            },
            {
              value: t('common.percent', { value: Math.round(analysis.confidence * 100) }),
              label: t('voice.result.confidence'),
            },
          ]}
        />
        <Row title={t('voice.result.timbre')}>
          <TimbreFigure amplitudes={analysis.harmonicAmplitudes} />
          {previewState === 'note' ? (
            <IconButton icon={Square} label={t('voice.result.stop')} onPress={stopPreview} />
          ) : (
            <IconButton
              icon={Play}
              label={t('voice.result.hear')}
              onPress={() => playPreview({ kind: 'note', frequencyHz, harmonicAmplitudes })}
            />
          )}
        </Row>
      </RowCard>
    </Screen>
  );
}
