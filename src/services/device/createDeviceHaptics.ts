// Haptics on expo-haptics for iOS and React Native's Vibration for Android.
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import type { Haptics } from '@/src/services/Haptics';

const ANDROID_PULSE_MS = 90;

export function createDeviceHaptics(): Haptics {
  return {
    emitPulse() {
      // On Android the heaviest impact has an amplitude of 70 out of 255. On iOS Vibration has a
      // fixed length of about 400 ms, which is most of a beat.
      if (Platform.OS === 'android') Vibration.vibrate(ANDROID_PULSE_MS);
      else impactAsync(ImpactFeedbackStyle.Heavy).catch(() => undefined);
    },
  };
}
