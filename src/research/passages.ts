// The passages of a pack in index order, and the inverted index's configuration.
import type { Options } from 'minisearch';

import type { PackPaper, PackSection, PackSentence } from './packFormat';
import { splitTerms } from './terms';

export interface Passage {
  paper: PackPaper;
  section: PackSection;
  sentences: PackSentence[];
}

export interface IndexDocument {
  /** The passage's index in `listPassages`. */
  id: number;
  /** Those of the headings and the sentences, separated by spaces. */
  terms: string;
}

export const SEARCH_INDEX_OPTIONS: Options<IndexDocument> = {
  fields: ['terms'],
  tokenize: splitTerms,
};

export function listPassages(papers: PackPaper[]): Passage[] {
  return papers.flatMap((paper) =>
    paper.sections.flatMap((section) =>
      section.passages.map((sentences) => ({ paper, section, sentences })),
    ),
  );
}

/** Every sentence of a passage after the introduction belongs to its list. */
export function findListIntroductionIndex(sentences: PackSentence[]): number | undefined {
  const firstItemIndex = sentences.findIndex((sentence) => sentence.startsListItem);
  return firstItemIndex > 0 ? firstItemIndex - 1 : undefined;
}
