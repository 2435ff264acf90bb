// Finds the nearest place in the bundled gazetteer, which loads on first use.
import { calculateDistanceKm, calculateExtent, type Position } from './geometry';

export interface Place extends Position {
  name: string;
  population: number;
  regionCode: string;
}

/** The places in one degree of latitude, sorted by longitude, with one array per field. */
export interface LatitudeBand {
  centerLat: number;
  names: string[];
  latitudesMilliDeg: number[];
  longitudesMilliDeg: number[];
  populations: number[];
  regionCodes: string[];
}

export const MIN_TOWN_POPULATION = 10_000;

function readPlace(band: LatitudeBand, index: number): Place {
  return {
    name: band.names[index],
    lat: band.latitudesMilliDeg[index] / 1000,
    lon: band.longitudesMilliDeg[index] / 1000,
    population: band.populations[index],
    regionCode: band.regionCodes[index],
  };
}

function findInsertionIndex(sortedValues: number[], value: number): number {
  let lowIndex = 0;
  let highIndex = sortedValues.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (sortedValues[middleIndex] < value) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

function listBandsNearestFirst(lat: number): LatitudeBand[] {
  const bands: LatitudeBand[] = require('@/assets/data/generated/gazetteer.json');
  return [...bands].sort(
    (left, right) => Math.abs(left.centerLat - lat) - Math.abs(right.centerLat - lat),
  );
}

/** Scans each band east and west, inside a bounding box that shrinks with each nearer place. */
export function findNearestPlace(position: Position, minPopulation: number): Place {
  const lonMilliDeg = position.lon * 1000;
  let nearestPlace: Place | undefined;
  let nearestDistanceKm = Infinity;
  let extent = { lat: 180, lon: 180 };

  function scanBand(band: LatitudeBand, startIndex: number, step: 1 | -1): void {
    const rowCount = band.names.length;
    for (let offset = 0; offset < rowCount; offset += 1) {
      // The index wraps at the antimeridian.
      const index = (startIndex + offset * step + rowCount) % rowCount;
      const lonDelta = ((band.longitudesMilliDeg[index] - lonMilliDeg) * step) / 1000;
      if ((lonDelta + 360) % 360 > extent.lon) return;
      if (band.populations[index] < minPopulation) continue;

      const place = readPlace(band, index);
      const distanceKm = calculateDistanceKm(position, place);
      if (distanceKm < nearestDistanceKm) {
        nearestPlace = place;
        nearestDistanceKm = distanceKm;
        extent = calculateExtent(position, distanceKm);
      }
    }
  }

  for (const band of listBandsNearestFirst(position.lat)) {
    if (Math.abs(band.centerLat - position.lat) - 0.5 > extent.lat) break;
    const eastIndex = findInsertionIndex(band.longitudesMilliDeg, lonMilliDeg);
    scanBand(band, eastIndex, 1);
    scanBand(band, eastIndex - 1, -1);
  }

  if (!nearestPlace) {
    throw new RangeError(`No place found for lat=${position.lat}, lon=${position.lon}`);
  }
  return nearestPlace;
}
