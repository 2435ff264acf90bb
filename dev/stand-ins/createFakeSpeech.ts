// Speech stand-in: records what would be spoken. An utterance lasts until it is stopped.
import type { Speech } from '@/src/services/Speech';

interface FakeSpeech extends Speech {
  getCurrentText(): string | null;
}

export function createFakeSpeech(): FakeSpeech {
  let currentText: string | null = null;
  return {
    getCurrentText: () => currentText,
    speakText: async (text) => {
      currentText = text;
    },
    stopSpeaking: () => {
      currentText = null;
    },
  };
}
