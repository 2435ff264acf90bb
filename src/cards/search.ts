// Finds cards by symptom or lay word, and tolerates typing errors.
import MiniSearch, { type Query } from 'minisearch';

import { listCards } from './catalogue';
import type { Card } from './types';

type CardSearch = (query: string) => Card[];

const WORD_FIELD_BOOSTS = { title: 3, searchTerms: 2, subtitle: 1, signs: 1 };
/** A whole search term outranks a word inside one: "collapsed" is CPR before "collapsed lung". */
const PHRASE_BOOST = 4;
/** With k=0, neither repeating a word nor the length of a card affects its score. */
const BM25_PARAMETERS = { k: 0, b: 0, d: 0 };
/** The permitted edit distance, as a fraction of the length of the word. */
const FUZZY_RATIO = 0.25;
const MIN_FUZZY_WORD_LENGTH = 4;
const MIN_SCORE_RATIO = 0.1;
const MAX_RESULT_COUNT = 8;
const STOP_WORDS = new Set(
  `a after an and are as at be been by can do for from got has have he help her his i in is it its
  may me my of on or she so someone that the their them they this to very was what with`.split(
    /\s+/,
  ),
);

/** A lone stop word is kept, because "he" is also the start of "heart". */
function splitWords(text: string): string[] {
  const words =
    text
      .toLowerCase()
      .replace(/['’]/g, '')
      .match(/[a-z0-9]+/g) ?? [];
  return words.filter((word) => words.length === 1 || !STOP_WORDS.has(word));
}

/** A phrase is indexed without its spaces, so that "jelly fish" and "jellyfish" are one term. */
function joinPhrase(text: string): string {
  return splitWords(text).join('');
}

function listQueryPhrases(words: string[]): string[] {
  const pairs = words.slice(1).map((word, index) => words[index] + word);
  return words.length > 2 ? [...pairs, words.join('')] : pairs;
}

/** Levenshtein distance counts swapped letters as two edits, too many for a short word. */
function listTranspositions(word: string): string[] {
  return [...word.slice(1)].map(
    (letter, index) => word.slice(0, index) + letter + word[index] + word.slice(index + 2),
  );
}

/** Takes the strictest reading that matches, so that "shark" does not also find "sharp". */
function createWordQuery(index: MiniSearch, word: string): Query {
  const queries: Query[] = [
    word,
    { queries: [word], prefix: true, fields: Object.keys(WORD_FIELD_BOOSTS) },
  ];
  if (word.length >= MIN_FUZZY_WORD_LENGTH) {
    queries.push({ queries: listTranspositions(word) }, { queries: [word], fuzzy: FUZZY_RATIO });
  }
  return queries.find((query) => index.search(query).length > 0) ?? word;
}

/** Cards with equal scores keep the order of `cards`. */
export function createCardSearch(cards: Card[]): CardSearch {
  const boost = { ...WORD_FIELD_BOOSTS, phrases: PHRASE_BOOST };
  const index = new MiniSearch({
    fields: Object.keys(boost),
    tokenize: splitWords,
    searchOptions: { boost, bm25: BM25_PARAMETERS, maxFuzzy: 3 },
  });
  index.addAll(
    cards.map((card, cardIndex) => ({
      id: cardIndex,
      title: card.title,
      subtitle: card.subtitle,
      searchTerms: card.searchTerms.join(' '),
      signs: card.signs.map((sign) => sign.text).join(' '),
      phrases: [card.title, ...card.searchTerms].map(joinPhrase).join(' '),
    })),
  );

  return (query) => {
    const words = splitWords(query);
    const results = index.search({
      queries: [...words.map((word) => createWordQuery(index, word)), ...listQueryPhrases(words)],
    });
    return results
      .filter(({ score }) => score >= results[0].score * MIN_SCORE_RATIO)
      .sort((left, right) => right.score - left.score || left.id - right.id)
      .slice(0, MAX_RESULT_COUNT)
      .map(({ id }) => cards[id]);
  };
}

let bundledCardSearch: CardSearch | undefined;

/** Searches the bundled cards. The first call builds the index. */
export function getCardSearch(): CardSearch {
  bundledCardSearch ??= createCardSearch(listCards());
  return bundledCardSearch;
}
