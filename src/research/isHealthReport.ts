// Tells a report of someone's condition from a list of keywords, when neither has a pronoun.
import { BODY_PART, createPattern, PERSON, SYMPTOM } from './healthWords';

/** What tells a report, "Tom is dizzy" or "numb arm after diving", from the keywords "numb arm". */
const REPORT_WORD = createPattern(
  'is|its|are|was|has|have|gone|went|keeps?|looks?|seems?|feels?|giving|getting|going|turning|still|very|really|bit',
  'isnt|cant|wont|hurts|aches|collapsed|fainted|surfaced|stung|bitten|(passed|blacked) out',
  '(not|stopped) [a-z]+ing|no (pulse|response)|(?<!(signs|symptoms) )(after|post) ([a-z0-9]+ ){0,4}(dives?|diving|surfacing|ascent)',
  `${PERSON} (not|unconscious|unresponsive|[a-z]+(ing|ed))`,
);
/** Marks keywords, "signs of severe hypothermia", however many there are. */
const TOPIC_WORD = createPattern(
  '(sign|symptom|cause|risk|danger|effect|type|treatment)s?|first aid|prevention|diagnosis|for|about',
);
const MAX_KEYWORD_COUNT = 3;
/** People in a hurry leave out "I": "stood on a stonefish", "been on oxygen an hour". */
const OMITTED_SUBJECT = createPattern(
  '^(just )?(been|cant|feel|feeling|felt|got|had|having|lost|seeing|woke)',
  `^(just )?(stood|trod|fell|threw|[a-z]{2,}[a-df-z]ed) (up|on|by|an?)`,
);

const HAS_SYMPTOM = createPattern(SYMPTOM);
const HAS_REPORT_SUBJECT = createPattern(SYMPTOM, BODY_PART, PERSON);

/** `statementText` is lower-case words, separated by spaces. */
export function isHealthReport(statementText: string): boolean {
  const isKeywordList =
    TOPIC_WORD.test(statementText) || statementText.split(' ').length <= MAX_KEYWORD_COUNT;
  return (
    OMITTED_SUBJECT.test(statementText) ||
    (REPORT_WORD.test(statementText) && HAS_REPORT_SUBJECT.test(statementText)) ||
    (!isKeywordList && HAS_SYMPTOM.test(statementText))
  );
}
