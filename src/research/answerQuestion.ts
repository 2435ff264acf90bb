// Answers a question with the papers' own sentences, or says why it cannot.
import { classifyPersonalQuestion, type PersonalQuestionKind } from './classifyPersonalQuestion';
import { createQuotations, type Quotation } from './createQuotations';
import { findCandidates, type Candidate } from './findCandidates';
import { isQuotable } from './isQuotable';
import type { Library } from './openLibrary';
import { parseQuestion, type Question, type SpellingCorrection } from './parseQuestion';
import { scoreCandidate } from './scoreCandidate';

export type Answer =
  | { kind: 'quotations'; quotations: Quotation[]; corrections: SpellingCorrection[] }
  | { kind: 'personal'; personalKind: PersonalQuestionKind }
  | { kind: 'unanswered' }
  | { kind: 'download_needed' };

export const MAX_QUESTION_LENGTH = 300;
const MAX_QUOTED_SENTENCE_COUNT = 3;
/** A sentence further than this below the best score would only dilute the answer. */
const MAX_SCORE_GAP = 3;

/** `library` is null while no pack is installed. A personal question is recognised even then. */
export function answerQuestion(library: Library | null, typedText: string): Answer {
  const questionText = typedText.slice(0, MAX_QUESTION_LENGTH);
  const personalKind = classifyPersonalQuestion(questionText);
  if (personalKind) return { kind: 'personal', personalKind };
  if (!library) return { kind: 'download_needed' };

  const question = parseQuestion(library, questionText);
  const candidates = rankCandidates(library, question);
  if (candidates.length === 0) return { kind: 'unanswered' };

  const quotations = createQuotations(selectDistinctCandidates(candidates));
  return { kind: 'quotations', quotations, corrections: question.corrections };
}

/** Returns the best candidate first, or none if the best is below the pack's threshold. */
function rankCandidates(library: Library, question: Question): Candidate[] {
  const ranking = findCandidates(library, question)
    .filter((candidate) => isQuotable(candidate, question, library))
    .map((candidate) => ({ candidate, score: scoreCandidate(candidate, question) }))
    .sort((left, right) => right.score - left.score);
  if (ranking.length === 0 || ranking[0].score < library.threshold) return [];

  return ranking
    .filter(({ score }) => score >= ranking[0].score - MAX_SCORE_GAP)
    .map(({ candidate }) => candidate);
}

/** A paper can repeat a sentence, for example in its abstract and its conclusion. */
function selectDistinctCandidates(rankedCandidates: Candidate[]): Candidate[] {
  const candidatesByText = new Map<string, Candidate>();
  for (const candidate of rankedCandidates) {
    const { text } = candidate.sentence;
    if (!candidatesByText.has(text)) candidatesByText.set(text, candidate);
    if (candidatesByText.size === MAX_QUOTED_SENTENCE_COUNT) break;
  }
  return [...candidatesByText.values()];
}
