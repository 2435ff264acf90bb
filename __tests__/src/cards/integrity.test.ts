// Checks the bundled cards against the evidence register. Each test lists the entries at fault.
import { existsSync, readdirSync } from 'node:fs';

import {
  getRegisterRow,
  listSupportedSourceIds,
  listTopicRows,
} from '@/__tests__/support/evidenceRegister';
import { listStatements } from '@/__tests__/support/listStatements';
import { getCard, listCards } from '@/src/cards/catalogue';
import { formatSourceLabel, getOrderedSources } from '@/src/cards/sources';

const MAX_STEP_COUNT = 8;
const MAX_STEP_LENGTH = 80;

const cards = listCards();
const steps = cards.flatMap((card) => card.steps);
const statements = cards.flatMap(listStatements);
const citedStatements = statements.filter(({ isRecommendation }) => !isRecommendation);

function extractNumbers(text) {
  return text.match(/\d+([.,]\d+)?/g) ?? [];
}

function listRowStatements(card, row) {
  return listStatements(card).filter(
    ({ factKeys, isRecommendation }) => !isRecommendation && factKeys.includes(row.key),
  );
}

function listOmittedRows() {
  return cards.flatMap((card) =>
    listTopicRows(card.key).filter((row) => listRowStatements(card, row).length === 0),
  );
}

function listLinks(card) {
  return card.steps.flatMap(({ links = [], notes }) => [
    ...links,
    ...notes.flatMap((note) => note.link ?? []),
  ]);
}

describe('catalogue', () => {
  it('has 30 cards', () => {
    expect(cards).toHaveLength(30);
  });

  it('lists each card file once, under its file name', () => {
    const fileNames = readdirSync('assets/data/cards');
    expect(cards.map(({ key }) => `${key}.json`).sort()).toEqual(fileNames.sort());
  });

  it('gives every card signs to recognise it by', () => {
    expect(cards.filter(({ signs }) => signs.length === 0)).toEqual([]);
  });

  it(`keeps every card within ${MAX_STEP_COUNT} steps`, () => {
    expect(cards.filter((card) => card.steps.length > MAX_STEP_COUNT)).toEqual([]);
  });

  it(`keeps every step within ${MAX_STEP_LENGTH} characters`, () => {
    expect(steps.filter(({ text }) => text.length > MAX_STEP_LENGTH)).toEqual([]);
  });

  it('uses each step key once per card', () => {
    const refIds = cards.flatMap((card) => card.steps.map((step) => `${card.key}/${step.key}`));
    expect(refIds).toEqual([...new Set(refIds)]);
  });

  // TypeScript does not check the JSON, and a screen throws on an unknown value.
  it.each([
    [
      'treatment',
      steps.flatMap((step) => step.treatment ?? []),
      ['adrenaline', 'oxygen', 'tourniquet'],
    ],
    [
      'note kind',
      steps.flatMap((step) => step.notes).map(({ kind }) => kind),
      ['critical', 'detail', 'warning'],
    ],
    ['equipment', steps.flatMap((step) => step.equipment ?? []), ['aed', 'kit', 'oxygen']],
    [
      'link kind',
      cards.flatMap(listLinks).map(({ kind }) => kind),
      ['card', 'cpr', 'neuro_exam', 'script', 'step'],
    ],
  ])('uses only known values for %s', (_fieldName, values, knownValues) => {
    expect(values.filter((value) => !knownValues.includes(value))).toEqual([]);
  });

  it('has an illustration file for every card, step and illustrated note', () => {
    const illustratedNotes = steps
      .flatMap(({ notes }) => notes)
      .filter((note) => 'imageRef' in note);
    const imageRefs = [...cards, ...steps, ...illustratedNotes].map(({ imageRef }) => imageRef);
    expect(imageRefs.filter((name) => !existsSync(`assets/illustrations/${name}.svg`))).toEqual([]);
  });
});

describe('citations', () => {
  it('cites only sources common to the rows of the statement', () => {
    const unsupportedStatements = statements.filter(({ sourceIds, factKeys }) =>
      sourceIds.some((sourceId) => !listSupportedSourceIds(factKeys).includes(sourceId)),
    );
    expect(unsupportedStatements).toEqual([]);
  });

  it('lists every source that supports a step', () => {
    const incompleteSteps = steps.filter(
      ({ sourceIds, factKeys }) => sourceIds.length < listSupportedSourceIds(factKeys).length,
    );
    expect(incompleteSteps).toEqual([]);
  });

  it('leaves a statement unsourced only when its rows are', () => {
    const uncitedStatements = citedStatements.filter(
      ({ sourceIds, factKeys }) =>
        sourceIds.length === 0 && factKeys.some((key) => getRegisterRow(key).sourceIds.length > 0),
    );
    expect(uncitedStatements).toEqual([]);
  });

  it('cites no source for a recommendation of the register', () => {
    const recommendations = statements.filter(({ isRecommendation }) => isRecommendation);
    expect(recommendations.filter(({ sourceIds }) => sourceIds.length > 0)).toEqual([]);
  });

  it('gives the sources of one statement distinct labels', () => {
    const ambiguousStatements = statements.filter(
      ({ sourceIds }) =>
        new Set(getOrderedSources(sourceIds).map(formatSourceLabel)).size < sourceIds.length,
    );
    expect(ambiguousStatements).toEqual([]);
  });
});

describe('coverage of the register', () => {
  it('shows every Critical row on its card', () => {
    expect(listOmittedRows().filter(({ isCritical }) => isCritical)).toEqual([]);
  });

  it('shows every other row on its card', () => {
    expect(listOmittedRows().filter(({ isCritical }) => !isCritical)).toEqual([]);
  });

  it('shows every do_not note as a warning', () => {
    const prohibitions = steps
      .flatMap(({ notes }) => notes)
      .filter(({ isRecommendation }) => !isRecommendation)
      .filter(({ factKeys }) => factKeys.some((key) => getRegisterRow(key).kind === 'do_not'));
    expect(prohibitions.filter(({ kind }) => kind !== 'warning')).toEqual([]);
  });

  it('puts no Critical row in a detail, which the overview omits', () => {
    const criticalDetails = citedStatements.filter(
      ({ kind, factKeys }) =>
        kind === 'detail' && factKeys.some((key) => getRegisterRow(key).isCritical),
    );
    expect(criticalDetails).toEqual([]);
  });

  // On any later step, each of these rows would come after the harm or after a long wait.
  it.each([
    ['box-jellyfish.10', 'box-jellyfish', 'get-out'],
    ['venomous-spines.14', 'venomous-spines', 'get-out'],
    ['bluebottle-jellyfish.8', 'bluebottle-jellyfish', 'get-out'],
    ['paralysing-venom.8', 'paralysing-venom', 'keep-still'],
    ['drowning.5', 'drowning', 'start-resuscitation'],
    ['burns.7', 'burns', 'cool'],
    ['fractures.8', 'fractures', 'keep-still'],
    ['head-spinal-injury.14', 'head-spinal-injury', 'keep-still'],
    ['severe-bleeding.25', 'severe-bleeding', 'press'],
  ])('shows %s early, on %s/%s', (factKey, cardKey, stepKey) => {
    const { notes } = getCard(cardKey).steps.find(({ key }) => key === stepKey);
    expect(notes.flatMap(({ factKeys }) => factKeys)).toContain(factKey);
  });

  it('names the injection site on the first step that offers adrenaline', () => {
    const step = getCard('anaphylaxis').steps.find(({ treatment }) => treatment === 'adrenaline');
    expect(step.text).toContain('outer thigh');
  });

  it.each(cards)('keeps the actions of $key in the order of the register', (card) => {
    const actionKeys = card.steps
      .map(({ factKeys }) => factKeys[0])
      .filter((factKey) => getRegisterRow(factKey).kind === 'action');
    const expectedKeys = listTopicRows(card.key)
      .map(({ key }) => key)
      .filter((key) => actionKeys.includes(key));
    expect(actionKeys).toEqual(expectedKeys);
  });
});

describe('figures', () => {
  it('states no figure that is absent from the rows of the statement', () => {
    const unsupportedStatements = citedStatements.filter(({ text, factKeys }) => {
      const rowNumbers = factKeys.flatMap((key) => extractNumbers(getRegisterRow(key).fact));
      return extractNumbers(text).some((number) => !rowNumbers.includes(number));
    });
    expect(unsupportedStatements).toEqual([]);
  });

  it('drops no figure of a row, apart from the alternatives in its parentheses', () => {
    const incompleteRows = cards.flatMap((card) =>
      listTopicRows(card.key).filter((row) => {
        const cardNumbers = listRowStatements(card, row).flatMap(({ text }) =>
          extractNumbers(text),
        );
        const rowNumbers = extractNumbers(row.fact.replace(/\(.*?\)/g, ''));
        return rowNumbers.some((number) => !cardNumbers.includes(number));
      }),
    );
    expect(incompleteRows).toEqual([]);
  });

  it('counts down only a duration that the card states', () => {
    const unstatedCountdowns = cards.flatMap((card) =>
      card.steps
        .flatMap((step) => step.countdown ?? [])
        .filter(({ durationS }) => {
          const pattern = new RegExp(`\\b(${durationS} seconds|${durationS / 60}(–\\d+)? minutes)`);
          return !listStatements(card).some(({ text }) => pattern.test(text));
        }),
    );
    expect(unstatedCountdowns).toEqual([]);
  });
});

describe('links', () => {
  it('points every card link at another bundled card', () => {
    const brokenLinks = cards.flatMap((card) =>
      listLinks(card)
        .filter(({ kind }) => kind === 'card')
        .filter(({ cardKey }) => cardKey === card.key || !cards.some(({ key }) => key === cardKey)),
    );
    expect(brokenLinks).toEqual([]);
  });

  it('points every step link at a step of the same card', () => {
    const brokenLinks = cards.flatMap((card) =>
      listLinks(card)
        .filter(({ kind }) => kind === 'step')
        .filter(({ stepKey }) => !card.steps.some(({ key }) => key === stepKey)),
    );
    expect(brokenLinks).toEqual([]);
  });

  it('links to the prompter from every step that says to start CPR', () => {
    const cprSteps = steps.filter(({ text }) => /start (baby )?CPR/i.test(text));
    expect(cprSteps.filter(({ links }) => !links?.some(({ kind }) => kind === 'cpr'))).toEqual([]);
  });

  it('links to the call script from every step that says to call', () => {
    const callSteps = steps.filter(({ text }) => /call the emergency services/i.test(text));
    expect(callSteps.filter(({ links }) => !links?.some(({ kind }) => kind === 'script'))).toEqual(
      [],
    );
  });

  it.each(['recovery-position', 'unconscious-diver', 'drowning'])(
    'links to decompression illness from %s, for a diver who surfaced unconscious',
    (cardKey) => {
      expect(listLinks(getCard(cardKey))).toContainEqual({
        kind: 'card',
        cardKey: 'decompression-illness',
      });
    },
  );

  it.each([
    'drowning',
    'decompression-illness',
    'cpr-child-infant',
    'paralysing-venom',
    'oxygen-toxicity-seizure',
  ])('opens the prompter with breaths from %s', (cardKey) => {
    const cprLinks = listLinks(getCard(cardKey)).filter(({ kind }) => kind === 'cpr');
    expect(cprLinks.filter((link) => !link.requiresBreaths && !link.withOpeningBreaths)).toEqual(
      [],
    );
  });
});
