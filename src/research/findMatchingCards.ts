// Chooses the first-aid cards to offer in place of an answer to a personal question.
import { getCard } from '@/src/cards/catalogue';
import { getCardSearch } from '@/src/cards/search';
import type { Card } from '@/src/cards/types';

import type { PersonalQuestionKind } from './classifyPersonalQuestion';
import { BODY_PART, createPattern, SYMPTOM } from './healthWords';
import { splitWords, stemWord } from './terms';
import { GENERAL_WORDS, STOP_WORDS } from './wordLists';

const MAX_SEARCH_RESULT_COUNT = 2;
const COMPLAINT = createPattern(SYMPTOM, BODY_PART);
const DIVING_WORD = /^(div(e|es|ed|er|ers|ing)|scuba|surfac(ed|ing))$/;

export function findMatchingCards(questionText: string, kind: PersonalQuestionKind): Card[] {
  // No card is about fitness, and "can I dive with a cold" would find hypothermia.
  if (kind === 'fitness') return [];

  const words = splitWords(questionText);
  const searchCards = getCardSearch();
  const hasComplaint = COMPLAINT.test(words.join(' '));
  // The search forgives typing errors, so some word of a whole sentence always finds some card.
  const cards = searchCards(selectKeywords(words).join(' '))
    .filter((card, rank) => (rank === 0 && hasComplaint) || isNamedBy(card, words))
    .slice(0, MAX_SEARCH_RESULT_COUNT);

  // Decompression illness has too many signs for a word match to rule it out after a dive.
  const isAfterDive = kind === 'symptoms' && words.some((word) => DIVING_WORD.test(word));
  return isAfterDive ? [...new Set([...cards, getCard('decompression-illness')])] : cards;
}

function isNamedBy({ title, searchTerms }: Card, words: string[]): boolean {
  const stems = words.map(stemWord);
  return [title, ...searchTerms].some((phrase) =>
    splitWords(phrase).every((word) => stems.includes(stemWord(word))),
  );
}

/** The card search expects a few keywords, not a sentence. "Not" stays for "not breathing". */
function selectKeywords(words: string[]): string[] {
  const ignoredWords = new Set(splitWords(STOP_WORDS + GENERAL_WORDS));
  ignoredWords.delete('not');
  return words.filter((word) => !ignoredWords.has(word));
}
