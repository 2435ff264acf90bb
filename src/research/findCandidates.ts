// Selects passages with the inverted index, and keeps their sentences that reach the threshold.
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
}

const MAX_PASSAGE_COUNT = 50;
/** Further terms are the most common ones, which cost the most and select the least. */
const MAX_SEARCH_TERM_COUNT = 5;

export function findCandidates(library: Library, question: Question): Candidate[] {
  const results = searchPassages(library, question);
  const candidateTerms = [...new Set(results.flatMap(({ passage }) => listTerms(passage)))];
  const matchTerms = (terms: WeightedTerm[]): MatchedTerm[] =>
    terms.map(({ term, weight }) => ({ weight, matches: matchTerm(term, candidateTerms) }));
  const subjectTerms = matchTerms(question.subjectTerms);
  const generalTerms = matchTerms(question.generalTerms);

  return results
    .flatMap(({ passage, passageScore }) => {
      const subjectCoverages = measureCoverage(passage, subjectTerms);
      const generalCoverages = measureCoverage(passage, generalTerms);
      return passage.sentences.map((sentence, index) => ({
        passage,
        sentence,
        passageScore,
        subjectCoverage: subjectCoverages[index],
        generalCoverage: generalCoverages[index],
      }));
    })
    .filter(({ subjectCoverage }) => subjectCoverage.withContext >= library.threshold);
}

function searchPassages(
  library: Library,
  { subjectTerms }: Question,
): Pick<Candidate, 'passage' | 'passageScore'>[] {
  const rarestTerms = [...subjectTerms]
    .sort((left, right) => right.weight - left.weight)
    .slice(0, MAX_SEARCH_TERM_COUNT);
  const results = library.searchIndex.search(rarestTerms.map(({ term }) => term).join(' '));
  return results.slice(0, MAX_PASSAGE_COUNT).map(({ id, score }) => ({
    passage: library.passages[id],
    passageScore: score / results[0].score,
  }));
}

function listTerms({ paper, section, sentences }: Passage): string[] {
  const contextTerms = [paper.themeTerms, section.headingPathTerms, section.headingTerms];
  return [...contextTerms, ...sentences.map((sentence) => sentence.terms)].flatMap(splitTerms);
}
