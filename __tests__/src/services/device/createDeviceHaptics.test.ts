import { impactAsync } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import { createDeviceHaptics } from '@/src/services/device/createDeviceHaptics';

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Heavy: 'heavy' },
  impactAsync: jest.fn(async () => undefined),
}));

it('emits a heavy impact on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  createDeviceHaptics().emitPulse();
  expect(impactAsync).toHaveBeenCalledWith('heavy');
});

it('runs the motor briefly on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();
  createDeviceHaptics().emitPulse();
  expect(vibrate).toHaveBeenCalledWith(90);
});
