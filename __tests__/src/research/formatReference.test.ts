import { REFERENCE } from '@/__tests__/support/researchPapers';
import { formatAuthorsAndYear, formatFullReference } from '@/src/research/formatReference';

it.each([
  [['Adams A', 'Brown B'], 'Adams A and Brown B, 2020'],
  [['Adams A', 'Brown B', 'Cole C'], 'Adams A et al., 2020'],
])('shortens the authors %j', (authors, expectedText) => {
  expect(formatAuthorsAndYear({ ...REFERENCE, authors })).toBe(expectedText);
});

it('says "undated" when the year is unknown', () => {
  expect(formatAuthorsAndYear({ ...REFERENCE, year: null })).toBe('Adams A, undated');
});

it('gives the authors, title, journal, year, DOI and licence in a full reference', () => {
  expect(formatFullReference(REFERENCE)).toBe(
    'Adams A. A test paper. Test Journal. 2020. doi:10.1000/test. CC BY 4.0.',
  );
});
