// Finds the abbreviations that a paper defines, so that a search for the words finds the letters.
import type { SourceSection } from './sourcePaper';

const ABBREVIATION = /\b([A-Z]{2,6})s?\b/g;
const DEFINITION = /\(([A-Z]{2,6})s?\)/g;
const LINKING_WORDS = new Set(['and', 'of', 'the', 'to']);

/** The returned function rewrites "PLR" as "PLR passive leg raise". Its output is never quoted. */
export function createAbbreviationExpander(sections: SourceSection[]): (text: string) => string {
  const sentences = sections.flatMap((section) => section.passages.flat());
  const longForms = new Map(sentences.flatMap((sentence) => findDefinitions(sentence.text)));
  return (text) =>
    text.replace(
      ABBREVIATION,
      (match, letters: string) => `${match} ${longForms.get(letters) ?? ''}`,
    );
}

/** A definition is an abbreviation in brackets after words with those initials. */
function findDefinitions(text: string): [string, string][] {
  return [...text.matchAll(DEFINITION)].flatMap((match): [string, string][] => {
    const [, letters] = match;
    const words = (
      text
        .slice(0, match.index)
        .toLowerCase()
        .match(/[a-z]+/g) ?? []
    )
      .filter((word) => !LINKING_WORDS.has(word))
      .slice(-letters.length);
    const initials = words.map((word) => word[0]).join('');
    return initials === letters.toLowerCase() ? [[letters, words.join(' ')]] : [];
  });
}
