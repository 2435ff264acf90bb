// Wall-clock times with no zone (`2026-01-22T12:27:46`). Arithmetic treats them as UTC, so that it
// does not depend on the phone's zone or on daylight saving.
import type { Timestamp } from '@/src/time/timestamp';

const WALL_CLOCK_LENGTH = 19;
const DATE_LENGTH = 10;

export interface WallClockFields {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
  hour?: number;
  minute?: number;
  second?: number;
}

/** Seconds since 1970-01-01T00:00:00 on the same clock. A zone suffix is ignored. */
export function convertWallClockToSeconds(wallClock: string): number {
  return Date.parse(`${wallClock.slice(0, WALL_CLOCK_LENGTH)}Z`) / 1000;
}

export function convertSecondsToWallClock(seconds: number): string {
  return new Date(seconds * 1000).toISOString().slice(0, WALL_CLOCK_LENGTH);
}

export function addWallClockSeconds(wallClock: string, seconds: number): string {
  return convertSecondsToWallClock(convertWallClockToSeconds(wallClock) + seconds);
}

/** Returns null unless the fields name a real time in the years 1000 to 9999. */
export function createWallClock(fields: WallClockFields): string | null {
  const { year, month, day, hour = 0, minute = 0, second = 0 } = fields;
  const date = new Date(Date.UTC(year, month - 1, day, hour, minute, second));
  const isRealTime =
    date.getUTCFullYear() === year &&
    date.getUTCMonth() === month - 1 &&
    date.getUTCDate() === day &&
    date.getUTCHours() === hour &&
    date.getUTCMinutes() === minute;
  if (!isRealTime || year < 1000 || year > 9999) return null;
  return convertSecondsToWallClock(date.getTime() / 1000);
}

/** The calendar date, such as `2026-01-22`. */
export function getWallClockDate(wallClock: string): string {
  return wallClock.slice(0, DATE_LENGTH);
}

export function convertTimestampToWallClock({ epochMs, utcOffsetMinutes }: Timestamp): string {
  return convertSecondsToWallClock(epochMs / 1000 + utcOffsetMinutes * 60);
}

export function convertWallClockToEpochMs(wallClock: string, utcOffsetMinutes: number): number {
  return (convertWallClockToSeconds(wallClock) - utcOffsetMinutes * 60) * 1000;
}

/** What the phone's clock reads at `date`. */
export function convertDateToWallClock(date: Date): string {
  return convertTimestampToWallClock({
    epochMs: date.getTime(),
    utcOffsetMinutes: -date.getTimezoneOffset(),
  });
}

/** The instant at which the phone's clock reads `wallClock`. */
export function convertWallClockToDate(wallClock: string): Date {
  const [year, month, day, hour = 0, minute = 0, second = 0] = wallClock.split(/[-T:]/).map(Number);
  return new Date(year, month - 1, day, hour, minute, second);
}
