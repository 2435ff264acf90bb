// Builds the dives that the dive tests use.
import { AIR } from '@/src/dives/dive';
import { createManualDive } from '@/src/dives/manualDive';
import { addWallClockSeconds } from '@/src/dives/wallClock';

const DEFAULT_START_AT = '2026-06-01T08:00:00';

/** A hand-entered dive. */
export function createSquareDive(maxDepthM, minutes, overrides = {}) {
  const entry = { startAt: DEFAULT_START_AT, maxDepthM, durationS: minutes * 60, gas: AIR };
  return { ...createManualDive(entry), ...overrides };
}

/** A recorded dive from `[tS, depthM, extraSampleFields?]` waypoints. */
export function createRecordedDive(waypoints, overrides = {}) {
  const samples = waypoints.map(([tS, depthM, fields]) => ({ tS, depthM, gasIdx: 0, ...fields }));
  return {
    startAt: DEFAULT_START_AT,
    durationS: samples.at(-1).tS,
    maxDepthM: Math.max(...samples.map((sample) => sample.depthM)),
    mode: 'open_circuit',
    gas: [AIR],
    source: 'file',
    samples,
    ...overrides,
  };
}

export function scheduleAfter(previousDive, intervalH, dive) {
  const startAt = addWallClockSeconds(
    previousDive.startAt,
    previousDive.durationS + intervalH * 3600,
  );
  return { ...dive, startAt };
}
