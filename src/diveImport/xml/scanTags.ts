// Locates the tags of an XML document and checks that they balance, which fast-xml-parser does not.
import { DiveFileError } from '@/src/diveImport/DiveFileError';

const MAX_NESTING_DEPTH = 32;
// One tag with the text before it cannot be split, so it is parsed without a pause.
const MAX_TOKEN_LENGTH = 1_000_000;
const TAG_PATTERN = /<\/?([^\s<>/"']+)(?=[\s/>])[^<>"']*(?:(?:"[^"]*"|'[^']*')[^<>"']*){0,200}>/y;
const IGNORED_SECTIONS = [
  { opening: '<!--', closing: '-->' },
  { opening: '<![CDATA[', closing: ']]>' },
  { opening: '<?', closing: '?>' },
];

export interface XmlTag {
  kind: 'open' | 'close' | 'self_closing';
  /** As written, with any namespace prefix. */
  qualifiedName: string;
  /** The number of ancestors: 0 for the root. */
  depth: number;
  startIndex: number;
  endIndex: number;
}

export function* scanTags(text: string): Generator<XmlTag, void> {
  const openNames: string[] = [];
  let previousEndIndex = 0;
  let startIndex = findNextTag(text, 0);
  while (startIndex !== -1) {
    const tag = readTag(text, startIndex, openNames.length);
    assertTokenLength(tag.endIndex - previousEndIndex);
    assertNestingDepth(tag.depth);
    if (tag.kind === 'open') openNames.push(tag.qualifiedName);
    if (tag.kind === 'close' && openNames.pop() !== tag.qualifiedName) {
      throw new DiveFileError(
        'malformed',
        `Unmatched </${tag.qualifiedName}> at index=${startIndex}`,
      );
    }
    yield tag;
    previousEndIndex = tag.endIndex;
    startIndex = findNextTag(text, tag.endIndex);
  }
  if (openNames.length > 0) {
    throw new DiveFileError('truncated', `The document ends inside <${openNames.join('><')}>`);
  }
}

/** Skips text, comments, CDATA, processing instructions and the DOCTYPE. Returns -1 at the end. */
function findNextTag(text: string, fromIndex: number): number {
  let index = text.indexOf('<', fromIndex);
  while (index !== -1 && (text[index + 1] === '!' || text[index + 1] === '?')) {
    index = text.indexOf('<', skipSection(text, index));
    assertTokenLength(index - fromIndex);
  }
  return index;
}

function skipSection(text: string, index: number): number {
  if (text.startsWith('<!ENTITY', index)) {
    throw new DiveFileError('entity_declaration', `Entity declaration at index=${index}`);
  }
  const section = IGNORED_SECTIONS.find(({ opening }) => text.startsWith(opening, index));
  // A DOCTYPE is entered, not skipped, so that each declaration inside it is checked.
  if (!section) return index + 1;

  const closingIndex = text.indexOf(section.closing, index + section.opening.length);
  if (closingIndex === -1) {
    throw new DiveFileError('truncated', `Unclosed ${section.opening} at index=${index}`);
  }
  return closingIndex;
}

function readTag(text: string, startIndex: number, openCount: number): XmlTag {
  TAG_PATTERN.lastIndex = startIndex;
  const match = TAG_PATTERN.exec(text);
  if (!match) {
    const reason = text.includes('>', startIndex) ? 'malformed' : 'truncated';
    throw new DiveFileError(reason, `Invalid tag at index=${startIndex}`);
  }
  const qualifiedName = match[1];
  const endIndex = TAG_PATTERN.lastIndex;
  if (text[startIndex + 1] === '/') {
    return { kind: 'close', qualifiedName, depth: openCount - 1, startIndex, endIndex };
  }
  const kind = text[endIndex - 2] === '/' ? 'self_closing' : 'open';
  return { kind, qualifiedName, depth: openCount, startIndex, endIndex };
}

function assertNestingDepth(depth: number): void {
  if (depth > MAX_NESTING_DEPTH) {
    throw new DiveFileError('excessive_nesting', `depth=${depth} exceeds ${MAX_NESTING_DEPTH}`);
  }
}

function assertTokenLength(tokenLength: number): void {
  if (tokenLength > MAX_TOKEN_LENGTH) {
    throw new DiveFileError('malformed', `tokenLength=${tokenLength} exceeds ${MAX_TOKEN_LENGTH}`);
  }
}

/** The name in lower case and without its namespace prefix. */
export function getLocalName(qualifiedName: string): string {
  return qualifiedName.slice(qualifiedName.indexOf(':') + 1).toLowerCase();
}
