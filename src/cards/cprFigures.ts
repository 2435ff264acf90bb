// Reads the CPR prompter's figures from the cards, so that the two cannot disagree.
import type { Card, CardStep, CprAge } from './types';

export interface CprFigures {
  /** Rates are in compressions per minute. */
  defaultRate: number;
  minRate: number;
  maxRate: number;
  compressionCount: number;
  breathCount: number;
  /** For an adult this is the drowning card's figure: a sudden collapse has no opening breaths. */
  openingBreathCount: number;
  swapIntervalS: number;
  handCue: string;
  depthCue: string;
  /** The sources that support both cues. */
  sourceIds: string[];
}

function getStepField<Field extends keyof CardStep>(
  card: Card,
  field: Field,
): NonNullable<CardStep[Field]> {
  const value = card.steps.find((step) => field in step)?.[field];
  if (!value) throw new Error(`cardKey=${card.key} has no step with field=${field}`);
  return value;
}

export function getCprFigures(age: CprAge): CprFigures {
  // Required directly, not through the catalogue, so that the prompter loads only these cards.
  const adultCard: Card = require('@/assets/data/cards/cpr-adult.json');
  const childCard: Card = require('@/assets/data/cards/cpr-child-infant.json');
  const drowningCard: Card = require('@/assets/data/cards/drowning.json');

  const ageCard = age === 'adult' ? adultCard : childCard;
  const openingBreathsCard = age === 'adult' ? drowningCard : childCard;
  const cue = ageCard.steps.find((step) => step.cprCue?.age === age)?.cprCue;
  if (!cue) throw new Error(`cardKey=${ageCard.key} has no cprCue for age=${age}`);

  return {
    defaultRate: getStepField(ageCard, 'cprRate'),
    ...getStepField(ageCard, 'cprRateRange'),
    ...getStepField(ageCard, 'cprRatio'),
    openingBreathCount: getStepField(openingBreathsCard, 'cprOpeningBreathCount'),
    swapIntervalS: getStepField(adultCard, 'cprSwapIntervalS'),
    handCue: cue.hands,
    depthCue: cue.depth,
    sourceIds: cue.sourceIds,
  };
}
