import { resolvePastTime } from '@/src/callScript/resolvePastTime';

describe('resolvePastTime', () => {
  it('takes an earlier time as today', () => {
    const timeMs = resolvePastTime(new Date('2027-01-08T13:05'), Date.parse('2027-01-09T14:32'));
    expect(timeMs).toBe(Date.parse('2027-01-09T13:05'));
  });

  it('takes a later time as yesterday', () => {
    const timeMs = resolvePastTime(new Date('2027-01-09T23:50'), Date.parse('2027-01-09T00:10'));
    expect(timeMs).toBe(Date.parse('2027-01-08T23:50'));
  });
});
