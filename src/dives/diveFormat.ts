// Formats the dates, times and durations of dives.
import { format } from 'date-fns/format';

import { formatCount } from '@/src/text/formatCount';
import { formatDuration } from '@/src/time/formatDuration';

import { type DepthUnit, formatDepth, formatSpokenDepth } from './depthUnit';
import { type Dive, findMaxDepthM } from './dive';
import type { DiveSummary } from './diveLog';
import { formatDiveGases } from './gasMix';
import { calculateSurfaceIntervalS } from './surfacing';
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

/** `35 min` or `1 h 05 min`, from surfacing to the next descent. */
export function formatSurfaceInterval(
  previousDive: { surfacedAt: string },
  nextDive: { startAt: string },
): string {
  return formatDuration(calculateSurfaceIntervalS(previousDive, nextDive) * 1000);
}

/** `28.4 m · 46 min · Air`. A no-break space keeps `Nitrox 32` on one line. */
export function formatDiveSummary(dive: Omit<Dive, 'samples'>, unit: DepthUnit): string {
  return [
    formatDepth(dive.maxDepthM, unit),
    formatDiveDuration(dive.durationS),
    formatDiveGases(dive).replace(/ (?=\d)/g, '\u00a0'),
  ].join(' · ');
}

export function formatDiveSource({ source }: Pick<Dive, 'source'>): string {
  return source === 'manual' ? 'Hand-entered' : 'Recorded';
}

/** The opening sentence of a profile chart's text summary. */
export function describeProfile(dive: Omit<Dive, 'samples'>, unit: DepthUnit): string {
  const depth = formatSpokenDepth(dive.maxDepthM, unit);
  return `Dive profile: ${formatDiveDuration(dive.durationS)}, down to ${depth}, ${formatDiveGases(dive)}.`;
}

/** `3 dives · max 31.2 m`. */
export function formatDaySummary(dives: Pick<Dive, 'maxDepthM'>[], unit: DepthUnit): string {
  if (dives.length === 0) return 'Note only';
  return `${formatCount(dives.length, 'dive')} · max ${formatDepth(findMaxDepthM(dives), unit)}`;
}

/** `Dive 1 of 2` or `Dive 2 · after 1 h 05 min`. */
export function formatSequencePosition(dives: DiveSummary[], index: number): string {
  if (index === 0) return `Dive 1 of ${dives.length}`;
  return `Dive ${index + 1} · after ${formatSurfaceInterval(dives[index - 1], dives[index])}`;
}
