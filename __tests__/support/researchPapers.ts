// Builds small papers, packs and libraries for the research tests.
import { createPackText } from '@/scripts/research/createPackText';
import { parseText } from '@/scripts/research/parseText';
import { answerQuestion } from '@/src/research/answerQuestion';
import { listQuotedSentences } from '@/src/research/createQuotations';
import { openLibrary } from '@/src/research/openLibrary';

export const REFERENCE = {
  id: 'paper-1',
  title: 'A test paper',
  authors: ['Adams A'],
  journal: 'Test Journal',
  year: 2020,
  doi: '10.1000/test',
  pmcid: 'PMC1',
  licence: 'CC BY 4.0',
};

const CC_BY_LICENCE = '<license xlink:href="https://creativecommons.org/licenses/by/4.0/"/>';

export function createPaper(text, topics = []) {
  return { reference: REFERENCE, topics, sections: parseText(text) };
}

export function createLibrary(text) {
  return openLibrary(createPackText([createPaper(text)]));
}

export function createJats({
  body = '<p>Oxygen helps.</p>',
  metadata = CC_BY_LICENCE,
  back = '',
} = {}) {
  return `<?xml version="1.0"?><article><front><article-meta>${metadata}</article-meta></front><body>${body}</body><back>${back}</back></article>`;
}

export function listSentenceTexts(sections) {
  return sections.flatMap((section) => section.passages.flat()).map((sentence) => sentence.text);
}

export function askForSentences(library, question) {
  return answerQuestion(library, question).quotations?.flatMap(listQuotedSentences) ?? [];
}

/** The quoted sentences and the adjacent ones. */
export function listShownSentences(answer) {
  return (answer.quotations ?? []).flatMap(({ paragraphs, reference }) =>
    paragraphs.flatMap(({ sentences }) =>
      sentences.map((sentence) => ({ ...sentence, paperId: reference.id })),
    ),
  );
}
