// Measures how much of a question each sentence of a passage covers.
import type { TermMatch } from './matchTerm';
import { findListIntroductionIndex, type Passage } from './passages';

export interface MatchedTerm {
  weight: number;
  matches: TermMatch[];
}

/** Both values are 1 when every term is present. */
export interface Coverage {
  /** The weight of the terms in the sentence itself. */
  direct: number;
  /** The same, with credit for terms that are only in the sentence's context. */
  withContext: number;
}

/** A sentence often leaves its subject to the text around it: "It is present at rest." */
const CONTEXT_CREDIT = {
  heading: 1,
  listIntroduction: 1,
  headingPath: 0.7,
  precedingOrTopicSentence: 0.6,
  paperTheme: 0.5,
  otherSentence: 0.35,
};

/** A passage that lacks a term which other candidates contain is probably about something else. */
const ABSENT_TERM_PENALTY = 0.5;

/** Returns one value for each sentence of `passage`. */
export function measureCoverage(
  { paper, section, sentences }: Passage,
  questionTerms: MatchedTerm[],
): Coverage[] {
  const coverages = sentences.map(() => ({ direct: 0, withContext: 0 }));
  const introductionIndex = findListIntroductionIndex(sentences) ?? Infinity;

  for (const { weight, matches } of questionTerms) {
    const similarities = sentences.map((sentence) => findSimilarity(matches, sentence.terms));
    const passageCredit = Math.max(
      CONTEXT_CREDIT.heading * findSimilarity(matches, section.headingTerms),
      CONTEXT_CREDIT.headingPath * findSimilarity(matches, section.headingPathTerms),
      CONTEXT_CREDIT.paperTheme * findSimilarity(matches, paper.themeTerms),
      CONTEXT_CREDIT.precedingOrTopicSentence * similarities[0],
      CONTEXT_CREDIT.otherSentence * Math.max(...similarities),
    );
    const isOnlyElsewhere = passageCredit === 0 && matches.length > 0;
    similarities.forEach((similarity, index) => {
      const precedingCredit =
        CONTEXT_CREDIT.precedingOrTopicSentence * (similarities[index - 1] ?? 0);
      const listCredit =
        index > introductionIndex
          ? CONTEXT_CREDIT.listIntroduction * similarities[introductionIndex]
          : 0;
      const credit = Math.max(similarity, passageCredit, precedingCredit, listCredit);
      coverages[index].direct += weight * similarity;
      coverages[index].withContext += weight * (isOnlyElsewhere ? -ABSENT_TERM_PENALTY : credit);
    });
  }
  return coverages;
}

function findSimilarity(matches: TermMatch[], joinedTerms: string): number {
  const paddedTerms = ` ${joinedTerms} `;
  return matches.find(({ term }) => paddedTerms.includes(` ${term} `))?.similarity ?? 0;
}
