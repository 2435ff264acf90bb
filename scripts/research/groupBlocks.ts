// Splits a document's paragraphs and list items into sentences, grouped by passage and section.
import { sentences as detectSentences } from 'sbd';

import type { SourceSection, SourceSentence } from './sourcePaper';

export interface TextBlock {
  headings: string[];
  text: string;
  isListItem: boolean;
}

/** sbd misses a full stop that a bracket or a superscript citation follows. */
const ENCLOSED_SENTENCE_END = /(?<=[a-z]{3}\.(?:\)|[⁰¹²³⁴-⁹][⁰¹²³⁴-⁹⁻,]*)) (?=[A-Z])/;

/** Replaces sbd's own list, which ends a sentence at "U.S." and does not at "cc." or "no." */
const ABBREVIATIONS =
  'al approx ca cf Co Corp Dr eg Eq Fig Figs ie Inc Ltd No pp Prof Ref sp spp St UK US viz Vol vs'.split(
    ' ',
  );

/** Such as "Signs and symptoms." or "Urchins, Stingrays, and Cone Shells." at a paragraph's start. */
const RUN_IN_HEADING =
  /^(([A-Z][a-z][\w-]*,?|and|of|or) )*[A-Z][a-z]+\.$|^[A-Z][a-z]+( (?!is |are |was |were |can |may |not )[a-z]+){0,2}\.$/;

export function groupBlocks(blocks: TextBlock[]): SourceSection[] {
  const sections: SourceSection[] = [];
  for (const block of blocks) {
    const { headings, sentences } = splitBlock(block);
    if (sentences.length === 0) continue;

    const section = sections.at(-1);
    if (!section || section.headings.join('\n') !== headings.join('\n')) {
      sections.push({ headings, passages: [sentences] });
    } else if (block.isListItem) {
      section.passages.at(-1)?.push(...sentences);
    } else {
      section.passages.push(sentences);
    }
  }
  return sections;
}

function splitBlock({ headings, text, isListItem }: TextBlock): {
  headings: string[];
  sentences: SourceSentence[];
} {
  const sentences = splitSentences(text);
  const [firstSentence, ...laterSentences] = sentences;
  if (isListItem && firstSentence) {
    return { headings, sentences: [{ ...firstSentence, startsListItem: true }, ...laterSentences] };
  }
  if (laterSentences.length > 0 && RUN_IN_HEADING.test(firstSentence.text)) {
    return { headings: [...headings, firstSentence.text], sentences: laterSentences };
  }
  return { headings, sentences };
}

function splitSentences(text: string): SourceSentence[] {
  return text
    .split(ENCLOSED_SENTENCE_END)
    .flatMap((part) =>
      detectSentences(part, { preserve_whitespace: true, abbreviations: ABBREVIATIONS }),
    )
    .map((sentence) => ({ text: sentence.trim() }))
    .filter((sentence) => sentence.text !== '');
}
