import type { Dialer } from '@/src/services/Dialer';

export function createFakeDialer(): Dialer {
  return {};
}
