import fc from 'fast-check';

import {
  askForSentences,
  createLibrary,
  listShownSentences,
} from '@/__tests__/support/researchPapers';
import { createSamplePack } from '@/dev/fixtures/createSamplePack';
import { SAMPLE_ARTICLES } from '@/dev/fixtures/sampleArticles';
import { answerQuestion } from '@/src/research/answerQuestion';
import { openLibrary } from '@/src/research/openLibrary';

const sampleLibrary = openLibrary(createSamplePack());

describe('quotations', () => {
  it('shows only substrings of the source text, for every word of the library', () => {
    const sourceTexts = new Map(SAMPLE_ARTICLES.map(({ id, text }) => [id, text]));
    const sentences = Object.values(sampleLibrary.wordsByInitial)
      .flatMap((words) => words.split(' '))
      .flatMap((word) => listShownSentences(answerQuestion(sampleLibrary, word)));

    expect(sentences.length).toBeGreaterThan(100);
    expect(
      sentences.filter(({ paperId, text }) => !sourceTexts.get(paperId).includes(text)),
    ).toEqual([]);
  });

  it('quotes at most three sentences', () => {
    expect(askForSentences(sampleLibrary, 'decompression illness')).toHaveLength(3);
  });

  it('quotes a repeated sentence once', () => {
    const library = createLibrary('## Abstract\nVinegar helps.\n## Conclusion\nVinegar helps.');
    expect(askForSentences(library, 'vinegar')).toEqual(['Vinegar helps.']);
  });

  it('puts the definition first for a "what is" question', () => {
    const definition = 'Nitrox is a mixture with more oxygen than air.';
    const library = createLibrary(`Label nitrox cylinders as nitrox.\n${definition}`);
    expect(askForSentences(library, 'what is nitrox')[0]).toBe(definition);
  });

  it('prefers the sentence in which the question’s words are close together', () => {
    const closeSentence = 'Rescuers on many small boats carry towels, blankets and hot water.';
    const library = createLibrary(
      `## One\nRescuers on many hot boats carry towels, blankets and clean water.\n## Two\n${closeSentence}`,
    );
    expect(askForSentences(library, 'hot water')[0]).toBe(closeSentence);
  });

  it('answers a long question that has one word which the papers do not use', () => {
    const sentence = 'Vinegar stops box jellyfish tentacles from firing.';
    expect(
      askForSentences(createLibrary(sentence), 'does vinegar neutralise box jellyfish tentacles'),
    ).toEqual([sentence]);
  });

  it('answers a question about the theme of the whole library', () => {
    expect(answerQuestion(sampleLibrary, 'what is decompression illness').kind).toBe('quotations');
  });

  it('finds a sentence whose subject is only in its heading', () => {
    const library = createLibrary('## Stingrays\nSoak the wound in hot water.');
    expect(askForSentences(library, 'stingray wound')).toEqual(['Soak the wound in hot water.']);
  });

  it('finds an abbreviation by the words that the paper defines it with', () => {
    const library = createLibrary('Some try passive leg raise (PLR).\nPLR improves survival.');
    expect(askForSentences(library, 'passive leg raise and survival')).toEqual([
      'PLR improves survival.',
    ]);
  });
});

describe('wording', () => {
  it.each([
    'What are the signs of the bends?',
    'SYMPTOMS OF DCS',
    'Hi, I was wondering what the symptoms of the bends are? Thanks',
    'symptoms of decompresion sickness',
    '  symptoms   of “decompression illness”!! ',
  ])('understands "%s"', (question) => {
    expect(askForSentences(sampleLibrary, question).join(' ')).toContain('joint or muscle pain');
  });

  it('reports a spelling correction', () => {
    expect(answerQuestion(sampleLibrary, 'signs of hypothermea').corrections).toEqual([
      { typedWord: 'hypothermea', correctedWord: 'hypothermia' },
    ]);
  });

  it('reads AGE in capitals as arterial gas embolism', () => {
    expect(askForSentences(sampleLibrary, 'what causes AGE')[0]).toContain(
      'Gas embolism is caused',
    );
  });

  it('does not read "age" in lower case as an embolism', () => {
    expect(answerQuestion(sampleLibrary, 'does age matter').kind).toBe('unanswered');
  });

  it('returns an answer of a known kind for any text', () => {
    fc.assert(
      fc.property(
        fc.oneof(fc.string(), fc.string({ unit: 'grapheme', size: 'medium' })),
        (text) => {
          expect(['quotations', 'personal', 'unanswered']).toContain(
            answerQuestion(sampleLibrary, text).kind,
          );
        },
      ),
      { seed: 7, examples: [['constructor __proto__ toString']] },
    );
  });
});

describe('refusals', () => {
  it.each([
    ['is off topic', 'how do I cook pasta'],
    ['adds an uncovered subject to a covered one', 'does a PFO raise the risk of the bends'],
    ['names a similar but opposite condition', 'signs of hyperthermia'],
    ['has no subject but diving', 'what is the best dive'],
    ['has no words', '???'],
  ])('refuses a question that %s', (_description, question) => {
    expect(answerQuestion(sampleLibrary, question).kind).toBe('unanswered');
  });

  it('refuses a "how long" question when no matching sentence has a duration', () => {
    const library = createLibrary('Soak the wound in hot water.');
    expect(answerQuestion(library, 'how long to soak a wound').kind).toBe('unanswered');
  });

  it('does not quote the solution of a worked example as a rule', () => {
    const library = createLibrary(
      'A diver spends 60 minutes at depth. When may he fly?\nHe must wait 3 hours before flying.',
    );
    expect(answerQuestion(library, 'how long before flying').kind).toBe('unanswered');
  });

  it('does not offer a passing mention as a definition', () => {
    const library = createLibrary('Deeper down, teams prefer helium to avoid narcosis.');
    expect(answerQuestion(library, 'what is narcosis').kind).toBe('unanswered');
  });

  it('gives no quotation for a personal question that the papers match', () => {
    expect(answerQuestion(sampleLibrary, 'I have joint pain and tingling')).toEqual({
      kind: 'personal',
      personalKind: 'symptoms',
    });
  });

  it('recognises a personal question when no pack is installed', () => {
    expect(answerQuestion(null, 'my leg is numb').kind).toBe('personal');
  });
});
