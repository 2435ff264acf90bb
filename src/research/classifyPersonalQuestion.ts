// Recognises questions that need a doctor and must get no quotation. A match score cannot do this:
// "my shoulder hurts, is it the bends" matches the papers well. No list of symptoms is complete, so
// a report about a particular person counts whatever words it uses.
import {
  BODY_PART,
  createPattern,
  MEDICAL_CARE,
  MEDICAL_HISTORY,
  MEDICINE,
  PERSON,
  SYMPTOM,
} from './healthWords';
import { isHealthReport } from './isHealthReport';
import { splitWords } from './terms';

export type PersonalQuestionKind = 'symptoms' | 'dose' | 'fitness';

/** Greetings, and uses of "I" and "me" that say nothing about anyone. */
const IMPERSONAL_PHRASE =
  /\b(quick question|hi|hello|thanks|type i|(tell|help|to) me( understand)?(?! please|$)|(i was|i am|im|i|ive) (just )?(wonder[a-z]*|curious|read|heard|told))\b ?/g;

const PAST_TENSE =
  '(felt|had|got|was|were|did|came|went|took|woke|ran|stood|fell|threw|blew|cut|hit|hurt|lost|[a-z]{2,}[a-df-z]ed)';
const AUXILIARY_VERB =
  '(is|are|am|was|were|do|does|did|can|could|should|shall|will|would|might|may|must)';

/** Says something about a particular person, unlike the generic "I" of "do I have to stop". */
const PERSONAL_REPORT = createPattern(
  'he|hes|she|shes|him|her|im|ive|weve|i am|am i|will i be|(could i|i might|i may) (be|have)|do i have(?! to)',
  `(?<!(${AUXILIARY_VERB}|if|when) )(i|we) (feel|have|keep|take|suffer|think|cant|cannot|dont|just|still|are|${PAST_TENSE})`,
  `^(my|our)|(my|our) ([a-z0-9]+ ){0,3}${PERSON}s?|${PAST_TENSE} me|(bit|stung|hurts) me`,
  `(do|should) (i|we) (still )?(need|go|see|call|get|be|stay) ([a-z]+ ){0,4}${MEDICAL_CARE}`,
  `\\d+ (years? old|yo) ${PERSON}`,
);

/** Personal only together with a health word: "my rash", but not "my ascent". */
const PERSONAL_REFERENCE = createPattern('my|our|his|(for|let|like) me|^as an?|i (get|feel|be)');
/** "How do I clear my ears" asks for a technique, and reports nothing. */
const OWN_BODY_PART = createPattern(`^(?!how (do i|can i|to) ).*\\bmy ([a-z]+ )?${BODY_PART}`);

/** Marks something that is happening, whoever it is happening to. */
const PRESENT_EVENT = createPattern(
  '(right|just|and) now|at the moment|todays?|tonight|yesterdays?|last night|this (morning|afternoon|evening)s?',
  '(minutes?|mins?|hours?|hrs?|days?) (ago|back|later)|since',
  `just ${PAST_TENSE}|^(please )?help|please help|urgent`,
  'here|on (deck|board)|(this|that) dive',
  'what (do|should|can) (i|we) do(?! if| when)|should (i|we) (worry|be worried|be concerned)|to worry about',
  '(is|are|about|could|can|does|might) (this|these)|could it be',
);

const QUESTION_OPENING = createPattern(
  `^(${AUXILIARY_VERB}|whats?|why|how|when|where|which|who|if|define|explain)`,
  '^[a-z]+ (what|which|how)',
);

const HAS_SYMPTOM = createPattern(SYMPTOM);
const HAS_MEDICINE = createPattern(MEDICINE);
const HAS_MEDICAL_HISTORY = createPattern(MEDICAL_HISTORY, MEDICINE);

const DOSE_REQUEST = createPattern(
  'doses?|dosage|dosing|overdose|\\d*(mg|mcg|ml)|milligrams?|millilit(re|er)s?',
  'how (much|many) ([a-z]+ ){1,3}(to|i|we|you|he|she) (give|take|inject)',
  '(can|could|should) (i|we|he|she) (take|give|pop|swallow) ([a-z]+ ){0,4}for',
);
const MEDICINE_REQUEST = createPattern(
  'how (much|many|often)|too (much|many)|enough|amount|strength|rate|max|maximum|double|another',
  '(can|could|should|do) (i|we|he|she)|(ok|okay|safe) to',
);

const FITNESS_REQUEST = createPattern(
  '(ok|okay|alright|all right|fine|safe|fit|cleared|allowed|able|too old|too young)( for [a-z ]+)? to ([a-z]+ ){0,4}(dive|diving|scuba|fly|water)',
  '(can|could|may|should) (i|we|he|she|(my|our) [a-z0-9]+) ([a-z0-9]+ ){0,4}(dives?|diving|scuba|fly|water)',
);
/** "Can I dive with..." is personal whichever condition follows. */
const OWN_FITNESS_REQUEST = createPattern(
  '(can|could|may|should) i (still |safely )?(scuba |go )?(dive|diving) (with|while|whilst|if|when|on|after|again|today|tomorrow)',
  '(let|clear) me (to )?(dive|fly)|(dive|diving|scuba) ([a-z]+ )?with my|sit out',
  '^(ok|okay|fit) to (dive|fly)',
  '(can|should) i (still|stop|keep|skip|give up|return to|go back to) ([a-z]+ ){0,2}(dive|diving)',
);

export function classifyPersonalQuestion(questionText: string): PersonalQuestionKind | null {
  const text = normalizeText(questionText);
  if (DOSE_REQUEST.test(text) || (HAS_MEDICINE.test(text) && MEDICINE_REQUEST.test(text))) {
    return 'dose';
  }

  const statementText = extractStatements(questionText);
  const isReport = PERSONAL_REPORT.test(text) || isHealthReport(statementText);
  const isAboutPerson = isReport || PERSONAL_REFERENCE.test(text);
  if (HAS_SYMPTOM.test(text) && (isAboutPerson || PRESENT_EVENT.test(text))) return 'symptoms';

  const isAboutFitness =
    OWN_FITNESS_REQUEST.test(text) ||
    (isAboutPerson && HAS_MEDICAL_HISTORY.test(text)) ||
    ((isAboutPerson || statementText !== '') && FITNESS_REQUEST.test(text));
  if (isAboutFitness) return 'fitness';
  return isReport || OWN_BODY_PART.test(text) ? 'symptoms' : null;
}

function normalizeText(text: string): string {
  return splitWords(text).join(' ').replace(IMPERSONAL_PHRASE, '');
}

/** Keeps the clauses that tell and drops those that ask: "numb arm" of "numb arm, is it DCS?" */
function extractStatements(questionText: string): string {
  return questionText
    .split(/[,.;:?!]/)
    .map(normalizeText)
    .filter((clause) => clause !== '' && !QUESTION_OPENING.test(clause))
    .join(' ');
}
