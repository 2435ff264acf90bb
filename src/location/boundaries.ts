// Looks up positions in the bundled region polygons, which load on first use.
import whichPolygon from 'which-polygon';

import { calculateExtent, type Position } from './geometry';

export interface BoundaryArea {
  regionCode: string;
  /** Where areas overlap, the lowest value wins. */
  precedence: number;
  /** Replaces the region's primary hotline inside this area. */
  hotlineId?: string;
  /** Drawn over a polygon that is known to be wrong here. */
  isCorrection?: boolean;
}

// Searching outwards in steps finds the nearest neighbour first.
const NEIGHBOUR_SEARCH_RADII_KM = [2.5, 5, 10];
const MAX_ABSOLUTE_LONGITUDE = 179.999;

let boundaryIndex: whichPolygon.Query<BoundaryArea> | undefined;

function getBoundaryIndex(): whichPolygon.Query<BoundaryArea> {
  boundaryIndex ??= whichPolygon<BoundaryArea>(require('@/assets/data/generated/boundaries.json'));
  return boundaryIndex;
}

export function findBoundaryArea({ lat, lon }: Position): BoundaryArea | undefined {
  // Polygons are cut at the antimeridian, with a gap of up to 0.0007 degrees between the halves.
  const clampedLon = Math.max(-MAX_ABSOLUTE_LONGITUDE, Math.min(MAX_ABSOLUTE_LONGITUDE, lon));
  const areas = getBoundaryIndex()([clampedLon, lat], true) ?? [];
  return areas.sort((left, right) => left.precedence - right.precedence)[0];
}

/** The nearest other region within about 10 km, the margin of error of a sea border. */
export function findNeighbourRegionCode(position: Position): string | null {
  const ownArea = findBoundaryArea(position);
  if (ownArea?.isCorrection) return null;

  const { lat, lon } = position;
  for (const radiusKm of NEIGHBOUR_SEARCH_RADII_KM) {
    const extent = calculateExtent(position, radiusKm);
    const neighbour = getBoundaryIndex()
      .bbox([lon - extent.lon, lat - extent.lat, lon + extent.lon, lat + extent.lat])
      .find(({ regionCode }) => regionCode !== ownArea?.regionCode);
    if (neighbour) return neighbour.regionCode;
  }
  return null;
}
