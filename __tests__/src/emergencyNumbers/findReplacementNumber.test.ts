import { findReplacementNumber } from '@/src/emergencyNumbers/findReplacementNumber';

it.each([
  ['+390642118685', '+390642115685'],
  ['00390642118685', '+390642115685'],
  ['9196848111', '+19196849111'],
  ['0102098112', '+27828106010'],
  ['08006849111', '+19196849111'],
])('replaces %s with %s', (phoneNumber, expectedNumber) => {
  expect(findReplacementNumber(phoneNumber)).toBe(expectedNumber);
});

it('leaves a short code that ends like an excluded number', () => {
  expect(findReplacementNumber('112')).toBeNull();
});
