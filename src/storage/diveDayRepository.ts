// SQL for dive days. Reading a day loads the summaries of its dives and none of their samples.
import { DEFAULT_GRADIENT_FACTORS } from '@/src/decompression/gradientFactors';
import type { DiveDay, DiveDaySettings, DiveSummary } from '@/src/dives/diveLog';
import type { SqlConnection, SqlValue } from '@/src/services/DatabaseDriver';

import { selectUsualGradientFactors } from './gradientFactorRepository';

type DayRow = Omit<DiveDay, 'startsFresh' | 'dives'> & { startsFresh: number };
type DiveRow = Omit<DiveSummary, 'gas'> & { gas: string };

export const FIRST_PAGE_DAY_COUNT = 30;

export interface LogPage {
  /** Newest first. */
  days: DiveDay[];
  totalDiveCount: number;
  /** Every month in the log, such as `2026-06`, newest first. */
  months: string[];
  /** The month that `days` are limited to. */
  selectedMonth: string | null;
}

/** The latest days of the phone owner's log. A `month` that has no days is ignored. */
export async function selectLogPage(
  connection: SqlConnection,
  dayLimit: number,
  month: string | null = null,
): Promise<LogPage> {
  const monthRows = await connection.execute<{ month: string; diveCount: number }>(
    `SELECT substr(date, 1, 7) AS month, count(day_id) AS diveCount
     FROM dive_days LEFT JOIN dives ON day_id = dive_days.id
     WHERE incident_id IS NULL GROUP BY month ORDER BY month DESC`,
  );
  const selectedMonth = monthRows.some((row) => row.month === month) ? month : null;
  const days = await selectDays(
    connection,
    'incident_id IS NULL AND date LIKE ? ORDER BY date DESC LIMIT ?',
    [`${selectedMonth ?? ''}%`, dayLimit],
  );
  return {
    days,
    totalDiveCount: monthRows.reduce((total, { diveCount }) => total + diveCount, 0),
    months: monthRows.map((row) => row.month),
    selectedMonth,
  };
}

/** Oldest first. */
export function selectIncidentDays(
  connection: SqlConnection,
  incidentId: string,
): Promise<DiveDay[]> {
  return selectDays(connection, 'incident_id = ? ORDER BY date', [incidentId]);
}

export async function selectDay(connection: SqlConnection, dayId: string): Promise<DiveDay | null> {
  const [day] = await selectDays(connection, 'id = ?', [dayId]);
  return day ?? null;
}

export async function selectDayOfDive(
  connection: SqlConnection,
  diveId: string,
): Promise<DiveDay | null> {
  const [day] = await selectDays(connection, 'id = (SELECT day_id FROM dives WHERE id = ?)', [
    diveId,
  ]);
  return day ?? null;
}

/** The days before `day` in the same log or incident, newest first. */
export function selectEarlierDays(
  connection: SqlConnection,
  day: DiveDay,
  dayLimit: number,
): Promise<DiveDay[]> {
  return selectDays(connection, 'incident_id IS ? AND date < ? ORDER BY date DESC LIMIT ?', [
    day.incidentId,
    day.date,
    dayLimit,
  ]);
}

/** Returns the day's id. The owner's usual gradient factors do not apply to a casualty. */
export async function findOrCreateDay(
  connection: SqlConnection,
  date: string,
  { incidentId, createUuid }: { incidentId: string | null; createUuid: () => string },
): Promise<string> {
  const [existingDay] = await connection.execute<{ id: string }>(
    'SELECT id FROM dive_days WHERE incident_id IS ? AND date = ?',
    [incidentId, date],
  );
  if (existingDay) return existingDay.id;

  const dayId = createUuid();
  const { gfLow, gfHigh } =
    incidentId === null ? await selectUsualGradientFactors(connection) : DEFAULT_GRADIENT_FACTORS;
  await connection.execute(
    'INSERT INTO dive_days (id, incident_id, date, gf_low, gf_high) VALUES (?, ?, ?, ?, ?)',
    [dayId, incidentId, date, gfLow, gfHigh],
  );
  return dayId;
}

export async function updateDay(
  connection: SqlConnection,
  dayId: string,
  { gfLow, gfHigh, startsFresh, note }: DiveDaySettings,
): Promise<void> {
  await connection.execute(
    'UPDATE dive_days SET gf_low = ?, gf_high = ?, starts_fresh = ?, note = ? WHERE id = ?',
    [gfLow, gfHigh, Number(startsFresh), note, dayId],
  );
}

export async function deleteDay(connection: SqlConnection, dayId: string): Promise<void> {
  await connection.execute('DELETE FROM dive_days WHERE id = ?', [dayId]);
}

/** A day with a note is kept, so that no typed text is lost. */
export async function deleteEmptyDays(connection: SqlConnection): Promise<void> {
  await connection.execute(
    'DELETE FROM dive_days WHERE note IS NULL AND id NOT IN (SELECT day_id FROM dives)',
  );
}

/** `dayClause` is constant SQL that follows WHERE; values go in `parameters`. */
async function selectDays(
  connection: SqlConnection,
  dayClause: string,
  parameters: SqlValue[],
): Promise<DiveDay[]> {
  const rows = await connection.execute<DayRow>(
    `SELECT id, incident_id AS incidentId, date, gf_low AS gfLow, gf_high AS gfHigh,
       starts_fresh AS startsFresh, note
     FROM dive_days WHERE ${dayClause}`,
    parameters,
  );
  const daysById = new Map<string, DiveDay>(
    rows.map((row) => [row.id, { ...row, startsFresh: row.startsFresh === 1, dives: [] }]),
  );
  for (const dive of await selectDivesOfDays(connection, dayClause, parameters)) {
    daysById.get(dive.dayId)?.dives.push(dive);
  }
  return [...daysById.values()];
}

async function selectDivesOfDays(
  connection: SqlConnection,
  dayClause: string,
  parameters: SqlValue[],
): Promise<DiveSummary[]> {
  const rows = await connection.execute<DiveRow>(
    `SELECT id, day_id AS dayId, revision, start_at AS startAt, surfaced_at AS surfacedAt,
       duration_s AS durationS, max_depth_m AS maxDepthM, mode, source, gas_json AS gas,
       thumbnail_path AS thumbnailPath
     FROM dives WHERE day_id IN (SELECT id FROM dive_days WHERE ${dayClause}) ORDER BY start_at`,
    parameters,
  );
  return rows.map((row) => ({ ...row, gas: JSON.parse(row.gas) }));
}
