import type { Language } from '../../domain/settings';
import { createI18n } from '../../i18n/createI18n';
import { createHistoryFormatters } from './createHistoryFormatters';

function createFormatters(language: Language, uses24HourClock = false) {
  return createHistoryFormatters(createI18n(language).t, language, uses24HourClock);
}

test.each([
  ['en', 0, '0 min'],
  ['en', 45, '45 s'],
  ['en', 1200, '20 min'],
  ['en', 3590, '1 h'],
  ['en', 6720, '1 h 52 min'],
  ['pl', 6720, '1 godz. 52 min'],
] as const)('formats a duration in %s: %i s as "%s"', (language, durationSec, expected) => {
  expect(createFormatters(language).formatDuration(durationSec)).toBe(expected);
});

test.each([
  ['en', 'Today', new Date(2026, 2, 8)],
  ['en', 'Yesterday', new Date(2026, 2, 7)],
  ['en', 'Friday, March\u00a06', new Date(2026, 2, 6)],
  ['en', 'December 31, 2025', new Date(2025, 11, 31)],
  ['pl', 'piątek, 6\u00a0marca', new Date(2026, 2, 6)],
  ['pl', '31 grudnia 2025', new Date(2025, 11, 31)],
] as const)('formats a day in %s as "%s"', (language, expected, date) => {
  expect(createFormatters(language).formatDay(date, new Date(2026, 2, 8))).toBe(expected);
});

test.each([
  ['en', false, '8:15 PM'],
  ['en', true, '20:15'],
  ['pl', false, '20:15'],
] as const)('formats a time in %s with uses24HourClock %s', (language, is24Hour, expected) => {
  const isoTime = new Date(2026, 2, 8, 20, 15).toISOString();

  expect(createFormatters(language, is24Hour).formatTime(isoTime)).toBe(expected);
});
