// Identifies an XML dive log by its root element and, where formats share a root, by a child.
import { DiveFileError } from '@/src/diveImport/DiveFileError';
import type { ParseProgress } from '@/src/diveImport/rawDive';

import { STEP_LENGTH } from './readElements';
import { getLocalName, scanTags, type XmlTag } from './scanTags';

export type XmlFormat =
  'uddf' | 'subsurface' | 'macdive' | 'shearwater' | 'suunto_dm' | 'suunto_sdm' | 'diving_log';

const SIGNATURES: { format: XmlFormat; rootName: string; childName?: string }[] = [
  { format: 'uddf', rootName: 'uddf' },
  { format: 'subsurface', rootName: 'divelog', childName: 'dives' },
  { format: 'subsurface', rootName: 'dives', childName: 'program' },
  { format: 'macdive', rootName: 'dives', childName: 'units' },
  { format: 'macdive', rootName: 'dives', childName: 'schema' },
  { format: 'shearwater', rootName: 'dive', childName: 'divelog' },
  { format: 'suunto_dm', rootName: 'dive', childName: 'starttime' },
  { format: 'suunto_sdm', rootName: 'suunto', childName: 'msg' },
  { format: 'diving_log', rootName: 'divinglog', childName: 'logbook' },
];

export function* detectXmlFormat(text: string): Generator<ParseProgress, XmlFormat> {
  const tags = scanTags(text);
  const rootTag = text.trimStart().startsWith('<') ? tags.next().value : undefined;
  if (!rootTag) throw new DiveFileError('unknown_format', 'The file has no XML root element');

  const rootName = getLocalName(rootTag.qualifiedName);
  const candidates = SIGNATURES.filter((signature) => signature.rootName === rootName);
  if (candidates.length === 0) {
    throw new DiveFileError('unknown_format', `No format has rootName=${rootName}`);
  }
  assertRootIsClosed(text, rootTag);

  let pauseIndex = STEP_LENGTH;
  for (const tag of tags) {
    const name = tag.depth === 1 ? getLocalName(tag.qualifiedName) : null;
    const signature = candidates.find(({ childName }) => !childName || childName === name);
    if (signature) return signature.format;
    if (tag.endIndex > pauseIndex) {
      pauseIndex = tag.endIndex + STEP_LENGTH;
      yield { kind: 'progress', fraction: 0 };
    }
  }
  throw new DiveFileError('unknown_format', `No format has the children of rootName=${rootName}`);
}

// The tag scanner finds a truncation too, but only after every dive before it has been parsed.
function assertRootIsClosed(text: string, { kind, qualifiedName }: XmlTag): void {
  if (kind === 'open' && text.lastIndexOf(`</${qualifiedName}`) === -1) {
    throw new DiveFileError('truncated', `The document has no </${qualifiedName}>`);
  }
}
