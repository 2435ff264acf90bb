// Scores how likely a sentence is to answer a question, as a weighted sum of features. The same
// score ranks sentences and decides a refusal.
import type { AnswerForm } from './answerForms';
import { isRequestedDefinition, measureHeadingFocus } from './definitions';
import FEATURE_WEIGHTS from './featureWeights.json';
import type { Candidate } from './findCandidates';
import type { Question } from './parseQuestion';
import { splitTerms } from './terms';

type FeatureName = keyof typeof FEATURE_WEIGHTS;

export const FEATURE_NAMES = Object.keys(FEATURE_WEIGHTS) as FeatureName[];

/** Tables and figures are not in the pack, so a sentence that points to one says little. */
const CROSS_REFERENCE =
  /(^|\(|\b[a-z]+,? )(Tables?|Figures?|Fig\.|paragraph|Appendix|Chapter|Line)\s\d|\b(column|row|worksheet|([Tt]he|[Tt]his) [Tt]able)\b/;
const METHODS_HEADING = /\b(methods?|statistic\w*|study design|limitations)\b/i;
const STUDY_NARRATIVE = /\b(we|our|this study|was|were)\b/i;
const OPENING_CONDITION = /^(If|When|Once|After|For) /;
const MAX_PROXIMITY_DISTANCE = 3;
const OPENING_TERM_COUNT = 2;
/** A term that is the theme of the whole pack, such as "the bends", is still a subject. */
const MIN_SUBJECT_RARITY = 0.8;

export function scoreCandidate(candidate: Candidate, question: Question): number {
  const features = measureFeatures(candidate, question);
  return FEATURE_NAMES.reduce((score, name) => score + FEATURE_WEIGHTS[name] * features[name], 0);
}

/** After a change, fit the weights again: see docs/research-library.md. */
export function measureFeatures(
  candidate: Candidate,
  question: Question,
): Record<FeatureName, number> {
  const { passage, sentence, subjectCoverage, generalCoverage, impliedCoverage } = candidate;
  const sentenceTerms = splitTerms(sentence.terms);
  const openingTerms = sentenceTerms.slice(0, OPENING_TERM_COUNT);
  const subjectRarity = Math.max(MIN_SUBJECT_RARITY, question.subjectRarity);
  return {
    passageScore: candidate.passageScore,
    subjectWeight: subjectCoverage.weight,
    // Several rare terms seldom meet by chance, but one common term often occurs in passing.
    logMatchedRarity: Math.log(subjectRarity * subjectCoverage.weight),
    logDirectTermCount: Math.log1p(
      subjectCoverage.directTermCount + generalCoverage.directTermCount,
    ),
    generalTermCount: generalCoverage.termCount,
    absentSubjectTermCount: subjectCoverage.absentTermCount,
    missingImpliedWeight: question.impliedTerms.length > 0 ? 1 - impliedCoverage.weight : 0,
    termDispersion: measureDispersion(sentenceTerms, question.typedTerms),
    opensWithSubject: Number(question.subjectTerms.some(({ term }) => openingTerms.includes(term))),
    headingFocus: measureHeadingFocus(candidate, question),
    formMatch: measureFormMatch(sentence.text, question.answerForm),
    isRequestedDefinition: Number(isRequestedDefinition(candidate, question)),
    isConditional: Number(OPENING_CONDITION.test(sentence.text)),
    isCrossReference: Number(CROSS_REFERENCE.test(sentence.text)),
    isStudyNarrative: Number(STUDY_NARRATIVE.test(sentence.text)),
    isInMethods: Number(METHODS_HEADING.test(passage.section.headings.join())),
  };
}

/** 1 if `text` has the form of answer asked for, -1 if not, and 0 if none was asked for. */
function measureFormMatch(text: string, { requiredPattern, preferredPattern }: AnswerForm): number {
  const pattern = requiredPattern ?? preferredPattern;
  if (!pattern) return 0;
  return pattern.test(text) ? 1 : -1;
}

/** 0 if the sentence has all the question's terms close together, and 1 if no two are close. */
function measureDispersion(terms: string[], typedTerms: Set<string>): number {
  if (typedTerms.size < 2) return 0;

  const closePairs = new Set<string>();
  let previousIndex = -Infinity;
  terms.forEach((term, index) => {
    if (!typedTerms.has(term)) return;
    if (index - previousIndex <= MAX_PROXIMITY_DISTANCE && terms[previousIndex] !== term) {
      closePairs.add([terms[previousIndex], term].sort().join(' '));
    }
    previousIndex = index;
  });
  return Math.max(0, 1 - closePairs.size / (typedTerms.size - 1));
}
