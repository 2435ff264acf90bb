// Orders the sentences that cover a question by how likely each is to answer it.
import { isRequestedDefinition, measureHeadingFocus } from './definitions';
import type { Candidate } from './findCandidates';
import type { Question } from './parseQuestion';

interface RankingFeature {
  weight: number;
  /** Returns a value from 0 to 1, or a boolean for those two. */
  measure: (candidate: Candidate, question: Question) => number | boolean;
}

/** A candidate further than this below the best score would only dilute the answer. */
const MAX_SCORE_GAP = 0.4;

/** Tables and figures are not in the pack, so a sentence that points to one says little. */
const CROSS_REFERENCE =
  /(^|\(|\b[a-z]+,? )(Tables?|Figures?|Fig\.|paragraph|Appendix|Chapter|Line)\s\d|\b(column|row|worksheet|([Tt]he|[Tt]his) [Tt]able)\b/;
const METHODS_HEADING = /\b(methods?|statistic\w*|study design|limitations)\b/i;
const STUDY_NARRATIVE = /\b(we|our|this study|was|were)\b/i;

/** The weights were chosen on scripts/research/questions/tuning.json. */
const RANKING_FEATURES: RankingFeature[] = [
  { weight: 1, measure: ({ subjectCoverage }) => subjectCoverage.withContext },
  { weight: 0.15, measure: ({ subjectCoverage }) => subjectCoverage.direct },
  { weight: 0.3, measure: ({ generalCoverage }) => generalCoverage.withContext },
  { weight: 0.4, measure: ({ passageScore }) => passageScore },
  { weight: 0.25, measure: hasPreferredForm },
  { weight: 0.25, measure: isRequestedDefinition },
  { weight: 0.35, measure: measureHeadingFocus },
  { weight: 0.1, measure: measureWordOrder },
  { weight: 0.08, measure: ({ passage, sentence }) => sentence === passage.sentences[0] },
  { weight: -0.15, measure: ({ sentence }) => CROSS_REFERENCE.test(sentence.text) },
  { weight: -0.1, measure: ({ sentence }) => STUDY_NARRATIVE.test(sentence.text) },
  { weight: -0.1, measure: ({ passage }) => METHODS_HEADING.test(passage.section.headings.join()) },
];

/** Returns the best candidate first, and omits those far behind it. */
export function rankCandidates(candidates: Candidate[], question: Question): Candidate[] {
  const ranking = candidates
    .map((candidate) => ({ candidate, score: calculateScore(candidate, question) }))
    .sort((left, right) => right.score - left.score);
  return ranking
    .filter(({ score }) => score >= ranking[0].score - MAX_SCORE_GAP)
    .map(({ candidate }) => candidate);
}

function calculateScore(candidate: Candidate, question: Question): number {
  return RANKING_FEATURES.reduce(
    (score, { weight, measure }) => score + weight * Number(measure(candidate, question)),
    0,
  );
}

function hasPreferredForm({ sentence }: Candidate, { answerForm }: Question): boolean {
  return answerForm.preferredPattern?.test(sentence.text) ?? false;
}

/** The fraction of the question's adjacent terms that are also adjacent in the sentence. */
function measureWordOrder({ sentence }: Candidate, { subjectTerms }: Question): number {
  const pairs = subjectTerms
    .slice(1)
    .map(({ term }, index) => `${subjectTerms[index].term} ${term}`);
  return pairs.filter((pair) => sentence.terms.includes(pair)).length / Math.max(1, pairs.length);
}
