import type { QrScanner } from '@/src/services/QrScanner';

export function createDeviceQrScanner(): QrScanner {
  return {};
}
