// Loads a day's dives with their results, from the cache or by running the model a dive at a time.
import { yieldToEventLoop } from '@/src/async/yieldToEventLoop';
import {
  analyzeDive,
  createInitialState,
  MAX_CARRY_OVER_S,
  type SequenceState,
} from '@/src/decompression/analyzeDiveSequence';
import type { AnalyzedDive, DayAnalysis, DiveDay, DiveSummary } from '@/src/dives/diveLog';
import { calculateSurfaceIntervalS } from '@/src/dives/surfacing';

import type { AppDatabase } from './AppDatabase';
import { selectEarlierDays, selectIncidentDays } from './diveDayRepository';
import { selectDiveWithSamples } from './diveRepository';
import { saveCachedResult, selectCachedResult } from './diveResultRepository';

// Increase after any change to the model, its data or DiveResult, to invalidate cached results.
const MODEL_VERSION = 1;

// Over 22 half-times of the slowest compartment: an older dive contributes less than 1e-6 bar.
const MAX_LOOKBACK_S = 10 * 24 * 3600;
const DAYS_PER_QUERY = 20;

interface DayHistory {
  /** The earlier dives to simulate, in time order. */
  dives: DiveSummary[];
  /** Covers the whole sequence, also beyond MAX_LOOKBACK_S. */
  hasHelium: boolean;
}

export async function loadDayAnalysis(database: AppDatabase, day: DiveDay): Promise<DayAnalysis> {
  const history = await loadHistory(database, day);
  const inputKey = JSON.stringify([
    MODEL_VERSION,
    day.gfLow,
    day.gfHigh,
    history.hasHelium,
    [...history.dives, ...day.dives].map(({ id, revision }) => [id, revision]),
  ]);
  const analyzedDives =
    (await loadCachedDives(database, day, inputKey)) ??
    (await analyzeDay(database, day, history, inputKey));
  return { day, analyzedDives, precedingDive: history.dives.at(-1) ?? null };
}

/** The dives attached to an incident, in time order. */
export async function loadIncidentDives(
  database: AppDatabase,
  incidentId: string,
): Promise<AnalyzedDive[]> {
  const analyzedDives: AnalyzedDive[] = [];
  for (const day of await database.read((connection) =>
    selectIncidentDays(connection, incidentId),
  )) {
    analyzedDives.push(...(await loadDayAnalysis(database, day)).analyzedDives);
  }
  return analyzedDives;
}

async function loadHistory(database: AppDatabase, day: DiveDay): Promise<DayHistory> {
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

/** Null unless every dive of the day has a cached result. */
async function loadCachedDives(
  database: AppDatabase,
  day: DiveDay,
  inputKey: string,
): Promise<AnalyzedDive[] | null> {
  const analyzedDives: AnalyzedDive[] = [];
  for (const summary of day.dives) {
    const result = await database.read((connection) =>
      selectCachedResult(connection, summary.id, inputKey),
    );
    if (!result) return null;
    const dive = await database.read((connection) => selectDiveWithSamples(connection, summary));
    analyzedDives.push({ dive, result });
  }
  return analyzedDives;
}

async function analyzeDay(
  database: AppDatabase,
  day: DiveDay,
  history: DayHistory,
  inputKey: string,
): Promise<AnalyzedDive[]> {
  let state: SequenceState = createInitialState();

  async function analyzeNextDive(summary: DiveSummary): Promise<AnalyzedDive> {
    await yieldToEventLoop();
    const dive = await database.read((connection) => selectDiveWithSamples(connection, summary));
    const { result, nextState } = analyzeDive(dive, state, day);
    state = nextState;
    return { dive, result };
  }

  for (const summary of history.dives) await analyzeNextDive(summary);
  state = { ...state, hasHelium: history.hasHelium };

  const analyzedDives: AnalyzedDive[] = [];
  for (const summary of day.dives) {
    const analyzedDive = await analyzeNextDive(summary);
    analyzedDives.push(analyzedDive);
    // The cache is optional, so a full disk does not stop the analysis.
    await database
      .write((connection) => saveCachedResult(connection, analyzedDive, inputKey))
      .catch(() => undefined);
  }
  return analyzedDives;
}
