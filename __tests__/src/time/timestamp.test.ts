import { formatDuration, formatStopwatch } from '@/src/time/formatDuration';
import { formatTimeAndDate, formatUtcOffset } from '@/src/time/timestamp';

it('shows an instant at its recorded offset', () => {
  const timestamp = { epochMs: Date.parse('2026-12-31T23:30:00Z'), utcOffsetMinutes: 120 };
  expect(formatTimeAndDate(timestamp)).toBe('01:30 on 1 Jan 2027');
});

it.each([
  [0, 'UTC+00:00'],
  [345, 'UTC+05:45'],
  [-210, 'UTC-03:30'],
])('formats an offset of %d minutes as %s', (offsetMinutes, expectedText) => {
  expect(formatUtcOffset(offsetMinutes)).toBe(expectedText);
});

it.each([
  [-5, '0 min'],
  [59, '59 min'],
  [65, '1 h 05 min'],
  [4320, '3 days'],
])('formats a duration of %d minutes as %s', (minutes, expectedText) => {
  expect(formatDuration(minutes * 60_000)).toBe(expectedText);
});

it.each([
  [-1, '0:00'],
  [72, '1:12'],
  [3605, '1:00:05'],
])('formats a stopwatch at %d seconds as %s', (seconds, expectedText) => {
  expect(formatStopwatch(seconds * 1000)).toBe(expectedText);
});
