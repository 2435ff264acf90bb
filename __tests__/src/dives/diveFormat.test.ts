import { formatDepth, formatSpokenDepth } from '@/src/dives/depthUnit';
import { formatGasName } from '@/src/dives/gasMix';

it.each([
  [0.209, 0, 'Air'],
  [0.32, 0, 'Nitrox 32'],
  [0.99, 0, 'Oxygen'],
  [0.18, 0.45, 'Trimix 18/45'],
  [0.1, 0.9, 'Heliox 10/90'],
])('names o2=%d he=%d as %s', (o2, he, expectedName) => {
  expect(formatGasName({ o2, he })).toBe(expectedName);
});

it.each([
  ['metres', '18.3 m'],
  ['feet', '60 ft'],
])('rounds a depth in %s as a dive computer does', (unit, expectedText) => {
  expect(formatDepth(18.34, unit)).toBe(expectedText);
});

it('uses the singular for a spoken depth of 1', () => {
  expect(formatSpokenDepth(1.02, 'metres')).toBe('1 metre');
});
