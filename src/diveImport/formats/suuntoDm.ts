// Parses the one dive of a Suunto DM4 or DM5 export.
import { fromBase64 } from '@exodus/bytes/base64.js';

import { parseYearFirstDate } from '@/src/diveImport/dateParsing';
import { DiveFileError } from '@/src/diveImport/DiveFileError';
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
import type { DiveMode, GasMix } from '@/src/dives/dive';

const FLOAT_SIZE = 4;
const MODES_BY_CODE = new Map<number | null, DiveMode>([
  [2, 'gauge'],
  [3, 'freedive'],
  [4, 'closed_circuit'],
]);

export function parseSuuntoDmDive(dive: XmlElement): RawDive {
  const mixtures = findElements(dive, 'divemixtures', 'divemixture');
  const sampleDepthsM = findElements(dive, 'divesamples', 'dive.sample').map((sample) => ({
    tS: readNumber(sample, 'time'),
    value: readNumber(sample, 'depth'),
  }));
  return createRawDive({
    startAt: parseYearFirstDate(readText(dive, 'starttime')),
    statedDurationS: readNumber(dive, 'duration'),
    defaultMode: MODES_BY_CODE.get(readNumber(dive, 'mode')),
    defaultGas: parseMix(mixtures.at(0)),
    depthsM: sampleDepthsM.length > 0 ? sampleDepthsM : parseProfileBlob(dive),
    gasSwitches: mixtures.flatMap(parseGasSwitches),
  });
}

function parseMix(mixture: XmlElement | undefined): GasMix {
  return createGasFromPercent(readNumber(mixture, 'oxygen'), readNumber(mixture, 'helium'));
}

function parseGasSwitches(mixture: XmlElement): Reading<GasMix>[] {
  const gas = parseMix(mixture);
  return findElements(mixture, 'divegaschanges', 'divegaschange').map((change) => ({
    tS: readNumber(change, 'gaschangetime'),
    value: gas,
  }));
}

// DM4 stores the depths as little-endian floats at a fixed interval.
function parseProfileBlob(dive: XmlElement): Reading<number>[] {
  const intervalS = readNumber(dive, 'sampleinterval');
  if (!intervalS) return [];
  const bytes = decodeProfileBlob(readText(dive, 'profileblob'));
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return Array.from({ length: Math.floor(bytes.length / FLOAT_SIZE) }, (_, index) => ({
    tS: index * intervalS,
    value: view.getFloat32(index * FLOAT_SIZE, true),
  }));
}

function decodeProfileBlob(base64: string): Uint8Array {
  try {
    return fromBase64(base64.replace(/\s/g, ''));
  } catch (error) {
    throw new DiveFileError('malformed', `ProfileBlob is not base64: ${String(error)}`);
  }
}
