// Adds search terms to a paper's sentences and headings, so that the app stems only the question.
import type { PackPaper, PackSection } from '@/src/research/packFormat';
import { createTermExtractor, splitTerms, splitWords } from '@/src/research/terms';

import { createAbbreviationExpander } from './abbreviations';
import { countByFrequency } from './countByFrequency';
import type { SourcePaper } from './sourcePaper';
import { SYNONYM_GROUPS } from './synonyms';

const SECTION_NUMBER = /^\(?\d[\d.-]*\)? /;
/** An aside can divide the phrase that a heading names. */
const PARENTHESES = /\(.*?\)/g;
const MIN_THEME_PASSAGE_FRACTION = 0.2;
const MIN_THEME_PASSAGE_COUNT = 5;

const extractTerms = createTermExtractor(SYNONYM_GROUPS);

export function addSearchTerms(paper: SourcePaper): PackPaper {
  const { reference } = paper;
  const expandAbbreviations = createAbbreviationExpander(paper.sections);
  const sections = paper.sections.map(({ headings, passages }) => {
    const headingTexts = headings.map((heading) => heading.replace(SECTION_NUMBER, ''));
    return {
      headings,
      headingTerms: listTerms(headingTexts.at(-1)?.replace(PARENTHESES, '') ?? '').join(' '),
      headingPathTerms: headingTexts.flatMap(listTerms).join(' '),
      passages: passages.map((sentences) =>
        sentences.map((sentence) => ({
          ...sentence,
          terms: listTerms(expandAbbreviations(sentence.text)).join(' '),
        })),
      ),
    };
  });
  return {
    reference,
    themeTerms: [...listTerms(reference.title), ...listRecurringTerms(sections)].join(' '),
    sections,
  };
}

function listTerms(text: string): string[] {
  return extractTerms(splitWords(text));
}

function listRecurringTerms(sections: PackSection[]): string[] {
  const passages = sections.flatMap((section) => section.passages);
  const minCount = Math.max(MIN_THEME_PASSAGE_COUNT, passages.length * MIN_THEME_PASSAGE_FRACTION);
  const termsOfEachPassage = passages.flatMap((sentences) => [
    ...new Set(sentences.flatMap((sentence) => splitTerms(sentence.terms))),
  ]);
  return countByFrequency(termsOfEachPassage)
    .filter(([, passageCount]) => passageCount >= minCount)
    .map(([term]) => term);
}
