// Answers a question with the papers' own sentences, or says why it cannot.
import { classifyPersonalQuestion, type PersonalQuestionKind } from './classifyPersonalQuestion';
import { createQuotations, type Quotation } from './createQuotations';
import { findCandidates, type Candidate } from './findCandidates';
import { isQuotable } from './isQuotable';
import type { Library } from './openLibrary';
import { hasSpecificSubject, parseQuestion, type SpellingCorrection } from './parseQuestion';
import { rankCandidates } from './rankCandidates';

export type Answer =
  | { kind: 'quotations'; quotations: Quotation[]; corrections: SpellingCorrection[] }
  | { kind: 'personal'; personalKind: PersonalQuestionKind }
  | { kind: 'unanswered' }
  | { kind: 'download_needed' };

export const MAX_QUESTION_LENGTH = 300;
const MAX_QUOTED_SENTENCE_COUNT = 3;

/** `library` is null while no pack is installed. A personal question is recognised even then. */
export function answerQuestion(library: Library | null, typedText: string): Answer {
  const questionText = typedText.slice(0, MAX_QUESTION_LENGTH);
  const personalKind = classifyPersonalQuestion(questionText);
  if (personalKind) return { kind: 'personal', personalKind };
  if (!library) return { kind: 'download_needed' };

  const question = parseQuestion(library, questionText);
  if (!hasSpecificSubject(question)) return { kind: 'unanswered' };

  const candidates = findCandidates(library, question).filter((candidate) =>
    isQuotable(candidate, question, library),
  );
  if (candidates.length === 0) return { kind: 'unanswered' };

  const quotations = createQuotations(
    selectDistinctCandidates(rankCandidates(candidates, question)),
  );
  return { kind: 'quotations', quotations, corrections: question.corrections };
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
