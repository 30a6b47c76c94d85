import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../ui/PaletteContext';
import { Text } from '../../ui/Text';
import { applyOpacity, colors, spacing } from '../../ui/tokens';
import type { DayTotal } from './sessionDays';
import { useHistoryFormatters } from './useHistoryFormatters';

const COMPACT_BAR = { width: 12, maxHeight: 44 };
const FULL_BAR = { width: 20, maxHeight: 104 };
const EMPTY_BAR_HEIGHT = 4;
const PAST_DAY_OPACITY = 0.7;
/** The scale's lower limit, so that a one-minute session does not draw a full bar. */
const MIN_SCALE_SEC = 20 * 60;

interface WeekBarsProps {
  /** Oldest first; the last one is today. */
  dayTotals: DayTotal[];
  /** Compact bars are decoration: they have no figures, and screen readers skip them. */
  isCompact: boolean;
}

function formatMinutes(playedSeconds: number): string {
  // A space keeps the line's height, so that all seven bars share a baseline.
  if (playedSeconds === 0) return '\u00a0';
  return playedSeconds < 60 ? '<1' : String(Math.round(playedSeconds / 60));
}

export function WeekBars({ dayTotals, isCompact }: WeekBarsProps): ReactElement {
  const { base, highlight } = usePalette();
  const { formatDuration, formatWeekday, formatShortWeekday } = useHistoryFormatters();
  const { width, maxHeight } = isCompact ? COMPACT_BAR : FULL_BAR;
  const scaleSec = Math.max(MIN_SCALE_SEC, ...dayTotals.map((day) => day.playedSeconds));

  return (
    <View style={styles.days}>
      {dayTotals.map(({ date, playedSeconds }, index) => {
        const isToday = index === dayTotals.length - 1;
        const tone = isToday ? 'default' : 'muted';
        const isEmpty = playedSeconds === 0;
        const height = isEmpty
          ? EMPTY_BAR_HEIGHT
          : Math.max(width / 2, Math.round((maxHeight * playedSeconds) / scaleSec));
        const filledColor = isToday ? highlight : applyOpacity(base, PAST_DAY_OPACITY);
        const backgroundColor = isEmpty ? colors.track : filledColor;
        return (
          <View
            key={date.getTime()}
            accessible
            role="img"
            aria-label={`${formatWeekday(date)}, ${formatDuration(playedSeconds)}`}
            style={[styles.day, { paddingTop: maxHeight - height }]}
          >
            {!isCompact && (
              <Text variant="tab" tone={tone} style={styles.figure}>
                {formatMinutes(playedSeconds)}
              </Text>
            )}
            <View style={{ width, height, borderRadius: width / 2, backgroundColor }} />
            <Text variant="caption" tone={tone} style={styles.weekday}>
              {formatShortWeekday(date)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  day: { flex: 1, alignItems: 'center' },
  figure: { marginBottom: spacing.xs },
  weekday: { marginTop: 6 },
});
