// Fits the weights of src/research/featureWeights.json to labelled questions. Each question is a
// softmax choice among its candidate sentences and a refusal, and AdaGrad maximises the likelihood
// of a correct choice.
import { classifyPersonalQuestion } from '@/src/research/classifyPersonalQuestion';
import { findCandidates } from '@/src/research/findCandidates';
import { isQuotable } from '@/src/research/isQuotable';
import type { Library } from '@/src/research/openLibrary';
import { parseQuestion } from '@/src/research/parseQuestion';
import { FEATURE_NAMES, measureFeatures } from '@/src/research/scoreCandidate';

import { isCorrectSentence, type LabelledQuestion } from './labelledQuestions';

interface Choice {
  /** In the order of PARAMETER_NAMES. */
  values: number[];
  isCorrect: boolean;
}

/** A refusal has only the last parameter, so its score is the threshold. */
const PARAMETER_NAMES = [...FEATURE_NAMES, 'threshold'];
const EPOCH_COUNT = 60;
const LEARNING_RATE = 1;
const WEIGHT_DECAY = 0.0003;

export function fitWeights(library: Library, labels: LabelledQuestion[]): Record<string, number> {
  const choiceLists = labels
    .filter(({ question }) => classifyPersonalQuestion(question) === null)
    .map((label) => listChoices(library, label));
  const weights = PARAMETER_NAMES.map(() => 0);
  const squaredGradientSums = PARAMETER_NAMES.map(() => 1);

  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
    for (const choices of choiceLists) {
      calculateGradients(choices, weights).forEach((gradient, index) => {
        squaredGradientSums[index] += gradient ** 2;
        weights[index] -= (LEARNING_RATE * gradient) / Math.sqrt(squaredGradientSums[index]);
      });
    }
  }
  return Object.fromEntries(
    PARAMETER_NAMES.map((name, index) => [name, Number(weights[index].toFixed(1))]),
  );
}

function listChoices(library: Library, label: LabelledQuestion): Choice[] {
  const question = parseQuestion(library, label.question);
  const sentenceChoices = findCandidates(library, question)
    .filter((candidate) => isQuotable(candidate, question, library))
    .map((candidate) => {
      const { passage, sentence } = candidate;
      const features = measureFeatures(candidate, question);
      return {
        values: [...FEATURE_NAMES.map((name) => features[name]), 0],
        isCorrect: isCorrectSentence(label, passage.paper.reference.id, sentence.text),
      };
    });
  const refusal = {
    values: [...FEATURE_NAMES.map(() => 0), 1],
    isCorrect: !sentenceChoices.some((choice) => choice.isCorrect),
  };
  return [...sentenceChoices, refusal];
}

/** The gradient of the negative log probability that the choice made is a correct one. */
function calculateGradients(choices: Choice[], weights: number[]): number[] {
  const odds = choices.map(({ values }) =>
    Math.exp(sumValues(values.map((value, index) => value * weights[index]))),
  );
  const totalOdds = sumValues(odds);
  const correctOdds = sumValues(odds.filter((_odds, index) => choices[index].isCorrect));

  const gradients = weights.map((weight) => WEIGHT_DECAY * weight);
  choices.forEach(({ values, isCorrect }, choiceIndex) => {
    const error = odds[choiceIndex] * (1 / totalOdds - Number(isCorrect) / correctOdds);
    values.forEach((value, index) => {
      gradients[index] += error * value;
    });
  });
  return gradients;
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
