import { existsSync } from 'node:fs';

import { listCardGroups, listCards } from '@/src/cards/catalogue';
import { ANIMAL_CHOICES, SIGN_CHOICES } from '@/src/cards/stingChoices';

const choices = [...ANIMAL_CHOICES, ...SIGN_CHOICES];
const chosenCardKeys = choices.flatMap(({ cardKey }) => cardKey ?? []);

it('reaches every marine-life card', () => {
  const { cards } = listCardGroups().find(({ key }) => key === 'marine_life');
  expect(chosenCardKeys).toEqual(expect.arrayContaining(cards.map(({ key }) => key)));
});

it('leads only to bundled cards', () => {
  expect(listCards().map(({ key }) => key)).toEqual(expect.arrayContaining(chosenCardKeys));
});

it('has an illustration file for every choice', () => {
  expect(
    choices.filter(({ imageRef }) => !existsSync(`assets/illustrations/${imageRef}.svg`)),
  ).toEqual([]);
});
