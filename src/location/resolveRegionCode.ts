// Maps a position to the region whose emergency numbers apply there.
import { findBoundaryArea } from './boundaries';
import type { Position } from './geometry';

/** An ISO 3166-1 alpha-2 code, or `null` on the high seas. */
export function resolveRegionCode(position: Position): string | null {
  return findBoundaryArea(position)?.regionCode ?? null;
}
