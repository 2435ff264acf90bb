// Parses XML with fast-xml-parser into one uniform element shape, and reads values from it.
import { XMLParser } from 'fast-xml-parser';

import { DiveFileError } from '@/src/diveImport/DiveFileError';
import { parseDecimal } from '@/src/dives/parseDecimal';

import { getLocalName } from './scanTags';

const ATTRIBUTES_KEY = ':@';
const TEXT_KEY = '#text';

export interface XmlElement {
  /** In lower case and without its namespace prefix. */
  name: string;
  attributes: Partial<Record<string, string>>;
  children: XmlElement[];
  text: string;
}

/** fast-xml-parser's ordered output: `{ '#text': text }` or `{ [name]: children, ':@': attributes }`. */
type OrderedNode = Record<string, unknown>;

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignorePiTags: true,
  parseTagValue: false,
  processEntities: false,
  jPath: false,
});

/** Parses a run of complete sibling elements. */
export function parseXmlFragment(fragment: string): XmlElement[] {
  try {
    return createElement({ fragment: parser.parse(fragment) }).children;
  } catch (error) {
    throw new DiveFileError('malformed', `XML parsing failed: ${String(error)}`);
  }
}

function createElement(node: OrderedNode): XmlElement {
  const name = Object.keys(node)[0];
  const attributes = (node[ATTRIBUTES_KEY] ?? {}) as XmlElement['attributes'];
  const element: XmlElement = { name: getLocalName(name), attributes, children: [], text: '' };
  for (const child of node[name] as OrderedNode[]) {
    if (TEXT_KEY in child) element.text += child[TEXT_KEY];
    else element.children.push(createElement(child));
  }
  return element;
}

/** Every descendant that is reached through the child names in `path`, in document order. */
export function findElements(parent: XmlElement, ...path: string[]): XmlElement[] {
  return path.reduce(
    (elements, name) =>
      elements.flatMap(({ children }) => children.filter((child) => child.name === name)),
    [parent],
  );
}

export function findChild(parent: XmlElement | undefined, name: string): XmlElement | undefined {
  return parent?.children.find((child) => child.name === name);
}

/** The text of the first child called `name`, or an empty string. */
export function readText(parent: XmlElement | undefined, name: string): string {
  return findChild(parent, name)?.text ?? '';
}

export function readNumber(parent: XmlElement | undefined, name: string): number | null {
  const child = findChild(parent, name);
  return child ? parseDecimal(child.text) : null;
}
