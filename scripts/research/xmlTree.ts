// An XML tree that keeps text and elements in document order, as prose with inline markup needs.
import { XMLParser } from 'fast-xml-parser';

export interface XmlElement {
  name: string;
  attributes: Record<string, string | undefined>;
  children: XmlNode[];
}

export type XmlNode = XmlElement | string;

/** fast-xml-parser's ordered form: `{ [name]: children, ':@': attributes }` or `{ '#text': text }`. */
type OrderedNode = Record<string, unknown>;

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignorePiTags: true,
  trimValues: false,
  parseTagValue: false,
  htmlEntities: true,
});

/** Throws if `xml` is not well-formed. */
export function parseXmlTree(xml: string): XmlElement {
  const nodes: OrderedNode[] = parser.parse(xml, true);
  return { name: '#document', attributes: {}, children: nodes.map(convertNode) };
}

export function findChildren(element: XmlElement, name: string): XmlElement[] {
  return element.children.filter(isElement).filter((child) => child.name === name);
}

export function findDescendants(element: XmlElement, name: string): XmlElement[] {
  return element.children
    .filter(isElement)
    .flatMap((child) => (child.name === name ? [child] : findDescendants(child, name)));
}

export function isElement(node: XmlNode): node is XmlElement {
  return typeof node !== 'string';
}

function convertNode({ ':@': attributes = {}, ...content }: OrderedNode): XmlNode {
  const [[name, value]] = Object.entries(content);
  if (name === '#text') return String(value);
  return {
    name,
    attributes: attributes as XmlElement['attributes'],
    children: (value as OrderedNode[]).map(convertNode),
  };
}
