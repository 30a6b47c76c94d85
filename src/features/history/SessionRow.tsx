import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { findNearestNote } from '../../domain/notes';
import type { SessionRecord } from '../../domain/sessionRecord';
import { useFormatters } from '../../i18n/useFormatters';
import { useIsLargeText } from '../../ui/FontScaleContext';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { SessionBadge } from './SessionBadge';
import type { HistoryFormatters } from './createHistoryFormatters';

interface SessionRowProps {
  record: SessionRecord;
  formatters: HistoryFormatters;
}

export const SessionRow = memo(function SessionRow({
  record,
  formatters,
}: SessionRowProps): ReactElement {
  const { formatNote, formatSessionName } = useFormatters();
  const isLargeText = useIsLargeText();
  const { mode, sequenceKey, presetId, displayName, baseHz, startedAt, playedSeconds } = record;
  // Only a preset's name is the user's own text. Other names follow the current language.
  const name = formatSessionName(mode, sequenceKey, presetId === null ? null : displayName);
  const details = [formatters.formatTime(startedAt)];
  if (baseHz !== null) details.push(formatNote(findNearestNote(baseHz)));

  return (
    <View accessible style={[styles.row, !isLargeText && styles.horizontal]}>
      {!isLargeText && <SessionBadge mode={mode} sequenceKey={sequenceKey} />}
      <View style={!isLargeText && styles.texts}>
        <Text variant="bodyMedium">{name}</Text>
        <Text variant="caption" tone="muted">
          {details.join(' · ')}
        </Text>
      </View>
      <Text tone="muted">{formatters.formatDuration(playedSeconds)}</Text>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  horizontal: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
