// Parses the one dive of an XML file from Suunto Dive Manager 3 or earlier.
import { parseYearLastDate } from '@/src/diveImport/dateParsing';
import { createGasFromPercent, createRawDive, type RawDive } from '@/src/diveImport/rawDive';
import {
  findElements,
  readNumber,
  readText,
  type XmlElement,
} from '@/src/diveImport/xml/xmlElement';

export function parseSuuntoSdmDive(message: XmlElement): RawDive {
  const dateTime = `${readText(message, 'date')} ${readText(message, 'time')}`;
  return createRawDive({
    startAt: parseYearLastDate(dateTime, 'day_first'),
    statedDurationS: readNumber(message, 'divetimesec'),
    defaultGas: createGasFromPercent(readNumber(message, 'o2pct'), readNumber(message, 'hepct_0')),
    depthsM: findElements(message, 'sample').map((sample) => ({
      tS: readNumber(sample, 'sampletime'),
      value: readNumber(sample, 'depth'),
    })),
    gasSwitches: findElements(message, 'gaschange').map((change) => ({
      tS: readNumber(change, 'mixtime'),
      value: createGasFromPercent(readNumber(change, 'mixvalue'), readNumber(change, 'mixhevalue')),
    })),
  });
}
