// Reads the date spellings of dive logs as wall-clock time. A zone suffix is ignored.
import { createWallClock, type WallClockFields } from '@/src/dives/wallClock';

const YEAR_FIRST_PATTERN = /^(\d{4})[-./](\d{1,2})[-./](\d{1,2})(?:[T\s]\s*(.*))?$/i;
const YEAR_LAST_PATTERN = /^(\d{1,2})[-./](\d{1,2})[-./](\d{4})(?:,?[T\s]\s*(.*))?$/i;
const TIME_PATTERN =
  /^(\d{1,2})[:.-](\d{1,2})(?:[:.-](\d{1,2})(?:[.,]\d+)?)?\s?(?:([AP])\.?\s?M\.?)?\s?(?:Z|UTC|[+-]\d\d(?::?\d\d)?)?$/i;

/** `2024-05-29T09:22:06Z`, `2014-4-1 9:05` and the like. A missing time is midnight. */
export function parseYearFirstDate(text: string): string | null {
  const match = YEAR_FIRST_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, year, month, day, time] = match;
  return combineDateAndTime({ year: Number(year), month: Number(month), day: Number(day) }, time);
}

/** `17.05.2011 11:01:00`, `10/26/2026 3:03:23 PM` and the like. A missing time is midnight. */
export function parseYearLastDate(text: string, order: 'day_first' | 'month_first'): string | null {
  const match = YEAR_LAST_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, first, second, year, time] = match;
  const [day, month] = order === 'day_first' ? [first, second] : [second, first];
  return combineDateAndTime({ year: Number(year), month: Number(month), day: Number(day) }, time);
}

function combineDateAndTime(date: WallClockFields, timeText: string | undefined): string | null {
  if (!timeText) return createWallClock(date);
  const match = TIME_PATTERN.exec(timeText);
  if (!match) return null;
  const [, hourText, minuteText, secondText = '0', meridiem] = match;
  const hour = meridiem ? convertTo24Hour(Number(hourText), meridiem) : Number(hourText);
  return createWallClock({ ...date, hour, minute: Number(minuteText), second: Number(secondText) });
}

function convertTo24Hour(hour: number, meridiem: string): number {
  return (hour % 12) + (meridiem.toUpperCase() === 'P' ? 12 : 0);
}
