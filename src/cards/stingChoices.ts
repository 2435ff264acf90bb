// Leads from what was seen to one sting card, because the cards' treatments conflict.

export interface StingChoice {
  label: string;
  imageRef: string;
  /** Absent when the card depends on whether the water is tropical. */
  cardKey?: string;
}

export const ANIMAL_CHOICES: StingChoice[] = [
  { label: 'Box jellyfish or Irukandji', imageRef: 'box-jellyfish', cardKey: 'box-jellyfish' },
  { label: 'Man o’ war or bluebottle', imageRef: 'bluebottle', cardKey: 'bluebottle-jellyfish' },
  { label: 'Other or unknown jellyfish', imageRef: 'jellyfish' },
  { label: 'Stingray', imageRef: 'stingray', cardKey: 'venomous-spines' },
  { label: 'Stonefish', imageRef: 'stonefish', cardKey: 'venomous-spines' },
  { label: 'Lionfish', imageRef: 'lionfish', cardKey: 'venomous-spines' },
  { label: 'Sea urchin', imageRef: 'sea-urchin', cardKey: 'venomous-spines' },
  { label: 'Blue-ringed octopus', imageRef: 'blue-ringed-octopus', cardKey: 'paralysing-venom' },
  { label: 'Cone shell', imageRef: 'cone-shell', cardKey: 'paralysing-venom' },
  { label: 'Sea snake', imageRef: 'sea-snake', cardKey: 'paralysing-venom' },
  { label: 'Coral or fire coral', imageRef: 'coral', cardKey: 'coral-injury' },
  {
    label: 'Shark or other bleeding bite',
    imageRef: 'shark',
    cardKey: 'severe-bleeding',
  },
];

/** Each label shortens a sign of the card that it leads to. */
export const SIGN_CHOICES: StingChoice[] = [
  { label: 'Welts, whip-like lines or tentacles on the skin', imageRef: 'wound-welts' },
  {
    label: 'Extreme pain at a puncture or gash',
    imageRef: 'wound-puncture',
    cardKey: 'venomous-spines',
  },
  {
    label: 'A tiny bite, numb lips or growing weakness',
    imageRef: 'wound-bite',
    cardKey: 'paralysing-venom',
  },
  {
    label: 'A slight sting, then severe pain all over and vomiting',
    imageRef: 'box-jellyfish',
    cardKey: 'box-jellyfish',
  },
  {
    label: 'Burning, itching or a rash after touching coral',
    imageRef: 'wound-scrape',
    cardKey: 'coral-injury',
  },
  {
    label: 'Wheezing, or a swollen tongue or throat',
    imageRef: 'breathless',
    cardKey: 'anaphylaxis',
  },
  { label: 'Blood spurting or pouring', imageRef: 'direct-pressure', cardKey: 'severe-bleeding' },
  { label: 'No response, and not breathing normally', imageRef: 'cpr-cycle', cardKey: 'cpr-adult' },
];

/** Register row box-jellyfish.sign-3 sends an unidentified sting in the tropics to the box card. */
export const UNKNOWN_JELLYFISH_CARD_KEYS = {
  tropical: 'box-jellyfish',
  elsewhere: 'bluebottle-jellyfish',
};
