// Display formats for elapsed time. A negative duration, after the clock is set back, reads as zero.
import { MS_PER_MINUTE } from './timestamp';

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `18 min`, `1 h 05 min`, `3 days` */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(0, Math.floor(durationMs / MS_PER_MINUTE));
  const totalHours = Math.floor(totalMinutes / 60);
  if (totalHours >= 48) return `${Math.floor(totalHours / 24)} days`;
  if (totalHours >= 1) return `${totalHours} h ${padToTwoDigits(totalMinutes % 60)} min`;
  return `${totalMinutes} min`;
}

/** `1:12`, `1:00:05` */
export function formatStopwatch(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padToTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padToTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
