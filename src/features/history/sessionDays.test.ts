import { runInThisContext } from 'node:vm';

import fc from 'fast-check';

import { buildSessionFields } from '../../../test/fixtures/sampleRecords';
import { getWeekTotals, groupByDay } from './sessionDays';

// Jest gives a test a copy of process.env, and only the original changes the time zone.
const hostEnvironment = runInThisContext('process.env') as NodeJS.ProcessEnv;
const originalTimeZone = hostEnvironment.TZ;

afterEach(() => {
  if (originalTimeZone === undefined) delete hostEnvironment.TZ;
  else hostEnvironment.TZ = originalTimeZone;
});

function buildRecord(startedAt: string, playedSeconds = 60) {
  return { id: startedAt, ...buildSessionFields({ startedAt, playedSeconds }) };
}

test('groups by the local day, not the UTC day', () => {
  hostEnvironment.TZ = 'Europe/Warsaw';
  const records = ['2026-03-02T08:00Z', '2026-03-01T23:30Z', '2026-03-01T22:30Z'].map((startedAt) =>
    buildRecord(startedAt),
  );

  expect(groupByDay(records).map((day) => day.records.length)).toEqual([2, 1]);
});

test('sums the 25-hour day on which daylight saving time ends', () => {
  hostEnvironment.TZ = 'Europe/Warsaw';
  const records = [
    buildRecord('2026-10-25T00:10+02:00', 100),
    buildRecord('2026-10-25T23:50+01:00', 200),
    buildRecord('2026-10-26T00:10+01:00', 400),
  ];

  const totals = getWeekTotals(records, new Date('2026-10-26T12:00+01:00'));

  expect(totals.map((day) => day.playedSeconds)).toEqual([0, 0, 0, 0, 0, 300, 400]);
});

test('omits a session from just before the first of the seven days', () => {
  hostEnvironment.TZ = 'Europe/Warsaw';
  const records = [
    buildRecord('2026-03-23T23:59+01:00', 100),
    buildRecord('2026-03-24T00:00+01:00', 200),
  ];

  const totals = getWeekTotals(records, new Date('2026-03-30T00:00+02:00'));

  expect(totals.map((day) => day.playedSeconds)).toEqual([200, 0, 0, 0, 0, 0, 0]);
});

// Santiago and Havana change their clocks at midnight, so one of their days has no 00:00.
test.each(['Europe/Warsaw', 'America/Santiago', 'America/Havana', 'Australia/Lord_Howe'])(
  'returns each weekday once, ending with today, in %s',
  (timeZone) => {
    hostEnvironment.TZ = timeZone;
    const dayOfYear = fc.integer({ min: 1, max: 365 });

    fc.assert(
      fc.property(dayOfYear, (day) => {
        const today = new Date(2026, 0, day);

        const weekdays = getWeekTotals([], today).map(({ date }) => date.getDay());

        expect(weekdays).toEqual([1, 2, 3, 4, 5, 6, 7].map((step) => (today.getDay() + step) % 7));
      }),
      { seed: 1, numRuns: 1000 },
    );
  },
);
