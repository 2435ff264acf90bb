import type { LocationService } from '@/src/services/LocationService';

export function createFakeLocationService(): LocationService {
  return {};
}
