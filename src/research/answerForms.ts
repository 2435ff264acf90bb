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
/** A list, or a statement that something is a sign. */
const SIGNS =
  /\binclud(e|es|ing)\b|\bmost common\b|(,[^,]{1,30}){3}|\bis (an?|the) (\w+ ){0,2}(sign|symptom)\b/i;
const COMPARISON = /\b(than|compared|differ\w*|same|prefer\w*)\b/i;
const CONDITION = /\b(if|when|until|unless|after|prior)\b/i;
const POSSIBILITY = /\b(can|cannot|may|might|possible)\b/i;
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
  [/\b(symptoms|signs)( of\b|$)|\brecogni[sz]e\b/, SIGNS],
  [/\b(than|better|differen\w+|same|versus|vs)\b/, COMPARISON],
  [/^when\b|\bwhat if\b/, CONDITION],
  [/\b(should|must|need|needed|recommended|allowed|ok|okay|safe)\b/, RECOMMENDATION],
  [/^(can|could)\b/, POSSIBILITY],
];

const IMPLIED_WORDS: [questionPattern: RegExp, impliedWord: string][] = [
  [/\b(how|too) (fast|quickly|slowly)\b/, 'rate'],
  [/\bhow (soon|quickly)\b/, 'onset'],
  [/\bhow (long|many|much|deep|high)\b.* can\b/, 'maximum'],
  [/\bhow (do you|to)\b|\bwhat (to|do you|should .+) (do|done)\b/, 'treat'],
  [/\b(recogni[sz]e|spot|(know|tell) (if|when)|(look|feel) like)\b/, 'symptom'],
  [/\bwhere\b/, 'site'],
];

/** A preposition marks a question about a property: "what is the treatment for a sting". */
const DEFINITION_QUESTION =
  /^(what (exactly )?(is|are)|whats|define|explain)\b(?!.* (of|for|in|on|at|to|between|after)\b)|\b(mean|meant|meaning|definition)\b/;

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
