// Scores a library's answers against labelled questions.
import { z } from 'zod';

import { answerQuestion } from '@/src/research/answerQuestion';
import { listQuotedSentences } from '@/src/research/createQuotations';
import type { Library } from '@/src/research/openLibrary';

import { readJsonFile } from './readInputFiles';

const labelledQuestionSchema = z.discriminatedUnion('expected', [
  z.object({
    expected: z.literal('answer'),
    question: z.string(),
    paperIds: z.array(z.string()),
    keyTerms: z.array(z.string()),
  }),
  z.object({ expected: z.literal('refuse'), question: z.string() }),
]);

type LabelledQuestion = z.infer<typeof labelledQuestionSchema>;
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

export function evaluateQuestions(library: Library, questionsPath: string): QuestionResult[] {
  const { questions } = readJsonFile(
    questionsPath,
    z.object({ questions: z.array(labelledQuestionSchema) }),
  );
  return questions.map((label) => ({ ...label, outcome: determineOutcome(library, label) }));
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

  const hasCorrectQuotation = answer.quotations
    .filter((quotation) => label.paperIds.includes(quotation.reference.id))
    .flatMap(listQuotedSentences)
    .some((text) => label.keyTerms.some((term) => text.toLowerCase().includes(term.toLowerCase())));
  return hasCorrectQuotation ? 'hit' : 'wrong_answer';
}
