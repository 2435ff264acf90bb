// Loads a day's dives with their results, from the cache or by running the model in chunks.
import { runTaskInChunks } from '@/src/async/chunkedTask';
import {
  analyzeDive,
  createInitialState,
  type DiveResult,
  type SequenceState,
} from '@/src/decompression/analyzeDiveSequence';
import type {
  AnalyzedDive,
  DayAnalysis,
  DiveDay,
  DiveSummary,
  StoredDive,
} from '@/src/dives/diveLog';
import { downsampleProfile, SERIES_BUCKET_COUNT } from '@/src/dives/downsampling';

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
  const precedingDive = history.dives.at(-1) ?? null;
  const dives: StoredDive[] = [];
  for (const summary of day.dives) dives.push(await loadDive(database, summary));
  const inputKey = createInputKey(
    [...history.dives, ...dives],
    history.hasHelium,
    day.gfLow,
    day.gfHigh,
  );
  const cachedDives = await loadCachedDives(database, dives, inputKey);
  if (cachedDives) return { day, analyzedDives: cachedDives, precedingDive };

  let state = await loadStartState(database, day, history);
  const analyzedDives: AnalyzedDive[] = [];
  for (const dive of dives) {
    const { result, nextState } = await runTaskInChunks(analyzeDive(dive, state, day));
    const analyzedDive = { dive, result: downsampleResult(result) };
    await writeCache(database, (connection) =>
      saveCachedResult(connection, analyzedDive, inputKey),
    );
    analyzedDives.push(analyzedDive);
    state = nextState;
  }
  return { day, analyzedDives, precedingDive };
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

function loadDive(database: AppDatabase, summary: DiveSummary): Promise<StoredDive> {
  return database.read((connection) => selectDiveWithSamples(connection, summary));
}

/** Null unless every dive has a cached result. */
async function loadCachedDives(
  database: AppDatabase,
  dives: StoredDive[],
  inputKey: string,
): Promise<AnalyzedDive[] | null> {
  const analyzedDives: AnalyzedDive[] = [];
  for (const dive of dives) {
    const result = await database.read((connection) =>
      selectCachedResult(connection, dive.id, inputKey),
    );
    if (!result) return null;
    analyzedDives.push({ dive, result });
  }
  return analyzedDives;
}

function downsampleResult(result: DiveResult): DiveResult {
  if (result.noAnalysisReason) return result;
  return { ...result, ceilingSeries: downsampleProfile(result.ceilingSeries, SERIES_BUCKET_COUNT) };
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
    const dive = await loadDive(database, summary);
    state = (await runTaskInChunks(analyzeDive(dive, state, day))).nextState;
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
