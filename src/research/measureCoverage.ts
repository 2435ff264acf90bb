// Measures how much of a list of question terms each sentence of a passage covers.
import type { TermMatch } from './matchTerm';
import { findListIntroductionIndex, type Passage } from './passages';

export interface MatchedTerm {
  weight: number;
  matches: TermMatch[];
}

export interface Coverage {
  /** The weight of the terms in the sentence, with partial credit for its context. At most 1. */
  weight: number;
  /** The number of terms in the sentence, with the same partial credit. */
  termCount: number;
  /** The number of terms in the sentence itself. */
  directTermCount: number;
  /** The number of terms in neither the sentence nor its context. */
  absentTermCount: number;
}

/** A sentence often leaves its subject to the text around it: "It is present at rest." */
const CONTEXT_CREDIT = {
  heading: 1,
  listIntroduction: 1,
  headingPath: 0.7,
  paperTheme: 0.7,
  precedingSentence: 0.6,
  otherSentence: 0.35,
};

/** Returns one value for each sentence of `passage`. */
export function measureCoverage(
  { paper, section, sentences }: Passage,
  questionTerms: MatchedTerm[],
): Coverage[] {
  const coverages = sentences.map(() => ({
    weight: 0,
    termCount: 0,
    directTermCount: 0,
    absentTermCount: 0,
  }));
  const introductionIndex = findListIntroductionIndex(sentences) ?? Infinity;

  for (const { weight, matches } of questionTerms) {
    const similarities = sentences.map((sentence) => findSimilarity(matches, sentence.terms));
    const passageCredit = Math.max(
      CONTEXT_CREDIT.heading * findSimilarity(matches, section.headingTerms),
      CONTEXT_CREDIT.headingPath * findSimilarity(matches, section.headingPathTerms),
      CONTEXT_CREDIT.paperTheme * findSimilarity(matches, paper.themeTerms),
      CONTEXT_CREDIT.otherSentence * Math.max(...similarities),
    );
    similarities.forEach((similarity, index) => {
      const precedingCredit = CONTEXT_CREDIT.precedingSentence * (similarities[index - 1] ?? 0);
      const listCredit =
        index > introductionIndex
          ? CONTEXT_CREDIT.listIntroduction * similarities[introductionIndex]
          : 0;
      const credit = Math.max(similarity, passageCredit, precedingCredit, listCredit);
      const coverage = coverages[index];
      coverage.weight += weight * credit;
      coverage.termCount += credit;
      coverage.directTermCount += similarity;
      if (credit === 0) coverage.absentTermCount += 1;
    });
  }
  return coverages;
}

function findSimilarity(matches: TermMatch[], joinedTerms: string): number {
  const paddedTerms = ` ${joinedTerms} `;
  return matches.find(({ term }) => paddedTerms.includes(` ${term} `))?.similarity ?? 0;
}
