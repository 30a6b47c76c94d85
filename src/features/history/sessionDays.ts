import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import type { SessionRecord } from '../../domain/sessionRecord';

const DAYS_PER_WEEK = 7;

export interface SessionDay {
  /** The start of a local calendar day. */
  date: Date;
  records: SessionRecord[];
}

export interface DayTotal {
  date: Date;
  playedSeconds: number;
}

/** Keeps the order of `records`. A session that passes midnight belongs to the day it started. */
export function groupByDay(records: SessionRecord[]): SessionDay[] {
  const daysByTime = new Map<number, SessionDay>();
  for (const record of records) {
    const date = startOfDay(record.startedAt);
    const day = daysByTime.get(date.getTime()) ?? { date, records: [] };
    day.records.push(record);
    daysByTime.set(date.getTime(), day);
  }
  return [...daysByTime.values()];
}

export function getWeekStart(today: Date): Date {
  return startOfDay(subDays(today, DAYS_PER_WEEK - 1));
}

export function sumPlayedSeconds(entries: { playedSeconds: number }[]): number {
  return entries.reduce((totalSec, { playedSeconds }) => totalSec + playedSeconds, 0);
}

/** Returns the seven local days that end with `today`, oldest first. */
export function getWeekTotals(records: SessionRecord[], today: Date): DayTotal[] {
  return eachDayOfInterval({ start: getWeekStart(today), end: today }).map((date) => ({
    date,
    playedSeconds: sumPlayedSeconds(records.filter(({ startedAt }) => isSameDay(startedAt, date))),
  }));
}
