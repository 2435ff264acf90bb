// Detects a plan that was probably left in use after an earlier trip.
import type { CallNumbers, FixArea } from '@/src/emergencyNumbers/resolveCallNumbers';
import { suggestRegion } from '@/src/emergencyNumbers/suggestRegion';

export function isPlanOutOfRegion(
  planRegionCode: string,
  callNumbers: CallNumbers,
  fixArea: FixArea | null,
  nowMs: number,
): boolean {
  // A boat just across a sea border is still the plan's boat.
  if (fixArea?.neighbourRegionCode === planRegionCode) return false;
  const suggestion = suggestRegion(callNumbers, fixArea, nowMs);
  const currentRegion = suggestion?.reason === 'inside' ? suggestion.region : callNumbers.region;
  return currentRegion?.regionCode !== planRegionCode;
}
