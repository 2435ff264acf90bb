// Selects passages with the inverted index, and keeps their sentences that cover the question.
import { matchTerm } from './matchTerm';
import { measureCoverage, type Coverage, type MatchedTerm } from './measureCoverage';
import type { Library } from './openLibrary';
import type { PackSentence } from './packFormat';
import type { Question, WeightedTerm } from './parseQuestion';
import type { Passage } from './passages';
import { splitTerms } from './terms';

export interface Candidate {
  passage: Passage;
  sentence: PackSentence;
  /** The passage's BM25 score as a fraction of the best passage's. */
  passageScore: number;
  subjectCoverage: Coverage;
  generalCoverage: Coverage;
  impliedCoverage: Coverage;
}

const MAX_PASSAGE_COUNT = 30;
/** Further terms are the most common ones, which cost the most and select the least. */
const MAX_SEARCH_TERM_COUNT = 5;
/** As a fraction of all passages. */
const MAX_GENERAL_TERM_FREQUENCY = 0.2;
const SECONDARY_TERM_BOOST = 0.5;
const MIN_SUBJECT_WEIGHT = 0.5;

export function findCandidates(library: Library, question: Question): Candidate[] {
  const results = searchPassages(library, question);
  const candidateTerms = [...new Set(results.flatMap(({ passage }) => listTerms(passage)))];
  const matchTerms = (terms: WeightedTerm[]): MatchedTerm[] =>
    terms.map(({ term, weight }) => ({ weight, matches: matchTerm(term, candidateTerms) }));
  const subjectTerms = matchTerms(question.subjectTerms);
  const generalTerms = matchTerms(question.generalTerms);
  const impliedTerms = matchTerms(question.impliedTerms);

  return results
    .flatMap(({ passage, passageScore }) => {
      const subjectCoverages = measureCoverage(passage, subjectTerms);
      const generalCoverages = measureCoverage(passage, generalTerms);
      const impliedCoverages = measureCoverage(passage, impliedTerms);
      return passage.sentences.map((sentence, index) => ({
        passage,
        sentence,
        passageScore,
        subjectCoverage: subjectCoverages[index],
        generalCoverage: generalCoverages[index],
        impliedCoverage: impliedCoverages[index],
      }));
    })
    .filter(({ subjectCoverage }) => subjectCoverage.weight > MIN_SUBJECT_WEIGHT);
}

function searchPassages(
  library: Library,
  { subjectTerms, generalTerms, impliedTerms }: Question,
): Pick<Candidate, 'passage' | 'passageScore'>[] {
  const maxPassageCount = library.passages.length * MAX_GENERAL_TERM_FREQUENCY;
  const rareGeneralTerms = generalTerms.filter(
    ({ term }) => (library.passageCounts.get(term) ?? 0) <= maxPassageCount,
  );
  const searchTerms = [subjectTerms, impliedTerms, rareGeneralTerms]
    .flatMap((terms) => [...terms].sort((left, right) => right.weight - left.weight))
    .slice(0, MAX_SEARCH_TERM_COUNT);
  const results = library.searchIndex.search(searchTerms.map(({ term }) => term).join(' '), {
    boostTerm: (_term, index) => (index < subjectTerms.length ? 1 : SECONDARY_TERM_BOOST),
  });
  return results.slice(0, MAX_PASSAGE_COUNT).map(({ id, score }) => ({
    passage: library.passages[id],
    passageScore: score / results[0].score,
  }));
}

function listTerms({ paper, section, sentences }: Passage): string[] {
  const contextTerms = [paper.themeTerms, section.headingPathTerms, section.headingTerms];
  return [...contextTerms, ...sentences.map((sentence) => sentence.terms)].flatMap(splitTerms);
}
