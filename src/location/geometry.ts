// Positions, and great-circle distances and directions between them.
import { earthRadius, getDistance, getGreatCircleBearing, toDeg, toRad } from 'geolib';

/** WGS 84 degrees. */
export interface Position {
  lat: number;
  lon: number;
}

const MEAN_EARTH_RADIUS_KM = 6371;
const KM_PER_NAUTICAL_MILE = 1.852;
const COMPASS_DIRECTIONS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
] as const;

export type CompassDirection = (typeof COMPASS_DIRECTIONS)[number];

export function calculateDistanceKm(from: Position, to: Position): number {
  // geolib uses the equatorial radius, which overstates a distance by 0.11 %.
  return (getDistance(from, to) / earthRadius) * MEAN_EARTH_RADIUS_KM;
}

/** The initial bearing, clockwise from true north. */
export function calculateBearingDeg(from: Position, to: Position): number {
  return getGreatCircleBearing(from, to);
}

export function convertToCompassDirection(bearingDeg: number): CompassDirection {
  return COMPASS_DIRECTIONS[Math.round(bearingDeg / 45) % COMPASS_DIRECTIONS.length];
}

export function convertToNauticalMiles(distanceKm: number): number {
  return distanceKm / KM_PER_NAUTICAL_MILE;
}

/** The largest differences in latitude and longitude, in degrees, within `radiusKm` of `center`. */
export function calculateExtent(center: Position, radiusKm: number): Position {
  const radiusRad = radiusKm / MEAN_EARTH_RADIUS_KM;
  const lat = toDeg(radiusRad);
  const includesPole = Math.abs(center.lat) + lat >= 90;
  if (includesPole) return { lat, lon: 180 };
  return { lat, lon: toDeg(Math.asin(Math.sin(radiusRad) / Math.cos(toRad(center.lat)))) };
}
