// Turns a time of day from a picker into an instant.
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

/** The most recent occurrence of that time: 23:50 chosen at 00:10 is yesterday's. */
export function resolvePastTime(timeOfDay: Date, nowMs: number): number {
  const today = set(nowMs, {
    hours: timeOfDay.getHours(),
    minutes: timeOfDay.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  });
  return (today.getTime() > nowMs ? subDays(today, 1) : today).getTime();
}
