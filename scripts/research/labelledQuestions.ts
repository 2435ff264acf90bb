// Reads a set of labelled questions, and decides which sentences a label accepts.
import { z } from 'zod';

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

const questionSetSchema = z.object({ questions: z.array(labelledQuestionSchema) });

export type LabelledQuestion = z.infer<typeof labelledQuestionSchema>;

export function readLabelledQuestions(questionsPath: string): LabelledQuestion[] {
  return readJsonFile(questionsPath, questionSetSchema).questions;
}

export function isCorrectSentence(label: LabelledQuestion, paperId: string, text: string): boolean {
  return (
    label.expected === 'answer' &&
    label.paperIds.includes(paperId) &&
    label.keyTerms.some((term) => text.toLowerCase().includes(term.toLowerCase()))
  );
}
