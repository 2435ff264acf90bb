// Loads a day's dives with their results, from the cache or by running the model. Each dive is read
// just before it is analysed, so the JavaScript thread is free between dives.
import {
  analyzeDive,
  createInitialState,
  type SequenceState,
} from '@/src/decompression/analyzeDiveSequence';
import type { AnalyzedDive, DayAnalysis, DiveDay, DiveSummary } from '@/src/dives/diveLog';

import type { AppDatabase } from './AppDatabase';
import { selectIncidentDays } from './diveDayRepository';
import { selectDiveWithSamples } from './diveRepository';
import {
  saveCachedResult,
  saveCachedStartState,
  selectCachedResult,
  selectCachedStartState,
} from './diveResultRepository';
import { type DayHistory, loadDayHistory } from './loadDayHistory';
import type { SqlOperation } from './runTransaction';

// Increase after any change to the model, its data or DiveResult, to invalidate cached results.
const MODEL_VERSION = 1;

export async function loadDayAnalysis(database: AppDatabase, day: DiveDay): Promise<DayAnalysis> {
  const history = await loadDayHistory(database, day);
  const inputKey = createInputKey(
    [...history.dives, ...day.dives],
    history.hasHelium,
    day.gfLow,
    day.gfHigh,
  );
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
  let state = await loadStartState(database, day, history);
  const analyzedDives: AnalyzedDive[] = [];
  for (const summary of day.dives) {
    const dive = await database.read((connection) => selectDiveWithSamples(connection, summary));
    const { result, nextState } = analyzeDive(dive, state, day);
    await writeCache(database, (connection) =>
      saveCachedResult(connection, { dive, result }, inputKey),
    );
    analyzedDives.push({ dive, result });
    state = nextState;
  }
  return analyzedDives;
}

/** Cached separately, so that editing a day does not simulate the earlier days again. */
async function loadStartState(
  database: AppDatabase,
  day: DiveDay,
  history: DayHistory,
): Promise<SequenceState> {
  const inputKey = createInputKey(history.dives, history.hasHelium);
  const cachedState = await database.read((connection) =>
    selectCachedStartState(connection, day.id, inputKey),
  );
  if (cachedState) return cachedState;

  let state = createInitialState();
  for (const summary of history.dives) {
    const dive = await database.read((connection) => selectDiveWithSamples(connection, summary));
    state = analyzeDive(dive, state, day).nextState;
  }
  const startState = { ...state, hasHelium: history.hasHelium };
  await writeCache(database, (connection) =>
    saveCachedStartState(connection, day.id, startState, inputKey),
  );
  return startState;
}

function createInputKey(dives: DiveSummary[], ...otherInputs: (number | boolean)[]): string {
  return JSON.stringify([
    MODEL_VERSION,
    otherInputs,
    dives.map(({ id, revision }) => [id, revision]),
  ]);
}

/** The cache is optional, so a full disk does not stop the analysis. */
function writeCache(database: AppDatabase, operation: SqlOperation<void>): Promise<void> {
  return database.write(operation).catch(() => undefined);
}
