// Parses a dive of UDDF 2 or 3, whose units are SI whatever the diver's settings.
import { parseYearFirstDate } from '@/src/diveImport/dateParsing';
import {
  combineOxygenCells,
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
import type { DiveMode, GasMix } from '@/src/dives/dive';
import { parseDecimal } from '@/src/dives/parseDecimal';

const PASCALS_PER_BAR = 100_000;
const MODES_BY_TYPE = new Map<string | undefined, DiveMode>([
  ['opencircuit', 'open_circuit'],
  ['closedcircuit', 'closed_circuit'],
  ['semiclosedcircuit', 'semi_closed'],
  ['apnoe', 'freedive'],
  ['apnea', 'freedive'],
]);

type MixesById = Map<string | undefined, GasMix>;

export function parseUddfMixes(gasDefinitions: XmlElement | undefined): MixesById {
  const mixes = gasDefinitions ? findElements(gasDefinitions, 'mix') : [];
  return new Map(mixes.map((mix) => [mix.attributes.id, parseMix(mix)]));
}

function parseMix(mix: XmlElement): GasMix {
  const o2 = readNumber(mix, 'o2') ?? 0;
  const he = readNumber(mix, 'he') ?? 0;
  // The standard requires fractions, but some exporters write percentages.
  const scale = o2 > 1 ? 1 : 100;
  return createGasFromPercent(o2 * scale, he * scale);
}

export function parseUddfDive(dive: XmlElement, mixesById: MixesById): RawDive {
  const rawDive = createRawDive({
    startAt: parseStart(dive),
    statedDurationS: readNumber(findChild(dive, 'informationafterdive') ?? dive, 'diveduration'),
    defaultGas: findElements(dive, 'tankdata', 'link')
      .map((link) => mixesById.get(link.attributes.ref))
      .find((mix) => mix !== undefined),
  });
  for (const waypoint of findElements(dive, 'samples', 'waypoint')) {
    appendWaypoint(rawDive, waypoint, mixesById);
  }
  const apparatus = readText(findChild(dive, 'informationbeforedive'), 'apparatus');
  const isRebreather = apparatus.toLowerCase() === 'rebreather' || rawDive.setpointsBar.length > 0;
  if (isRebreather && rawDive.modeChanges.length === 0) rawDive.defaultMode = 'closed_circuit';
  return rawDive;
}

function parseStart(dive: XmlElement): string | null {
  const dateTime =
    readText(findChild(dive, 'informationbeforedive'), 'datetime') || readText(dive, 'datetime');
  if (dateTime) return parseYearFirstDate(dateTime);

  // UDDF 2 has an element for each field.
  const date = findChild(dive, 'date');
  const time = findChild(dive, 'time');
  const dateText = ['year', 'month', 'day'].map((name) => readText(date, name)).join('-');
  const timeText = ['hour', 'minute'].map((name) => readText(time, name) || '0').join(':');
  return parseYearFirstDate(`${dateText} ${timeText}`);
}

function appendWaypoint(rawDive: RawDive, waypoint: XmlElement, mixesById: MixesById): void {
  const tS = readNumber(waypoint, 'divetime');
  const cellsBar: (number | null)[] = [];
  let calculatedBar: number | null = null;
  for (const { name, text, attributes } of waypoint.children) {
    switch (name) {
      case 'depth':
        rawDive.depthsM.push({ tS, value: parseDecimal(text) });
        break;
      case 'switchmix':
        rawDive.gasSwitches.push({ tS, value: mixesById.get(attributes.ref) ?? null });
        break;
      case 'divemode':
        rawDive.modeChanges.push({
          tS,
          value: MODES_BY_TYPE.get(attributes.type?.toLowerCase()) ?? null,
        });
        break;
      case 'setpo2': {
        const setpointBar = parsePressureBar(text);
        if (setpointBar) rawDive.setpointsBar.push({ tS, value: setpointBar });
        break;
      }
      case 'calculatedpo2':
        calculatedBar = parsePressureBar(text);
        break;
      case 'measuredpo2':
      case 'ppo2':
        cellsBar.push(parsePressureBar(text));
        break;
    }
  }
  if (calculatedBar !== null || cellsBar.length > 0) {
    rawDive.measuredPpO2Bar.push({ tS, value: calculatedBar ?? combineOxygenCells(cellsBar) });
  }
}

// The standard requires pascals, but Shearwater Cloud writes bar.
function parsePressureBar(text: string): number | null {
  const pressure = parseDecimal(text);
  return pressure !== null && pressure >= 10 ? pressure / PASCALS_PER_BAR : pressure;
}
