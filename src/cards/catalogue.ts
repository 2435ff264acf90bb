// The bundled cards, in the groups and order in which the list shows them.
import type { Card } from './types';

interface CardGroup {
  key: 'breathing' | 'diving' | 'injuries' | 'marine_life' | 'illness';
  title: string;
  cards: Card[];
}

export function listCardGroups(): CardGroup[] {
  // Required on first use, to keep the files out of the first frame.
  return [
    {
      key: 'breathing',
      title: 'Breathing and CPR',
      cards: [
        require('@/assets/data/cards/cpr-adult.json'),
        require('@/assets/data/cards/cpr-child-infant.json'),
        require('@/assets/data/cards/aed.json'),
        require('@/assets/data/cards/drowning.json'),
        require('@/assets/data/cards/recovery-position.json'),
        require('@/assets/data/cards/choking-adult-child.json'),
        require('@/assets/data/cards/choking-infant.json'),
      ],
    },
    {
      key: 'diving',
      title: 'Diving injuries',
      cards: [
        require('@/assets/data/cards/decompression-illness.json'),
        require('@/assets/data/cards/emergency-oxygen.json'),
        require('@/assets/data/cards/unconscious-diver.json'),
        require('@/assets/data/cards/lung-overexpansion.json'),
        require('@/assets/data/cards/immersion-pulmonary-oedema.json'),
        require('@/assets/data/cards/ear-sinus-barotrauma.json'),
        require('@/assets/data/cards/oxygen-toxicity-seizure.json'),
        require('@/assets/data/cards/carbon-monoxide.json'),
      ],
    },
    {
      key: 'injuries',
      title: 'Wounds and injuries',
      cards: [
        require('@/assets/data/cards/severe-bleeding.json'),
        require('@/assets/data/cards/shock.json'),
        require('@/assets/data/cards/burns.json'),
        require('@/assets/data/cards/fractures.json'),
        require('@/assets/data/cards/head-spinal-injury.json'),
      ],
    },
    {
      key: 'marine_life',
      title: 'Stings and bites',
      cards: [
        require('@/assets/data/cards/box-jellyfish.json'),
        require('@/assets/data/cards/bluebottle-jellyfish.json'),
        require('@/assets/data/cards/venomous-spines.json'),
        require('@/assets/data/cards/paralysing-venom.json'),
        require('@/assets/data/cards/coral-injury.json'),
      ],
    },
    {
      key: 'illness',
      title: 'Sudden illness, heat and cold',
      cards: [
        require('@/assets/data/cards/anaphylaxis.json'),
        require('@/assets/data/cards/heart-attack.json'),
        require('@/assets/data/cards/stroke.json'),
        require('@/assets/data/cards/heat-illness.json'),
        require('@/assets/data/cards/hypothermia.json'),
      ],
    },
  ];
}

export function listCards(): Card[] {
  return listCardGroups().flatMap((group) => group.cards);
}

export function getCard(cardKey: string): Card {
  const card = listCards().find(({ key }) => key === cardKey);
  if (!card) throw new Error(`cardKey=${cardKey} is not a bundled card`);
  return card;
}

export function isMarineLifeCard(card: Card): boolean {
  return listCardGroups().some(({ key, cards }) => key === 'marine_life' && cards.includes(card));
}
