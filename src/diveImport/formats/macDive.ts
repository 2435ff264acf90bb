// Parses a dive of a MacDive XML export.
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
import { AIR, type DiveMode, type GasMix } from '@/src/dives/dive';

const GAS_SWITCH_EVENT_TYPE = 10;

export function parseMacDiveDive(dive: XmlElement, units: string): RawDive {
  const depthUnit = units.toLowerCase() === 'imperial' ? 'feet' : 'metres';
  const gases = findElements(dive, 'gases', 'gas');
  const rawDive = createRawDive({
    startAt: parseYearFirstDate(readText(dive, 'date')),
    statedDurationS: readNumber(dive, 'duration'),
    defaultMode: parseMode(gases),
    defaultGas: parseMix(gases.at(0)),
    gasSwitches: parseSwitchEvents(dive) ?? deriveSwitchesFromDurations(gases),
  });
  for (const sample of findElements(dive, 'samples', 'sample')) {
    const tS = readNumber(sample, 'time');
    const depth = readNumber(sample, 'depth');
    rawDive.depthsM.push({ tS, value: depth === null ? null : convertToMetres(depth, depthUnit) });
    rawDive.measuredPpO2Bar.push({ tS, value: readNumber(sample, 'ppo2') });
  }
  return rawDive;
}

function parseMode(gases: XmlElement[]): DiveMode {
  const supplyTypes = gases.map((gas) => readText(gas, 'supplytype')).join();
  if (/semi|SCR/i.test(supplyTypes)) return 'semi_closed';
  return /closed|CCR|rebreather/i.test(supplyTypes) ? 'closed_circuit' : 'open_circuit';
}

function parseMix(gas: XmlElement | undefined): GasMix {
  return createGasFromPercent(readNumber(gas, 'oxygen'), readNumber(gas, 'helium'));
}

/** Returns null unless the dive has switch events and every one names a mix. */
function parseSwitchEvents(dive: XmlElement): Reading<GasMix>[] | null {
  const switches = findElements(dive, 'events', 'event')
    .filter((event) => readNumber(event, 'type') === GAS_SWITCH_EVENT_TYPE)
    .map((event) => ({
      tS: readNumber(event, 'time'),
      value: parseMixName(readText(event, 'detail')),
    }));
  return switches.length > 0 && switches.every(({ value }) => value !== null) ? switches : null;
}

/** Reads the end of a detail such as `Switched to gas: EAN32`. */
function parseMixName(detail: string): GasMix | null {
  if (/\bair$/i.test(detail)) return AIR;
  const match = /\b(\d{1,2})\/(\d{1,2})$/.exec(detail) ?? /\bEANx? ?(\d{1,3})$/i.exec(detail);
  return match && createGasFromPercent(Number(match[1]), Number(match[2] ?? 0));
}

// The gases are listed in order of use, each with the time for which it was breathed.
function deriveSwitchesFromDurations(gases: XmlElement[]): Reading<GasMix>[] {
  const switches: Reading<GasMix>[] = [];
  let tS = 0;
  for (const gas of gases) {
    const durationS = readNumber(gas, 'duration');
    if (!durationS) continue;
    switches.push({ tS, value: parseMix(gas) });
    tS += durationS;
  }
  return switches;
}
