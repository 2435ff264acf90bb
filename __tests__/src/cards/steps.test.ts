import { getCard } from '@/src/cards/catalogue';
import { createStepEvent, formatStepSpeech, getStepIndex } from '@/src/cards/steps';

function getSpeech(cardKey, stepKey) {
  const card = getCard(cardKey);
  return formatStepSpeech(card, getStepIndex(card, stepKey));
}

it('falls back to the first step for a key that the card no longer has', () => {
  expect(getStepIndex(getCard('burns'), 'removed-step')).toBe(0);
});

it('names the card, the position and the step in the event text', () => {
  expect(createStepEvent(getCard('decompression-illness'), 3).text).toBe(
    'Decompression illness, step 4 of 8: Keep the diver lying flat, unless breathing is difficult',
  );
});

it('speaks the warnings of a step after its instruction', () => {
  expect(getSpeech('shock', 'lie-down')).toBe(
    'Step 1. Lay them on their back. Do not give food or drink.',
  );
});

it.each([
  ['cpr-adult', 'compressions', '100 to 120 times a minute'],
  ['severe-bleeding', 'place-tourniquet', '5 to 7 centimetres'],
  ['venomous-spines', 'hot-water', '45 degrees Celsius'],
  ['heart-attack', 'aspirin', '300 milligrams'],
])('spells out the notation of %s/%s for speech', (cardKey, stepKey, expectedSpeech) => {
  expect(getSpeech(cardKey, stepKey)).toContain(expectedSpeech);
});
