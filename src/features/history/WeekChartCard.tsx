import type { Database } from '@nozbe/watermelondb';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { listSessionRecords } from '../../database/sessionRepository';
import { Icon } from '../../ui/Icon';
import { Card } from '../../ui/layout/Card';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/tokens';
import { getWeekStart, getWeekTotals, sumPlayedSeconds } from './sessionDays';
import { useHistoryFormatters } from './useHistoryFormatters';
import { useSessionQuery } from './useSessionQuery';
import { useToday } from './useToday';
import { WeekBars } from './WeekBars';

interface WeekChartCardProps {
  /** Makes the card compact and its header a link. Without it, the bars are taller and show their minutes. */
  onPress?: () => void;
}

export function WeekChartCard({ onPress }: WeekChartCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useHistoryFormatters();
  const today = useToday();
  const [query] = useSessionQuery(
    useCallback((database: Database) => listSessionRecords(database, getWeekStart(today)), [today]),
  );
  // Empty bars hold the card's height while it loads.
  const dayTotals = getWeekTotals(query.status === 'ready' ? query.value : [], today);
  const title = t('history.lastSevenDays');
  const totalText = query.status === 'ready' ? formatDuration(sumPlayedSeconds(dayTotals)) : '';

  const header = (
    <View style={styles.header}>
      <View style={styles.texts}>
        <Text variant="bodyMedium">{title}</Text>
        <Text tone="muted">{totalText}</Text>
      </View>
      {onPress && <Icon icon={ChevronRight} size={18} tone="muted" />}
    </View>
  );

  return (
    <Card>
      {onPress ? (
        <Pressable
          role="button"
          aria-label={[title, totalText].filter(Boolean).join(', ')}
          accessibilityHint={t('history.title')}
          onPress={() => onPress()}
          style={({ pressed }) => pressed && styles.pressed}
        >
          {header}
        </Pressable>
      ) : (
        header
      )}
      <View style={styles.chart}>
        {query.status === 'failed' ? (
          <Text variant="caption" tone="muted">
            {t('history.chartFailed')}
          </Text>
        ) : (
          <WeekBars dayTotals={dayTotals} isCompact={onPress !== undefined} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: spacing.md,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  pressed: { backgroundColor: colors.surface },
});
