// Detects an incident that was left open, so that its details are not read out for a new casualty.
import { MS_PER_MINUTE } from '@/src/time/timestamp';

import type { Incident, IncidentEvent } from './incident';

export const IDLE_LIMIT_MS = 120 * MS_PER_MINUTE;

interface IdleGap {
  /** Events logged after the gap. They may concern a new casualty. */
  laterEvents: IncidentEvent[];
}

/** The latest gap of IDLE_LIMIT_MS or more that the user has not answered with "Continue". */
export function findIdleGap(incident: Incident, nowMs: number): IdleGap | null {
  const confirmedAtMs = incident.continuedAtMs ?? incident.startedAt.epochMs;
  // The app logs positions by itself, so they are no sign of a user.
  const eventTimesMs = incident.events
    .filter((event) => event.kind !== 'location' && event.at.epochMs > confirmedAtMs)
    .map((event) => event.at.epochMs);
  const activityTimesMs = [confirmedAtMs, ...eventTimesMs];

  const gapStartMs = activityTimesMs.findLast(
    (timeMs, index) => (activityTimesMs[index + 1] ?? nowMs) - timeMs >= IDLE_LIMIT_MS,
  );
  if (gapStartMs === undefined) return null;
  return {
    laterEvents: incident.events.filter((event) => event.at.epochMs >= gapStartMs + IDLE_LIMIT_MS),
  };
}
