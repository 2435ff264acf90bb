import { findGattProfile, identifyShearwater } from '@/src/shearwater/discovery';

const PERDIX_3_SERVICE = '1AA44039-1667-4B29-87CC-DFECAAF31D97';

it.each([
  ['Peregrine TX', 'Peregrine TX'],
  ['Perdix 3\0', 'Perdix 3'],
  ['nerd 2', 'nerd 2'],
  ['Ternary speaker', null],
  ['', null],
])('identifies the name %j as %j', (advertisedName, expectedName) => {
  expect(identifyShearwater(advertisedName, [])).toBe(expectedName);
});

it('accepts a nameless device that advertises a Shearwater service', () => {
  expect(identifyShearwater('', [PERDIX_3_SERVICE])).toBe('Shearwater');
});

it('chooses the protocol variant by service', () => {
  expect(findGattProfile([PERDIX_3_SERVICE]).variant).toBe(2);
});
