import { startOfToday } from 'date-fns/startOfToday';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';

const getTodayMs = (): number => startOfToday().getTime();

/** Follows the date across a stay in the background, such as the night after a sleep session. */
export function useToday(): Date {
  const [todayMs, setTodayMs] = useState(getTodayMs);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => setTodayMs(getTodayMs()));
    return () => subscription.remove();
  }, []);
  return useMemo(() => new Date(todayMs), [todayMs]);
}
