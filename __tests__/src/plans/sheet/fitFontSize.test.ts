import { fitFontSizePt } from '@/src/plans/sheet/fitFontSize';

const BOX = { widthMm: 60, heightMm: 10, maxFontSizePt: 12 };

it('uses the maximum size for a short text', () => {
  expect(fitFontSizePt('Port bench', BOX)).toBe(12);
});

it('sets wide glyphs smaller than as many narrow ones', () => {
  expect(fitFontSizePt('W'.repeat(60), BOX)).toBeLessThan(fitFontSizePt('i'.repeat(60), BOX));
});

it('gives no width to the marks above and below letters', () => {
  expect(fitFontSizePt('க்'.repeat(40), BOX)).toBe(fitFontSizePt('க'.repeat(40), BOX));
});

it('shrinks until each typed line fits the height', () => {
  // 10 mm is 28.3 pt, and four lines need 4.8 em.
  expect(fitFontSizePt('1\n2\n3\n4', BOX)).toBe(5.75);
});
