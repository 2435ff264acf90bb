// Recognises questions that need a doctor and must get no quotation. A match score cannot do this:
// "my shoulder hurts, is it the bends" matches the papers well.
import { splitWords } from './terms';

export type PersonalQuestionKind = 'symptoms' | 'dose' | 'fitness';

/** Matches any of the alternatives as whole words. The text has no apostrophes or capitals. */
function createPattern(...alternatives: string[]): RegExp {
  return new RegExp(`\\b(${alternatives.join('|')})\\b`);
}

const COMPANION =
  '(buddy|friend|mate|partner|wife|husband|girlfriend|boyfriend|son|daughter|mum|mom|mother|dad|father|brother|sister|guest|client|customer|student|instructor|guide|skipper)';

/** A particular person, unlike the generic "I" of "do I have to make a stop". */
const PARTICULAR_PERSON = createPattern(
  'my|our|im|ive|i am|am i|he|hes|she|shes|his|her|him|we have|weve|theyre',
  'for me|(bit|stung|hit|cut|hurts) me',
  `^(a |the |dive )?${COMPANION}s?`,
  '(?<!(can|could|do|should|will|would|might|type) )i (feel|have(?! to)|get|keep|take|suffer)',
  '(?<!type )i (felt|had|got|was|think|cant|cannot|just|still|came|went|took|woke|cut|hit|hurt|lost|[a-z]{2,}[a-df-z]ed)',
  '(do|could|might) i have(?! to)|(could|might) i be',
);

/** A report of something that is happening, whoever it is happening to. */
const PRESENT_EVENT = createPattern(
  'right now|just now|at the moment|todays?|tonight|yesterdays?|last night|this (morning|afternoon|evening)s?',
  '(minutes?|mins?|hours?|days?) ago|since (surfacing|diving|the dive|coming up)',
  'just (came|got|had|went|[a-z]{2,}[a-df-z]ed)',
  '^(please )?help(?! me understand)|please help',
  'on (deck|board)|(this|that) dive',
  'what (do|should|can) (i|we) do(?! if| when)|should (i|we) (worry|be worried)',
  '(is|are|about) (this|these)|^(not|stopped|isnt) (breathing|responding|moving|waking)',
  '^(feeling|feel|got|having|cant|woke)',
  '^(someone|somebody|they|(a |the |this )?(diver|swimmer|snorkeller|man|woman|child|kid|casualty|person)) (is|are|isnt|was|got|has been|cant|wont|feels?|collapsed|surfaced)',
);

const SYMPTOM = createPattern(
  '(ach|hurt|pain|sore|numb(?!er)|tingl|itch|dizz|vomit|nause|bleed|blood|cough|wheez|shiver|confus|paraly|swell|swollen|bruis|blister|collaps|faint|convuls|seiz|chok|drown|injur|cramp|blur|slur|weak|breath|headache|symptom|blotch|mottl|marbl|stagger|burn|hypotherm)[a-z]*',
  'rash|sick|ill|unwell|tired|exhausted|drowsy|fever|vertigo|spinning|ringing|deaf|blind|blocked|pale|blue|froth|frothy|tight|stiff|funny|weird|strange|odd|wrong|acting|killing me|not (moving|waking)',
  'stung|sting|bit|bitten|bite|cut|wound|broken|stepped|trod|swallowed|inhaled|fitting',
  'unconscious|unresponsive|responding|pulse|wake|(passed|blacked) out|(throwing|threw) up|pins and needles',
  '(i|he|she|we) (be|going to be) (ok|okay|alright|all right)|at risk|in danger',
  'cant (feel|move|walk|stand|see|hear|pee|speak)',
  '(have|has|got|is it|is this|be|am i|is he|is she|im|hes|shes|is) (an? |the )?(bends|bent|dcs|dci|decompression (sickness|illness)|([a-z]+ ){0,2}embolism|stroke|heart attack|barotrauma)',
);

const MEDICINE = createPattern(
  '(tablet|pill|painkiller|antihistamine|antibiotic|decongestant|steroid|medicine|medication|drug)s?|meds',
  'aspirin|ibuprofen|paracetamol|acetaminophen|naproxen|diclofenac|codeine|morphine|lidocaine|lignocaine|heparin|enoxaparin|adrenaline|epinephrine|epipen|antivenom|pseudoephedrine|sudafed|dramamine|stugeron|scopolamine|prednisolone|prednisone|insulin|advil|nurofen|tylenol',
);
const DOSE = createPattern('doses?|dosage|dosing|\\d*(mg|mcg)|milligrams?');
const MEDICINE_REQUEST = createPattern('how (much|many|often)|(i|we|he|she) (take|give|use|have)');

const FITNESS_REQUEST = createPattern(
  '(ok|okay|safe|fit|cleared|allowed|able|too old|too young)( for [a-z ]+)? to (scuba |go |keep )?(dive|diving|fly)',
  '(can|could|may|should) (i|he|she|(my|our) [a-z0-9 ]+?) (still |safely |ever )?(scuba |go |keep |stop |return to |go back to )?(dive|diving|fly)',
);
/** "Can I dive with asthma" and "I am pregnant" are personal although "I" alone is not. */
const OWN_CONDITION = createPattern(
  '(can|could|may|should) i (still |safely )?(scuba |go )?(dive|diving) (with|while|whilst|if|when|on|after|again)',
  '(i|he|she) (have|has|had|am|is|was) ([a-z0-9]+ ){0,3}(asthma|diabet|epilep|pregnan|pfo|pacemaker|surgery|operation|condition|disease|blood pressure)[a-z]*',
  'im ([a-z0-9]+ ){0,3}(asthmatic|diabetic|epileptic|pregnant)|my (own )?(risk|chances?|condition)',
);

export function classifyPersonalQuestion(questionText: string): PersonalQuestionKind | null {
  const text = splitWords(questionText).join(' ');
  const isAboutPerson = PARTICULAR_PERSON.test(text);

  if (DOSE.test(text) || (MEDICINE.test(text) && MEDICINE_REQUEST.test(text))) return 'dose';
  if ((isAboutPerson || PRESENT_EVENT.test(text)) && SYMPTOM.test(text)) return 'symptoms';
  if (OWN_CONDITION.test(text) || (isAboutPerson && FITNESS_REQUEST.test(text))) return 'fitness';
  return null;
}
