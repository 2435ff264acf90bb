// SQL that adds, edits and deletes dives. An `incidentId` of null means the phone owner's log.
import type { Dive, DiveSample, DiveTimeSpan } from '@/src/dives/dive';
import type { DiveSummary, StoredDive } from '@/src/dives/diveLog';
import { calculateSurfacedAt } from '@/src/dives/surfacing';
import { createThumbnailPath } from '@/src/dives/thumbnailPath';
import { convertWallClockToSeconds, getWallClockDate } from '@/src/dives/wallClock';
import type { SqlConnection } from '@/src/services/DatabaseDriver';

import { deleteEmptyDays, findOrCreateDay } from './diveDayRepository';

export interface DiveDestination {
  incidentId: string | null;
  createUuid: () => string;
}

export interface DiveConflict {
  /** A duplicate has the same startAt and durationS as `storedDive`. */
  reason: 'duplicate' | 'overlap';
  dive: DiveTimeSpan;
  storedDive: DiveTimeSpan;
}

type SampleTuple = [
  tS: number,
  depthM: number,
  gasIdx: number,
  ppO2Bar?: number | null,
  isBailout?: boolean,
];

/** Adds each dive to the day of its own date, unless it conflicts with a dive already there. */
export async function insertDives(
  connection: SqlConnection,
  dives: Dive[],
  destination: DiveDestination,
): Promise<{ diveIds: string[]; conflicts: DiveConflict[] }> {
  const diveIds: string[] = [];
  const conflicts: DiveConflict[] = [];
  for (const dive of dives) {
    const diveId = destination.createUuid();
    const conflict = await upsertDive(connection, diveId, dive, destination);
    if (conflict) conflicts.push(conflict);
    else diveIds.push(diveId);
  }
  return { diveIds, conflicts };
}

/** A copy is independent: editing or deleting the original leaves it unchanged. */
export async function copyDives(
  connection: SqlConnection,
  summaries: DiveSummary[],
  destination: DiveDestination,
): Promise<DiveConflict[]> {
  const dives: Dive[] = [];
  for (const summary of summaries) dives.push(await selectDiveWithSamples(connection, summary));
  return (await insertDives(connection, dives, destination)).conflicts;
}

/** Adds or replaces the dive with `diveId`. On a conflict it changes nothing. */
export async function saveDive(
  connection: SqlConnection,
  diveId: string,
  dive: Dive,
  destination: DiveDestination,
): Promise<DiveConflict | null> {
  const conflict = await upsertDive(connection, diveId, dive, destination);
  await deleteEmptyDays(connection);
  return conflict;
}

export async function deleteDives(connection: SqlConnection, diveIds: string[]): Promise<void> {
  await connection.execute('DELETE FROM dives WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(diveIds),
  ]);
  await deleteEmptyDays(connection);
}

export function selectDiveTimeSpans(
  connection: SqlConnection,
  incidentId: string | null,
): Promise<DiveTimeSpan[]> {
  return connection.execute<DiveTimeSpan>(
    `SELECT start_at AS startAt, duration_s AS durationS
     FROM dives JOIN dive_days ON dive_days.id = day_id WHERE incident_id IS ? ORDER BY start_at`,
    [incidentId],
  );
}

export async function selectDiveWithSamples(
  connection: SqlConnection,
  summary: DiveSummary,
): Promise<StoredDive> {
  const [row] = await connection.execute<{ samples_json: string }>(
    'SELECT samples_json FROM dive_samples WHERE dive_id = ?',
    [summary.id],
  );
  return { ...summary, samples: JSON.parse(row.samples_json).map(decodeSample) };
}

async function upsertDive(
  connection: SqlConnection,
  diveId: string,
  dive: Dive,
  destination: DiveDestination,
): Promise<DiveConflict | null> {
  const conflict = await findConflict(connection, diveId, dive, destination.incidentId);
  if (conflict) return conflict;

  await connection.execute(
    `INSERT INTO dives (id, day_id, start_at, surfaced_at, duration_s, max_depth_m, mode, source,
       gas_json, thumbnail_path)
     VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9, ?10)
     ON CONFLICT (id) DO UPDATE SET revision = revision + 1, day_id = ?2, start_at = ?3,
       surfaced_at = ?4, duration_s = ?5, max_depth_m = ?6, mode = ?7, source = ?8, gas_json = ?9,
       thumbnail_path = ?10`,
    [
      diveId,
      await findOrCreateDay(connection, getWallClockDate(dive.startAt), destination),
      dive.startAt,
      calculateSurfacedAt(dive),
      dive.durationS,
      dive.maxDepthM,
      dive.mode,
      dive.source,
      JSON.stringify(dive.gas),
      createThumbnailPath(dive),
    ],
  );
  await connection.execute(
    'INSERT OR REPLACE INTO dive_samples (dive_id, samples_json) VALUES (?, ?)',
    [diveId, JSON.stringify(dive.samples.map(encodeSample))],
  );
  return null;
}

async function findConflict(
  connection: SqlConnection,
  diveId: string,
  { startAt, durationS }: DiveTimeSpan,
  incidentId: string | null,
): Promise<DiveConflict | null> {
  const startAtS = convertWallClockToSeconds(startAt);
  // The date range lets the index on dive_days keep this check independent of the log's size.
  const [storedDive] = await connection.execute<DiveTimeSpan>(
    `SELECT start_at AS startAt, duration_s AS durationS
     FROM dive_days JOIN dives ON day_id = dive_days.id
     WHERE incident_id IS ?1 AND dives.id != ?2
       AND date BETWEEN date(?3, 'unixepoch', '-7 days') AND date(?4, 'unixepoch')
       AND (unixepoch(start_at) = ?3
         OR (unixepoch(start_at) < ?4 AND unixepoch(start_at) + duration_s > ?3))
     LIMIT 1`,
    [incidentId, diveId, startAtS, startAtS + durationS],
  );
  if (!storedDive) return null;
  const isDuplicate = storedDive.startAt === startAt && storedDive.durationS === durationS;
  return {
    reason: isDuplicate ? 'duplicate' : 'overlap',
    dive: { startAt, durationS },
    storedDive,
  };
}

function encodeSample({ tS, depthM, gasIdx, ppO2Bar, isBailout }: DiveSample): SampleTuple {
  if (isBailout) return [tS, depthM, gasIdx, null, true];
  return ppO2Bar === undefined ? [tS, depthM, gasIdx] : [tS, depthM, gasIdx, ppO2Bar];
}

// Without a JIT, destructuring the tuple takes three times as long as indexing it.
function decodeSample(tuple: SampleTuple): DiveSample {
  return {
    tS: tuple[0],
    depthM: tuple[1],
    gasIdx: tuple[2],
    ppO2Bar: tuple[3] ?? undefined,
    isBailout: tuple[4],
  };
}
