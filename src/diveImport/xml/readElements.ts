// Parses chosen elements of a large document in short fragments, so that the caller can pause.
import { DiveFileError } from '@/src/diveImport/DiveFileError';
import { assertSampleCount } from '@/src/diveImport/limits';
import type { ParseProgress } from '@/src/diveImport/rawDive';

import { getLocalName, scanTags, type XmlTag } from './scanTags';
import { parseXmlFragment, type XmlElement } from './xmlElement';

/** The number of characters that are scanned or parsed between two pauses. */
export const STEP_LENGTH = 16_384;
// Bounds the memory that one element can take, however its descendants are arranged.
const MAX_ELEMENT_TAG_COUNT = 2_000_000;

/** The position of an element in the document. */
interface ElementRange {
  openTag: XmlTag;
  endIndex: number;
  /** Empty for an element that is short enough to parse in one step. */
  children: ElementRange[];
  /** The number of consecutive children, ending with the last, that have the same name. */
  repeatCount: number;
}

/** Yields each outermost element called `name`, with progress in between. */
export function* readElements(
  text: string,
  name: string,
): Generator<ParseProgress | { kind: 'element'; element: XmlElement }, void> {
  const openRanges: ElementRange[] = [];
  let tagCount = 0;
  let pauseIndex = STEP_LENGTH;
  for (const tag of scanTags(text)) {
    if (tag.endIndex > pauseIndex) {
      pauseIndex = tag.endIndex + STEP_LENGTH;
      yield createProgress(text, (openRanges[0]?.openTag ?? tag).startIndex);
    }
    if (openRanges.length === 0 && getLocalName(tag.qualifiedName) !== name) continue;

    tagCount = openRanges.length === 0 ? 1 : tagCount + 1;
    if (tagCount > MAX_ELEMENT_TAG_COUNT) {
      throw new DiveFileError(
        'too_many_samples',
        `tagCount in <${name}> exceeds ${MAX_ELEMENT_TAG_COUNT}`,
      );
    }
    const closedRange = trackRange(openRanges, tag);
    if (closedRange && openRanges.length === 0) {
      yield { kind: 'element', element: yield* parseRange(text, closedRange) };
    }
  }
}

/** Applies `tag` to the stack of open ranges and returns the range that it closes, if any. */
function trackRange(openRanges: ElementRange[], tag: XmlTag): ElementRange | undefined {
  if (tag.kind !== 'close') {
    openRanges.push({ openTag: tag, endIndex: tag.endIndex, children: [], repeatCount: 0 });
  }
  const range = tag.kind === 'open' ? undefined : openRanges.pop();
  if (!range) return undefined;

  range.endIndex = tag.endIndex;
  if (range.endIndex - range.openTag.startIndex <= STEP_LENGTH) range.children = [];
  if (openRanges.length > 0) appendChild(openRanges[openRanges.length - 1], range);
  return range;
}

function appendChild(parent: ElementRange, child: ElementRange): void {
  const isRepeat = parent.children.at(-1)?.openTag.qualifiedName === child.openTag.qualifiedName;
  parent.repeatCount = isRepeat ? parent.repeatCount + 1 : 1;
  // Counting here rejects an oversized dive before any of it is parsed.
  assertSampleCount(parent.repeatCount);
  parent.children.push(child);
}

function* parseRange(text: string, range: ElementRange): Generator<ParseProgress, XmlElement> {
  const { openTag, endIndex, children } = range;
  if (children.length === 0) return parseXmlFragment(text.slice(openTag.startIndex, endIndex))[0];

  const openTagText = text.slice(openTag.startIndex, openTag.endIndex);
  const [element] = parseXmlFragment(`${openTagText}</${openTag.qualifiedName}>`);
  for (const batch of groupIntoBatches(children)) {
    const batchEndIndex = batch[batch.length - 1].endIndex;
    const batchElements =
      batch.length === 1
        ? [yield* parseRange(text, batch[0])]
        : parseXmlFragment(text.slice(batch[0].openTag.startIndex, batchEndIndex));
    element.children.push(...batchElements);
    yield createProgress(text, batchEndIndex);
  }
  return element;
}

/** Groups siblings into runs of at most STEP_LENGTH characters. A longer element stays alone. */
function groupIntoBatches(siblings: ElementRange[]): ElementRange[][] {
  const batches: ElementRange[][] = [];
  for (const sibling of siblings) {
    const batch = batches.at(-1);
    if (batch && sibling.endIndex - batch[0].openTag.startIndex <= STEP_LENGTH) batch.push(sibling);
    else batches.push([sibling]);
  }
  return batches;
}

function createProgress(text: string, index: number): ParseProgress {
  return { kind: 'progress', fraction: index / text.length };
}
