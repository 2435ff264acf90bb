// Reduces a question to weighted search terms and the form of answer that it asks for.
import { findAnswerForm, listImpliedWords, type AnswerForm } from './answerForms';
import { correctSpelling } from './correctSpelling';
import type { Library } from './openLibrary';
import { splitWords } from './terms';

/** The weights in a list of terms add up to 1. */
export interface WeightedTerm {
  term: string;
  weight: number;
}

export interface SpellingCorrection {
  typedWord: string;
  correctedWord: string;
}

export interface Question {
  /** What the question is about. A quoted sentence must cover most of their weight. */
  subjectTerms: WeightedTerm[];
  /** Everyday words, which a paper is likely to put differently. */
  generalTerms: WeightedTerm[];
  /** Words that an answer is likely to use although the question does not. */
  impliedTerms: WeightedTerm[];
  /** The subject terms and the general terms. */
  typedTerms: Set<string>;
  /** The sum of the subject terms' rarities, each of which is at most 1. */
  subjectRarity: number;
  corrections: SpellingCorrection[];
  answerForm: AnswerForm;
}

export function parseQuestion(library: Library, questionText: string): Question {
  const spellings = splitWords(questionText).map((typedWord) => ({
    typedWord,
    correctedWord: isKnownWord(library, typedWord)
      ? typedWord
      : correctSpelling(typedWord, library.wordsByInitial),
  }));
  const words = spellings.map((spelling) => spelling.correctedWord);
  const correctedText = words.join(' ');

  const typedTerms = new Set(library.extractTerms(words));
  const subjectTerms = [...typedTerms].filter((term) => !library.generalTerms.has(term));
  const generalTerms = [...typedTerms].filter((term) => library.generalTerms.has(term));
  const impliedTerms = library
    .extractTerms(listImpliedWords(correctedText))
    .filter((term) => !typedTerms.has(term));

  return {
    subjectTerms: weighTerms(library, subjectTerms),
    generalTerms: weighTerms(library, generalTerms),
    impliedTerms: weighTerms(library, impliedTerms),
    typedTerms,
    subjectRarity: sumRarities(library, subjectTerms),
    corrections: spellings.filter(({ typedWord, correctedWord }) => typedWord !== correctedWord),
    answerForm: findAnswerForm(correctedText),
  };
}

function isKnownWord(library: Library, word: string): boolean {
  return library
    .extractTerms([word])
    .every((term) => library.passageCounts.has(term) || library.generalTerms.has(term));
}

function weighTerms(library: Library, terms: string[]): WeightedTerm[] {
  const totalRarity = sumRarities(library, terms);
  return terms.map((term) => ({ term, weight: calculateRarity(library, term) / totalRarity }));
}

function sumRarities(library: Library, terms: string[]): number {
  return terms.reduce((sum, term) => sum + calculateRarity(library, term), 0);
}

/** The term's IDF as a fraction of that of a term which no paper contains. */
function calculateRarity({ passages, passageCounts }: Library, term: string): number {
  const calculateIdf = (passageCount: number): number =>
    Math.log1p(passages.length / (passageCount + 0.5));
  return calculateIdf(passageCounts.get(term) ?? 0) / calculateIdf(0);
}
