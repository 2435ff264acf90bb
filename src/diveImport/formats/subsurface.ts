// Parses a dive of Subsurface 1 to 3, whose values are metric attributes with a unit suffix.
import { parseYearFirstDate } from '@/src/diveImport/dateParsing';
import {
  combineOxygenCells,
  createGasFromPercent,
  createRawDive,
  type RawDive,
} from '@/src/diveImport/rawDive';
import { findElements, type XmlElement } from '@/src/diveImport/xml/xmlElement';
import type { DiveMode, GasMix } from '@/src/dives/dive';
import { parseDecimal } from '@/src/dives/parseDecimal';

const TIME_PATTERN = /^(?:(\d+):)??(\d+)(?::(\d+))?(?: ?min)?$/;
const OXYGEN_CELL_ATTRIBUTES = ['sensor1', 'sensor2', 'sensor3'];
const MODES_BY_NAME = new Map<string | undefined, DiveMode>([
  ['OC', 'open_circuit'],
  ['CCR', 'closed_circuit'],
  ['PSCR', 'semi_closed'],
  ['Freedive', 'freedive'],
]);

export function parseSubsurfaceDive(dive: XmlElement): RawDive {
  // Several computers can record one dive. Version 1 has none and keeps the samples in the dive.
  const computer =
    findElements(dive, 'divecomputer').find(
      (candidate) => findElements(candidate, 'sample').length >= 2,
    ) ?? dive;
  const samples = findElements(computer, 'sample');
  const cylinders = findElements(dive, 'cylinder');
  const defaultMode = MODES_BY_NAME.get(computer.attributes.dctype);
  const diluent = cylinders.find((cylinder) => cylinder.attributes.use === 'diluent');
  const defaultCylinder = defaultMode === 'closed_circuit' && diluent ? diluent : cylinders.at(0);

  const rawDive = createRawDive({
    startAt: parseYearFirstDate(`${dive.attributes.date ?? ''} ${dive.attributes.time ?? ''}`),
    statedDurationS: parseTimeS(dive.attributes.duration),
    isPlanned: computer.attributes.model === 'planned dive',
    defaultMode,
    defaultGas: defaultCylinder && parseMix(defaultCylinder),
    depthsM: samples.map(({ attributes }) => ({
      tS: parseTimeS(attributes.time),
      value: parseQuantity(attributes.depth, 'm'),
    })),
  });
  for (const event of findElements(computer, 'event')) appendEvent(rawDive, event, cylinders);
  if (defaultMode === 'closed_circuit' || rawDive.modeChanges.length > 0) {
    appendLoopReadings(rawDive, samples);
  }
  return rawDive;
}

function appendEvent(rawDive: RawDive, event: XmlElement, cylinders: XmlElement[]): void {
  const { name, time = '0:00', divemode, value = '' } = event.attributes;
  const tS = parseTimeS(time);
  if (name === 'gaschange') {
    rawDive.gasSwitches.push({ tS, value: parseGasChange(event, cylinders) });
  } else if (name === 'modechange') {
    rawDive.modeChanges.push({ tS, value: MODES_BY_NAME.get(divemode) ?? null });
  } else if (name === 'SP change') {
    const setpointMbar = parseDecimal(value);
    if (setpointMbar) rawDive.setpointsBar.push({ tS, value: setpointMbar / 1000 });
  }
}

function parseGasChange(event: XmlElement, cylinders: XmlElement[]): GasMix | null {
  const { cylinder = '', o2, value = '' } = event.attributes;
  const cylinderIndex = parseDecimal(cylinder);
  if (cylinderIndex !== null && cylinderIndex in cylinders)
    return parseMix(cylinders[cylinderIndex]);
  if (o2) return parseMix(event);

  // The packed value comes last because it goes stale when the diver edits a cylinder.
  const packedMix = parseDecimal(value);
  return packedMix === null ? null : createGasFromPercent(packedMix & 0xffff, packedMix >>> 16);
}

// An attribute appears only when its value changes, so each cell keeps its last value.
function appendLoopReadings(rawDive: RawDive, samples: XmlElement[]): void {
  let cellsBar: (number | null)[] = [];
  let votedBar: number | null = null;
  for (const { attributes } of samples) {
    const tS = parseTimeS(attributes.time);
    cellsBar = OXYGEN_CELL_ATTRIBUTES.map(
      (name, index) => parseQuantity(attributes[name], 'bar') ?? cellsBar[index] ?? null,
    );
    votedBar = parseQuantity(attributes.dc_supplied_ppo2, 'bar') ?? votedBar;
    rawDive.measuredPpO2Bar.push({ tS, value: votedBar ?? combineOxygenCells(cellsBar) });
    rawDive.setpointsBar.push({ tS, value: parseQuantity(attributes.po2, 'bar') });
  }
}

function parseMix({ attributes }: XmlElement): GasMix {
  return createGasFromPercent(parseQuantity(attributes.o2, '%'), parseQuantity(attributes.he, '%'));
}

function parseQuantity(text: string | undefined, unit: string): number | null {
  if (text === undefined) return null;
  return parseDecimal(text.endsWith(unit) ? text.slice(0, -unit.length) : text);
}

/** `119:55 min`, `1:59:55` or `45 min`. */
function parseTimeS(text = ''): number | null {
  const match = TIME_PATTERN.exec(text);
  if (!match) return null;
  return Number(match[1] ?? 0) * 3600 + Number(match[2]) * 60 + Number(match[3] ?? 0);
}
