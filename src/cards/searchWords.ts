// Splits a query or a card's text into the words that the card search compares.

const STOP_WORDS = new Set(
  `a after an and are as at be been but by can do for from got had has have having he help her hes
  him his how i im in is it its just may me my of on or really she shes so someone that the their
  them they this to very was we went what when while with`.split(/\s+/),
);

/** Each word is replaced by the first of its group. */
const SYNONYM_GROUPS = [
  ['not', 'no', 'isnt', 'arent', 'doesnt', 'dont', 'wont'],
  ['cant', 'cannot', 'unable', 'trouble', 'difficulty', 'difficult', 'hard', 'struggling'],
  ['breathing', 'breathe', 'breathes', 'breath'],
  ['pain', 'pains', 'painful', 'hurt', 'hurts', 'hurting', 'ache', 'aches', 'aching', 'sore'],
  ['dive', 'dives', 'dived', 'diving', 'diver', 'scuba', 'surfaced', 'surfacing'],
  ['sting', 'stings', 'stung'],
  ['bite', 'bites', 'bit', 'bitten'],
  ['fall', 'fell', 'fallen'],
  ['broken', 'broke'],
  ['swollen', 'swelling'],
  ['vomiting', 'vomit', 'vomited', 'puking', 'throwing', 'threw'],
  ['paralysis', 'paralysed', 'paralyzed'],
  ['grey', 'gray'],
  ['child', 'children', 'kid', 'toddler', 'boy', 'girl'],
  ['baby', 'infant', 'newborn'],
  ['ear', 'ears'],
  ['eye', 'eyes'],
  ['leg', 'legs'],
];

/** These mean something only in a phrase: "can't" alone would match "can't hear" to choking. */
const MODIFIERS = new Set(['not', 'cant', 'up', 'down', 'out', 'too']);

function normalizeWord(word: string): string {
  return SYNONYM_GROUPS.find((group) => group.includes(word))?.[0] ?? word;
}

/** A lone stop word is kept, because "he" is also the start of "heart". */
export function splitWords(text: string): string[] {
  const words =
    text
      .toLowerCase()
      .replace(/['’]/g, '')
      .replaceAll('can not', 'cannot')
      .match(/[a-z0-9]+/g) ?? [];
  return words.filter((word) => words.length === 1 || !STOP_WORDS.has(word)).map(normalizeWord);
}

export function isModifier(word: string): boolean {
  return MODIFIERS.has(word);
}
