import { searchRegions } from '@/src/emergencyNumbers/searchRegions';

describe('searchRegions', () => {
  it('returns all 250 regions for a blank query', () => {
    expect(searchRegions('  ')).toHaveLength(250);
  });

  it('sorts by name without regard to accents', () => {
    const names = searchRegions('').map(({ name }) => name);
    expect(names.slice(0, 3)).toEqual(['Afghanistan', 'Åland Islands', 'Albania']);
  });

  it.each([
    [' EGY ', 'EG'],
    ['curacao', 'CW'],
    ['Bonaire', 'BQ'],
    ['uk', 'GB'],
    ['nz', 'NZ'],
    ['saint lucia', 'LC'],
    ['St. Lucia', 'LC'],
    ['turks and caicos', 'TC'],
    ["cote d'ivoire", 'CI'],
    ['tobago', 'TT'],
    ['The Bahamas', 'BS'],
  ])('puts the region of "%s" first', (query, expectedRegionCode) => {
    expect(searchRegions(query)[0].regionCode).toBe(expectedRegionCode);
  });

  it('finds the countries of a sea', () => {
    expect(searchRegions('red sea').map(({ name }) => name)).toContain('Egypt');
  });

  it('does not match inside a word', () => {
    expect(searchRegions('oman').map(({ name }) => name)).toEqual(['Oman']);
  });

  it('returns nothing for an unknown name', () => {
    expect(searchRegions('Atlantis')).toEqual([]);
  });
});
