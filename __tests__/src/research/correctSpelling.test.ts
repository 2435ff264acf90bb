import { correctSpelling } from '@/src/research/correctSpelling';

const WORDS_BY_INITIAL = {
  a: 'absent ascent',
  d: 'decompression',
  h: 'hypothermia',
  p: 'past',
};

it.each([
  ['a missing letter', 'decompresion', 'decompression'],
  ['two mistakes in a long word', 'deconpresion', 'decompression'],
  ['swapped letters, in preference to a changed one', 'acsent', 'ascent'],
])('corrects %s', (_description, word, expectedWord) => {
  expect(correctSpelling(word, WORDS_BY_INITIAL)).toBe(expectedWord);
});

it.each(['hyperthermia', 'recompression', 'pasta'])(
  'leaves the different word "%s" alone',
  (word) => {
    expect(correctSpelling(word, WORDS_BY_INITIAL)).toBe(word);
  },
);
