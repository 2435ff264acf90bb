// Builds the text of a pack file from parsed papers. It uses no clock, file or network, so the same
// papers give the same bytes.
import MiniSearch from 'minisearch';

import { answerQuestion } from '@/src/research/answerQuestion';
import { openLibrary } from '@/src/research/openLibrary';
import {
  PACK_FORMAT,
  PACK_FORMAT_VERSION,
  type Pack,
  type PackPaper,
} from '@/src/research/packFormat';
import { listPassages, SEARCH_INDEX_OPTIONS, type IndexDocument } from '@/src/research/passages';
import { splitTerms, splitWords } from '@/src/research/terms';

import { addSearchTerms } from './addSearchTerms';
import { countByFrequency } from './countByFrequency';
import type { SourcePaper } from './sourcePaper';
import { SYNONYM_GROUPS } from './synonyms';

interface PackOptions {
  /** Only those that the pack answers are kept. */
  exampleQuestions: string[];
  calculateVersion: (content: string) => string;
}

/** Refuses just over 90 % of the tuning questions that have no answer. */
const SCORE_THRESHOLD = 3.4;
const MAX_EXAMPLE_COUNT = 4;

/** Marks a paper that is in an evaluation corpus only to attract wrong answers. */
const DISTRACTOR_TOPIC = 'off-topic';

export function assemblePack(sourcePapers: SourcePaper[], options: PackOptions): string {
  const papers = sourcePapers.map(addSearchTerms);
  const documents = createIndexDocuments(papers);
  const searchIndex = new MiniSearch(SEARCH_INDEX_OPTIONS);
  searchIndex.addAll(documents);

  const pack: Pack = {
    format: PACK_FORMAT,
    formatVersion: PACK_FORMAT_VERSION,
    version: 'draft',
    threshold: SCORE_THRESHOLD,
    topics: listTopics(sourcePapers),
    exampleQuestions: [],
    synonymGroups: SYNONYM_GROUPS,
    wordsByInitial: joinGroups(listWords(papers), (word) => word[0]),
    termsByPassageCount: joinGroups(documents.flatMap(listDistinctTerms), (_term, count) => count),
    papers,
    searchIndex: searchIndex.toJSON(),
  };
  pack.exampleQuestions = selectAnsweredQuestions(pack, options.exampleQuestions);
  pack.version = options.calculateVersion(JSON.stringify(pack));
  return JSON.stringify(pack);
}

function createIndexDocuments(papers: PackPaper[]): IndexDocument[] {
  return listPassages(papers).map(({ section, sentences }, passageIndex) => ({
    id: passageIndex,
    terms: [section.headingTerms, section.headingPathTerms, ...sentences.map(({ terms }) => terms)]
      .flatMap(splitTerms)
      .join(' '),
  }));
}

function listDistinctTerms({ terms }: IndexDocument): string[] {
  return [...new Set(splitTerms(terms))];
}

function listTopics(sourcePapers: SourcePaper[]): string[] {
  return countByFrequency(sourcePapers.flatMap((paper) => paper.topics))
    .map(([topic]) => topic)
    .filter((topic) => topic !== DISTRACTOR_TOPIC);
}

function listWords(papers: PackPaper[]): string[] {
  const texts = listPassages(papers).flatMap(({ section, sentences }) => [
    ...section.headings,
    ...sentences.map((sentence) => sentence.text),
  ]);
  return [...texts, ...SYNONYM_GROUPS.flat()].flatMap(splitWords);
}

/** Joins the distinct values that share a key with spaces, most frequent first. */
function joinGroups(
  values: string[],
  getKey: (value: string, count: number) => string | number,
): Record<string, string> {
  const groups: Record<string, string> = {};
  for (const [value, count] of countByFrequency(values)) {
    const key = getKey(value, count);
    groups[key] = key in groups ? `${groups[key]} ${value}` : value;
  }
  return groups;
}

function selectAnsweredQuestions(pack: Pack, questions: string[]): string[] {
  const library = openLibrary(JSON.stringify(pack));
  return questions
    .filter((question) => answerQuestion(library, question).kind === 'quotations')
    .slice(0, MAX_EXAMPLE_COUNT);
}
