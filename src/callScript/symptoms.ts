// The symptoms that the script offers as chips, and how a selection is said aloud.
interface Symptom {
  key: string;
  label: string;
  verb: 'is' | 'has';
  phrase: string;
  /** Offered only for a diver (true) or only for a non-diver (false). */
  isForDiver?: boolean;
}

// The most urgent come first, and a sentence keeps this order.
const SYMPTOMS: Symptom[] = [
  { key: 'unresponsive', label: 'Not responding', verb: 'is', phrase: 'not responding' },
  { key: 'notBreathing', label: 'Not breathing', verb: 'is', phrase: 'not breathing normally' },
  { key: 'breathless', label: 'Short of breath', verb: 'is', phrase: 'short of breath' },
  { key: 'confused', label: 'Confused', verb: 'is', phrase: 'confused' },
  { key: 'chestPain', label: 'Chest pain', verb: 'has', phrase: 'chest pain' },
  { key: 'bleeding', label: 'Heavy bleeding', verb: 'has', phrase: 'heavy bleeding' },
  { key: 'weakness', label: 'Weakness', verb: 'has', phrase: 'weakness' },
  { key: 'numbness', label: 'Numbness', verb: 'has', phrase: 'numbness' },
  { key: 'tingling', label: 'Tingling', verb: 'has', phrase: 'tingling', isForDiver: true },
  { key: 'jointPain', label: 'Joint pain', verb: 'has', phrase: 'joint pain', isForDiver: true },
  { key: 'tired', label: 'Very tired', verb: 'is', phrase: 'unusually tired', isForDiver: true },
  { key: 'dizzy', label: 'Dizzy', verb: 'is', phrase: 'dizzy' },
  { key: 'vomiting', label: 'Vomiting', verb: 'is', phrase: 'vomiting' },
  { key: 'rash', label: 'Rash', verb: 'has', phrase: 'a rash' },
  { key: 'earPain', label: 'Ear pain', verb: 'has', phrase: 'ear pain', isForDiver: true },
  { key: 'burn', label: 'Burn', verb: 'has', phrase: 'a burn', isForDiver: false },
  { key: 'headInjury', label: 'Head injury', verb: 'has', phrase: 'a head injury' },
  { key: 'sting', label: 'Sting or bite', verb: 'has', phrase: 'a sting or bite' },
  { key: 'seizure', label: 'Had a fit', verb: 'has', phrase: 'had a fit' },
];

/** A selected symptom stays on offer when the diver flag changes, so that it can be cleared. */
export function listSymptomChoices(
  diverInvolved: boolean | null,
  selectedKeys: string[],
): Symptom[] {
  if (diverInvolved === null) return SYMPTOMS;
  return SYMPTOMS.filter(
    ({ key, isForDiver = diverInvolved }) =>
      isForDiver === diverInvolved || selectedKeys.includes(key),
  );
}

function joinPhrases(phrases: string[]): string {
  if (phrases.length === 1) return phrases[0];
  return `${phrases.slice(0, -1).join(', ')} and ${phrases.at(-1)}`;
}

/** A predicate such as "is dizzy, and has weakness and tingling", or `null` for no keys. */
export function formatSymptoms(symptomKeys: string[] = []): string | null {
  const clauses = ['is', 'has'].flatMap((clauseVerb) => {
    const phrases = SYMPTOMS.filter(
      ({ key, verb }) => verb === clauseVerb && symptomKeys.includes(key),
    ).map(({ phrase }) => phrase);
    return phrases.length > 0 ? [`${clauseVerb} ${joinPhrases(phrases)}`] : [];
  });
  return clauses.join(', and ') || null;
}

export function listSymptomLabels(symptomKeys: string[] = []): string[] {
  return SYMPTOMS.filter(({ key }) => symptomKeys.includes(key)).map(({ label }) => label);
}
