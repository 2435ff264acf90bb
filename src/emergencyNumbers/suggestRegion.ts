// Notices when the phone is in, or close to, a region other than the one the call bar shows.
import { MS_PER_MINUTE } from '@/src/time/timestamp';

import { findRegion, type Region } from './regions';
import type { CallNumbers, FixArea } from './resolveCallNumbers';

export interface RegionSuggestion {
  reason: 'inside' | 'nearBorder';
  region: Region;
}

const MAX_RECENT_FIX_AGE_MS = 60 * MS_PER_MINUTE;

export function suggestRegion(
  callNumbers: CallNumbers,
  fixArea: FixArea | null,
  nowMs: number,
): RegionSuggestion | null {
  if (!fixArea || nowMs - fixArea.atMs > MAX_RECENT_FIX_AGE_MS) return null;

  const candidates = [
    { reason: 'inside', regionCode: fixArea.regionCode },
    { reason: 'nearBorder', regionCode: fixArea.neighbourRegionCode },
  ] as const;
  for (const { reason, regionCode } of candidates) {
    const region = regionCode ? findRegion(regionCode) : undefined;
    if (region && region !== callNumbers.region) return { reason, region };
  }
  return null;
}
