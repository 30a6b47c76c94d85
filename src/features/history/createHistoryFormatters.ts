import type { Day } from 'date-fns';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { enUS } from 'date-fns/locale/en-US';
import { pl } from 'date-fns/locale/pl';
import type { TFunction } from 'i18next';

import type { Language } from '../../domain/settings';

const DATE_LOCALES = { en: enUS, pl };
const WEEKDAY_KEYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;

export interface HistoryFormatters {
  /** "45 s", "20 min", "1 h 52 min" */
  formatDuration: (durationSec: number) => string;
  /** "Today", "Friday, March 6", "March 6, 2025" */
  formatDay: (date: Date, today: Date) => string;
  /** "20:15", or "8:15 PM" in English on a phone with a 12-hour clock. */
  formatTime: (isoTime: string) => string;
  /** "Friday" */
  formatWeekday: (date: Date) => string;
  /** "F" */
  formatShortWeekday: (date: Date) => string;
}

export function createHistoryFormatters(
  t: TFunction,
  language: Language,
  uses24HourClock: boolean,
): HistoryFormatters {
  const formatDate = (date: Date | string, pattern: string): string =>
    format(date, pattern, { locale: DATE_LOCALES[language] });

  function formatDuration(durationSec: number): string {
    if (durationSec > 0 && durationSec < 60)
      return t('common.shortSeconds', { value: durationSec });
    const totalMinutes = Math.round(durationSec / 60);
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) return t('common.shortMinutes', { value: minutes });
    return t(minutes === 0 ? 'history.hours' : 'history.hoursAndMinutes', { hours, minutes });
  }

  function formatDay(date: Date, today: Date): string {
    const daysAgo = differenceInCalendarDays(today, date);
    if (daysAgo === 0) return t('history.today');
    if (daysAgo === 1) return t('history.yesterday');
    return formatDate(
      date,
      t(isSameYear(date, today) ? 'history.dayPattern' : 'history.dayWithYearPattern'),
    );
  }

  return {
    formatDuration,
    formatDay,
    formatTime: (isoTime) => formatDate(isoTime, uses24HourClock ? 'HH:mm' : 'p'),
    formatWeekday: (date) => formatDate(date, 'EEEE'),
    formatShortWeekday: (date) => t(`history.weekdays.${WEEKDAY_KEYS[date.getDay() as Day]}`),
  };
}
