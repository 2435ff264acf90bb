// Scores the candidates' terms against a question term with fuse.js. It relates the word forms that
// stemming leaves apart, such as "anesthesia" and "anesthet".
import Fuse from 'fuse.js';

/** Fuse alone would match "ear" in "heart", and "hyperthermia" to "hypothermia". */
const SHARED_PREFIX_LENGTH = 5;

const FUSE_OPTIONS = {
  includeScore: true,
  threshold: 0.2,
  ignoreLocation: true,
  ignoreFieldNorm: true,
};

export interface TermMatch {
  term: string;
  /** From 0 to 1, where 1 is an exact match. */
  similarity: number;
}

/** Returns the best match first. */
export function matchTerm(questionTerm: string, candidateTerms: string[]): TermMatch[] {
  const prefix = questionTerm.slice(0, SHARED_PREFIX_LENGTH);
  const comparableTerms = candidateTerms.filter(
    (term) => term.slice(0, SHARED_PREFIX_LENGTH) === prefix,
  );
  return new Fuse(comparableTerms, FUSE_OPTIONS)
    .search(questionTerm)
    .map(({ item: term, score = 0 }) => {
      // Fuse gives a substring a perfect score, so the rest of a longer term is discounted here.
      const matchedFraction = Math.min(1, questionTerm.length / term.length);
      return { term, similarity: (1 - score) * matchedFraction };
    })
    .sort((left, right) => right.similarity - left.similarity);
}
