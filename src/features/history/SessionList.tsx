import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, type ListRenderItem } from 'react-native';

import type { SessionRecordPage } from '../../database/sessionRepository';
import { Button } from '../../ui/controls/Button';
import { RowCard } from '../../ui/layout/Card';
import { screenStyles } from '../../ui/layout/Screen';
import { Section } from '../../ui/layout/Section';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { groupByDay, type SessionDay } from './sessionDays';
import { SessionRow } from './SessionRow';
import { useHistoryFormatters } from './useHistoryFormatters';
import { useOlderPages } from './useOlderPages';
import { useToday } from './useToday';
import { WeekChartCard } from './WeekChartCard';

/** Five days of one session each fill a phone's screen below the chart. */
const INITIAL_DAY_COUNT = 5;
/** In screen heights: the visible one and three on each side. */
const RENDER_WINDOW_SIZE = 7;

export function SessionList({ firstPage }: { firstPage: SessionRecordPage }): ReactElement {
  const { t } = useTranslation();
  const formatters = useHistoryFormatters();
  const today = useToday();
  const { records, hasFailed, loadNextPage } = useOlderPages(firstPage);
  const days = useMemo(() => groupByDay(records), [records]);

  const renderDay = useCallback<ListRenderItem<SessionDay>>(
    ({ item: day }) => (
      <Section title={formatters.formatDay(day.date, today)}>
        <RowCard>
          {day.records.map((record) => (
            <SessionRow key={record.id} record={record} formatters={formatters} />
          ))}
        </RowCard>
      </Section>
    ),
    [formatters, today],
  );

  return (
    <FlatList
      testID="session-list"
      data={days}
      keyExtractor={(day) => String(day.date.getTime())}
      renderItem={renderDay}
      initialNumToRender={INITIAL_DAY_COUNT}
      windowSize={RENDER_WINDOW_SIZE}
      onEndReached={hasFailed ? undefined : loadNextPage}
      indicatorStyle="white"
      contentContainerStyle={[screenStyles.content, styles.content]}
      ListHeaderComponent={WeekChartCard}
      ListFooterComponent={
        hasFailed ? (
          <>
            <Text tone="muted" align="center">
              {t('history.olderFailed')}
            </Text>
            <Button label={t('common.retry')} variant="text" onPress={loadNextPage} />
          </>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ content: { paddingTop: spacing.sm } });
