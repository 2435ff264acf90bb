import type { QrScanner } from '@/src/services/QrScanner';

export function createFakeQrScanner(): QrScanner {
  return {};
}
