import { createLibrary, REFERENCE } from '@/__tests__/support/researchPapers';
import { fitWeights } from '@/scripts/research/fitWeights';

const library = createLibrary('If it stings badly, use vinegar.\nMost boats carry vinegar.');

function fitToAnswer(keyTerm) {
  return fitWeights(library, [
    { question: 'vinegar', expected: 'answer', paperIds: [REFERENCE.id], keyTerms: [keyTerm] },
  ]);
}

it('gives a positive weight to a feature of the correct sentence', () => {
  expect(fitToAnswer('stings').isConditional).toBeGreaterThan(0);
});

it('gives a negative weight to a feature of the wrong sentence', () => {
  expect(fitToAnswer('boats').isConditional).toBeLessThan(0);
});

it('raises the threshold for a question that must be refused', () => {
  const { threshold } = fitWeights(library, [{ question: 'vinegar', expected: 'refuse' }]);
  expect(threshold).toBeGreaterThan(fitToAnswer('boats').threshold);
});
