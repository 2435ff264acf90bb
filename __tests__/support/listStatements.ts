// Flattens a card into its signs, steps and notes.
export function listStatements(card) {
  return [...card.signs, ...card.steps.flatMap((step) => [step, ...step.notes])];
}
