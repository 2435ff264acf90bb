import type { Speech } from '@/src/services/Speech';

export function createFakeSpeech(): Speech {
  return {};
}
