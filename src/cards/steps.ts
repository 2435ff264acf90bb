// Locates a card's steps, and words them for the incident record and for speech.
import type { IncidentEvent, NewEvent } from '@/src/incident/incident';

import type { Card } from './types';

/** A missing or unknown `stepKey` gives the first step. */
export function getStepIndex(card: Card, stepKey?: string): number {
  return Math.max(
    card.steps.findIndex(({ key }) => key === stepKey),
    0,
  );
}

export function formatStepPosition(card: Card, stepIndex: number): string {
  return `Step ${stepIndex + 1} of ${card.steps.length}`;
}

function formatStepRefId(card: Card, stepIndex: number): string {
  return `${card.key}/${card.steps[stepIndex].key}`;
}

export function createStepEvent(card: Card, stepIndex: number): NewEvent {
  const position = formatStepPosition(card, stepIndex).toLowerCase();
  return {
    kind: 'card_step',
    refId: formatStepRefId(card, stepIndex),
    text: `${card.title}, ${position}: ${card.steps[stepIndex].text}`,
  };
}

/** The first event that marked the step done. */
export function findStepEvent(
  events: IncidentEvent[],
  card: Card,
  stepIndex: number,
): IncidentEvent | undefined {
  const stepRefId = formatStepRefId(card, stepIndex);
  return events.find(({ kind, refId }) => kind === 'card_step' && refId === stepRefId);
}

/** Notation that speech engines misread, such as a range read as a subtraction. */
const SPOKEN_FORMS: [RegExp, string][] = [
  [/(\d)–(\d)/g, '$1 to $2'],
  [/(\d) cm\b/g, '$1 centimetres'],
  [/(\d) mg\b/g, '$1 milligrams'],
  [/(\d) m\b/g, '$1 metres'],
  [/(\d) ft\b/g, '$1 feet'],
  [/°C/g, ' degrees Celsius'],
  [/\bAED/g, 'A E D'],
];

export function formatStepSpeech(card: Card, stepIndex: number): string {
  const { text, notes } = card.steps[stepIndex];
  const sentences = [`Step ${stepIndex + 1}.`, `${text}.`, ...notes.map((note) => note.text)];
  return SPOKEN_FORMS.reduce(
    (speech, [pattern, spokenForm]) => speech.replace(pattern, spokenForm),
    sentences.join(' '),
  );
}
