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
  /** What the question is about. These alone decide whether a sentence may be quoted. */
  subjectTerms: WeightedTerm[];
  /** Everyday and implied words, which only affect the order of sentences. */
  generalTerms: WeightedTerm[];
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

  const terms = library.extractTerms(words);
  const impliedTerms = library.extractTerms(listImpliedWords(correctedText));
  const subjectTerms = terms.filter((term) => !library.generalTerms.has(term));
  const generalTerms = [...terms, ...impliedTerms].filter((term) => !subjectTerms.includes(term));

  return {
    subjectTerms: weighTerms(subjectTerms, (term) => calculateIdf(library, term)),
    generalTerms: weighTerms(generalTerms, () => 1),
    corrections: spellings.filter(({ typedWord, correctedWord }) => typedWord !== correctedWord),
    answerForm: findAnswerForm(correctedText),
  };
}

/** In a diving library, the term "dive" alone matches everything and answers nothing. */
export function hasSpecificSubject({ subjectTerms }: Question): boolean {
  return subjectTerms.some(({ term }) => term !== 'dive');
}

function isKnownWord(library: Library, word: string): boolean {
  return library
    .extractTerms([word])
    .every((term) => library.passageCounts.has(term) || library.generalTerms.has(term));
}

function weighTerms(terms: string[], calculateWeight: (term: string) => number): WeightedTerm[] {
  const distinctTerms = [...new Set(terms)];
  const totalWeight = distinctTerms.reduce((sum, term) => sum + calculateWeight(term), 0);
  return distinctTerms.map((term) => ({ term, weight: calculateWeight(term) / totalWeight }));
}

/** A term that no paper contains has the highest IDF, which usually leads to a refusal. */
function calculateIdf(library: Library, term: string): number {
  const passageCount = library.passageCounts.get(term) ?? 0;
  return Math.log(1 + library.passages.length / (passageCount + 0.5));
}
