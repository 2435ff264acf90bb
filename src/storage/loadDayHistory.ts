// Finds the dives of earlier days whose loading carries into a day.
import { MAX_CARRY_OVER_S } from '@/src/decompression/analyzeDiveSequence';
import type { DiveDay, DiveSummary } from '@/src/dives/diveLog';
import { calculateSurfaceIntervalS } from '@/src/dives/surfacing';

import type { AppDatabase } from './AppDatabase';
import { selectEarlierDays } from './diveDayRepository';

// Over 22 half-times of the slowest compartment: an older dive contributes less than 1e-6 bar.
const MAX_LOOKBACK_S = 10 * 24 * 3600;
const DAYS_PER_QUERY = 20;

export interface DayHistory {
  /** The earlier dives to simulate, in time order. */
  dives: DiveSummary[];
  /** Covers the whole sequence, also beyond MAX_LOOKBACK_S. */
  hasHelium: boolean;
}

export async function loadDayHistory(database: AppDatabase, day: DiveDay): Promise<DayHistory> {
  const [firstDive] = listScubaDives(day);
  const sequence =
    firstDive && !day.startsFresh ? await loadSequenceBefore(database, day, firstDive) : [];
  return {
    dives: sequence.filter((dive) => calculateSurfaceIntervalS(dive, firstDive) <= MAX_LOOKBACK_S),
    hasHelium: sequence.some(({ gas }) => gas.some(({ he }) => he > 0)),
  };
}

/** The dives before `day` in time order, back to a gap over 48 hours or a day that starts fresh. */
async function loadSequenceBefore(
  database: AppDatabase,
  day: DiveDay,
  nextDive: DiveSummary,
): Promise<DiveSummary[]> {
  const earlierDays = await database.read((connection) =>
    selectEarlierDays(connection, day, DAYS_PER_QUERY),
  );
  const sequence: DiveSummary[] = [];
  for (const earlierDay of earlierDays) {
    for (const dive of listScubaDives(earlierDay).reverse()) {
      if (calculateSurfaceIntervalS(dive, sequence[0] ?? nextDive) > MAX_CARRY_OVER_S)
        return sequence;
      sequence.unshift(dive);
    }
    if (earlierDay.startsFresh) return sequence;
  }
  if (earlierDays.length < DAYS_PER_QUERY) return sequence;
  const earliestDay = earlierDays[DAYS_PER_QUERY - 1];
  return (await loadSequenceBefore(database, earliestDay, sequence[0] ?? nextDive)).concat(
    sequence,
  );
}

function listScubaDives(day: DiveDay): DiveSummary[] {
  return day.dives.filter(({ mode }) => mode !== 'freedive');
}
