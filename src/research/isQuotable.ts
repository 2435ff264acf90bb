// Rejects sentences that contain a question's words but cannot be its answer.
import { isRequestedDefinition, measureHeadingFocus } from './definitions';
import type { Candidate } from './findCandidates';
import type { Library } from './openLibrary';
import type { PackSentence } from './packFormat';
import type { Question } from './parseQuestion';
import type { Passage } from './passages';

const MEASUREMENT = /\d[ -](fsw|msw|feet|m|min|minutes?|hours?)\b/;
const IMAGINED_DIVE = /^(A diver|Divers) (makes?|plans?|conducts?|surfaces?|ascends?)\b/;
const MAX_PASSING_MENTION_COUNT = 2;

export function isQuotable(candidate: Candidate, question: Question, library: Library): boolean {
  const { text } = candidate.sentence;
  const hasRequiredForm = question.answerForm.requiredPattern?.test(text) ?? true;
  return (
    hasRequiredForm &&
    !text.endsWith('?') &&
    !isWorkedExample(candidate.passage) &&
    !isPassingMention(candidate, question, library)
  );
}

/** An exercise's solution, "The diver must wait 3 hours before flying", would read as a rule. */
function isWorkedExample({ section, sentences }: Passage): boolean {
  const passagesSoFar = section.passages.slice(0, section.passages.indexOf(sentences) + 1);
  return passagesSoFar.some(isExercise) && sentences.some(({ text }) => MEASUREMENT.test(text));
}

/** An exercise sets out an imagined dive, and usually ends with a question. */
function isExercise(sentences: PackSentence[]): boolean {
  const openingText = sentences[0].text;
  const endsWithQuestion = sentences[sentences.length - 1].text.endsWith('?');
  return (endsWithQuestion || IMAGINED_DIVE.test(openingText)) && MEASUREMENT.test(openingText);
}

/** "What is narcosis?" is not answered by a sentence that merely uses the word. */
function isPassingMention(candidate: Candidate, question: Question, library: Library): boolean {
  const { subjectTerms, answerForm } = question;
  if (!answerForm.isDefinition || subjectTerms.length !== 1) return false;

  const mentionCount = library.passageCounts.get(subjectTerms[0].term) ?? 0;
  return (
    mentionCount <= MAX_PASSING_MENTION_COUNT &&
    !isRequestedDefinition(candidate, question) &&
    measureHeadingFocus(candidate, question) === 0
  );
}
