import { parseYearFirstDate, parseYearLastDate } from '@/src/diveImport/dateParsing';

it.each([
  ['2026-03-26T11:04:03Z', '2026-03-26T11:04:03'],
  ['2017-01-26T11:15:52.000-00:04', '2017-01-26T11:15:52'],
  ['2024-05-29T09:22:06+0200', '2024-05-29T09:22:06'],
  ['2014-4-1 9:05', '2014-04-01T09:05:00'],
  ['2026/03/29 02:30:00', '2026-03-29T02:30:00'],
  ['2002-06-18T', '2002-06-18T00:00:00'],
  ['2002-06-18', '2002-06-18T00:00:00'],
])('keeps the digits of %s', (text, expected) => {
  expect(parseYearFirstDate(text)).toBe(expected);
});

it.each(['', 'yesterday', '2026-02-30', '2026-03-14 25:00', '2026-03-14 noon'])(
  'cannot read "%s"',
  (text) => {
    expect(parseYearFirstDate(text)).toBeNull();
  },
);

it.each([
  ['12:07:10 AM', '00:07:10'],
  ['12:07:10 PM', '12:07:10'],
  ['3:03:23 pm', '15:03:23'],
  ['3:03:23\u202fPM', '15:03:23'],
  ['3:03:23 p. m.', '15:03:23'],
  ['15.03.23', '15:03:23'],
])('reads the time %s', (time, expectedTime) => {
  expect(parseYearLastDate(`10/26/2026 ${time}`, 'month_first')).toBe(`2026-10-26T${expectedTime}`);
});
