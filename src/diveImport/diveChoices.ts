// Prepares a list of dives for the user to choose from.
import type { Dive, DiveTimeSpan } from '@/src/dives/dive';
import { convertWallClockToSeconds } from '@/src/dives/wallClock';

export const CASUALTY_HISTORY_HOURS = 48;

export type ListedDive = Pick<Dive, 'startAt' | 'durationS' | 'maxDepthM'>;

export interface DiveChoice<Listed extends ListedDive> {
  dive: Listed;
  isImported: boolean;
  isSuggested: boolean;
}

export function sortNewestFirst<Listed extends ListedDive>(dives: Listed[]): Listed[] {
  return [...dives].sort(
    (left, right) =>
      convertWallClockToSeconds(right.startAt) - convertWallClockToSeconds(left.startAt),
  );
}

/**
 * Suggests every new dive, but for a casualty only those within 48 hours of `dives[0]`, the latest.
 * A computer's clock can be wrong or reset, so neither the phone's time nor a sort is used here.
 */
export function listDiveChoices<Listed extends ListedDive>(
  dives: Listed[],
  storedDives: DiveTimeSpan[],
  isIncident: boolean,
): DiveChoice<Listed>[] {
  const storedStarts = new Set(storedDives.map(({ startAt }) => startAt));
  return dives.map((dive) => {
    const isImported = storedStarts.has(dive.startAt);
    const endS = convertWallClockToSeconds(dive.startAt) + dive.durationS;
    const gapS = Math.abs(convertWallClockToSeconds(dives[0].startAt) - endS);
    const isRecent = gapS <= CASUALTY_HISTORY_HOURS * 3600;
    return { dive, isImported, isSuggested: !isImported && (isRecent || !isIncident) };
  });
}
