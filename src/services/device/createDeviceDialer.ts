import type { Dialer } from '@/src/services/Dialer';

export function createDeviceDialer(): Dialer {
  return {};
}
