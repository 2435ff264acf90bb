// The form of answer that a question asks for: "how long" asks for a duration, "why" for a cause.
// Question patterns match lower-case words without punctuation.

export interface AnswerForm {
  /** A sentence without the quantity that was asked for is not quoted. */
  requiredPattern: RegExp | undefined;
  preferredPattern: RegExp | undefined;
  isDefinition: boolean;
}

/** The first rule whose question pattern matches applies. */
type FormRule = [questionPattern: RegExp, answerPattern: RegExp];

const DURATION = /\b(seconds|min|minutes?|hours?|days?|weeks?|months?)\b|\d\s?[sh]\b/i;
const DISTANCE = /\d[ -]?(feet|foot|ft|fsw|m|msw|meters?|metres?)\b/i;
const TEMPERATURE = /\d\s?(°|degrees)/i;
const PERCENTAGE = /%|per ?cent/i;
/** Excludes citation numbers, which follow a square bracket. */
const QUANTITY = /(^|[ (])\d/;
const CAUSE =
  /\b(because|since|due to|caus(e|es|ed|ing)|results? (of|from|in)|in order to|to (allow|avoid|prevent|reduce))\b/i;
const ENUMERATION = /\binclud(e|es|ing)\b|\bmost common\b|(,[^,]{1,30}){3}/i;
const RECOMMENDATION =
  /\b(should|must|shall|recommended|do not|always|never|required?|indicated|acceptable)\b/i;

const REQUIRED_FORMS: FormRule[] = [
  [/\bhow (long|soon|quickly|fast|often|many (minutes|hours|days))\b/, DURATION],
  [/\bhow (deep|high|far|low)\b|\bwhat (depth|altitude|height)\b/, DISTANCE],
  [/\bhow (hot|cold|warm)\b|\bwhat temperature\b/, TEMPERATURE],
  [/\bhow (common|likely|effective|successful)\b|\bwhat (percent|proportion)/, PERCENTAGE],
];

const PREFERRED_FORMS: FormRule[] = [
  [/\bhow (many|much)\b|\b(rate|ratio|limit|maximum|minimum)\b/, QUANTITY],
  [/\bwhy\b|\bwhat causes?\b|\bcauses? of\b/, CAUSE],
  [/\b(symptoms|signs)( of\b|$)|\brecogni[sz]e\b/, ENUMERATION],
  [/\b(should|must|need|needed|recommended|allowed|ok|okay|safe)\b/, RECOMMENDATION],
];

const IMPLIED_WORDS: [questionPattern: RegExp, impliedWord: string][] = [
  [/\b(how|too) (fast|quickly|slowly)\b/, 'rate'],
  [/\bhow (soon|quickly)\b/, 'onset'],
  [/\bhow (long|many|much|deep|high)\b.* can\b/, 'maximum'],
  [/\bhow (do you|to)\b|\bwhat (to|do you|should .+) (do|done)\b/, 'treat'],
  [/\b(recogni[sz]e|spot|(know|tell) (if|when)|(look|feel) like)\b/, 'symptom'],
  [/\bwhere\b/, 'site'],
];

const DEFINITION_QUESTION = /^(what (is|are)|whats|define|explain)\b|\b(mean|meaning|definition)\b/;

export function findAnswerForm(questionText: string): AnswerForm {
  const findPattern = (rules: FormRule[]): RegExp | undefined =>
    rules.find(([questionPattern]) => questionPattern.test(questionText))?.[1];
  return {
    requiredPattern: findPattern(REQUIRED_FORMS),
    preferredPattern: findPattern(PREFERRED_FORMS),
    isDefinition: DEFINITION_QUESTION.test(questionText),
  };
}

/** Words that an answer is likely to use although the question does not. */
export function listImpliedWords(questionText: string): string[] {
  return IMPLIED_WORDS.filter(([pattern]) => pattern.test(questionText)).map(([, word]) => word);
}
