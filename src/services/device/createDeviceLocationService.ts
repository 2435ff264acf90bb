import type { LocationService } from '@/src/services/LocationService';

export function createDeviceLocationService(): LocationService {
  return {};
}
