import { createLibrary, listShownSentences } from '@/__tests__/support/researchPapers';
import { answerQuestion } from '@/src/research/answerQuestion';

const LIST_TEXT = 'The kit holds:\n- Gloves\n- Tape\n- Vinegar\n- Shears\n- Splints';

function askLibrary(text, question) {
  return answerQuestion(createLibrary(text), question);
}

function listContextSentences(text, question) {
  return listShownSentences(askLibrary(text, question))
    .filter((sentence) => !sentence.isQuoted)
    .map((sentence) => sentence.text);
}

it('shows the sentence before and the sentence after', () => {
  expect(listContextSentences('First.\nSecond.\nVinegar.\nFourth.\nFifth.', 'vinegar')).toEqual([
    'Second.',
    'Fourth.',
  ]);
});

it('takes no context from another section', () => {
  expect(
    listContextSentences('## One\nFirst.\n## Two\nVinegar.\n## Three\nThird.', 'vinegar'),
  ).toEqual([]);
});

it('shows a list item with the introduction of its list', () => {
  expect(listContextSentences(LIST_TEXT, 'vinegar')).toEqual(['The kit holds:', 'Tape', 'Shears']);
});

it('shows an introduction with its whole list', () => {
  expect(listShownSentences(askLibrary(LIST_TEXT, 'kit'))).toHaveLength(6);
});

it('marks where text is left out', () => {
  const [{ paragraphs }] = askLibrary(LIST_TEXT, 'vinegar').quotations;
  expect(paragraphs.map((paragraph) => paragraph.followsOmission)).toEqual([
    false,
    true,
    false,
    false,
  ]);
});

it('joins sentences of one section into one quotation', () => {
  expect(askLibrary('Vinegar helps.\nVinegar stings.', 'vinegar').quotations).toHaveLength(1);
});
