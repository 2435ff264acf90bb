import fc from 'fast-check';

import { listSentenceTexts } from '@/__tests__/support/researchPapers';
import { parseText } from '@/scripts/research/parseText';

it('nests headings by their section numbers', () => {
  const [section] = parseText('# Title\n## 4 Illness\n## 4.1 Signs\n## 4.2 Care\nText.');
  expect(section.headings).toEqual(['4 Illness', '4.2 Care']);
});

it('treats a short label at the start of a paragraph as a heading', () => {
  const [section] = parseText('## Cold\nSigns and symptoms. Shivering comes before confusion.');
  expect(section.headings).toEqual(['Cold', 'Signs and symptoms.']);
});

it.each(['- ', '1. '])('joins an item marked "%s" to the paragraph before it', (marker) => {
  const [section] = parseText(`Signs are:\n\n${marker}Pain`);
  expect(section.passages).toEqual([
    [{ text: 'Signs are:' }, { text: 'Pain', startsListItem: true }],
  ]);
});

it.each([
  'The tables come from the U.S. Navy manual.',
  'This was shown by Adams et al. (2020) in divers.',
  'The limit in the chamber is 1.5 percent.',
])('keeps "%s" as one sentence', (sentence) => {
  expect(listSentenceTexts(parseText(sentence))).toEqual([sentence]);
});

it('reads Windows line endings', () => {
  expect(parseText('## Care\r\nText.\r\n')).toEqual(parseText('## Care\nText.\n'));
});

it('returns only substrings of its input', () => {
  const token = fc.constantFrom(
    'Pain',
    'ends.',
    'a.b',
    '“so.”',
    'why?No',
    '1.5',
    '(it.)',
    ' ',
    '  ',
    '\n',
    '- ',
    '## ',
  );
  fc.assert(
    fc.property(fc.array(token, { size: 'medium' }), (tokens) => {
      const text = tokens.join('');
      for (const sentence of listSentenceTexts(parseText(text))) expect(text).toContain(sentence);
    }),
    { seed: 7 },
  );
});
