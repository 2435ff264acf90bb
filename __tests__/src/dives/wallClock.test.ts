import {
  addWallClockSeconds,
  convertDateToWallClock,
  convertWallClockToDate,
  convertWallClockToEpochMs,
  createWallClock,
} from '@/src/dives/wallClock';

it('adds time without regard to daylight saving', () => {
  expect(addWallClockSeconds('2026-03-29T00:30:00', 2 * 3600)).toBe('2026-03-29T02:30:00');
});

it('pads the fields of a real time', () => {
  expect(createWallClock({ year: 2024, month: 2, day: 29, hour: 7 })).toBe('2024-02-29T07:00:00');
});

it.each([{ day: 30 }, { month: 13 }, { hour: 24 }, { second: 60 }, { year: 26 }, { day: NaN }])(
  'rejects %p',
  (fields) => {
    expect(createWallClock({ year: 2026, month: 2, day: 1, ...fields })).toBeNull();
  },
);

it('keeps its digits through a Date in the phone’s zone', () => {
  expect(convertDateToWallClock(convertWallClockToDate('2026-07-01T23:59:30'))).toBe(
    '2026-07-01T23:59:30',
  );
});

it('converts to an instant at a UTC offset', () => {
  expect(convertWallClockToEpochMs('2027-01-09T14:32:00', 120)).toBe(
    Date.parse('2027-01-09T12:32:00Z'),
  );
});
