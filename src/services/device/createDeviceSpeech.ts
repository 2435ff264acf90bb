import type { Speech } from '@/src/services/Speech';

export function createDeviceSpeech(): Speech {
  return {};
}
