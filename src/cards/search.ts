// Finds cards by symptom or lay word, and tolerates typing errors.
import MiniSearch, { type Query } from 'minisearch';

import { listCards } from './catalogue';
import { isModifier, splitWords } from './searchWords';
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
const MAX_PHRASE_WORD_COUNT = 5;

/** A phrase is indexed without its spaces, so that "jelly fish" and "jellyfish" are one term. */
function joinPhrase(text: string): string {
  return splitWords(text).join('');
}

/** Every run of two or more consecutive words. */
function listQueryPhrases(words: string[]): string[] {
  const phrases: string[] = [];
  for (let wordCount = 2; wordCount <= MAX_PHRASE_WORD_COUNT; wordCount++) {
    for (let start = 0; start + wordCount <= words.length; start++) {
      phrases.push(words.slice(start, start + wordCount).join(''));
    }
  }
  return phrases;
}

/** Levenshtein distance counts swapped letters as two edits, too many for a short word. */
function listTranspositions(word: string): string[] {
  return [...word.slice(1)].map(
    (letter, index) => word.slice(0, index) + letter + word[index] + word.slice(index + 2),
  );
}

/** Takes the strictest reading that matches, so that "shark" does not also find "sharp". */
function resolveWord(index: MiniSearch, word: string): { query: Query; correctedWord: string } {
  const queries: Query[] = [
    word,
    { queries: [word], prefix: true, fields: Object.keys(WORD_FIELD_BOOSTS) },
  ];
  if (word.length >= MIN_FUZZY_WORD_LENGTH) {
    queries.push(
      { queries: listTranspositions(word) },
      { queries: [word], fuzzy: 1 },
      { queries: [word], fuzzy: FUZZY_RATIO },
    );
  }
  for (const query of queries) {
    const [bestResult] = index.search(query);
    if (bestResult) return { query, correctedWord: bestResult.terms[0] };
  }
  return { query: word, correctedWord: word };
}

function createQuery(index: MiniSearch, text: string): Query {
  const words = splitWords(text);
  const readings = words.map((word) => resolveWord(index, word));
  // A lone modifier is kept, so that results appear while "not breathing" is being typed.
  const wordQueries = readings
    .filter(({ correctedWord }) => words.length === 1 || !isModifier(correctedWord))
    .map(({ query }) => query);
  // "jelly fish" is a phrase as typed; "not breating" only once corrected.
  const phrases = new Set([
    ...listQueryPhrases(words),
    ...listQueryPhrases(readings.map(({ correctedWord }) => correctedWord)),
  ]);
  return { queries: [...wordQueries, ...phrases] };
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
    const results = index.search(createQuery(index, query));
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
