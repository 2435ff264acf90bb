import { findMatchingCards } from '@/src/research/findMatchingCards';

it.each([
  ['my shoulder hurts since the dive, do I have the bends', 'decompression-illness'],
  ['my buddy has numb legs what should I do', 'decompression-illness'],
  ['he is not breathing', 'cpr-adult'],
  ['our guest is confused and shivering', 'hypothermia'],
  ['I stepped on an urchin and my foot is swollen', 'venomous-spines'],
  ['my ear hurts', 'ear-sinus-barotrauma'],
])('offers first for "%s" the card %s', (question, expectedKey) => {
  expect(findMatchingCards(question, 'symptoms')[0].key).toBe(expectedKey);
});

it('includes decompression illness for any symptom after a dive', () => {
  const cards = findMatchingCards('I have a headache after diving', 'symptoms');
  expect(cards.map((card) => card.key)).toContain('decompression-illness');
});

it('offers no second card that shares only a word with the question', () => {
  const cards = findMatchingCards('how much ibuprofen for ear pain', 'dose');
  expect(cards.map((card) => card.key)).toEqual(['ear-sinus-barotrauma']);
});

it('offers no card for a question that names no complaint', () => {
  expect(findMatchingCards('do we need to call a helicopter', 'symptoms')).toEqual([]);
});

it('offers no card for a question about fitness', () => {
  expect(findMatchingCards('can I dive with a cold', 'fitness')).toEqual([]);
});
