// The main line of the location readout.
import { MIN_TOWN_POPULATION } from './gazetteer';
import type { Position } from './geometry';
import { findNearestPlaceOffset, formatOffsetInKm, type PlaceOffset } from './placeOffset';

const MAX_NEARBY_DISTANCE_KM = 20;

export function isNearby({ distanceKm }: PlaceOffset): boolean {
  return distanceKm <= MAX_NEARBY_DISTANCE_KM;
}

export function formatTownLine(townOffset: PlaceOffset): string {
  return isNearby(townOffset) ? townOffset.place.name : formatOffsetInKm(townOffset);
}

/** The nearest town's name within 20 km of it, else such as "108 km south-west of Geraldton". */
export function formatLocationReadout(position: Position): string {
  return formatTownLine(findNearestPlaceOffset(position, MIN_TOWN_POPULATION));
}
