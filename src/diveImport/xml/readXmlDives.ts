// Reads an XML dive log one dive at a time, with the parser of its format.
import { parseDivingLogDive } from '@/src/diveImport/formats/divingLog';
import { parseMacDiveDive } from '@/src/diveImport/formats/macDive';
import { parseShearwaterXmlDive } from '@/src/diveImport/formats/shearwaterXml';
import { parseSubsurfaceDive } from '@/src/diveImport/formats/subsurface';
import { parseSuuntoDmDive } from '@/src/diveImport/formats/suuntoDm';
import { parseSuuntoSdmDive } from '@/src/diveImport/formats/suuntoSdm';
import { parseUddfDive, parseUddfMixes } from '@/src/diveImport/formats/uddf';
import type { ParseProgress, RawDive } from '@/src/diveImport/rawDive';

import { detectXmlFormat, type XmlFormat } from './detectXmlFormat';
import { readElements } from './readElements';
import type { XmlElement } from './xmlElement';

type DiveParser = (dive: XmlElement) => RawDive;

export function* readXmlDives(
  text: string,
  fileName: string,
): Generator<RawDive | ParseProgress, void> {
  const format = yield* detectXmlFormat(text);
  const parseDive = yield* createDiveParser(format, text, fileName);
  for (const step of readElements(text, format === 'suunto_sdm' ? 'msg' : 'dive')) {
    yield step.kind === 'element' ? parseDive(step.element) : step;
  }
}

function* createDiveParser(
  format: XmlFormat,
  text: string,
  fileName: string,
): Generator<ParseProgress, DiveParser> {
  switch (format) {
    case 'uddf': {
      const mixesById = parseUddfMixes(yield* readFirstElement(text, 'gasdefinitions'));
      return (dive) => parseUddfDive(dive, mixesById);
    }
    case 'macdive': {
      const units = yield* readFirstElement(text, 'units');
      return (dive) => parseMacDiveDive(dive, units?.text ?? '');
    }
    case 'shearwater':
      return (dive) => parseShearwaterXmlDive(dive, fileName);
    case 'subsurface':
      return parseSubsurfaceDive;
    case 'suunto_dm':
      return parseSuuntoDmDive;
    case 'suunto_sdm':
      return parseSuuntoSdmDive;
    case 'diving_log':
      return parseDivingLogDive;
  }
}

function* readFirstElement(
  text: string,
  name: string,
): Generator<ParseProgress, XmlElement | undefined> {
  for (const step of readElements(text, name)) {
    if (step.kind === 'element') return step.element;
    yield { kind: 'progress', fraction: 0 };
  }
  return undefined;
}
