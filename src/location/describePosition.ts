// Describes a position by the nearest town and, where it helps, a nearer small settlement.
import { findRegion } from '@/src/emergencyNumbers/regions';

import { formatTownLine, isNearby } from './formatLocationReadout';
import { MIN_TOWN_POPULATION } from './gazetteer';
import type { Position } from './geometry';
import {
  findNearestPlaceOffset,
  formatOffsetInKm,
  formatOffsetInNauticalMiles,
  type PlaceOffset,
} from './placeOffset';
import { resolveRegionCode } from './resolveRegionCode';

/** Each text names the place's region when that is not the position's own. */
interface Landmark extends PlaceOffset {
  kmText: string;
  nauticalText: string;
}

export interface PositionDescription {
  /** The line of `formatLocationReadout`. */
  headline: string;
  /** The headline is the town's name alone. */
  isNearTown: boolean;
  town: Landmark;
  /** Present when the town is not near and a settlement is at most half as far. */
  settlement: Landmark | null;
}

export function describePosition(position: Position): PositionDescription {
  const ownRegionCode = resolveRegionCode(position);

  function formatRegionSuffix({ place }: PlaceOffset): string {
    const region = place.regionCode === ownRegionCode ? undefined : findRegion(place.regionCode);
    return region ? ` (${region.name})` : '';
  }

  function createLandmark(offset: PlaceOffset): Landmark {
    return {
      ...offset,
      kmText: formatOffsetInKm(offset) + formatRegionSuffix(offset),
      nauticalText: formatOffsetInNauticalMiles(offset) + formatRegionSuffix(offset),
    };
  }

  const town = findNearestPlaceOffset(position, MIN_TOWN_POPULATION);
  const settlement = isNearby(town) ? null : findNearestPlaceOffset(position, 0);
  const isSettlementUseful = settlement !== null && settlement.distanceKm <= town.distanceKm / 2;
  return {
    headline: formatTownLine(town) + formatRegionSuffix(town),
    isNearTown: isNearby(town),
    town: createLandmark(town),
    settlement: isSettlementUseful ? createLandmark(settlement) : null,
  };
}
