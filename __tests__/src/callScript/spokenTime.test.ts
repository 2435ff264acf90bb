import { formatSpokenTime } from '@/src/callScript/spokenTime';

const now = { epochMs: Date.parse('2027-01-10T00:10+02:00'), utcOffsetMinutes: 120 };

it('says no date for a time just before midnight', () => {
  expect(formatSpokenTime(Date.parse('2027-01-09T23:40+02:00'), now)).toBe('23:40, 30 minutes ago');
});

it('says the date for a time over a day ago', () => {
  expect(formatSpokenTime(Date.parse('2027-01-08T18:10+02:00'), now)).toBe(
    '18:10 on 8 Jan 2027, 30 hours ago',
  );
});
