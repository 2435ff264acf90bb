import { deviceClock } from '@/src/services/device/deviceClock';

it('gives the UTC offset in minutes east', () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-120);
  expect(deviceClock.getTimestamp().utcOffsetMinutes).toBe(120);
});
