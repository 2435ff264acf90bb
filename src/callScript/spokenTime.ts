// Times and durations in full words, for text that is read aloud.
import { formatCount } from '@/src/text/formatCount';
import {
  formatCalendarDate,
  formatClockTime,
  MS_PER_MINUTE,
  type Timestamp,
} from '@/src/time/timestamp';

// Just after midnight, the date of a recent time would only lengthen the sentence.
const MAX_UNDATED_AGE_MS = 6 * 60 * MS_PER_MINUTE;

export function formatSpokenDuration(durationMs: number): string {
  const totalMinutes = Math.floor(durationMs / MS_PER_MINUTE);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (totalMinutes < 1) return 'less than a minute';
  if (hours === 0) return formatCount(minutes, 'minute');
  if (minutes === 0 || hours >= 24) return formatCount(hours, 'hour');
  return `${formatCount(hours, 'hour')} ${formatCount(minutes, 'minute')}`;
}

/** "14:05" in the zone of `reference`, with the date when that is another day. */
export function formatTimeOfDay(epochMs: number, reference: Timestamp): string {
  const timestamp = { ...reference, epochMs };
  const date = formatCalendarDate(timestamp);
  const time = formatClockTime(timestamp);
  return date === formatCalendarDate(reference) ? time : `${time} on ${date}`;
}

/** Includes the elapsed time, because a hotline doctor is often in another time zone. */
export function formatSpokenTime(epochMs: number, now: Timestamp): string {
  const elapsedMs = now.epochMs - epochMs;
  const time =
    elapsedMs < MAX_UNDATED_AGE_MS
      ? formatClockTime({ ...now, epochMs })
      : formatTimeOfDay(epochMs, now);
  return `${time}, ${formatSpokenDuration(elapsedMs)} ago`;
}
