// Turns text into search terms. The builder and the app share it, so that their terms agree.
import { stemmer } from 'stemmer';

import { STOP_WORDS } from './wordLists';

export type TermExtractor = (words: string[]) => string[];

interface Synonym {
  stems: string[];
  term: string;
}

const stopWords = new Set(splitWords(STOP_WORDS));

export function splitWords(text: string): string[] {
  const normalizedText = text
    // Only letter case separates the abbreviation from a person's age.
    .replace(/\bAGE\b/g, 'arterial gas embolism')
    .replace(/%/g, ' percent ')
    .toLowerCase()
    .normalize('NFD')
    .replace(/['’\u0300-\u036f]/g, '');
  return normalizedText.match(/[a-z0-9]+/g) ?? [];
}

export function splitTerms(joinedTerms: string): string[] {
  return joinedTerms === '' ? [] : joinedTerms.split(' ');
}

/** A term is a word's stem or, for any phrase in a synonym group, that of the group's first phrase. */
export function createTermExtractor(synonymGroups: string[][]): TermExtractor {
  const synonymsByFirstStem = indexSynonyms(synonymGroups);

  return (words) => {
    const stems = words.map(stemWord);
    const terms: string[] = [];
    let wordIndex = 0;
    while (wordIndex < words.length) {
      const synonym = synonymsByFirstStem
        .get(stems[wordIndex])
        ?.find((phrase) =>
          phrase.stems.every((stem, offset) => stem === stems[wordIndex + offset]),
        );
      if (synonym) terms.push(synonym.term);
      else if (!stopWords.has(words[wordIndex])) terms.push(stems[wordIndex]);
      wordIndex += synonym?.stems.length ?? 1;
    }
    return terms;
  };
}

/** The Porter stemmer alone reduces "ive" to "iv", and "aed" and "aeds" to "a". */
export function stemWord(word: string): string {
  if (stopWords.has(word)) return word;
  const stem = stemmer(word);
  return stem.length > 1 ? stem : word.slice(0, 3);
}

/** Each list has its longest phrase first, so that "gas embolism" matches before "gas". */
function indexSynonyms(synonymGroups: string[][]): Map<string, Synonym[]> {
  const synonyms = synonymGroups.flatMap((phrases) => {
    const stemLists = phrases.map((phrase) => phrase.split(' ').map(stemWord));
    return stemLists.map((stems) => ({ stems, term: stemLists[0].join('_') }));
  });
  synonyms.sort((left, right) => right.stems.length - left.stems.length);

  const synonymsByFirstStem = new Map<string, Synonym[]>();
  for (const synonym of synonyms) {
    const [firstStem] = synonym.stems;
    synonymsByFirstStem.set(firstStem, [...(synonymsByFirstStem.get(firstStem) ?? []), synonym]);
  }
  return synonymsByFirstStem;
}
