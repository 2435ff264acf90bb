// Parses a dive of Subsurface 1 to 3, whose values are metric attributes with a unit suffix.
import { parseYearFirstDate } from '@/src/diveImport/dateParsing';
import {
  combineOxygenCells,
  createGasFromPercent,
  createRawDive,
  type RawDive,
  type Reading,
} from '@/src/diveImport/rawDive';
import { findElements, type XmlElement } from '@/src/diveImport/xml/xmlElement';
import type { DiveMode, GasMix } from '@/src/dives/dive';
import { parseDecimal } from '@/src/dives/parseDecimal';

const TIME_PATTERN = /^(?:(\d+):)??(\d+)(?::(\d+))?(?: ?min)?$/;
const OXYGEN_CELL_ATTRIBUTES = ['sensor1', 'sensor2', 'sensor3'];
const LOOP_CYLINDER_USES: (string | undefined)[] = ['diluent', 'oxygen'];
const MODES_BY_NAME = new Map<string | undefined, DiveMode>([
  ['OC', 'open_circuit'],
  ['CCR', 'closed_circuit'],
  ['PSCR', 'semi_closed'],
  ['Freedive', 'freedive'],
]);

export function parseSubsurfaceDive(dive: XmlElement): RawDive {
  const computer = selectComputer(dive);
  const samples = findElements(computer, 'sample');
  const cylinders = findElements(dive, 'cylinder');
  const defaultMode = MODES_BY_NAME.get(computer.attributes.dctype);
  const diluent =
    defaultMode === 'closed_circuit'
      ? cylinders.find(({ attributes }) => attributes.use === 'diluent')
      : undefined;
  const defaultCylinder = diluent ?? cylinders.at(0);

  const rawDive = createRawDive({
    startAt: parseYearFirstDate(`${dive.attributes.date ?? ''} ${dive.attributes.time ?? ''}`),
    statedDurationS: parseTimeS(dive.attributes.duration),
    isPlanned: isPlan(computer),
    defaultMode,
    defaultGas: defaultCylinder && parseMix(defaultCylinder),
    depthsM: samples.map(({ attributes }) => ({
      tS: parseTimeS(attributes.time),
      value: parseQuantity(attributes.depth, 'm'),
    })),
    gasSwitches: readEvents(computer, 'gaschange', (event) => parseGasChange(event, cylinders)),
    modeChanges: readEvents(
      computer,
      'modechange',
      ({ attributes }) => MODES_BY_NAME.get(attributes.divemode) ?? null,
    ),
    setpointsBar: readEvents(computer, 'SP change', parseSetpointBar),
  });
  // Recent versions write no mode change: a bailout is a switch to an open-circuit cylinder.
  if (diluent && rawDive.modeChanges.length === 0) {
    rawDive.modeChanges = readEvents(computer, 'gaschange', (event) =>
      deriveCircuit(event, cylinders),
    );
  }
  if (defaultMode === 'closed_circuit' || rawDive.modeChanges.length > 0) {
    appendLoopReadings(rawDive, samples);
  }
  return rawDive;
}

// A dive can hold several computers' logs and its plan. Version 1 keeps the samples in the dive.
function selectComputer(dive: XmlElement): XmlElement {
  const computers = findElements(dive, 'divecomputer').filter(
    (computer) => findElements(computer, 'sample').length >= 2,
  );
  return computers.find((computer) => !isPlan(computer)) ?? computers.at(0) ?? dive;
}

function isPlan(computer: XmlElement): boolean {
  return computer.attributes.model === 'planned dive';
}

function readEvents<Value>(
  computer: XmlElement,
  name: string,
  parseValue: (event: XmlElement) => Value | null,
): Reading<Value>[] {
  return findElements(computer, 'event')
    .filter((event) => event.attributes.name === name)
    .map((event) => ({
      tS: parseTimeS(event.attributes.time ?? '0:00'),
      value: parseValue(event),
    }));
}

function parseGasChange(event: XmlElement, cylinders: XmlElement[]): GasMix | null {
  const cylinder = findCylinder(event, cylinders);
  if (cylinder) return parseMix(cylinder);
  if (event.attributes.o2) return parseMix(event);

  // The packed value comes last because it goes stale when the diver edits a cylinder.
  const packedMix = parseDecimal(event.attributes.value ?? '');
  if (packedMix === null) return null;
  const mix = createGasFromPercent(packedMix & 0xffff, packedMix >>> 16);
  // Early versions packed only the oxygen, so the one cylinder with that oxygen gives the helium.
  const matchingMixes = cylinders.map(parseMix).filter(({ o2 }) => o2 === mix.o2);
  return mix.he === 0 && matchingMixes.length === 1 ? matchingMixes[0] : mix;
}

function deriveCircuit(gasChange: XmlElement, cylinders: XmlElement[]): DiveMode | null {
  const cylinder = findCylinder(gasChange, cylinders);
  if (!cylinder) return null;
  return LOOP_CYLINDER_USES.includes(cylinder.attributes.use) ? 'closed_circuit' : 'open_circuit';
}

function findCylinder(gasChange: XmlElement, cylinders: XmlElement[]): XmlElement | undefined {
  const cylinderIndex = parseDecimal(gasChange.attributes.cylinder ?? '');
  return cylinderIndex === null ? undefined : cylinders[cylinderIndex];
}

function parseSetpointBar({ attributes }: XmlElement): number | null {
  const setpointMbar = parseDecimal(attributes.value ?? '');
  return setpointMbar === null ? null : setpointMbar / 1000;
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
