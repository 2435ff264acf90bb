// Finds where a recorded profile ends, and the surface intervals between dives.
import type { Dive, DiveSample } from './dive';
import { addWallClockSeconds, convertWallClockToSeconds } from './wallClock';

export const ASCENT_RATE_M_PER_S = 9 / 60;

const MIN_SUBMERGED_DEPTH_M = 1;
const MAX_SURFACED_DEPTH_M = 0.5;

/** Returns the samples from tS = 0 to surfacing at 0 m, with the missing end points added. */
export function trimToSurfacing(samples: DiveSample[]): DiveSample[] {
  const surfacingIndex = findSurfacingIndex(samples);
  const profile =
    surfacingIndex === -1
      ? samples.concat(createAscentEnd(samples[samples.length - 1]))
      : samples.slice(0, surfacingIndex).concat({ ...samples[surfacingIndex], depthM: 0 });
  if (profile[0].tS > 0) profile.unshift({ ...profile[0], tS: 0, depthM: 0 });
  return profile;
}

export function calculateSurfacedAt({ startAt, samples }: Dive): string {
  const profile = trimToSurfacing(samples);
  return addWallClockSeconds(startAt, profile[profile.length - 1].tS);
}

/** 0 when the dives overlap. */
export function calculateSurfaceIntervalS(
  previousDive: { surfacedAt: string },
  nextDive: { startAt: string },
): number {
  const surfacedAtS = convertWallClockToSeconds(previousDive.surfacedAt);
  return Math.max(0, convertWallClockToSeconds(nextDive.startAt) - surfacedAtS);
}

/** The first sample at 0.5 m or shallower after the last at 1 m or deeper; -1 if there is none. */
function findSurfacingIndex(samples: DiveSample[]): number {
  let surfacingIndex = -1;
  for (let index = samples.length - 1; index >= 0; index--) {
    const { depthM } = samples[index];
    if (depthM >= MIN_SUBMERGED_DEPTH_M) return surfacingIndex;
    if (depthM <= MAX_SURFACED_DEPTH_M) surfacingIndex = index;
  }
  return -1;
}

function createAscentEnd(lastSample: DiveSample): DiveSample {
  return { ...lastSample, tS: lastSample.tS + lastSample.depthM / ASCENT_RATE_M_PER_S, depthM: 0 };
}
