// SQL for incidents, their events and their neuro exam results.
import type { EventKind, Incident, IncidentEvent, NeuroResult } from '@/src/incident/incident';
import type { SqlConnection } from '@/src/services/DatabaseDriver';

interface IncidentRow {
  id: string;
  started_at_ms: number;
  started_utc_offset_minutes: number;
  closed_at_ms: number | null;
  closed_utc_offset_minutes: number;
  continued_at_ms: number | null;
  diver_involved: number | null;
  casualty_label: string | null;
  location_text: string | null;
  plan_json: string;
  details_json: string;
}

interface EventRow {
  id: string;
  incident_id: string;
  sequence: number;
  at_ms: number;
  utc_offset_minutes: number;
  kind: EventKind;
  ref_id: string | null;
  text: string;
  step_key: string | null;
  result: NeuroResult['result'];
  note: string | null;
}

function parseIncidentRow(row: IncidentRow): Incident {
  return {
    id: row.id,
    startedAt: { epochMs: row.started_at_ms, utcOffsetMinutes: row.started_utc_offset_minutes },
    closedAt:
      row.closed_at_ms === null
        ? null
        : { epochMs: row.closed_at_ms, utcOffsetMinutes: row.closed_utc_offset_minutes },
    continuedAtMs: row.continued_at_ms,
    diverInvolved: row.diver_involved === null ? null : row.diver_involved === 1,
    casualtyLabel: row.casualty_label,
    locationText: row.location_text,
    plan: JSON.parse(row.plan_json),
    details: JSON.parse(row.details_json),
    events: [],
  };
}

function parseEventRow(row: EventRow): IncidentEvent {
  return {
    id: row.id,
    sequence: row.sequence,
    at: { epochMs: row.at_ms, utcOffsetMinutes: row.utc_offset_minutes },
    kind: row.kind,
    refId: row.ref_id ?? undefined,
    text: row.text,
    neuroResult:
      row.step_key === null
        ? undefined
        : { stepKey: row.step_key, result: row.result, note: row.note },
  };
}

/** Every incident with its events, oldest first. */
export async function selectIncidents(connection: SqlConnection): Promise<Incident[]> {
  const incidentRows = await connection.execute<IncidentRow>(
    'SELECT * FROM incidents ORDER BY started_at_ms',
  );
  const eventRows = await connection.execute<EventRow>(
    'SELECT * FROM events LEFT JOIN neuro_results ON event_id = id ORDER BY incident_id, sequence',
  );
  const incidentsById = new Map(incidentRows.map((row) => [row.id, parseIncidentRow(row)]));
  for (const row of eventRows) incidentsById.get(row.incident_id)?.events.push(parseEventRow(row));
  return [...incidentsById.values()];
}

/** Saves the incident's own fields, not its events. */
export async function upsertIncident(connection: SqlConnection, incident: Incident): Promise<void> {
  await connection.execute(
    `INSERT INTO incidents (id, started_at_ms, started_utc_offset_minutes, closed_at_ms,
       closed_utc_offset_minutes, continued_at_ms, diver_involved, casualty_label, location_text,
       plan_json, details_json)
     VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9, ?10, ?11)
     ON CONFLICT (id) DO UPDATE SET closed_at_ms = ?4, closed_utc_offset_minutes = ?5,
       continued_at_ms = ?6, diver_involved = ?7, casualty_label = ?8, location_text = ?9,
       plan_json = ?10, details_json = ?11`,
    [
      incident.id,
      incident.startedAt.epochMs,
      incident.startedAt.utcOffsetMinutes,
      incident.closedAt?.epochMs ?? null,
      incident.closedAt?.utcOffsetMinutes ?? null,
      incident.continuedAtMs,
      incident.diverInvolved === null ? null : Number(incident.diverInvolved),
      incident.casualtyLabel,
      incident.locationText,
      JSON.stringify(incident.plan),
      JSON.stringify(incident.details),
    ],
  );
}

/** Saving an event again stores no second copy; it moves the event to `incidentId`. */
export async function upsertEvent(
  connection: SqlConnection,
  incidentId: string,
  event: IncidentEvent,
): Promise<void> {
  const { id, sequence, at, kind, refId = null, text, neuroResult } = event;
  await connection.execute(
    `INSERT INTO events (id, incident_id, sequence, at_ms, utc_offset_minutes, kind, ref_id, text)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET incident_id = excluded.incident_id`,
    [id, incidentId, sequence, at.epochMs, at.utcOffsetMinutes, kind, refId, text],
  );
  if (!neuroResult) return;
  await connection.execute(
    `INSERT INTO neuro_results (event_id, step_key, result, note) VALUES (?, ?, ?, ?)
     ON CONFLICT (event_id) DO NOTHING`,
    [id, neuroResult.stepKey, neuroResult.result, neuroResult.note],
  );
}

export async function deleteEventRow(connection: SqlConnection, eventId: string): Promise<void> {
  await connection.execute('DELETE FROM events WHERE id = ?', [eventId]);
}

export async function deleteIncidentRow(
  connection: SqlConnection,
  incidentId: string,
): Promise<void> {
  await connection.execute('DELETE FROM incidents WHERE id = ?', [incidentId]);
}
