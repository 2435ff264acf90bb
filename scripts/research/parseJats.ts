// Reads the abstract, body prose and licence statement of a JATS article.
import { groupBlocks, type TextBlock } from './groupBlocks';
import type { SourceSection } from './sourcePaper';
import {
  findChildren,
  findDescendants,
  isElement,
  parseXmlTree,
  type XmlElement,
  type XmlNode,
} from './xmlTree';

interface JatsArticle {
  /** The addresses and prose of the article's `<license>` elements. */
  licenceStatement: string;
  sections: SourceSection[];
}

/** Elements that can sit inside a paragraph and are not part of its prose. */
const NON_PROSE_ELEMENTS = new Set([
  'array',
  'boxed-text',
  'disp-formula',
  'fig',
  'fig-group',
  'fn',
  'graphic',
  'media',
  'supplementary-material',
  'table-wrap',
  'table-wrap-group',
  'tex-math',
]);

const ADMINISTRATIVE_HEADING =
  /^([\d.]+ )?(abbreviations|acknowledge?ments?|associated data|author.{0,3} (contributions?|information)|(competing|conflicts? of) interests?|data availability|ethics statement|funding|pre-publication history|publisher.s note|references|supp(orting|lementary) (information|materials?)|trial registration)\b/i;

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

export function parseJats(xml: string): JatsArticle {
  const [article] = findDescendants(parseXmlTree(xml), 'article');
  const [metadata] = article ? findDescendants(article, 'article-meta') : [];
  if (!metadata) throw new Error('the XML has no <article> with <article-meta>');

  const blocks = [
    ...findChildren(metadata, 'abstract').flatMap((abstract) => readBlocks(abstract, ['Abstract'])),
    ...findChildren(article, 'body').flatMap((body) => readBlocks(body, [])),
  ];
  return { licenceStatement: readLicenceStatement(metadata), sections: groupBlocks(blocks) };
}

function readLicenceStatement(metadata: XmlElement): string {
  return findDescendants(metadata, 'license')
    .flatMap((licence) => [licence, ...findDescendants(licence, 'ext-link')])
    .map((element) => `${element.attributes['xlink:href'] ?? ''} ${readProse(element.children)}`)
    .join(' ')
    .trim();
}

function readBlocks(container: XmlElement, headings: string[]): TextBlock[] {
  return container.children.filter(isElement).flatMap((element) => {
    switch (element.name) {
      case 'sec':
        return readSection(element, headings);
      case 'p':
        return readParagraph(element.children, headings);
      case 'list':
        return readList(element, headings);
      default:
        return [];
    }
  });
}

function readSection(section: XmlElement, parentHeadings: string[]): TextBlock[] {
  const heading = readProse(findChildren(section, 'title'));
  if (ADMINISTRATIVE_HEADING.test(heading)) return [];
  return readBlocks(section, heading === '' ? parentHeadings : [...parentHeadings, heading]);
}

function readList(list: XmlElement, headings: string[]): TextBlock[] {
  return findChildren(list, 'list-item')
    .flatMap((item) => readBlocks(item, headings))
    .map((block) => ({ ...block, isListItem: true }));
}

/** A list inside a paragraph divides it into the text before and the text after. */
function readParagraph(nodes: XmlNode[], headings: string[]): TextBlock[] {
  const list = nodes.filter(isElement).find((element) => element.name === 'list');
  if (!list) return [{ headings, text: readProse(nodes), isListItem: false }];

  const listIndex = nodes.indexOf(list);
  return [
    ...readParagraph(nodes.slice(0, listIndex), headings),
    ...readList(list, headings),
    ...readParagraph(nodes.slice(listIndex + 1), headings),
  ];
}

function readProse(nodes: XmlNode[]): string {
  return nodes
    .map(readText)
    .join('')
    .replace(/[ \t\r\n]+/g, ' ')
    .trim();
}

function readText(node: XmlNode): string {
  if (!isElement(node)) return node;
  if (node.name === 'break' || NON_PROSE_ELEMENTS.has(node.name)) return ' ';
  const text = node.children.map(readText).join('');
  return node.name === 'sup' ? convertToSuperscript(text) : text;
}

/** On the baseline, 10<sup>3</sup> would be quoted as 103. */
function convertToSuperscript(text: string): string {
  return text.replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS[Number(digit)]).replace(/[-−–]/g, '⁻');
}
