// Recognises a sentence or a heading that is about a question's subject, not just a mention of it.
import type { Candidate } from './findCandidates';
import type { Question } from './parseQuestion';
import { splitTerms } from './terms';

const DEFINING_OPENING = /^(\S+ ){1,6}(is|are|refers|means) (an?|the|any|one|to|defined|caused)\b/;
const NAMING_PHRASE = /\b(called|known as|defined as|referred to as|termed|name for)\b/;

export function isRequestedDefinition(candidate: Candidate, question: Question): boolean {
  if (!question.answerForm.isDefinition) return false;

  const { passage, sentence } = candidate;
  const subject = question.subjectTerms.map(({ term }) => term).join(' ');
  const opensSection = sentence === passage.section.passages[0][0];
  return (
    (sentence.terms.startsWith(subject) && DEFINING_OPENING.test(sentence.text)) ||
    (sentence.terms.includes(subject) && NAMING_PHRASE.test(sentence.text)) ||
    (opensSection && measureHeadingFocus(candidate, question) > 0.5)
  );
}

/** The fraction of the heading that the question asks about; the rest narrows the subject. */
export function measureHeadingFocus({ passage }: Candidate, question: Question): number {
  const headingTerms = new Set(splitTerms(passage.section.headingTerms));
  const askedTerms = [...headingTerms].filter(
    (headingTerm) =>
      question.typedTerms.has(headingTerm) ||
      question.impliedTerms.some(({ term }) => term === headingTerm),
  );
  return askedTerms.length / Math.max(1, headingTerms.size);
}
