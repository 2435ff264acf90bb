import { createPaper } from '@/__tests__/support/researchPapers';
import { createPackText } from '@/scripts/research/createPackText';

const PAPER = createPaper('Shivering is an early sign of hypothermia.', ['cold']);

it('gives the same bytes for the same papers', () => {
  expect(createPackText([PAPER])).toBe(createPackText([PAPER]));
});

it('changes the version when a sentence changes', () => {
  const changedPaper = createPaper('Shivering is a late sign of hypothermia.', ['cold']);
  expect(JSON.parse(createPackText([changedPaper])).version).not.toBe(
    JSON.parse(createPackText([PAPER])).version,
  );
});

it('lists the topic with the most papers first', () => {
  const papers = [createPaper('Text.', ['bubbles', 'cold']), PAPER];
  expect(JSON.parse(createPackText(papers)).topics).toEqual(['cold', 'bubbles']);
});

it('keeps only the example questions that the pack answers', () => {
  const packText = createPackText([PAPER], ['What is a PFO?', 'Signs of hypothermia']);
  expect(JSON.parse(packText).exampleQuestions).toEqual(['Signs of hypothermia']);
});

it('refuses to build a pack with no paper', () => {
  expect(() => createPackText([])).toThrow('No paper was accepted');
});
