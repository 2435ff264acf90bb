// How the dives attached to an incident relate to the call script.
import { MAX_CARRY_OVER_S } from '@/src/decompression/analyzeDiveSequence';
import type { LastDive } from '@/src/incident/casualtyDetails';

import type { DiveSummary } from './diveLog';
import { formatDiveGases } from './gasMix';
import { convertWallClockToSeconds } from './wallClock';

/** `dives` are in time order. A swim-down after scuba diving does not replace the scuba dive. */
export function findLastDive(dives: DiveSummary[]): DiveSummary | undefined {
  return dives.filter(({ mode }) => mode !== 'freedive').at(-1) ?? dives.at(-1);
}

/** Within 48 hours of `wallClock` on either side, since a computer's clock can be ahead. */
export function isRecentDive(
  { surfacedAt }: Pick<DiveSummary, 'surfacedAt'>,
  wallClock: string,
): boolean {
  const differenceS = convertWallClockToSeconds(wallClock) - convertWallClockToSeconds(surfacedAt);
  return Math.abs(differenceS) <= MAX_CARRY_OVER_S;
}

/** `statedDetails` supply the surfacing time, and the gas when the log does not have it. */
export function createLastDiveDetails(dive: DiveSummary, statedDetails: LastDive): LastDive {
  const isGasKnown = dive.mode !== 'gauge' && dive.mode !== 'freedive';
  return {
    maxDepthM: dive.maxDepthM,
    durationS: dive.durationS,
    gasName: isGasKnown ? formatDiveGases(dive) : statedDetails.gasName,
    surfacedAtMs: statedDetails.surfacedAtMs,
    attachedDive: { id: dive.id, revision: dive.revision },
  };
}

export function isConfirmedLastDive(
  { id, revision }: DiveSummary,
  lastDive: LastDive | undefined,
): boolean {
  return lastDive?.attachedDive?.id === id && lastDive.attachedDive.revision === revision;
}

/** What the user confirmed for `dive`, or entered in the script before attaching any dive. */
export function findStatedDetails(dive: DiveSummary, lastDive: LastDive = {}): LastDive {
  const concernsOtherDive = lastDive.attachedDive && !isConfirmedLastDive(dive, lastDive);
  return concernsOtherDive ? {} : lastDive;
}
