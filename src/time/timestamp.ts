// An instant together with the UTC offset in force when it was recorded, and its display formats.
export interface Timestamp {
  epochMs: number;
  /** Minutes east of UTC: 120 in Egypt in winter. */
  utcOffsetMinutes: number;
}

export const MS_PER_MINUTE = 60_000;

const MONTH_NAMES = [
  'Jan',
  'Feb',
  'Mar',
  'Apr',
  'May',
  'Jun',
  'Jul',
  'Aug',
  'Sep',
  'Oct',
  'Nov',
  'Dec',
];

// The UTC fields of the result read as the recorded wall clock, whatever the phone's zone is now.
function shiftToWallClock({ epochMs, utcOffsetMinutes }: Timestamp): Date {
  return new Date(epochMs + utcOffsetMinutes * MS_PER_MINUTE);
}

/** `14:05` */
export function formatClockTime(timestamp: Timestamp): string {
  return formatClockTimeWithSeconds(timestamp).slice(0, 5);
}

/** `14:05:09` */
export function formatClockTimeWithSeconds(timestamp: Timestamp): string {
  return shiftToWallClock(timestamp).toISOString().slice(11, 19);
}

/** `2027-01-09` */
export function formatIsoDate(timestamp: Timestamp): string {
  return shiftToWallClock(timestamp).toISOString().slice(0, 10);
}

/** `9 Jan 2027` */
export function formatCalendarDate(timestamp: Timestamp): string {
  const date = shiftToWallClock(timestamp);
  return `${date.getUTCDate()} ${MONTH_NAMES[date.getUTCMonth()]} ${date.getUTCFullYear()}`;
}

/** `UTC+02:00` */
export function formatUtcOffset(utcOffsetMinutes: number): string {
  const sign = utcOffsetMinutes < 0 ? '-' : '+';
  return `UTC${sign}${formatClockTime({ epochMs: 0, utcOffsetMinutes: Math.abs(utcOffsetMinutes) })}`;
}

/** `14:05 on 9 Jan 2027` */
export function formatTimeAndDate(timestamp: Timestamp): string {
  return `${formatClockTime(timestamp)} on ${formatCalendarDate(timestamp)}`;
}
