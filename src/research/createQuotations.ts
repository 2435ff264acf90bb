// Presents the chosen sentences with their heading, adjacent sentences and reference.
import type { Candidate } from './findCandidates';
import type { PackSentence, PaperReference } from './packFormat';
import { findListIntroductionIndex } from './passages';

interface ExcerptSentence {
  text: string;
  /** False for a sentence that is shown only as context. */
  isQuoted: boolean;
}

export interface ExcerptParagraph {
  sentences: ExcerptSentence[];
  isListItem: boolean;
  /** True if the source has text between this paragraph and the previous one. */
  followsOmission: boolean;
}

export interface Quotation {
  reference: PaperReference;
  /** Outermost first. */
  headings: string[];
  paragraphs: ExcerptParagraph[];
}

const MAX_LIST_SENTENCE_COUNT = 12;

/** Candidates from one section share a quotation, so that no sentence appears twice. */
export function createQuotations(candidates: Candidate[]): Quotation[] {
  const sections = new Set(candidates.map(({ passage }) => passage.section));
  return [...sections].map((section) =>
    createQuotation(candidates.filter(({ passage }) => passage.section === section)),
  );
}

export function listQuotedSentences({ paragraphs }: Quotation): string[] {
  return paragraphs
    .flatMap((paragraph) => paragraph.sentences)
    .filter((sentence) => sentence.isQuoted)
    .map((sentence) => sentence.text);
}

function createQuotation(candidates: Candidate[]): Quotation {
  const { paper, section } = candidates[0].passage;
  const quotedSentences = new Set(candidates.map((candidate) => candidate.sentence));
  const shownSentences = new Set(candidates.flatMap(listShownSentences));

  const paragraphs: ExcerptParagraph[] = [];
  let followsOmission = false;
  for (const passageSentences of section.passages) {
    for (const sentence of passageSentences) {
      if (!shownSentences.has(sentence)) {
        followsOmission = paragraphs.length > 0;
        continue;
      }
      const isListItem = sentence.startsListItem === true;
      const startsParagraph = isListItem || followsOmission || sentence === passageSentences[0];
      if (startsParagraph || paragraphs.length === 0) {
        paragraphs.push({ sentences: [], isListItem, followsOmission });
      }
      paragraphs[paragraphs.length - 1].sentences.push({
        text: sentence.text,
        isQuoted: quotedSentences.has(sentence),
      });
      followsOmission = false;
    }
  }
  return { reference: paper.reference, headings: section.headings, paragraphs };
}

/** A list item needs its introduction, and an introduction needs its list. */
function listShownSentences({ passage, sentence }: Candidate): PackSentence[] {
  const sectionSentences = passage.section.passages.flat();
  const position = sectionSentences.indexOf(sentence);
  const adjacentSentences = sectionSentences.slice(Math.max(0, position - 1), position + 2);

  const introductionIndex = findListIntroductionIndex(passage.sentences);
  const sentenceIndex = passage.sentences.indexOf(sentence);
  if (introductionIndex === undefined || sentenceIndex < introductionIndex)
    return adjacentSentences;

  const listSentenceCount = sentenceIndex === introductionIndex ? MAX_LIST_SENTENCE_COUNT : 0;
  return [
    ...adjacentSentences,
    ...passage.sentences.slice(introductionIndex, introductionIndex + 1 + listSentenceCount),
  ];
}
