// Derives the time on oxygen from an incident's start and stop events.
import type { Timestamp } from '@/src/time/timestamp';

import { filterEvents, type Incident } from './incident';

export interface OxygenPeriod {
  startedAt: Timestamp;
  stoppedAt: Timestamp | null;
}

export function listOxygenPeriods(incident: Incident): OxygenPeriod[] {
  const periods: OxygenPeriod[] = [];
  for (const { kind, at } of filterEvents(incident, 'oxygen_start', 'oxygen_stop')) {
    const runningPeriod = periods.find((period) => period.stoppedAt === null);
    if (kind === 'oxygen_start' && !runningPeriod) periods.push({ startedAt: at, stoppedAt: null });
    if (kind === 'oxygen_stop' && runningPeriod) runningPeriod.stoppedAt = at;
  }
  return periods;
}

export function findRunningOxygenPeriod(incident: Incident): OxygenPeriod | null {
  return listOxygenPeriods(incident).find((period) => period.stoppedAt === null) ?? null;
}

/** The total over all periods; a running one counts until `nowMs`. */
export function calculateOxygenDurationMs(incident: Incident, nowMs: number): number {
  return listOxygenPeriods(incident).reduce(
    (totalMs, { startedAt, stoppedAt }) =>
      totalMs + Math.max(0, (stoppedAt?.epochMs ?? nowMs) - startedAt.epochMs),
    0,
  );
}
