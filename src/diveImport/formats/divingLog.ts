// Parses a dive of a Diving Log XML export.
import { parseYearFirstDate } from '@/src/diveImport/dateParsing';
import {
  createGasFromPercent,
  createRawDive,
  type RawDive,
  type Reading,
} from '@/src/diveImport/rawDive';
import {
  findElements,
  readNumber,
  readText,
  type XmlElement,
} from '@/src/diveImport/xml/xmlElement';
import { convertToMetres } from '@/src/dives/depthUnit';
import { parseDecimal } from '@/src/dives/parseDecimal';

export function parseDivingLogDive(dive: XmlElement): RawDive {
  const durationMin = readNumber(dive, 'divetime');
  return createRawDive({
    startAt: parseYearFirstDate(`${readText(dive, 'divedate')} ${readText(dive, 'entrytime')}`),
    statedDurationS: durationMin === null ? null : durationMin * 60,
    defaultGas: createGasFromPercent(readNumber(dive, 'o2'), readNumber(dive, 'he')),
    depthsM: parseProfile(dive),
  });
}

function parseProfile(dive: XmlElement): Reading<number>[] {
  const points = findElements(dive, 'profile', 'p').map((point) => ({
    tS: parseDecimal(point.attributes.Time ?? ''),
    depth: readNumber(point, 'depth'),
  }));
  // Points are in the diver's display unit and nothing flags it, but the stated depth is in metres.
  const statedDepthM = readNumber(dive, 'depth');
  const isInFeet = statedDepthM && points.some(({ depth }) => (depth ?? 0) > 2 * statedDepthM);
  const unit = isInFeet ? 'feet' : 'metres';
  return points.map(({ tS, depth }) => ({
    tS,
    value: depth === null ? null : convertToMetres(depth, unit),
  }));
}
