// Formats the dates, times and durations of dives.
import { format } from 'date-fns/format';

import { convertWallClockToDate, getWallClockDate } from './wallClock';

/** `Sat 9 Jan 2027` for a date or a wall-clock time; `pattern` is a date-fns date pattern. */
export function formatDiveDate(wallClock: string, pattern = 'EEE d MMM yyyy'): string {
  return format(convertWallClockToDate(getWallClockDate(wallClock)), pattern);
}

/** `12:40`. It reads the digits, because a `Date` moves a time that daylight saving skips. */
export function formatDiveTime(wallClock: string): string {
  return wallClock.slice(11, 16);
}

/** `Sat 9 Jan, 12:40`. */
export function formatDiveDateTime(wallClock: string): string {
  return `${formatDiveDate(wallClock, 'EEE d MMM')}, ${formatDiveTime(wallClock)}`;
}

/** `45 s`, `46 min` or `112 min`: divers state dive time in minutes. */
export function formatDiveDuration(durationS: number): string {
  return durationS < 60 ? `${Math.round(durationS)} s` : `${Math.round(durationS / 60)} min`;
}

/** `35 min` or `1 h 05 min`. */
export function formatSurfaceInterval(intervalS: number): string {
  const totalMinutes = Math.round(intervalS / 60);
  if (totalMinutes < 60) return `${totalMinutes} min`;
  return `${Math.floor(totalMinutes / 60)} h ${padTwoDigits(totalMinutes % 60)} min`;
}

/** Minutes and seconds into a dive, such as `21:10`. */
export function formatRunTime(tS: number): string {
  const totalSeconds = Math.round(tS);
  return `${Math.floor(totalSeconds / 60)}:${padTwoDigits(totalSeconds % 60)}`;
}

export function formatDiveCount(diveCount: number): string {
  return diveCount === 1 ? '1 dive' : `${diveCount} dives`;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
