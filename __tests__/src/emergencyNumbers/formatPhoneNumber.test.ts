import fc from 'fast-check';

import { formatPhoneNumber } from '@/src/emergencyNumbers/formatPhoneNumber';

describe('formatPhoneNumber', () => {
  it.each([
    ['+390642115685', '+39 06 4211 5685'],
    ['+19196849111', '+1 919 684 9111'],
    ['+447831151523', '+44 7831 151523'],
    ['+443454086008', '+44 345 408 6008'],
    ['+27828106010', '+27 82 810 6010'],
    ['1800088200', '1800 088 200'],
    ['08004337111', '0800 4 337 111'],
    ['+6913302216', '+691 330 2216'],
    ['+201001234567', '+20 100 123 4567'],
    ['900202202', '900 202 202'],
  ])('groups %s as %s', (phoneNumber, expectedText) => {
    expect(formatPhoneNumber(phoneNumber)).toBe(expectedText);
  });

  it.each(['000', '15', '10111'])('leaves the short code %s unchanged', (shortCode) => {
    expect(formatPhoneNumber(shortCode)).toBe(shortCode);
  });

  it('never adds, drops or reorders a digit', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^\+?\d{1,17}$/), (phoneNumber) => {
        expect(formatPhoneNumber(phoneNumber).replaceAll(' ', '')).toBe(phoneNumber);
      }),
      { seed: 1 },
    );
  });
});
