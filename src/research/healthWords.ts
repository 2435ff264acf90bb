// The health vocabulary of personal questions. Each constant is a group for a regular expression,
// and matches lower-case words without apostrophes.

function joinAlternatives(...alternatives: string[]): string {
  return `(${alternatives.join('|')})`;
}

/** Matches any of the alternatives as whole words. */
export function createPattern(...alternatives: string[]): RegExp {
  return new RegExp(`\\b${joinAlternatives(...alternatives)}\\b`);
}

export const PERSON = joinAlternatives(
  'buddy|friend|mate|partner|wife|husband|girlfriend|boyfriend|son|daughter|mum|mom|mother|dad|father|brother|sister',
  'guest|client|customer|passenger|student|instructor|divemaster|guide|skipper|captain',
  'diver|swimmer|snorkell?er|man|woman|guy|bloke|lady|boy|girl|male|female|child|kid|casualty|patient|victim|person',
);

export const BODY_PART = joinAlternatives(
  '(head|face|eye|ear|lip|neck|shoulder|arm|elbow|wrist|hand|finger|lung|rib|hip|leg|knee|ankle|toe|joint|muscle)s?',
  'nose|mouth|tongue|tooth|teeth|throat|chest|heart|stomach|belly|tummy|spine|foot|feet|skin|vision|hearing|speech|balance',
);

export const SYMPTOM = joinAlternatives(
  '(hurt|pain(?!killer)|sore|numb(?!er)|tingl|itch|dizz|vomit|nause|bleed|cough|wheez|shiver|confus|paraly|swell|bruis|blister|collaps|faint|convuls|seiz|drown|injur|cramp|blur|slur|weak|breath|headache|symptom|blotch|mottl|marbl|stagger|burn|hypotherm|throb|twitch|disorient|lighthead)[a-z]*',
  'ach(e|es|ed|ing|y)|choking|blood(?! pressure| thinner)|bloody|swollen|rash|sick|ill|unwell|tired|fatigue|exhausted|drowsy|sleepy|fever|vertigo|spinning|ringing|deaf|blind|blocked|muffled|pale|blue|froth|frothy|tight|stiff|shaking|freezing|gasping|wobbly|unsteady',
  'funny|weird|strange|odd|wrong|acting|killing me|not (moving|waking)',
  'stung|sting|bit|bitten|bite|cut|wound|broken|stepped|trod|swallowed|inhaled|fitting',
  'unconscious|unresponsive|responding|pulse|wake|(passed|blacked) out|(throwing|threw) up|pins (and|n) needles',
  'no (feeling|sensation)|cant (feel|move|walk|stand|see|hear|pee|speak)',
  '(have|has|got|is it|is this|be|am i|is he|is she|im|hes|shes|is) (an? |the )?(bends|bent|dcs|dci|decompression (sickness|illness)|([a-z]+ ){0,2}embolism|stroke|heart attack|barotrauma)',
);

export const MEDICAL_HISTORY = joinAlternatives(
  '(asthma|diabet|epilep|pregnan|hypertensi|allerg|migraine)[a-z]*',
  'pfo|pacemaker|stent|implants?|surgery|operation|condition|disease|blood pressure|covid|flu|a cold|cancer|hernia|history of',
);

export const MEDICINE = joinAlternatives(
  '(tablet|pill|painkiller|antihistamine|antibiotic|antidepressant|decongestant|steroid|medicine|medication|drug|inhaler|blood thinner)s?|meds',
  'aspirin|paracetamol|acetaminophen|naproxen|diclofenac|codeine|morphine|tramadol|warfarin|adrenaline|epinephrine|antivenom|pseudoephedrine|scopolamine|insulin',
  'advil|benadryl|dramamine|epipen|nurofen|piriton|stugeron|sudafed|tylenol|valium|ventolin|voltaren',
  // The endings of whole families of generic names.
  '[a-z]{2,}(profen|caine|parin|azepam|cillin|mycin|olol|pril|statin|sone|solone|izine|hydramine)',
);

export const MEDICAL_CARE = joinAlternatives(
  'doctor|hospital|ambulance|helicopter|coastguard|chamber|recompression|oxygen|o2|treatment|evacuat[a-z]+|cpr|checked',
);
