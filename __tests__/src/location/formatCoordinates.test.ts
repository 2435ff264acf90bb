import { formatDegreesAndMinutes, formatSpokenCoordinates } from '@/src/location/formatCoordinates';

describe('formatDegreesAndMinutes', () => {
  it('uses hemisphere letters in place of signs', () => {
    const lines = formatDegreesAndMinutes({ lat: -8.1, lon: -34.5 });
    expect(lines).toEqual(['8° 06.000′ S', '34° 30.000′ W']);
  });

  it('carries 60 rounded minutes into the degrees', () => {
    expect(formatDegreesAndMinutes({ lat: 27.9999999, lon: 1 })[0]).toBe('28° 00.000′ N');
  });
});

describe('formatSpokenCoordinates', () => {
  it('spells out the units and hemispheres', () => {
    expect(formatSpokenCoordinates({ lat: 1.6125, lon: 124.75 })).toBe(
      '1 degree 36.75 minutes north, 124 degrees 45.00 minutes east',
    );
  });
});
