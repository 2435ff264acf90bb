// Summarises how a profile relates to its ceiling.
import type { CeilingPoint } from './simulateProfile';

/** In order of severity. `above_ceiling` refers to the chosen gradient factors. */
export type CeilingStatus = 'no_ceiling' | 'below_ceiling' | 'above_ceiling' | 'beyond_model_limit';

export interface CeilingSummary {
  status: CeilingStatus;
  deepestCeilingM: number;
  /** The greatest distance above the ceiling; 0 if the profile stays below it. */
  maxExcessM: number;
}

export function summarizeCeiling(ceilingSeries: CeilingPoint[]): CeilingSummary {
  let deepestCeilingM = 0;
  let maxExcessM = 0;
  for (const { depthM, ceilingM } of ceilingSeries) {
    deepestCeilingM = Math.max(deepestCeilingM, ceilingM);
    maxExcessM = Math.max(maxExcessM, ceilingM - depthM);
  }

  let status: CeilingStatus = deepestCeilingM > 0 ? 'below_ceiling' : 'no_ceiling';
  if (maxExcessM > 0) status = 'above_ceiling';
  if (ceilingSeries.some((point) => point.isBeyondModelLimit)) status = 'beyond_model_limit';
  return { status, deepestCeilingM, maxExcessM };
}
