// Scores a library's answers against labelled questions.
import { answerQuestion } from '@/src/research/answerQuestion';
import { listQuotedSentences } from '@/src/research/createQuotations';
import type { Library } from '@/src/research/openLibrary';

import { isCorrectSentence, type LabelledQuestion } from './labelledQuestions';

type Outcome = 'hit' | 'correct_refusal' | 'wrong_refusal' | 'wrong_answer';
type QuestionResult = LabelledQuestion & { outcome: Outcome };

interface EvaluationSummary {
  hitCount: number;
  answerableCount: number;
  correctRefusalCount: number;
  expectedRefusalCount: number;
  /** Answers with no correct quotation, including every answer where a refusal was expected. */
  wrongAnswerCount: number;
}

export function evaluateQuestions(library: Library, labels: LabelledQuestion[]): QuestionResult[] {
  return labels.map((label) => ({ ...label, outcome: determineOutcome(library, label) }));
}

export function summarizeResults(results: QuestionResult[]): EvaluationSummary {
  const countOutcome = (outcome: Outcome): number =>
    results.filter((result) => result.outcome === outcome).length;
  const answerableCount = results.filter((result) => result.expected === 'answer').length;
  return {
    hitCount: countOutcome('hit'),
    answerableCount,
    correctRefusalCount: countOutcome('correct_refusal'),
    expectedRefusalCount: results.length - answerableCount,
    wrongAnswerCount: countOutcome('wrong_answer'),
  };
}

/** Only the quoted sentences count, not the adjacent ones shown with them. */
function determineOutcome(library: Library, label: LabelledQuestion): Outcome {
  const answer = answerQuestion(library, label.question);
  if (answer.kind !== 'quotations') {
    return label.expected === 'refuse' ? 'correct_refusal' : 'wrong_refusal';
  }
  if (label.expected === 'refuse') return 'wrong_answer';

  const hasCorrectQuotation = answer.quotations.some((quotation) =>
    listQuotedSentences(quotation).some((text) =>
      isCorrectSentence(label, quotation.reference.id, text),
    ),
  );
  return hasCorrectQuotation ? 'hit' : 'wrong_answer';
}
