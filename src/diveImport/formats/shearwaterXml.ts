// Parses the one dive of a Shearwater Cloud or Shearwater Desktop XML export.
import {
  convertPressureToDepthM,
  createGasFromPercent,
  createRawDive,
  type RawDive,
} from '@/src/diveImport/rawDive';
import {
  findChild,
  findElements,
  readNumber,
  readText,
  type XmlElement,
} from '@/src/diveImport/xml/xmlElement';
import { convertToMetres } from '@/src/dives/depthUnit';
import type { DiveMode, GasMix } from '@/src/dives/dive';

import { parseShearwaterStart } from './shearwaterDate';

const MIN_MILLISECOND_STEP = 100;
const MIN_FREEDIVE_PRESSURE_MBAR = 500;
// The export states no density. This is the computers' default, from EN 13319.
const FREEDIVE_DENSITY_KG_M3 = 1020;
const MODES_BY_CIRCUIT = new Map<string, DiveMode>([
  ['OC/BO', 'open_circuit'],
  ['1', 'open_circuit'],
  ['CC/BO', 'closed_circuit'],
  ['0', 'closed_circuit'],
  ['SC/BO', 'semi_closed'],
]);

interface LogRecord {
  /** Milliseconds from Cloud, seconds from Desktop. */
  time: number | null;
  /** Metres or feet; absolute pressure in millibar on a freedive. */
  depth: number | null;
  gas: GasMix | null;
  mode: DiveMode | null;
  ppO2Bar: number | null;
}

export function parseShearwaterXmlDive(dive: XmlElement, fileName: string): RawDive {
  const log = findChild(dive, 'divelog');
  const records = findElements(dive, 'divelog', 'divelogrecords', 'divelogrecord').map(parseRecord);
  const isInMilliseconds = hasMillisecondTimes(records);
  const isFreedive = records.every(
    ({ gas, depth }) => !gas && (depth === null || depth > MIN_FREEDIVE_PRESSURE_MBAR),
  );
  const convertDepth = createDepthConverter(log, isFreedive);

  const rawDive = createRawDive({
    ...parseShearwaterStart(readText(log, 'startdate'), fileName),
    // The unit of Desktop's maxTime is unconfirmed, so its duration comes from the samples.
    statedDurationS: isInMilliseconds ? readNumber(log, 'maxtime') : null,
    defaultMode: isFreedive ? 'freedive' : 'open_circuit',
  });
  for (const { time, depth, gas, mode, ppO2Bar } of records) {
    const tS = time !== null && isInMilliseconds ? time / 1000 : time;
    rawDive.depthsM.push({ tS, value: depth === null ? null : convertDepth(depth) });
    // A freedive's records wrongly state closed circuit.
    if (isFreedive) continue;
    rawDive.gasSwitches.push({ tS, value: gas });
    rawDive.modeChanges.push({ tS, value: mode });
    rawDive.measuredPpO2Bar.push({ tS, value: ppO2Bar });
  }
  return rawDive;
}

function parseRecord(record: XmlElement): LogRecord {
  const o2 = readNumber(record, 'fractiono2');
  const he = readNumber(record, 'fractionhe') ?? 0;
  return {
    time: readNumber(record, 'currenttime'),
    depth: readNumber(record, 'currentdepth'),
    gas: o2 ? createGasFromPercent(o2 * 100, he * 100) : null,
    mode: MODES_BY_CIRCUIT.get(readText(record, 'currentcircuitsetting').toUpperCase()) ?? null,
    ppO2Bar: readNumber(record, 'averageppo2'),
  };
}

function hasMillisecondTimes(records: LogRecord[]): boolean {
  const times = records.map(({ time }) => time).filter((time) => time !== null);
  const steps = times.slice(1).map((time, index) => time - times[index]);
  return steps.every((step) => step <= 0 || step >= MIN_MILLISECOND_STEP);
}

function createDepthConverter(
  log: XmlElement | undefined,
  isFreedive: boolean,
): (depth: number) => number | null {
  if (!isFreedive) {
    const unit = /^(true|1)$/i.test(readText(log, 'imperialunits')) ? 'feet' : 'metres';
    return (depth) => convertToMetres(depth, unit);
  }
  const surfaceMbar = readNumber(log, 'startsurfacepressure');
  return (pressureMbar) =>
    surfaceMbar
      ? convertPressureToDepthM(pressureMbar - surfaceMbar, FREEDIVE_DENSITY_KG_M3)
      : null;
}
