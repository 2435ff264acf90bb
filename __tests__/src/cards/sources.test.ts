import { registerRows } from '@/__tests__/support/evidenceRegister';
import { formatSourceLabel, getOrderedSources, getSource, listSources } from '@/src/cards/sources';

it('has a source for every id that the register cites', () => {
  const sourceIds = listSources().map(({ id }) => id);
  const citedIds = registerRows.flatMap((row) => row.sourceIds);
  expect(citedIds.filter((id) => !sourceIds.includes(id))).toEqual([]);
});

it('labels a source with its short publisher name and year', () => {
  expect(formatSourceLabel(getSource('ifrc-2025'))).toBe('IFRC, 2025');
});

it('labels a source with no year as undated', () => {
  expect(formatSourceLabel(getSource('anzcor-cpr'))).toBe('ANZCOR, undated');
});

it('orders dated sources before undated ones', () => {
  const sources = getOrderedSources(['anzcor-divers', 'ifrc-2025', 'lhm-dci', 'dan-thalmann-2004']);
  expect(sources.map(({ year }) => year)).toEqual([2025, 2004, null, null]);
});

it('names an unknown id in the error', () => {
  expect(() => getSource('erc-2025')).toThrow('sourceId=erc-2025');
});
