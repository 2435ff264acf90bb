// Replaces a misspelt word with a word of the library. A wrong correction gives a wrong answer, so
// the rules are narrow.
import SearchableMap from 'minisearch/SearchableMap';

import type { Pack } from './packFormat';

const CORRECTABLE_WORD = /^[a-z]{4,}$/;
const MAX_EDIT_COUNT = 2;
const MIN_LENGTH_FOR_ONE_EDIT = 6;
const MIN_LENGTH_FOR_TWO_EDITS = 9;
/** Keeps "hyperthermia" from becoming "hypothermia". */
const PREFIX_LENGTH_FOR_TWO_EDITS = 4;
/** Two swapped letters are the likeliest mistake, so they rank above any other edit. */
const TRANSPOSITION_DISTANCE = 0.5;

/** The first letter is never corrected: "recompression" is not a misspelt "decompression". */
export function correctSpelling(word: string, wordsByInitial: Pack['wordsByInitial']): string {
  if (!CORRECTABLE_WORD.test(word)) return word;

  const rankedWords = (wordsByInitial[word[0]] ?? '')
    .split(' ')
    .filter((candidate) => Math.abs(candidate.length - word.length) <= MAX_EDIT_COUNT)
    .map((candidate, frequencyRank): [string, number] => [candidate, frequencyRank]);

  const corrections = [...SearchableMap.from(rankedWords).fuzzyGet(word, MAX_EDIT_COUNT)]
    .map(([candidate, [frequencyRank, editCount]]) => {
      const distance = isTransposition(word, candidate) ? TRANSPOSITION_DISTANCE : editCount;
      return { candidate, frequencyRank, distance };
    })
    .filter(({ candidate, distance }) => distance <= getMaxDistance(word, candidate))
    .sort(
      (left, right) => left.distance - right.distance || left.frequencyRank - right.frequencyRank,
    );
  return corrections[0]?.candidate ?? word;
}

function getMaxDistance(word: string, candidate: string): number {
  const hasSamePrefix = candidate.startsWith(word.slice(0, PREFIX_LENGTH_FOR_TWO_EDITS));
  if (candidate.length >= MIN_LENGTH_FOR_TWO_EDITS && hasSamePrefix) return 2;
  return candidate.length >= MIN_LENGTH_FOR_ONE_EDIT ? 1 : TRANSPOSITION_DISTANCE;
}

function isTransposition(word: string, candidate: string): boolean {
  const index = [...word].findIndex((letter, letterIndex) => letter !== candidate[letterIndex]);
  return word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2) === candidate;
}
