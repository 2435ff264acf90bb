// Opens the system dialler through a tel: link.
import { openURL } from 'expo-linking';

import type { Dialer } from '@/src/services/Dialer';

export function createDeviceDialer(): Dialer {
  return {
    // canOpenURL is not consulted: Android 11 and later can report false for a working dialler.
    async dialNumber(phoneNumber) {
      await openURL(`tel:${phoneNumber.replace(/(?!^\+)\D/g, '')}`);
    },
  };
}
