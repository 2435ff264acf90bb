// Finds the nearest place in the bundled gazetteer, which loads on first use.
import { calculateDistanceKm, calculateExtent, type Position } from './geometry';

export interface Place extends Position {
  name: string;
  population: number;
  regionCode: string;
}

/** One array per field, sorted by latitude: five flat arrays load faster than 54,000 rows. */
export interface GazetteerColumns {
  names: string[];
  latitudesMilliDeg: number[];
  longitudesMilliDeg: number[];
  populations: number[];
  regionCodes: string[];
}

export const MIN_TOWN_POPULATION = 10_000;
const FULL_TURN_MILLI_DEG = 360_000;

function readPlace(columns: GazetteerColumns, index: number): Place {
  return {
    name: columns.names[index],
    lat: columns.latitudesMilliDeg[index] / 1000,
    lon: columns.longitudesMilliDeg[index] / 1000,
    population: columns.populations[index],
    regionCode: columns.regionCodes[index],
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

/** Scans outwards in latitude, inside a bounding box that shrinks with each nearer place. */
export function findNearestPlace(position: Position, minPopulation: number): Place {
  const columns: GazetteerColumns = require('@/assets/data/generated/gazetteer.json');
  const { latitudesMilliDeg, longitudesMilliDeg, populations } = columns;
  const latMilliDeg = Math.round(position.lat * 1000);
  const lonMilliDeg = Math.round(position.lon * 1000);

  let nearestIndex = -1;
  let nearestDistanceKm = Infinity;
  let latExtent = FULL_TURN_MILLI_DEG;
  let lonExtent = FULL_TURN_MILLI_DEG;

  function scanRows(startIndex: number, endIndex: number, step: 1 | -1): void {
    for (let index = startIndex; index !== endIndex; index += step) {
      if ((latitudesMilliDeg[index] - latMilliDeg) * step > latExtent) return;
      const eastwardDelta =
        (longitudesMilliDeg[index] - lonMilliDeg + FULL_TURN_MILLI_DEG) % FULL_TURN_MILLI_DEG;
      if (eastwardDelta > lonExtent && FULL_TURN_MILLI_DEG - eastwardDelta > lonExtent) continue;
      if (populations[index] < minPopulation) continue;

      const distanceKm = calculateDistanceKm(position, readPlace(columns, index));
      if (distanceKm < nearestDistanceKm) {
        nearestIndex = index;
        nearestDistanceKm = distanceKm;
        const extent = calculateExtent(position, distanceKm);
        latExtent = Math.ceil(extent.lat * 1000);
        lonExtent = Math.ceil(extent.lon * 1000);
      }
    }
  }
  const northIndex = findInsertionIndex(latitudesMilliDeg, latMilliDeg);
  scanRows(northIndex, populations.length, 1);
  scanRows(northIndex - 1, -1, -1);

  if (nearestIndex === -1) {
    throw new RangeError(`No place found for lat=${position.lat}, lon=${position.lon}`);
  }
  return readPlace(columns, nearestIndex);
}
