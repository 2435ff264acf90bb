// Looks up everything that the call bar needs to know about a fix.
import type { FixArea } from '@/src/emergencyNumbers/resolveCallNumbers';

import { findBoundaryArea, findNeighbourRegionCode } from './boundaries';
import type { PositionFix } from './positionFix';

export function resolveFixArea(fix: PositionFix): FixArea {
  const area = findBoundaryArea(fix);
  return {
    regionCode: area?.regionCode ?? null,
    hotlineId: area?.hotlineId,
    neighbourRegionCode: findNeighbourRegionCode(fix),
    atMs: fix.atMs,
  };
}
