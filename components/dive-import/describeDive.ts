// The two lines by which a diver recognises a dive in an import.
import type { ListedDive } from '@/src/diveImport/diveChoices';
import { type DepthUnit, formatDepth } from '@/src/dives/depthUnit';
import { formatDiveDate, formatDiveDuration, formatDiveTime } from '@/src/dives/diveFormat';

/** `Sat 9 Jan 2027, 12:40`. The year shows, because a log spans years and a clock can be reset. */
export function describeDiveStart(startAt: string): string {
  return `${formatDiveDate(startAt)}, ${formatDiveTime(startAt)}`;
}

/** `28.4 m · 46 min` */
export function describeDiveExtent({ maxDepthM, durationS }: ListedDive, unit: DepthUnit): string {
  return `${formatDepth(maxDepthM, unit)} · ${formatDiveDuration(durationS)}`;
}
