// A position expressed as a distance and direction from a named place.
import { formatCount } from '@/src/text/formatCount';

import { findNearestPlace, type Place } from './gazetteer';
import {
  calculateBearingDeg,
  calculateDistanceKm,
  convertToCompassDirection,
  convertToNauticalMiles,
  type Position,
} from './geometry';

export interface PlaceOffset {
  place: Place;
  distanceKm: number;
  /** From the place to the position. */
  bearingDeg: number;
}

export function findNearestPlaceOffset(position: Position, minPopulation: number): PlaceOffset {
  const place = findNearestPlace(position, minPopulation);
  return {
    place,
    distanceKm: calculateDistanceKm(place, position),
    bearingDeg: calculateBearingDeg(place, position),
  };
}

export function formatOffsetInKm({ place, distanceKm, bearingDeg }: PlaceOffset): string {
  if (distanceKm < 1) return `less than 1 km from ${place.name}`;
  return `${Math.round(distanceKm)} km ${convertToCompassDirection(bearingDeg)} of ${place.name}`;
}

export function formatOffsetInNauticalMiles({
  place,
  distanceKm,
  bearingDeg,
}: PlaceOffset): string {
  const miles = convertToNauticalMiles(distanceKm);
  if (miles < 1) return `less than 1 nautical mile from ${place.name}`;
  const roundedMiles = Number(miles.toFixed(miles < 10 ? 1 : 0));
  const distance = formatCount(roundedMiles, 'nautical mile');
  return `${distance} ${convertToCompassDirection(bearingDeg)} of ${place.name}`;
}
