import { openURL } from 'expo-linking';

import { createDeviceDialer } from '@/src/services/device/createDeviceDialer';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

describe('createDeviceDialer', () => {
  it.each([
    ['000', 'tel:000'],
    ['+39 06 4211-5685', 'tel:+390642115685'],
    ['*21*+123#', 'tel:21123'],
  ])('passes only digits and a leading plus from %s', async (phoneNumber, expectedUrl) => {
    await createDeviceDialer().dialNumber(phoneNumber);

    expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
  });

  it('rejects when nothing handles the link', async () => {
    openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

    await expect(createDeviceDialer().dialNumber('112')).rejects.toThrow('Unable to open URL');
  });
});
