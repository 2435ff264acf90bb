// Reads a text paper: "#" title, "##" headings, "- " or "1. " list items, one paragraph per line.
import { groupBlocks, type TextBlock } from './groupBlocks';
import type { SourceSection } from './sourcePaper';

const HEADING_MARKER = /^##+ +/;
const LIST_MARKER = /^(-|\d+\.) +/;

export function parseText(text: string): SourceSection[] {
  const blocks: TextBlock[] = [];
  let headings: string[] = [];
  for (const line of text.split('\n').map((untrimmedLine) => untrimmedLine.trim())) {
    if (HEADING_MARKER.test(line)) {
      const heading = line.replace(HEADING_MARKER, '');
      headings = [...headings.filter((parent) => isParentHeading(parent, heading)), heading];
    } else if (!line.startsWith('# ')) {
      const isListItem = LIST_MARKER.test(line);
      blocks.push({ headings, text: line.replace(LIST_MARKER, ''), isListItem });
    }
  }
  return groupBlocks(blocks);
}

/** Section numbers give the hierarchy: "4.2 Signs" is the parent of "4.2.1 Pain". */
function isParentHeading(parent: string, heading: string): boolean {
  const parentNumber = /^\d+([.-]\d+)*/.exec(parent)?.[0];
  return parentNumber !== undefined && heading.startsWith(`${parentNumber}.`);
}
