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

/**
 * Newest first. Every new dive is suggested, but for a casualty only the last 48 hours. Those count
 * back from the newest dive and not from now, because a dive computer's clock is often wrong.
 */
export function listDiveChoices<Listed extends ListedDive>(
  dives: Listed[],
  storedDives: DiveTimeSpan[],
  isIncident: boolean,
): DiveChoice<Listed>[] {
  const storedStarts = new Set(storedDives.map(({ startAt }) => startAt));
  const sortedDives = dives
    .map((dive) => ({ dive, startAtS: convertWallClockToSeconds(dive.startAt) }))
    .sort((left, right) => right.startAtS - left.startAtS);
  return sortedDives.map(({ dive, startAtS }) => {
    const isImported = storedStarts.has(dive.startAt);
    const isRecent =
      sortedDives[0].startAtS - (startAtS + dive.durationS) <= CASUALTY_HISTORY_HOURS * 3600;
    return { dive, isImported, isSuggested: !isImported && (isRecent || !isIncident) };
  });
}
