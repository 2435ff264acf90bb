import fc from 'fast-check';

import { listCards } from '@/src/cards/catalogue';
import { createCardSearch } from '@/src/cards/search';

const searchCards = createCardSearch(listCards());

function searchCardKeys(query) {
  return searchCards(query).map(({ key }) => key);
}

it.each([
  ['bends', 'decompression-illness'],
  ['tingling', 'decompression-illness'],
  ['pins and needles', 'decompression-illness'],
  ['propeller', 'severe-bleeding'],
  ['not breathing', 'cpr-adult'],
  ['EpiPen', 'anaphylaxis'],
  ['slurred speech', 'stroke'],
  ['chest pain', 'heart-attack'],
  ['came up too fast', 'decompression-illness'],
  ['he stood on a sea urchin', 'venomous-spines'],
])('ranks the card for the lay words "%s" first', (query, expectedCardKey) => {
  expect(searchCardKeys(query)[0]).toBe(expectedCardKey);
});

it.each([
  ['chocking', 'choking-adult-child'],
  ['propellor', 'severe-bleeding'],
  ['drownding', 'drowning'],
  ['siezure', 'oxygen-toxicity-seizure'],
  ['brun', 'burns'],
  ['anafylaxis', 'anaphylaxis'],
  ['heartattack', 'heart-attack'],
  ['not breating', 'cpr-adult'],
])('ranks the card for the misspelling "%s" first', (query, expectedCardKey) => {
  expect(searchCardKeys(query)[0]).toBe(expectedCardKey);
});

it.each([
  ['doesn’t breathe', 'not breathing'],
  ['trouble breathing', 'can not breathe'],
  ['ears hurt', 'ear pain'],
  ['paralyzed', 'paralysed'],
])('finds the same cards for "%s" as for "%s"', (query, synonymousQuery) => {
  expect(searchCardKeys(query)).toEqual(searchCardKeys(synonymousQuery));
});

it.each([
  'knee hurts after diving',
  'confused after diving',
  'vomiting after a dive',
  'back pain after scuba',
  'diver feels sick',
])('ranks decompression illness first for "%s"', (query) => {
  expect(searchCardKeys(query)[0]).toBe('decompression-illness');
});

it('does not match a card on a modifier alone', () => {
  expect(searchCardKeys('can’t hear')).toEqual(['ear-sinus-barotrauma']);
});

it('finds both jellyfish cards when the word is split', () => {
  expect(searchCardKeys('jelly fish').slice(0, 2).sort()).toEqual([
    'bluebottle-jellyfish',
    'box-jellyfish',
  ]);
});

it('finds a card from the start of a word', () => {
  expect(searchCardKeys('hypo')[0]).toBe('hypothermia');
});

it('finds a card by one of its signs', () => {
  expect(searchCardKeys('drooping eyelids')[0]).toBe('paralysing-venom');
});

it('does not correct a known word', () => {
  expect(searchCardKeys('shark')).toEqual(['severe-bleeding']);
});

it('treats straight, curly and omitted apostrophes alike', () => {
  expect(searchCardKeys('can’t breathe')).toEqual(searchCardKeys("can't breathe"));
  expect(searchCardKeys('cant breathe')).toEqual(searchCardKeys("can't breathe"));
});

it('ranks every card first for its own title', () => {
  expect(
    listCards()
      .filter((card) => searchCards(card.title)[0] !== card)
      .map(({ key }) => key),
  ).toEqual([]);
});

it.each(['', '  ?! ', 'xylophone'])('finds nothing for "%s"', (query) => {
  expect(searchCards(query)).toEqual([]);
});

it('returns distinct cards for arbitrary text', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (query) => {
      const cardKeys = searchCardKeys(query);
      expect(cardKeys).toEqual([...new Set(cardKeys)]);
    }),
    { seed: 1, numRuns: 200 },
  );
});
