// Generates the worst-case profile of a hand-entered dive: descent, flat bottom, direct ascent.
import type { Dive, GasMix } from './dive';
import { ASCENT_RATE_M_PER_S } from './surfacing';

const DESCENT_RATE_M_PER_S = 18 / 60;

interface ManualDiveEntry {
  startAt: string;
  maxDepthM: number;
  /** Surface to surface. */
  durationS: number;
  gas: GasMix;
}

export function calculateMinTravelTimeS(maxDepthM: number): number {
  return calculateDescentTimeS(maxDepthM) + calculateAscentTimeS(maxDepthM);
}

export function createManualDive({ startAt, maxDepthM, durationS, gas }: ManualDiveEntry): Dive {
  const minTravelTimeS = calculateMinTravelTimeS(maxDepthM);
  if (durationS < minTravelTimeS) {
    throw new RangeError(
      `durationS=${durationS} is less than minTravelTimeS=${minTravelTimeS} for maxDepthM=${maxDepthM}`,
    );
  }
  return {
    startAt,
    durationS,
    maxDepthM,
    mode: 'open_circuit',
    gas: [gas],
    source: 'manual',
    samples: [
      { tS: 0, depthM: 0, gasIdx: 0 },
      { tS: calculateDescentTimeS(maxDepthM), depthM: maxDepthM, gasIdx: 0 },
      { tS: durationS - calculateAscentTimeS(maxDepthM), depthM: maxDepthM, gasIdx: 0 },
      { tS: durationS, depthM: 0, gasIdx: 0 },
    ],
  };
}

function calculateDescentTimeS(depthM: number): number {
  return Math.round(depthM / DESCENT_RATE_M_PER_S);
}

function calculateAscentTimeS(depthM: number): number {
  return Math.round(depthM / ASCENT_RATE_M_PER_S);
}
