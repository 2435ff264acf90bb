import { listSupportedSourceIds } from '@/__tests__/support/evidenceRegister';
import { listStatements } from '@/__tests__/support/listStatements';
import { getCard } from '@/src/cards/catalogue';
import { getCprFigures } from '@/src/cards/cprFigures';

function joinTexts(statements) {
  return statements.map(({ text }) => text).join(' ');
}

function getCardText(cardKey) {
  return joinTexts(listStatements(getCard(cardKey)));
}

describe.each([
  { age: 'adult', cardKey: 'cpr-adult', openingBreathsCardKey: 'drowning' },
  { age: 'child', cardKey: 'cpr-child-infant', openingBreathsCardKey: 'cpr-child-infant' },
  { age: 'baby', cardKey: 'cpr-child-infant', openingBreathsCardKey: 'cpr-child-infant' },
])('getCprFigures for age=$age', ({ age, cardKey, openingBreathsCardKey }) => {
  const figures = getCprFigures(age);
  const compressionStep = getCard(cardKey).steps.find((step) => step.cprCue?.age === age);

  it('has the rate range that the card states', () => {
    expect(getCardText(cardKey)).toContain(`${figures.minRate}–${figures.maxRate} times a minute`);
  });

  it('defaults to the midpoint of the rate range', () => {
    expect(figures.defaultRate).toBe((figures.minRate + figures.maxRate) / 2);
  });

  it.each([cardKey, 'drowning'])('has the ratio that %s states', (key) => {
    const ratioStep = getCard(key).steps.find(({ text }) => /\d compressions/.test(text));
    expect(ratioStep.text).toContain(` ${figures.compressionCount} compressions`);
    expect(ratioStep.text).toContain(` ${figures.breathCount} breaths`);
  });

  it('has the number of opening breaths that the card states', () => {
    expect(getCardText(openingBreathsCardKey)).toContain(
      `Give ${figures.openingBreathCount} rescue breaths first`,
    );
  });

  it('has the swap interval that the adult card states', () => {
    expect(getCardText('cpr-adult')).toContain(`swap every ${figures.swapIntervalS / 60} minutes`);
  });

  it('cues the depths that the compression step states', () => {
    const stepText = joinTexts([compressionStep, ...compressionStep.notes]);
    expect(figures.depthCue.match(/\d+ cm/g)).toEqual(stepText.match(/\d+ cm/g));
  });

  it('cites the sources common to the rows of the cues', () => {
    expect(figures.sourceIds).toEqual(listSupportedSourceIds(compressionStep.cprCue.factKeys));
  });
});
